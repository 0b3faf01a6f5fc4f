import { sydneyDate } from '#core/calendar/dates';
import { CAPITAL_KINDS, ENDING_KINDS, entitlementOf, splitUnits } from '#core/corporateActions/outcomes';
import { incomeFrom } from '#core/dividends';
import { dec, toCents, ZERO } from '#core/money';
import { usTaxFormExpiry } from '#core/onboarding/kinds';
import { adjustContract } from '#core/options/adjustment';
import { cutOffOf, isDated } from '../../server/src/trading/corporateActions/dates.js';

/** What each kind of announcement does to one account's `qty` of an `instrument`. */
function actionsOn({ add, settle, pay, describe, usForms }) {
  function payOut(holding, qty, { terms, at }) {
    add(holding, qty.neg());
    settle(holding, at, toCents(qty.times(terms.price)));
  }
  function payIncome({ account, instrument, qty }, { terms, due_at: at }) {
    const paidOn = sydneyDate(at);
    const signedOn = usForms.get(account)?.findLast(date => date < paidOn);
    // Australian tax is the broker's to withhold, so the issuer pays as if it had a tax number.
    const holder = {
      qty,
      hasTaxNumber: true,
      usFormExpiresOn: signedOn && usTaxFormExpiry(signedOn),
      paidOn,
      fxRate: '1',
    };
    const { gross, withheld } = incomeFrom(terms, instrument, holder);
    pay(instrument, at, gross.minus(withheld));
  }
  function changeCapital(holding, { kind, terms, due_at: dueAt }) {
    const { kept, paid } = entitlementOf(terms, holding.qty, terms.into && describe(terms.into));
    if (ENDING_KINDS.includes(kind)) add(holding, holding.qty.neg());
    if (terms.into) add({ ...holding, symbol: terms.into }, kept);
    if (paid.gt(0)) pay(holding.instrument, new Date(terms.effective_at ?? dueAt), paid);
  }
  return {
    ...Object.fromEntries(CAPITAL_KINDS.map(kind => [kind, changeCapital])),
    split(holding, action) {
      const { kept, fraction } = splitUnits(holding.qty, action.terms.ratio, holding.instrument);
      add(holding, fraction.plus(kept).minus(holding.qty));
      if (action.terms.price) payOut(holding, fraction, action);
    },
    symbol_change(holding, { terms }) {
      add(holding, holding.qty.neg());
      add({ ...holding, symbol: terms.new_symbol }, holding.qty);
    },
    delisting: (holding, action) => action.terms.price && payOut(holding, holding.qty, action),
    dividend: payIncome,
    distribution: payIncome,
  };
}

function takesEffectAt(action, calendar) {
  const cutOff = action.terms.entitled_before ?? action.terms.effective_at;
  if (cutOff) return new Date(cutOff);
  if (!isDated(action) || action.kind === 'symbol_change') return action.applied_at;
  return action.kind === 'split' ? cutOffOf({ controls: { calendar: () => calendar } }, action) : action.due_at;
}

/**
 * Plays the venues' records and the issuers' `announcements` in time order, leaving out a record unless it `counts`.
 * Gives the `holdings` that result, each venue's net `settlements`, and the `income` that issuers pay.
 */
export function replay({ custody, market }, { announcements, usForms, calendar }, counts = () => true) {
  const held = new Map();
  const [settlements, income, orderValues] = [new Map(), new Map(), new Map()];
  const addTo = (totals, key, fields, amount) =>
    totals.set(key, { ...fields, amount: dec(amount).plus(totals.get(key)?.amount ?? 0) });

  function add({ account, symbol }, qty) {
    const key = `${account} ${symbol}`;
    held.set(key, {
      account,
      symbol,
      instrument: market.describe(symbol),
      qty: dec(qty).plus(held.get(key)?.qty ?? 0),
    });
    if (held.get(key).qty.eq(0)) held.delete(key);
  }
  function settle({ symbol }, at, amount) {
    const { market: name, currency } = market.describe(symbol);
    const { date } = calendar.settlement(name, at);
    addTo(settlements, name + date, { market: name, currency, date }, amount);
  }
  const pay = ({ symbol, currency }, at, amount) => addTo(income, symbol + at, { symbol, currency, at }, amount);
  const actions = actionsOn({ add, settle, pay, describe: market.describe, usForms });

  function trade(record) {
    const qty = dec(record.qty).times(record.side === 'buy' ? 1 : -1);
    const before = orderValues.get(record.order_id) ?? ZERO;
    const value = before.plus(qty.times(record.price).times(market.describe(record.symbol).multiplier ?? 1));
    orderValues.set(record.order_id, value);
    add(record, qty);
    settle(record, record.at, toCents(before).minus(toCents(value)));
  }
  function move(record) {
    add(record, record.qty);
    if (record.cash) settle(record, record.at, record.cash);
  }
  function announce(action) {
    for (const holding of [...held.values()]) {
      if (holding.symbol === action.symbol) actions[action.kind](holding, action);
      else if (
        holding.instrument.underlying === action.symbol &&
        ['split', 'symbol_change', 'demerger'].includes(action.kind)
      ) {
        const { contract, factor } = adjustContract(
          holding.instrument,
          action.kind === 'demerger' ? action : action.terms,
        );
        add(holding, holding.qty.neg());
        add({ ...holding, symbol: contract.symbol }, holding.qty.times(factor));
      }
    }
  }

  const playedBy = play => record => ({ ...record, at: new Date(record.at), play });
  const records = [
    ...announcements.map(action => ({ ...action, at: takesEffectAt(action, calendar), play: announce })),
    ...custody.trades.values().map(playedBy(trade)),
    ...custody.moves.values().map(playedBy(move)),
  ];
  for (const record of records.filter(counts).sort((a, b) => a.at - b.at)) record.play(record);
  return { holdings: [...held.values()], settlements: [...settlements.values()], income: [...income.values()] };
}
