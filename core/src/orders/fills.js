import { convert, dec, min, sum, sumOf, toCents } from '../money.js';
import { chargesFor, valueAt } from './charges.js';

export const FILL_FIGURES = ['cost', 'spread', 'brokerage', 'fees', 'fx_fee', 'total', 'pay_total'];

export const totalsOf = fills => Object.fromEntries(FILL_FIGURES.map(figure => [figure, sumOf(fills, figure)]));

/**
 * What one more fill ({ qty, price, venue_price, fx_rate }) adds to an order that has been charged for `earlier`.
 * Everything is worked out on the running total, so ten partial fills cost the same as one.
 */
export function chargeFill(trade, earlier, fill, maxTotal) {
  const { instrument, side, payCurrency } = trade;
  const fills = [...earlier, fill];
  const charged = totalsOf(earlier);
  const running = chargesFor(
    trade,
    sumOf(fills, 'qty'),
    sum(fills.map(({ qty, price }) => valueAt(instrument, qty, price))),
  );
  running.spread = toCents(sum(fills.map(each => dec(each.price).minus(each.venue_price).abs().times(each.qty))));
  const added = Object.fromEntries(
    Object.entries(running).map(([figure, amount]) => [figure, amount.minus(charged[figure])]),
  );

  if (side === 'sell') {
    // A sale never needs cash: fees that a tiny fill cannot pay wait for the next one.
    added.fees = min(added.fees, added.cost);
    added.brokerage = min(added.brokerage, added.cost.minus(added.fees));
    added.total = added.cost.minus(added.fees).minus(added.brokerage);
  }

  const inPayCurrency = each => convert(each.total, instrument.currency, payCurrency, each.fx_rate);
  const owed = toCents(sum([...earlier, { ...fill, ...added }].map(inPayCurrency)));
  const payTotal = (side === 'buy' ? min(owed, maxTotal) : owed).minus(charged.pay_total);
  const totalAud =
    payCurrency === 'AUD' ? payTotal : toCents(convert(added.total, instrument.currency, 'AUD', fill.fx_rate));
  return { ...added, pay_total: payTotal, total_aud: totalAud };
}
