import { writeExport } from './exports/writeExport.js';
import { figuresAsJson, readReport } from './figures.js';
import { gainsDocument, statementDocument, valuationDocument, WRITERS, yearEndDocument } from './write/files.js';

const printed = toDocument => (job, figures, format) => WRITERS[format](toDocument(job, figures));

const FILES = {
  tax: printed(statementDocument),
  'capital-gains': printed(gainsDocument),
  valuation: printed(valuationDocument),
  'year-end': printed(yearEndDocument),
  export: writeExport,
};

/** A worker asks one thing at a time. */
function inTurn(ask) {
  let last;
  return (...question) => (last = Promise.allSettled([last]).then(() => ask(...question)));
}

/** Gives a file's bytes, or without a `format` the figures as JSON. */
export async function writeReport(name, request, ask) {
  const query = inTurn(ask);
  if (!request.format) return figuresAsJson(name, request, query);
  const { job, figures } = await readReport(name, request, query);
  return FILES[name](job, figures, request.format);
}
