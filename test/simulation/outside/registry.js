import { dateIn, HOUR_MS, NEW_YORK, sydneyDate } from '#core/calendar/dates';
import { dec, max, sum, toCents } from '#core/money';

const FRACTIONS = "SELECT account_id, symbol, ref_id, qty FROM movements WHERE cause = 'cash_in_lieu'";

/** The day of a trade, before any move past a closed one. In New York, the next day begins at 20:00. */
export const dayOf = (symbol, at) =>
  symbol.endsWith('.AX') ? sydneyDate(at) : dateIn(at.getTime() + 4 * HOUR_MS, NEW_YORK);

/** The issuers' register, kept from trades and transfers. All that it learns from Brolga is which fractions were cashed. */
export function shareRegistry() {
  const splits = [];
  const dividends = [];
  const transfers = [];
  let fractions = [];

  const tradesOf = ({ venue }, symbol) =>
    [...venue.orders.values()]
      .filter(order => order.instrument.symbol === symbol)
      .flatMap(({ side, fills }) => fills.map(({ qty, at }) => ({ at, qty: side === 'buy' ? qty : dec(qty).neg() })));

  /** What was held when `day` began. */
  function unitsOf(investor, symbol, day = '9999') {
    const isBefore = ({ at }) => dayOf(symbol, at) < day;
    const cashed = fractions
      .filter(fraction => fraction.account_id === investor.account.id && fraction.symbol === symbol)
      .map(({ qty, ref_id: id }) => ({ qty, at: splits.find(split => split.id === id).at }));
    const moved = transfers.filter(transfer => transfer.investor === investor && transfer.symbol === symbol);
    const afterSplits = ({ qty, at }) =>
      splits
        .filter(split => split.symbol === symbol && split.at > at && isBefore(split))
        .reduce((units, { to, from }) => units.times(to).div(from), dec(qty));
    return sum([...tradesOf(investor, symbol), ...moved, ...cashed].filter(isBefore).map(afterSplits));
  }

  const entitlement = (investor, { symbol, firstDay, amount }) =>
    toCents(
      max(unitsOf(investor, symbol, firstDay), 0)
        .round(8)
        .times(amount),
    );

  return {
    splits,
    dividends,
    transfers,
    unitsOf,
    learnFractions: async db => void (fractions = await db.query(FRACTIONS)),
    paidTo: (investor, currency) =>
      sum(
        dividends.filter(dividend => dividend.currency === currency).map(dividend => entitlement(investor, dividend)),
      ),
  };
}
