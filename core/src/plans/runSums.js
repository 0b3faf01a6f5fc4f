import { dec, max, sumOf, toCents, ZERO } from '../money.js';

export const RUN_FIGURES = ['spent', 'fees', 'in_open_orders', 'carry_change', 'returned'];

/** What goes back into a leg's carry once its order has ended. The rest of what it did not use is returned. */
export function carriedBack(leg, order) {
  // A leg whose budget bought nothing at the open goes on saving up.
  const keepsAll = order.status === 'filled' || order.cancel_cause === 'over_budget';
  const unfilled = keepsAll ? ZERO : max(dec(leg.returnable).minus(order.pay_total), 0);
  return max(dec(leg.reserved).minus(order.pay_total).minus(unfilled), 0);
}

/** What was paid for an order or an estimate, itemised in the currency that paid. */
function itemisePaid({ brokerage, fees, fx_fee: fxFee, total, pay_total: paid }) {
  const partOf = figure => (dec(figure).eq(0) ? ZERO : toCents(dec(paid).times(figure).div(total)));
  const charged = { brokerage: partOf(brokerage), fx_fee: partOf(fxFee) };
  const allFees = charged.brokerage.plus(charged.fx_fee).plus(partOf(fees));
  return { ...charged, fees: allFees, spent: dec(paid).minus(allFees) };
}

const NOTHING_PAID = { brokerage: 0, fees: 0, fx_fee: 0, total: 0, pay_total: 0 };

/** Where a leg's share went: share = spent + fees + in_open_orders + carry_change + returned. */
export function sumsOfLeg(leg, order = NOTHING_PAID, { carries }) {
  const unused = dec(leg.reserved).minus(order.pay_total);
  const back = leg.settled?.carried ?? 0;
  const carryChange = dec(leg.carry_after).plus(back).minus(leg.carry_before);
  const returned = dec(leg.returned).plus(leg.settled ? unused.minus(back) : 0);
  return {
    ...itemisePaid(order),
    in_open_orders: leg.settled ? ZERO : unused,
    carry_change: carries ? carryChange : ZERO,
    returned: carries ? returned : returned.plus(carryChange),
  };
}

/** The same for a whole run. One that was skipped or missed has no legs, and leaves its amount in cash. */
export const sumsOfRun = (amount, legSums) => ({
  ...Object.fromEntries(RUN_FIGURES.map(figure => [figure, sumOf(legSums, figure)])),
  ...(legSums.length === 0 && { returned: dec(amount) }),
});
