import { addDays } from '#core/calendar/dates';
import { gstIn } from '#core/tax/gst';
import { CURRENCIES, dec, sum } from '#core/money';
import { spanOfDay } from '#core/reconciling/days';
import { takingsOn } from './sql.js';

const FEES = { brokerage: 'brokerage', fx_fees: 'fx_fees', spread: 'crypto_spread', regulatory_fees: 'regulators' };
// The day's last trades have settled by then, even over Easter.
const DAYS_AHEAD = 7;

function takingsIn(currency, all) {
  const of = contra => all.filter(row => row.currency === currency && row.contra === contra);
  const total = (rows, figure = dec) => sum(rows.map(row => figure(row.amount).times(row.count)));
  return {
    currency,
    ...Object.fromEntries(Object.entries(FEES).map(([name, contra]) => [name, total(of(contra))])),
    gst: total(currency === 'AUD' ? of('brokerage') : [], gstIn),
    australian_tax_withheld: total(of('tax_withheld').filter(row => !row.is_abroad)),
    foreign_tax_withheld: total(of('tax_withheld').filter(row => row.is_abroad)),
  };
}

/** A Sydney day's fees and taxes, and what settles with each venue from that day on. */
export async function figuresOf(ctx, date) {
  const span = spanOfDay(ctx.controls.calendar(), date);
  const takings = await takingsOn(ctx.db, span, [...Object.values(FEES), 'tax_withheld']);
  return {
    takings: CURRENCIES.map(currency => takingsIn(currency, takings)),
    settlements: await ctx.reconciliations.settlementsBetween(date, addDays(date, DAYS_AHEAD)),
  };
}
