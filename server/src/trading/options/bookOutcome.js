import { formatMoney, formatPrice, formatQty } from '#core/format';
import { dec, toCents } from '#core/money';
import { exerciseTerms, lastCloseOf } from '#core/options/contracts';
import { inAud } from '#core/valuation';
import { accountOf, acquire, dispose, holdingRows, rollOver } from '#money/books';
import { endClaim } from './claims.js';
import { countContracts, noticeOf } from './holders.js';

/** A books command that runs `act(book, row)` on a claim, unless it has been settled. */
export const claimCommand = (ctx, head, act) => ({
  account: accountOf(head),
  // The broker may exercise what it was told to let lapse.
  mayOverdraw: true,
  load: [
    { from: 'option_exercises', by: { id: head.id } },
    ...(head.task_id ? [{ from: 'exceptions', by: { id: head.task_id }, where: 'resolved_at IS NULL' }] : []),
    ...ctx.venues.shortfallRows(head, head.underlying),
    ...[head.symbol, head.underlying].flatMap(symbol => holdingRows(head.account_id, symbol)),
  ],
  decide(book) {
    const row = book.get('option_exercises', head);
    return row.settled_at ? undefined : act(book, row);
  },
});

/** The premium goes into the cost of the shares that a call buys, and comes off the proceeds of those that a put sells. */
function bookExercise(ctx, book, contract, qty, entry) {
  const { underlying, currency } = contract;
  const isCall = contract.right === 'call';
  const { cash, shares } = exerciseTerms(contract, qty);
  const traded = `${isCall ? 'Bought' : 'Sold'} ${formatQty(shares)} ${underlying} at ${formatPrice(toCents(contract.strike))}`;
  const details = { ...entry, cause: 'exercise', description: `${traded} by exercising ${contract.name}` };

  const premium = rollOver(book, { ...details, symbol: contract.symbol, qty });
  const withPremium = (amount, paid) => (isCall ? amount.plus(paid) : amount.minus(paid));
  (isCall ? acquire : dispose)(book, {
    ...details,
    symbol: underlying,
    qty: shares,
    amount: withPremium(cash, premium.amount),
    amountAud: withPremium(inAud(cash, currency, entry.fxRate), premium.amountAud),
    lot: isCall ? entry.refId : null,
  });
  book.post({
    currency,
    amount: isCall ? cash.neg() : cash,
    kind: 'exercise',
    contra: entry.contra,
    description: details.description,
    refId: entry.refId,
    effectiveAt: entry.at,
    settlesAt: isCall ? null : ctx.controls.calendar().settlement('US', entry.at).at,
  });
  const body = `${traded}, for ${formatMoney(cash, currency)}. The premium of ${formatMoney(premium.amount, currency)} counts towards the shares’ cost.`;
  return { kind: 'option_exercised', headline: 'Exercised', body };
}

function bookLapse(book, contract, qty, entry) {
  dispose(book, { ...entry, symbol: contract.symbol, qty, cause: 'lapse', description: `${contract.name} expired` });
  return {
    kind: 'option_lapsed',
    headline: 'Expired',
    body: `${countContracts(qty)} expired without being exercised. There is nothing more to pay.`,
  };
}

/** A claim's outcome is dated at the contract's last close, however late it is reported, and takes that moment's rate. */
export const rateOfOutcome = (ctx, { symbol }) =>
  ctx.prices.fxRateAt(lastCloseOf(ctx.instruments.get(symbol), ctx.controls.calendar()));

/** Books what became of a claim: `exercisedQty` of its contracts were exercised, and the rest lapsed. */
export function bookOutcome(ctx, book, row, { exercisedQty, fxRate, reportedBy }) {
  const contract = ctx.instruments.get(row.symbol);
  const lapsedQty = dec(row.qty).minus(exercisedQty);
  const entry = {
    contra: row.venue,
    refId: row.id,
    at: lastCloseOf(contract, ctx.controls.calendar()),
    fxRate,
  };
  const notify = notice => ctx.notifications.write(book, noticeOf(book.account, contract, notice));

  endClaim(ctx, book, row, exercisedQty);
  if (lapsedQty.gt(0)) notify(bookLapse(book, contract, lapsedQty, entry));
  if (dec(exercisedQty).gt(0)) {
    notify(bookExercise(ctx, book, contract, exercisedQty, entry));
    const trade = { symbol: row.underlying, venue: row.venue };
    if (row.kind === 'lapse') ctx.venues.recordShortfall(book, trade, { detail: { exercise_id: row.id } });
  }

  const resolution = `Booked: ${formatQty(exercisedQty)} exercised, ${formatQty(lapsedQty)} lapsed.`;
  const task = row.task_id && book.get('exceptions', { id: row.task_id });
  if (task) book.update('exceptions', task, { resolved_at: book.now, resolved_by: reportedBy, resolution });
  return resolution;
}
