import { readExport } from './exports/readExport.js';
import { writeExport } from './exports/writeExport.js';
import { readGains } from './read/gains.js';
import { readStatement } from './read/statement.js';
import { readValuation } from './read/valuation.js';
import { readYearEnd } from './read/yearEnd.js';
import { gainsDocument, statementDocument, valuationDocument, WRITERS, yearEndDocument } from './write/files.js';

/** Gives a file's bytes, or without a `format` the figures as JSON. */
const report =
  (read, write, onScreen = figures => figures) =>
  async ({ format, when, ...request }, query) => {
    const job = { ...request, query, withCsv: format === 'csv' || format === 'zip' };
    const figures = await read(job, when);
    return format ? write(job, figures, format) : JSON.stringify(onScreen(figures));
  };

const printed = toDocument => (job, figures, format) => WRITERS[format](toDocument(job, figures));

const withoutLines = ({ transactions, cash_statement, gains: { disposals, ...gains }, ...totals }) => ({
  ...totals,
  gains,
});

const REPORTS = {
  tax: report(readStatement, printed(statementDocument), withoutLines),
  'capital-gains': report(readGains, printed(gainsDocument)),
  valuation: report(readValuation, printed(valuationDocument)),
  'year-end': report(readYearEnd, printed(yearEndDocument), withoutLines),
  export: report(readExport, writeExport),
};

export const writeReport = (name, request, query) => REPORTS[name](request, query);
