import { HOUSE_ACCOUNTS } from '#core/houseAccounts';
import { membersWho } from '#core/members';
import { dec, toCents, ZERO } from '#core/money';
import { found, Refusal } from '#core/refusal';

const CONTRAS = { ...HOUSE_ACCOUNTS, paper: { isTrading: true } };

export const MONEY_TABLES = [
  'cash_balances',
  'ledger_entries',
  'positions',
  'movements',
  'parcels',
  'disposals',
  'command_keys',
];

function unlessMoney(table) {
  if (MONEY_TABLES.includes(table)) throw new Error(`Only the books' own verbs change ${table}`);
  return table;
}

/** `book[ROWS]` writes any table. It never leaves this area. */
export const ROWS = Symbol('rows');

/** What a command's `decide` works with: one account's money, and the rows that the command loaded. */
export class Book {
  #hooks;
  #announcements;
  #spendableBefore = new Map();

  constructor({ rows, account, now, announcements, hooks }) {
    this[ROWS] = rows;
    this.#hooks = hooks;
    this.#announcements = announcements;
    this.accountId = account.id;
    this.now = now;
    found(this.get('accounts', { id: account.id, user_id: account.user_id }), 'Account');
  }

  get account() {
    return this.get('accounts', { id: this.accountId });
  }

  /** The accounts that any of this one's traders can trade, itself included. It needs a selection with `acrossTraders`. */
  get tradersAccounts() {
    const traders = membersWho(this.account, 'trade');
    return this[ROWS].selected('accounts').filter(account =>
      membersWho(account, 'trade').some(id => traders.includes(id)),
    );
  }

  /** A loaded row by its primary key. Rows are never changed in place: `update` gives the new one. */
  get(table, key) {
    return this[ROWS].get(table, key);
  }

  /** The loaded rows that have these values, which must include those of one selection's `by`. */
  find(table, values) {
    return this[ROWS].find(table, values);
  }

  /** The rows with these values that this transaction is adding for the same owner. */
  findAdded(table, values) {
    return this[ROWS].findAdded(table, values);
  }

  insert(table, values) {
    return this[ROWS].insert(unlessMoney(table), values);
  }

  update(table, row, changes) {
    return this[ROWS].update(unlessMoney(table), row, changes);
  }

  remove(table, row) {
    this[ROWS].remove(unlessMoney(table), row);
  }

  /** Publishes on the bus once the transaction has committed. Of those that are `about` the same thing, only the last goes. */
  announce(topic, payload, { about, relayed } = {}) {
    this.#announcements.push({ topic, payload, about, relayed });
  }

  /**
   * Sends a socket event to each of the account's members once the transaction has committed. One that tells how a record
   * stands names it in `latestOf`, and then gives way to a later one of the same transaction. With a `pointer`, other
   * processes are told only that, and one where a member is listening finds the payload through `recallEvent`.
   */
  emit(event, payload, { latestOf, pointer } = {}) {
    for (const userId of membersWho(this.account, 'view')) {
      const about = latestOf && `${userId} ${event} ${latestOf}`;
      const relayed = pointer && { user_id: userId, event, pointer };
      this.announce('user_event', { user_id: userId, event, payload }, { about, relayed });
    }
  }

  cash(currency) {
    return this.get('cash_balances', { account_id: this.accountId, currency });
  }

  position(symbol) {
    const key = { account_id: this.accountId, symbol };
    return this.get('positions', key) ?? { qty: '0', held_qty: '0', cost: '0', last_seq: 0, ...key };
  }

  /** The units that no open sale or exercise has a claim on. */
  freeUnits(symbol) {
    const position = this.position(symbol);
    return dec(position.qty).minus(position.held_qty);
  }

  /** Moves cash between the account and `contra`. A positive `amount` is money in. */
  post(entry) {
    const { currency, amount } = entry;
    if (dec(amount).eq(ZERO)) return;
    const { available, held } = this.#changeCash(currency, dec(amount), ZERO);
    this.#record(entry, { asset: currency, is_cash: true, amount, balance: dec(available).plus(held) });
  }

  hold(currency, amount) {
    this.#changeCash(currency, dec(amount).neg(), dec(amount));
  }

  release(currency, amount) {
    this.hold(currency, dec(amount).neg());
  }

  /** Changes what another area keeps beside a balance, and never the balance. */
  annotateCash(currency, notes) {
    const { available, held } = this.cash(currency);
    this[ROWS].update('cash_balances', this.cash(currency), { ...notes, available, held });
  }

  holdUnits(symbol, qty) {
    this.#changePosition(symbol, { held_qty: dec(this.position(symbol).held_qty).plus(qty).toFixed() });
  }

  releaseUnits(symbol, qty) {
    this.holdUnits(symbol, dec(qty).neg());
  }

  /** For `holdings.js`, which keeps parcels in step: changes a position and records the units that moved. */
  postUnits(symbol, changes, entry) {
    const amount = dec(changes.qty).minus(this.position(symbol).qty);
    this.#changePosition(symbol, changes);
    if (!amount.eq(0)) this.#record(entry, { asset: symbol, is_cash: false, amount, balance: changes.qty });
  }

  /** The last line of defence, whatever a command checked for itself. */
  checkLimits(mayOverdraw) {
    for (const { before, read, refusal } of this.#spendableBefore.values()) {
      const { spendable, held } = read();
      if (dec(held).lt(ZERO)) throw new Error('More was released than was held');
      if (!mayOverdraw && dec(spendable).lt(ZERO) && dec(spendable).lt(before)) throw new Refusal(...refusal);
    }
  }

  #watch(name, read, refusal) {
    if (!this.#spendableBefore.has(name)) this.#spendableBefore.set(name, { before: read().spendable, read, refusal });
  }

  #changeCash(currency, toAvailable, toHeld) {
    if (!toCents(toAvailable).eq(toAvailable)) throw new Error('Cash moves in whole cents');
    const read = () => {
      const { available: spendable, held } = this.cash(currency);
      return { spendable, held };
    };
    this.#watch(`cash ${currency}`, read, ['insufficient_cash', `Not enough ${currency} cash`]);
    this.#hooks.beforeCashChange(this, currency);
    const cash = this.cash(currency);
    return this[ROWS].update('cash_balances', cash, {
      available: dec(cash.available).plus(toAvailable).toFixed(),
      held: dec(cash.held).plus(toHeld).toFixed(),
    });
  }

  #changePosition(symbol, changes) {
    const read = () => ({ spendable: this.freeUnits(symbol), held: this.position(symbol).held_qty });
    this.#watch(`units ${symbol}`, read, ['insufficient_position', `Not enough ${symbol} to sell`]);
    const position = this.position(symbol);
    // An empty position that a `where` left out makes this insert fail, instead of being overwritten.
    if (this.get('positions', position)) this[ROWS].update('positions', position, changes);
    else this[ROWS].insert('positions', { ...position, ...changes });
  }

  #record({ contra, kind, description, refId = null, effectiveAt = this.now, settlesAt = null }, moved) {
    if (!Object.hasOwn(CONTRAS, contra)) throw new Error(`Unknown contra account ${contra}`);
    const isPaper = this.account.type === 'paper';
    if (isPaper ? !CONTRAS[contra].isTrading : contra === 'paper') {
      throw new Refusal('paper_account', 'Paper money and real money never mix');
    }
    this[ROWS].insert('ledger_entries', {
      account_id: this.accountId,
      kind,
      description,
      ...moved,
      contra: isPaper ? 'paper' : contra,
      ref_id: refId,
      at: this.now,
      effective_at: effectiveAt,
      settles_at: settlesAt,
    });
  }
}
