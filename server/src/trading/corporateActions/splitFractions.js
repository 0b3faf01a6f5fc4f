import { formatMoney, formatQty } from '#core/format';
import { entitlementOf } from '#core/corporateActions/outcomes';
import { dec, max, sumOf } from '#core/money';
import { inAud } from '#core/valuation';
import { insertMovement, removeMovement, restate } from '#money/books';
import { venueFor } from '#trading/orders';
import { splitsSince } from './sql.js';
import { tellHolder } from './tellHolder.js';

/** The splits that took effect after an instant, each with the `fraction_price` and `fx_rate` of its fractions. */
export async function readSplitsSince(ctx, symbol, instant) {
  const splits = await splitsSince(ctx.db, symbol, instant);
  for (const split of splits) split.fx_rate = await ctx.prices.fxRateAt(split.effective_at);
  return splits;
}

function restateFraction(ctx, book, instrument, { action_id: refId, ratio, fraction_price: price, fx_rate }) {
  const { symbol, currency } = instrument;
  const movements = book.find('movements', { account_id: book.accountId, symbol });
  const [split, sale] = ['split', 'cash_in_lieu'].map(cause =>
    movements.find(movement => movement.ref_id === refId && movement.cause === cause),
  );
  if (!split) return;
  const earlier = movements.filter(movement => movement.seq < split.seq);
  const { fraction, paid } = entitlementOf({ ratio, price }, max(sumOf(earlier, 'qty'), 0), instrument);
  if (fraction.neg().eq(sale?.qty ?? 0)) return;

  const [at, fxRate] = [new Date(split.at), sale?.fx_rate ?? fx_rate];
  if (sale) removeMovement(book, sale);
  if (fraction.gt(0)) {
    const amounts = { amount: paid.toFixed(), amount_aud: inAud(paid, currency, fxRate).toFixed(), fx_rate: fxRate };
    const sold = { kind: 'dispose', cause: 'cash_in_lieu', symbol, qty: fraction.neg().toFixed(), ref_id: refId, at };
    insertMovement(book, { ...sold, ...amounts }, new Date(at.getTime() + 1));
  }
  const title = `Cash for the fraction left when ${symbol} split ${ratio.to} for ${ratio.from}`;
  const entry = { kind: 'cash_in_lieu', contra: venueFor(book.account, instrument), refId, effectiveAt: at };
  entry.description = `Corrected: ${title}`;
  const paidBefore = dec(sale?.amount ?? 0);
  restate(book, symbol, entry);
  book.post({ ...entry, currency, amount: paid.minus(paidBefore) });
  const body = `Your holding from before the split has changed, so its fraction is ${formatQty(fraction)} units. That is paid ${formatMoney(paid, currency)}, in place of ${formatMoney(paidBefore, currency)}.`;
  tellHolder(ctx, book, { kind: 'split', title: `${symbol} split restated`, body });
}

/** Makes the cash for the fractions of past `splits` follow a change to the units before them. Needs `historyRows`. */
export function restateFractions(ctx, book, symbol, splits) {
  for (const split of splits) restateFraction(ctx, book, ctx.instruments.get(symbol), split);
}
