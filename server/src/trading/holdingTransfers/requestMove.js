import { randomUUID } from 'node:crypto';
import { sydneyDate } from '#core/calendar/dates';
import { formatQty } from '#core/format';
import { CURRENCIES, dec, max } from '#core/money';
import { checkedParcels, lacksCosts } from '#core/moves/parcels';
import { checkMovable, describeHoldings, isOfCoins, moveApproval } from '#core/moves/requests';
import { checkCanTakeCoins, describeAddress } from '#core/moves/wallets';
import { found, Refusal } from '#core/refusal';
import { checkCanDeposit, checkCanTransfer } from '#core/transfers/requests';
import { requested } from '#money/books';
import { failTransfer, moveRows, pendingIn } from './bookedMove.js';
import { checkNoActionDue, dueActionRows } from './followActions.js';
import { walletAsCounterparty, walletRows } from './wallets.js';

const MOST_OPEN_MOVES = 100;

/** Nothing leaves an account that is restricted, or owes cash or units. */
export function checkCanSend(book) {
  checkCanTransfer(book.account);
  const balances = [
    ...CURRENCIES.map(currency => book.cash(currency).available),
    ...book.find('positions', { account_id: book.accountId }).map(({ symbol }) => book.freeUnits(symbol)),
  ];
  if (balances.some(balance => dec(balance).lt(0)))
    throw new Refusal('account_in_debt', 'Holdings cannot leave until what the account owes is settled');
}

function checkOtherSide({ counterparty, wallet_id: walletId, holdings }) {
  if (Boolean(counterparty) === Boolean(walletId))
    throw new Refusal('invalid_request', 'Give a counterparty for shares and ETFs, or a wallet_id for a coin', {
      field: 'counterparty',
    });
  if (walletId && (holdings.length > 1 || !isOfCoins(holdings[0])))
    throw new Refusal('invalid_request', 'A move from or to a wallet is of one coin');
}

function accountCheckFor({ direction, wallet_id: walletId }) {
  if (direction === 'out') return checkCanTransfer;
  return walletId ? checkCanTakeCoins : checkCanDeposit;
}

const describeMove = (holdings, { name, reference, wallet }) =>
  `${describeHoldings(holdings)} to ${name}, ${wallet ? describeAddress(wallet) : `account ${reference}`}`;

function checkHolding(ctx, { direction, wallet_id: walletId }, { symbol, qty, parcels }) {
  const instrument = found(ctx.instruments.get(symbol), symbol);
  if (!walletId) checkMovable(instrument, qty);
  if (direction === 'in' && instrument.state === 'delisted')
    throw new Refusal('invalid_request', `${symbol} is no longer listed, so it cannot be moved in`);
  if (direction === 'out' && parcels?.length)
    throw new Refusal('invalid_request', "Units leave with the parcels that the account's method picks");
}

function setAside(book, { symbol, qty }) {
  const free = max(book.freeUnits(symbol), 0);
  if (free.lt(qty)) throw new Refusal('insufficient_position', `Only ${formatQty(free)} ${symbol} are free to move`);
  book.holdUnits(symbol, qty);
}

function addTransfer(book, { id, direction }, holding) {
  if (direction === 'out') setAside(book, holding);
  const parcels = direction === 'in' ? checkedParcels(holding, sydneyDate(book.now)) : [];
  book.insert('holding_transfers', {
    ...holding,
    move_id: id,
    account_id: book.accountId,
    direction,
    parcels,
    lacks_costs: lacksCosts(parcels),
    status: 'pending',
    created_at: book.now,
  });
}

async function checkRequest(ctx, account, { approval, ...request }, { user, session }) {
  checkOtherSide(request);
  accountCheckFor(request)(account);
  for (const holding of request.holdings) checkHolding(ctx, request, holding);
  if ((await ctx.db.models.HoldingMove.count({ where: { account_id: account.id, ended_at: null } })) >= MOST_OPEN_MOVES)
    throw new Refusal('too_many', `An account can have ${MOST_OPEN_MOVES} moves under way`);
  await ctx.approvals.verify({ user, session, approval, subject: moveApproval(account.id, request) });
}

/** Records all of a move's holdings or none, and gives its id. */
export async function requestMove(ctx, account, request, caller) {
  const { id = randomUUID(), direction, counterparty: firm, wallet_id: walletId, holdings } = request;
  const { user } = caller;
  // A repeat moves nothing, and has to be answered even though its approval is spent.
  const isRepeat = await ctx.db.models.HoldingMove.count({ where: { id, account_id: account.id } });
  if (!isRepeat) await checkRequest(ctx, account, request, caller);

  const isOut = direction === 'out';
  const move = { id, account_id: account.id, direction, approved_by: user.id };
  const clearance = isOut && (await ctx.transfers.prepareWithdrawable(account));
  const command = {
    account,
    ...requested('moves', id, { direction, counterparty: firm, wallet_id: walletId, holdings }),
    load: [
      ...moveRows(move),
      ...walletRows(account.id),
      ...holdings.flatMap(({ symbol }) => dueActionRows(symbol)),
      ...(clearance.load ?? []),
    ],
    decide(book) {
      ctx.access.check(user, book.account, 'move');
      if (isOut) checkCanSend(book);
      else accountCheckFor(request)(book.account);
      const counterparty = firm ?? walletAsCounterparty(book, walletId, { direction, symbol: holdings[0].symbol });
      const summary = describeMove(holdings, counterparty);
      for (const holding of holdings) {
        checkNoActionDue(book, holding.symbol);
        // A move of one holding gives it the same id, so that either names both.
        addTransfer(book, move, holdings.length === 1 ? { ...holding, id } : holding);
      }
      if (isOut) clearance.checkCleared(book);
      const awaitsApproval =
        isOut && ctx.secondApprovals.ask(book, { id, kind: 'holdings_out', user, summary: `Send ${summary}` });
      book.insert('holding_moves', { ...move, counterparty, awaits_approval: awaitsApproval, created_at: book.now });
      ctx.accounts.announce(book);
      return isOut && summary;
    },
  };
  const tell = ([summary]) =>
    summary &&
    ctx.transfers.mailHolders(user, account, {
      subject: 'A transfer of holdings out of Brolga was requested',
      text: `We have been asked to send ${summary}.`,
    });
  await ctx.books.runTogether([command], tell);
  return id;
}

/** The customer may call a move off until it has gone to the other firm. */
export const cancelMove = (ctx, seen) =>
  ctx.books.run({
    account: seen.account,
    load: moveRows(seen),
    decide(book) {
      const move = book.get('holding_moves', seen);
      if (move.lodged_at)
        throw new Refusal('too_late', 'This has already gone to the other firm. Contact us to have it stopped.');
      if (ctx.restoreHold.isHeld())
        throw new Refusal('on_hold', 'This may already have been sent. Try again once we have checked our records.');
      for (const transfer of pendingIn(book, move)) failTransfer(ctx, book, transfer, 'It was cancelled.');
    },
  });
