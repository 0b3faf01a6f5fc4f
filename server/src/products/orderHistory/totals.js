import { col, fn } from 'sequelize';
import { CURRENCIES, sum, sumOf } from '#core/money';

const GROUP = ['symbol', 'side', 'pay_currency'];
const FEES = ['brokerage', 'fees', 'fx_fee'];

/** Currencies are never added together. Fees are charged in the instrument's, whichever one paid. */
export async function totalsOf({ db, instruments }, where) {
  const sums = ['pay_total', ...FEES].map(name => [fn('sum', col(name)), name]);
  const rows = await db.models.Order.findAll({
    attributes: [...GROUP, [fn('count', col('id')), 'count'], ...sums],
    where,
    group: GROUP,
    raw: true,
  });
  const items = CURRENCIES.map(currency => {
    const paid = side =>
      sumOf(
        rows.filter(row => row.side === side && row.pay_currency === currency),
        'pay_total',
      );
    const charged = rows.filter(row => instruments.get(row.symbol).currency === currency);
    return { currency, bought: paid('buy'), sold: paid('sell'), fees: sum(FEES.map(name => sumOf(charged, name))) };
  });
  return { count: sumOf(rows, 'count').toNumber(), items };
}
