import { sydneyDate } from '#core/calendar/dates';
import { domicileOf } from '#core/instruments/domicile';
import { sumOf } from '#core/money';
import { taxTreatmentOf } from '#core/tax/income';
import { inAud } from '#core/valuation';
import { dividendsAround, yieldPayments } from '../sql.js';

const NO_TAX = { withheld_aud: '0', franked_aud: '0', franking_credit_aud: '0' };
const TYPES = { dividend: 'Dividend', distribution: 'Distribution', yield: 'Yield on cash' };

async function readPayments(job, period, yieldEntryIds) {
  const dividends = (await dividendsAround(job, period))
    .map(({ instrument, ...row }) => ({
      ...row,
      ...taxTreatmentOf({ ...row, pay_date: sydneyDate(row.paid_at) }, domicileOf(instrument)),
    }))
    .filter(row => row.year === period.year);
  const yields = (await yieldPayments(job, yieldEntryIds)).map(row => ({
    ...row,
    ...NO_TAX,
    kind: 'yield',
    symbol: null,
    gross_aud: inAud(row.gross, row.currency, row.fx_rate),
  }));
  return [...dividends, ...yields]
    .sort((a, b) => a.paid_at - b.paid_at)
    .map(row => ({
      ...row,
      type: row.label ? `${TYPES[row.kind]} (${row.label})` : TYPES[row.kind],
      date: sydneyDate(row.paid_at),
      fx_rate: row.currency === 'AUD' ? null : row.fx_rate,
    }));
}

/** The dividends, distributions and yield that are taxed in a year. A total is null if a payment in it has no exchange rate. */
export async function readIncome(job, period, yieldEntryIds) {
  const payments = job.scope === 'crypto' ? [] : await readPayments(job, period, yieldEntryIds);
  const yields = payments.filter(payment => payment.kind === 'yield');
  const australian = payments.filter(payment => payment.kind !== 'yield' && !payment.is_foreign);
  const foreign = payments.filter(payment => payment.is_foreign);
  return {
    payments,
    franked: sumOf(australian, 'franked_aud'),
    unfranked: sumOf(australian, 'gross_aud').minus(sumOf(australian, 'franked_aud')),
    franking_credits: sumOf(payments, 'franking_credit_aud'),
    australian_tax_withheld: sumOf(australian, 'withheld_aud'),
    foreign: sumOf(foreign, 'gross_aud'),
    foreign_tax_withheld: sumOf(foreign, 'withheld_aud'),
    yield: yields.some(payment => payment.gross_aud === null) ? null : sumOf(yields, 'gross_aud'),
  };
}
