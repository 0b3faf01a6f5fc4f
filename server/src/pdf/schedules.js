import { FONT_FAMILIES } from './fonts.js';
import { CELL_PADDING, FOOTER_HEIGHT, MARGIN, PANEL, RULE, shareWidth } from './look.js';
import { toRuns } from './typeset.js';

// pdfmake needs seconds and hundreds of megabytes for a few thousand rows. So a long table becomes a schedule at the
// end of the document: pdfmake lays out its empty pages, and the rows, each one line high, are drawn straight on them.

const MOST_ROWS_IN_PLACE = 30;
const TOP = MARGIN + 24;
const ROW_HEIGHT = 13;
const FONT_SIZE = 7.5;
const IN_HELVETICA = /^[ -~\u00a0-\u00ff–’“”]*$/;

/** Gives `blocks` with a pointer in place of each long table and its pages at the end, and the `sheets` to draw on those. */
export function setAsideLongTables(blocks, page) {
  const long = blocks.filter(block => block.kind === 'table' && block.rows.length > MOST_ROWS_IN_PLACE);
  const nameOf = table => `Schedule ${String.fromCharCode(65 + long.indexOf(table))}`;
  // Two lines are kept for the headings and the total.
  const perPage = Math.floor((page.height - TOP - FOOTER_HEIGHT) / ROW_HEIGHT) - 2;

  const sheets = long.flatMap(table => {
    const count = Math.ceil(table.rows.length / perPage);
    return Array.from({ length: count }, (_, index) => ({
      heading: `${nameOf(table)}: ${table.title}`,
      columns: table.columns,
      rows: table.rows.slice(index * perPage, (index + 1) * perPage),
      total: index === count - 1 ? table.total : undefined,
    }));
  });
  const pointerTo = table => ({
    kind: 'text',
    text: `${nameOf(table)}, at the end of this document, lists each line.`,
  });
  return {
    sheets,
    blocks: [
      ...blocks.map(block => (long.includes(block) ? pointerTo(block) : block)),
      ...sheets.map(sheet => ({ kind: 'heading', text: sheet.heading, newPage: true })),
    ],
  };
}

/** Helvetica is built into PDF and needs no shaping, which makes it many times faster than any other font. */
function runsOf(cell, isBold) {
  const text = cell.replaceAll('−', '–').replace(/\s+/g, ' ');
  if (IN_HELVETICA.test(text)) return [{ text, face: [isBold ? 'Helvetica-Bold' : 'Helvetica'] }];
  return toRuns(text).map(run => ({ text: run.text, face: [FONT_FAMILIES[run.font].normal].flat() }));
}

/** Digits are all one width, so a column of figures needs only a few measurements. */
function createMeasure(pdf) {
  const known = new Map();
  return ({ text, face }) => {
    const shape = `${face[0]} ${text.replace(/\d/g, '0')}`;
    if (!known.has(shape))
      known.set(
        shape,
        pdf
          .font(...face)
          .fontSize(FONT_SIZE)
          .widthOfString(text),
      );
    return known.get(shape);
  };
}

/** Text that is too wide is set smaller, never cut. */
function drawCell(pdf, cell, { x, y, width, align, isBold, measure }) {
  const runs = runsOf(cell, isBold);
  const widths = runs.map(measure);
  const natural = widths.reduce((total, each) => total + each);
  const scale = Math.min(1, width / natural);
  let left = align === 'right' ? x + width - natural * scale : x;
  runs.forEach((run, index) => {
    pdf.font(...run.face).fontSize(FONT_SIZE * scale);
    pdf.text(run.text, left, y, { lineBreak: false, baseline: 'alphabetic' });
    left += widths[index] * scale;
  });
}

function drawSheet(pdf, { columns, rows, total }, page, measure) {
  const widths = shareWidth(columns, page);
  const lines = [columns.map(column => column.title), ...rows, ...(total ? [total] : [])];
  const topOf = line => TOP + line * ROW_HEIGHT;

  lines.forEach((cells, line) => {
    const isBold = line === 0 || cells === total;
    if (isBold)
      pdf
        .rect(MARGIN, topOf(line), page.width - 2 * MARGIN, ROW_HEIGHT)
        .fill(PANEL)
        .fillColor('black');
    let x = MARGIN + CELL_PADDING;
    cells.forEach((cell, index) => {
      const width = widths[index] - 2 * CELL_PADDING;
      if (cell) drawCell(pdf, cell, { x, y: topOf(line + 1) - 4, width, align: columns[index].align, isBold, measure });
      x += widths[index];
    });
  });
  lines.forEach((_, line) => pdf.moveTo(MARGIN, topOf(line + 1)).lineTo(page.width - MARGIN, topOf(line + 1)));
  pdf.lineWidth(0.5).stroke(RULE);
}

export function drawSchedules(pdf, sheets, page) {
  const firstPage = pdf.bufferedPageRange().count - sheets.length;
  const measure = createMeasure(pdf);
  sheets.forEach((sheet, index) => {
    pdf.switchToPage(firstPage + index);
    drawSheet(pdf, sheet, page, measure);
  });
}
