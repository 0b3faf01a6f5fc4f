import { dec, sum, sumOf, toCents, ZERO } from '#core/money';
import { splitUnits } from './changeHoldings.js';
import { isDated } from './dates.js';
import { priceSplit } from './priceSplit.js';
import { holdersAt } from './sql.js';

/** What one holder of `qty` units is left with, and how many are paid for. */
function outcomeOf({ kind, terms }, instrument, qty) {
  if (kind === 'split') {
    const { kept, fraction } = splitUnits(qty, terms.ratio, instrument);
    return { kept, paid: fraction };
  }
  return { kept: kind === 'delisting' && terms.price ? ZERO : qty, paid: qty };
}

/** Whom a planned action would touch and what it would pay before tax, on the real holdings known so far. */
export async function previewAction(ctx, action) {
  const { kind, symbol, terms } = action;
  const instrument = ctx.instruments.get(symbol);
  const isSplit = kind === 'split';
  const holders = await holdersAt(ctx.db, symbol, isSplit && isDated(action) ? action.due_at : terms.entitled_before);
  const outcomes = holders.map(({ qty }) => outcomeOf(action, instrument, qty));
  const perUnit = terms.amount ?? terms.price ?? (isSplit ? (await priceSplit(ctx, action)).priceThen : 0);
  return {
    holders: holders.length,
    qty: sumOf(holders, 'qty'),
    qty_after: sumOf(outcomes, 'kept'),
    total: sum(outcomes.map(({ paid }) => toCents(dec(paid).times(perUnit)))),
    currency: instrument.currency,
  };
}
