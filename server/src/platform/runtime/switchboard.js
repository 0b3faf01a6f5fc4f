/** Hooks are how an area hears from one below it. Each call gives the answers, in the order of the areas. */
const AWAITED_HOOKS = [
  'load', // () before the server is used
  'start', // () before links and timed work begin
  'onClosing', // () as the port closes
  'stop', // ()
  'onRestoreHoldRead', // ()
  'onSecretRotated', // ()
  'beforeResolvingException', // (id), and may refuse
  'onPasswordReset', // (user)
  'onEmailChanged', // (user, formerEmail)
  'recoveryFor', // (email) => the recovery by staff that a password reset at this address would `complete`, or null
  'legalNameOf', // (userId) => name or null
  'onOfficerDropped', // (account, userId, alongside), to remove that admin
  'onHolderChanged', // (account), in the transaction that renames it or drops an officer
  'exportUser', // (user) => sections
  'closingBlockers', // (where) => sentences on what is unfinished in the accounts that it selects
  'retainUser', // (user) => sections that the law keeps
  'eraseUser', // (user)
  'neededSymbols', // () => symbols that must stay quoted
  'heldSymbols', // (since) => symbols that are held or, given an instant, can have been held since
  'onClosuresChanged', // () => how many orders moved
  'onMarketReopened', // (date)
  'beforeCorporateAction', // (action)
  'onCorporateAction', // (action)
  'beforeReadingCosts', // (accountId), to bring its parcels' cost changes up to date
  'taxParcelsOf', // (account, symbol) => { items, taxpayer }, from which a sale's gain is estimated
  'beforeAccountChange', // (account, changes)
  'reviewOrder', // ({ user, account, instrument, order, estimate }) => warnings, and may refuse
  'claimStatementLines', // (currency, lines) => those of the bank's lines that it books itself
  'beforeBookingLine', // (line, account), and may refuse
  'expectedDebits', // (plans) => the `plan_id`, `due` and `amount` of each debit that has yet to arrive
  'houseCreditsAmong', // (currency, lines) => those of the bank's credits that are no customer's
  'recallEvent', // (event, pointer) => the payload of another process's socket event, unless a later one is on its way
  'commandForReport', // (venue, report) => a books command, for a report that is not about an order
];

const IMMEDIATE_HOOKS = [
  'onListening', // (listener)
  'sealedColumns', // () => the columns that are encrypted with the secret
  'heldAmountsSql', // () => a query of what is held, for the audit
  'hasWorkOlderThan', // (ms) => whether someone has been waiting that long
  'beforeCashChange', // (book, currency)
  'onCashArrived', // (book)
  'memberRows', // (account) => the rows that its onMemberRemoved and onAccountClosed read
  'onMemberRemoved', // (book, userId), to end what stands on that person's approval
  'onAccountClosed', // (book), to end whatever would act on it later
  'onIncomeChanged', // (book, income) as it is paid or taken back
  'setAsideRows', // (accountId, symbol) => the rows that its onHoldingSplit and onUnitsShort read
  'onHoldingSplit', // (book, symbol, { ratio, cutOff, repricedAt, last }), once the position is rescaled
  'onUnitsShort', // (book, symbol, cause), to free units that are set aside and no longer there
  'onOrderEnded', // (book, order)
  'onHoldingRenamed', // (book, symbol, newSymbol)
  'leavingUnits', // (accountId) => a selection of rows, each with the `symbol` and `qty` of units on their way out
  'onPastTradeChanged', // (book, symbol, tradedAt)
];

export const HOOKS = [...AWAITED_HOOKS, ...IMMEDIATE_HOOKS];

/** What travels on the bus, to every process. */
export const TOPICS = [
  'resync', // Local: messages from other processes may have been missed.
  'wake_job',
  'restore_hold_changed',
  'link_staged',
  'link_reconnect',
  'user_event',
  'user_changed',
  'sessions_ended',
  'instruments_changed',
  'reference_changed',
  'controls_changed',
  'quotes',
  'symbols_wanted',
  'symbols_dropped',
  'feed_started',
  'feed_alive',
  'price_split',
  'split_repriced',
  'symbol_retired',
  'alert_armed',
  'alerts_moved',
  'stops_moved',
  'options_wanted',
  'options_listed',
  'brokers_up',
];

export function declaredTopic(topic) {
  if (!TOPICS.includes(topic)) throw new Error(`The switchboard has no topic named ${topic}`);
  return topic;
}

/** `hooks.on({ name: handler })` answers a hook, and `hooks.name(...args)` calls it. */
export function createHooks() {
  const handlers = new Map(HOOKS.map(name => [name, []]));
  const hooks = {
    on(answers) {
      for (const [name, handler] of Object.entries(answers)) {
        if (!handlers.has(name)) throw new Error(`The switchboard has no hook named ${name}`);
        handlers.get(name).push(handler);
      }
    },
  };
  for (const name of IMMEDIATE_HOOKS) hooks[name] = (...args) => handlers.get(name).map(handler => handler(...args));
  for (const name of AWAITED_HOOKS) {
    hooks[name] = async (...args) => {
      const answers = [];
      for (const handler of handlers.get(name)) answers.push(await handler(...args));
      return answers;
    };
  }
  return hooks;
}
