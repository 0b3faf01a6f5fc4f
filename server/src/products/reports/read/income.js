import { sydneyDate } from '#core/calendar/dates';
import { taxAmountsOf, totalOf } from '#core/tax/statement';
import { isForeignOn } from '#core/tax/taxpayer';
import { isFinallyTaxed } from '#core/tax/withholding';
import { inAud } from '#core/valuation';
import { yieldPayments } from '../sql.js';
import { enteredStatements, readDividends, withDeniedCredits } from './dividends.js';

const TYPES = {
  dividend: 'Dividend',
  distribution: 'Distribution',
  statement: 'Entered statement',
  yield: 'Yield on cash',
};

async function readPayments(job, period) {
  const taxed = [...(await readDividends(job)), ...enteredStatements(job)].filter(row => row.year === period.year);
  const yields = (await yieldPayments(job, period)).map(row => ({
    ...row,
    ...{ kind: 'yield', symbol: null, date: sydneyDate(row.paid_at), franked_aud: '0', franking_credit_aud: '0' },
    gross_aud: inAud(row.gross, row.currency, row.fx_rate),
    withheld_aud: row.withheld > 0 ? inAud(row.withheld, row.currency, row.fx_rate) : '0',
  }));
  return [...(await withDeniedCredits(job, taxed)), ...yields]
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(row => ({
      ...row,
      type: row.label ? `${TYPES[row.kind]} (${row.label})` : TYPES[row.kind],
      fx_rate: row.currency === 'AUD' ? null : row.fx_rate,
      amounts: taxAmountsOf({
        ...row,
        is_finally_taxed: !row.is_foreign && isForeignOn(job.subject.taxpayer, row.date) && isFinallyTaxed(row),
      }),
    }));
}

/** The dividends, distributions and yield that are taxed in a year. A total is null if a payment in it has no exchange rate. */
export async function readIncome(job, period) {
  const payments = job.scope === 'crypto' ? [] : await readPayments(job, period);
  return {
    payments,
    franked: totalOf(payments, 'franked', 'franked_income').minus(totalOf(payments, 'franking_credit')),
    unfranked: totalOf(payments, 'unfranked', 'australian_income'),
    franking_credits: totalOf(payments, 'dividend_credit', 'franking_credit'),
    denied_credits: totalOf(payments, 'denied_credit'),
    australian_tax_withheld: totalOf(payments, 'interest_withheld', 'dividend_withheld', 'fund_withheld', 'final_tax'),
    foreign: totalOf(payments, 'foreign_income'),
    foreign_tax_withheld: totalOf(payments, 'foreign_tax'),
    unattributed: totalOf(payments, 'unattributed'),
    yield: totalOf(payments, 'interest'),
  };
}
