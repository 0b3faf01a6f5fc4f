import { formatDate } from '#core/calendar/dates';
import { entitiesStatement } from '#core/reports/entitiesStatement';
import { formatYear } from '#core/tax/years';
import { csvHeading, csvLines } from '#platform/tables';
import { note, notice, wordingRows } from './blocks.js';
import { elsewhereSection } from './elsewhereSection.js';
import * as sections from './sections.js';
import { componentsSection, statementSection } from './statementSections.js';
import { zipFiles } from './zipFiles.js';

const SCOPE_NAMES = { all: 'All assets', crypto: 'Crypto only' };
const NOT_ADVICE = "General information, not personal or tax advice. Dates and printed times are Sydney's.";

function documentOf(job, { title, period, createdAt, parts }) {
  const { subject } = job;
  const isUnfinished = period && !period.is_year_complete;
  const dates = period && `${formatDate(period.first_day)} to ${formatDate(period.last_day)}`;
  return {
    title,
    createdAt,
    subtitle: [subject.holder, dates, SCOPE_NAMES[job.scope]].filter(Boolean).join(' · '),
    footer: [`${title} for ${subject.holder}`, entitiesStatement(subject), NOT_ADVICE],
    landscape: true,
    blocks: [
      isUnfinished && notice('This financial year has not ended, so these figures can still change.'),
      ...[sections.holderSection(subject), ...parts].flatMap(part => part.blocks),
    ].filter(Boolean),
    listings: Object.assign({}, ...parts.map(part => part.listings)),
    attachments: Object.assign({}, ...parts.map(part => part.attachments)),
  };
}

export const gainsDocument = (job, gains) =>
  documentOf(job, {
    title: `Capital gains ${formatYear(gains.year)}`,
    period: gains,
    createdAt: job.now,
    parts: [sections.gainsSection(gains, job.subject)],
  });

export const statementDocument = (job, statement) =>
  documentOf(job, {
    title: `Tax statement ${formatYear(statement.year)}`,
    period: statement,
    createdAt: job.now,
    parts: [
      statementSection(statement),
      sections.incomeSection(statement),
      componentsSection(statement),
      // The statement has already said what it is waiting for.
      sections.gainsSection({ ...statement.gains, is_provisional: false }, job.subject),
    ],
  });

/** It carries no time of making, so that it is the same file whenever it is made. */
export const valuationDocument = (job, valuation) =>
  documentOf(job, {
    title: `Valuation at ${formatDate(valuation.date)}`,
    createdAt: valuation.date,
    parts: [sections.valuationSection(valuation, { title: 'Holdings', name: 'valuation' })],
  });

export const yearEndDocument = (job, yearEnd) =>
  documentOf(job, {
    title: `Year-end pack ${formatYear(yearEnd.year)}`,
    period: yearEnd,
    createdAt: job.now,
    parts: [
      ...(job.scope === 'all' ? [statementSection(yearEnd.statement)] : []),
      sections.ownershipSection(job.subject),
      sections.declarationsSection(job.subject),
      sections.valuationSection(yearEnd.opening, { title: 'Opening valuation', name: 'valuation-opening' }),
      sections.valuationSection(yearEnd.closing, { title: 'Closing valuation', name: 'valuation-closing' }),
      elsewhereSection(yearEnd.elsewhere, job.scope),
      sections.gainsSection(yearEnd.gains, job.subject),
      sections.incomeSection(yearEnd, job.scope),
      componentsSection(yearEnd),
      sections.reconciliationSection(yearEnd),
      sections.transactionsSection(yearEnd),
      sections.confirmationsSection(yearEnd),
      sections.cashSection(yearEnd, job.scope),
    ],
  });

const wordingOf = ({ title, subtitle, footer, blocks }) => [
  [title, subtitle],
  ...wordingRows([...blocks, ...footer.map(note)]),
];

// Reports on screen need no PDF engine, and loading it takes longer than making most of them.
const pdf = async document => (await import('#platform/pdf')).renderPdf(document);

/** The report's table, then an empty row, then its totals and notes. */
function csv(document) {
  const [listing] = Object.values(document.listings);
  const padded = cells => Array.from({ length: listing.width }, (_, index) => cells[index] ?? '');
  return Buffer.concat([listing.toCsv(), Buffer.from(csvLines([[], ...wordingOf(document)].map(padded)))]);
}

/** One PDF of everything, each table as a CSV with nothing else in it, and the totals and notes as another. */
async function zip(document) {
  const files = {
    'year-end-report.pdf': await pdf(document),
    'summary.csv': Buffer.from(csvHeading(['Item', 'Value']) + csvLines(wordingOf(document))),
  };
  for (const [name, listing] of Object.entries(document.listings)) files[`${name}.csv`] = listing.toCsv();
  return zipFiles({ ...files, ...document.attachments });
}

export const WRITERS = { pdf, csv, zip };
