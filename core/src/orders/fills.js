import { convert, dec, max, min, roundDown, sum, sumOf, toCents, ZERO } from '../money.js';
import { chargesFor, payTotalOf, valueAt } from './charges.js';
import { qtyPlaces } from './prices.js';
import { venueQty } from './sizes.js';

/** `covered` is what the house paid to keep a buy within its maximum. It and `pay_total` are in the pay currency. */
export const FILL_FIGURES = ['cost', 'spread', 'brokerage', 'fees', 'fx_fee', 'total', 'pay_total', 'covered'];

export const totalsOf = fills => Object.fromEntries(FILL_FIGURES.map(figure => [figure, sumOf(fills, figure)]));

/** What the venue traded: the customer's units and the house's residue. */
export const venueQtyOf = fill => dec(fill.qty).plus(fill.residue);

/**
 * Divides what the venue `traded` into the customer's `qty` and the house's `residue`: decimals that could never be sold, and
 * whatever the venue bought beyond an order's `amount`. Residues that add up to a tradable unit go back to the customer.
 * Once the venue has sold its part of the units `forSale`, the house buys their dust at the same price.
 */
export function divideFill({ instrument, amount, forSale }, earlier, traded, venuePrice) {
  const spent = sum(earlier.map(fill => dec(fill.qty).times(fill.venue_price)));
  const isSoldOut = forSale && sum(earlier.map(venueQtyOf)).plus(traded).eq(venueQty(instrument, forSale));
  const offered = isSoldOut
    ? dec(forSale).minus(sumOf(earlier, 'qty'))
    : max(sumOf(earlier, 'residue').plus(traded), 0);
  const wanted = amount ? min(offered, max(dec(amount).minus(spent), 0).div(venuePrice)) : offered;
  const qty = roundDown(wanted, qtyPlaces(instrument));
  return { qty: qty.toFixed(), residue: dec(traded).minus(qty).toFixed() };
}

/**
 * What one more fill ({ qty, price, venue_price, fx_rate }) adds to an order that has been charged for `earlier`.
 * Everything is worked out on the running total, so ten partial fills cost the same as one.
 */
export function chargeFill(trade, earlier, fill, maxTotal) {
  if (dec(fill.qty).eq(0)) return { ...totalsOf([]), total_aud: ZERO };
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

  if (side === 'sell' && added.total.lt(0)) {
    // A sale never needs cash: fees that a tiny fill cannot pay wait for the next one.
    added.fees = min(added.fees, added.cost);
    added.brokerage = added.cost.minus(added.fees);
    added.total = ZERO;
  }

  const owed = payTotalOf(trade, [...earlier, { fx_rate: fill.fx_rate, ...added }]);
  const paid = side === 'buy' ? min(owed, maxTotal) : owed;
  const payTotal = paid.minus(charged.pay_total);
  const covered = owed.minus(paid).minus(charged.covered);
  const inAud = (amount, currency) => convert(amount, currency, 'AUD', fill.fx_rate);
  const totalAud =
    payCurrency === 'AUD'
      ? payTotal
      : toCents(inAud(added.total, instrument.currency).minus(inAud(covered, payCurrency)));
  return { total_aud: totalAud, ...added, pay_total: payTotal, covered };
}
