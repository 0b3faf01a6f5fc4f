import { readGains } from './read/gains.js';
import { readStatement } from './read/statement.js';
import { readValuation } from './read/valuation.js';
import { readYearEnd } from './read/yearEnd.js';
import { gainsDocument, statementDocument, valuationDocument, WRITERS, yearEndDocument } from './write/files.js';

/** Gives a file's bytes, or without a `format` the figures as JSON. */
const report =
  (read, toDocument, onScreen = figures => figures) =>
  async ({ format, when, ...request }, query) => {
    const job = { ...request, query, withCsv: format === 'csv' || format === 'zip' };
    const figures = await read(job, when);
    return format ? WRITERS[format](toDocument(job, figures)) : JSON.stringify(onScreen(figures));
  };

const withoutLines = ({ transactions, cash_statement, gains: { disposals, ...gains }, ...totals }) => ({
  ...totals,
  gains,
});

const REPORTS = {
  tax: report(readStatement, statementDocument, withoutLines),
  'capital-gains': report(readGains, gainsDocument),
  valuation: report(readValuation, valuationDocument),
  'year-end': report(readYearEnd, yearEndDocument, withoutLines),
};

export const writeReport = (name, request, query) => REPORTS[name](request, query);
