import { formatDate } from '#core/calendar/dates';
import { PROGRAM_NAMES } from '#core/reports/programs';
import { formatYear } from '#core/tax/years';
import {
  dateQuery,
  exportQuery,
  exportSchema,
  gainsSchema,
  statementQuery,
  statementSchema,
  valuationSchema,
  yearEndQuery,
  yearEndSchema,
  yearQuery,
} from './schemas.js';

const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

export const REPORTS = [
  { name: 'tax', title: 'Tax statement', query: statementQuery, response: statementSchema, formats: ['pdf'] },
  { name: 'capital-gains', title: 'Capital gains', query: yearQuery, response: gainsSchema, formats: ['pdf', 'csv'] },
  { name: 'valuation', title: 'Valuation', query: dateQuery, response: valuationSchema, formats: ['pdf', 'csv'] },
  {
    name: 'year-end',
    title: 'Year-end pack',
    query: yearEndQuery,
    fileQuery: yearQuery,
    response: yearEndSchema,
    formats: ['zip'],
  },
  { name: 'export', title: 'Export', query: exportQuery, response: exportSchema, formats: ['zip'] },
];

/** Each report in each of its formats. The holder and their accountant download the same files. */
export const REPORT_FILES = REPORTS.flatMap(({ formats, query, fileQuery = query, ...report }) =>
  formats.map(format => ({
    ...report,
    query: fileQuery,
    format,
    file: `${report.name}.${format}`,
    type: CONTENT_TYPES[format],
  })),
);

function describePeriod({ year, date, program, from, to }) {
  if (program) return `for ${PROGRAM_NAMES[program]}, ${formatDate(from)} to ${formatDate(to)}`;
  return year ? formatYear(year) : `at ${formatDate(date)}`;
}

export const describeFile = ({ title, format }, query) =>
  `${title} ${describePeriod(query)}${query.scope === 'crypto' ? ', crypto only' : ''} (${format.toUpperCase()})`;
