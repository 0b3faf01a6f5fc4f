import { readExport } from './exports/readExport.js';
import { readGains } from './read/gains.js';
import { readStatement } from './read/statement.js';
import { readValuation } from './read/valuation.js';
import { readYearEnd } from './read/yearEnd.js';

const READERS = {
  tax: readStatement,
  'capital-gains': readGains,
  valuation: readValuation,
  'year-end': readYearEnd,
  export: readExport,
};

const withoutLines = ({ transactions, cash_statement, statement, gains: { disposals, ...gains }, ...totals }) => ({
  ...totals,
  gains,
});
const totalOf = ({ date, total_aud }) => ({ date, total_aud });
const withTotals = ({ opening, closing, ...rest }) => ({
  opening: totalOf(opening),
  closing: totalOf(closing),
  ...rest,
});
const ON_SCREEN = {
  tax: withoutLines,
  'year-end': (figures, { detail }) => withoutLines(detail === 'totals' ? withTotals(figures) : figures),
};

/** A report's `figures`, and the `job` that read them. */
export async function readReport(name, { format, when, ...request }, query) {
  const job = { ...request, query, withCsv: format === 'csv' || format === 'zip' };
  return { job, figures: await READERS[name](job, when) };
}

/** What a screen shows of a report, as JSON. */
export async function figuresAsJson(name, request, query) {
  const { figures } = await readReport(name, request, query);
  return JSON.stringify(ON_SCREEN[name]?.(figures, request) ?? figures);
}
