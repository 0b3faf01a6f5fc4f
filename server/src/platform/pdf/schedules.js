import { CELL_PADDING, FOOTER_HEIGHT, MARGIN, MUTED, pageNumber, PANEL, RULE, shareWidth } from './look.js';
import { createPen } from './pen.js';

// pdfmake needs seconds and hundreds of megabytes for a few thousand rows. So a long table becomes a schedule at the
// end of the document, whose rows are one line high and are drawn straight onto its pages, one page at a time.

const MOST_ROWS_IN_PLACE = 30;
const TOP = MARGIN + 24;
const ROW_HEIGHT = 13;

/** Gives `blocks` with a pointer in place of each long table, and those tables cut into `sheets` of a page each. */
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
  return { sheets, blocks: blocks.map(block => (long.includes(block) ? pointerTo(block) : block)) };
}

function drawTable(pdf, { write, finish }, { columns, rows, total }, page) {
  const widths = shareWidth(columns, page);
  const lines = [columns.map(column => column.title), ...rows, ...(total ? [total] : [])];
  const topOf = line => TOP + line * ROW_HEIGHT;

  const isBoldLine = (cells, line) => line === 0 || cells === total;

  lines.forEach((cells, line) => {
    if (isBoldLine(cells, line)) pdf.rect(MARGIN, topOf(line), page.width - 2 * MARGIN, ROW_HEIGHT);
  });
  pdf.fill(PANEL).fillColor('black');
  lines.forEach((cells, line) => {
    const isBold = isBoldLine(cells, line);
    let x = MARGIN + CELL_PADDING;
    cells.forEach((cell, index) => {
      const width = widths[index] - 2 * CELL_PADDING;
      if (cell) write(cell, { x, y: topOf(line + 1) - 4, width, align: columns[index].align, isBold });
      x += widths[index];
    });
  });
  finish();
  lines.forEach((_, line) => pdf.moveTo(MARGIN, topOf(line + 1)).lineTo(page.width - MARGIN, topOf(line + 1)));
  pdf.lineWidth(0.5).stroke(RULE);
}

/** Adds the sheets after the `pagesBefore` that pdfmake laid out. */
export function drawSchedules(pdf, sheets, { page, footer, pagesBefore }) {
  const pen = createPen(pdf);
  const { write, finish } = pen;
  const across = { x: MARGIN, width: page.width - 2 * MARGIN };
  const footerLine = line => ({ ...across, size: 7, y: page.height - FOOTER_HEIGHT + 20.5 + line * 8.2 });

  sheets.forEach((sheet, index) => {
    pdf.addPage({ size: [page.width, page.height], margin: 0 });
    write(sheet.heading, { ...across, y: MARGIN + 12, size: 13, isBold: true });
    drawTable(pdf, pen, sheet, page);
    pdf.fillColor(MUTED);
    footer.forEach((text, line) => write(text, footerLine(line)));
    write(pageNumber(pagesBefore + index + 1, pagesBefore + sheets.length), { ...footerLine(0), align: 'right' });
    finish();
  });
}
