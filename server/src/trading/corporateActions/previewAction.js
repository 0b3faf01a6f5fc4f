import { CAPITAL_KINDS, entitlementOf } from '#core/corporateActions/outcomes';
import { dec, sumOf, toCents, ZERO } from '#core/money';
import { instrumentGiven, valueOfNewUnit } from './capital/newUnits.js';
import { hasExDate, isDated } from './dates.js';
import { priceSplit } from './priceSplit.js';
import { holdersAt } from './sql.js';

/** Gives a function from one holder's units to those that are `kept` or received, and the cash that is `paid`. */
async function outcomesOf(ctx, action) {
  const { kind, symbol, terms } = action;
  if (CAPITAL_KINDS.includes(kind)) {
    const priced = { ...terms, price: await valueOfNewUnit(ctx, action) };
    return qty => entitlementOf(priced, qty, terms.into && instrumentGiven(ctx, action));
  }
  if (kind === 'split') {
    const priced = { ...terms, price: terms.price ?? (await priceSplit(ctx, action)).priceThen };
    return qty => entitlementOf(priced, qty, ctx.instruments.get(symbol));
  }
  const perUnit = terms.amount ?? terms.price ?? 0;
  return qty => ({ kept: terms.price ? ZERO : qty, paid: toCents(dec(qty).times(perUnit)) });
}

/** Whom a planned action would touch and what it would pay before tax, on the real holdings known so far. */
export async function previewAction(ctx, action) {
  const { symbol, terms } = action;
  const cutOff = hasExDate(action) && isDated(action) ? action.due_at : terms.entitled_before;
  const holders = await holdersAt(ctx.db, symbol, cutOff);
  const outcomes = holders.map(({ qty }) => qty).map(await outcomesOf(ctx, action));
  return {
    holders: holders.length,
    qty: sumOf(holders, 'qty'),
    qty_after: sumOf(outcomes, 'kept'),
    total: sumOf(outcomes, 'paid'),
    currency: ctx.instruments.get(symbol).currency,
  };
}
