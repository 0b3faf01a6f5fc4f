import pdfmake from 'pdfmake';
import { BASE_FONT, FONT_FAMILIES, FONT_FILES } from './fonts.js';
import {
  CELL_PADDING,
  GOLD,
  MARGIN,
  MUTED,
  NOTICE,
  PAGE_MARGINS,
  pageNumber,
  pageSize,
  PANEL,
  RULE,
  shareWidth,
} from './look.js';
import { drawSchedules, setAsideLongTables } from './schedules.js';
import { typeset } from './typeset.js';

pdfmake.setFonts(FONT_FAMILIES);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(file => FONT_FILES.has(file));

const ROOM_FOR_HEADING = 150;
const MOST_ROWS_KEPT_TOGETHER = 10;

const ruled = padding => ({
  hLineWidth: line => (line === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => RULE,
  paddingTop: () => padding,
  paddingBottom: () => padding,
});

const BLOCKS = {
  heading: ({ text }) => ({ text: typeset(text), fontSize: 13, bold: true, headlineLevel: 1, margin: [0, 16, 0, 6] }),
  text: ({ text }) => ({ text: typeset(text), lineHeight: 1.25, margin: [0, 0, 0, 6] }),
  note: ({ text }) => ({ text: typeset(text), fontSize: 8, color: MUTED, lineHeight: 1.25, margin: [0, 2, 0, 2] }),
  notice: ({ text }) => ({
    table: { widths: ['*'], body: [[{ text: typeset(text), fillColor: NOTICE, lineHeight: 1.25, margin: [8, 6] }]] },
    layout: 'noBorders',
    margin: [0, 2, 0, 8],
  }),
  facts: ({ rows }) => ({
    table: {
      // As wide as a portrait page, so that on a landscape one a value stays near its label.
      widths: [180, 319],
      dontBreakRows: true,
      body: rows.map(({ label, value, strong }) => [
        { text: typeset(label), ...(strong ? { bold: true, fillColor: PANEL } : { color: MUTED }) },
        { text: typeset(value), alignment: 'right', ...(strong && { bold: true, fillColor: PANEL }) },
      ]),
    },
    layout: ruled(4),
    margin: [0, 0, 0, 8],
  }),
  table({ columns, rows, total }, page) {
    const line = (cells, style) =>
      cells.map((cell, index) => ({ text: typeset(cell), alignment: columns[index].align, ...style }));
    const titles = columns.map(column => column.title);
    const emphasis = { bold: true, fillColor: PANEL };
    return {
      table: {
        headerRows: 1,
        dontBreakRows: true,
        widths: shareWidth(columns, page).map(width => width - 2 * CELL_PADDING),
        body: [line(titles, emphasis), ...rows.map(row => line(row)), ...(total ? [line(total, emphasis)] : [])],
      },
      layout: ruled(3),
      fontSize: 8,
      margin: [0, 0, 0, 8],
    };
  },
};

/** A short block stays on one page with its heading, so that a sum is never cut from its result. */
function layOut(blocks, page) {
  const nodes = [];
  blocks.forEach((block, index) => {
    const node = BLOCKS[block.kind](block, page);
    const staysWithHeading =
      blocks[index - 1]?.kind === 'heading' && (block.rows?.length ?? 0) <= MOST_ROWS_KEPT_TOGETHER;
    // The pair moves as one. A page break before its heading would fall inside it, and leave a page blank.
    nodes.push(
      staysWithHeading ? { stack: [{ ...nodes.pop(), headlineLevel: undefined }, node], unbreakable: true } : node,
    );
  });
  return nodes;
}

const masthead = ({ title, subtitle }) => ({
  columns: [
    [
      { text: typeset(title), fontSize: 20, bold: true },
      { text: typeset(subtitle), color: MUTED, margin: [0, 4, 0, 0] },
    ],
    { text: ['Brolga', { text: '.', color: GOLD }], width: 80, fontSize: 18, bold: true, alignment: 'right' },
  ],
  margin: [0, 0, 0, 16],
});

/**
 * Lays out `{ title, subtitle, footer, landscape, createdAt, blocks }`, where `footer` is lines and each block is
 * plain data with a `kind` named above. Layout is slow, so only workers import this.
 */
export async function renderPdf({ footer, landscape, createdAt, ...document }) {
  const page = pageSize(landscape);
  const { blocks, sheets } = setAsideLongTables(document.blocks, page);
  const definition = {
    info: { title: document.title, creator: 'Brolga', creationDate: new Date(createdAt) },
    language: 'en-AU',
    pageSize: page,
    pageMargins: PAGE_MARGINS,
    defaultStyle: { font: BASE_FONT, fontSize: 9.5 },
    content: [masthead(document), ...layOut(blocks, page)],
    // Keeps a heading from being stranded at the foot of a page.
    pageBreakBefore: node => node.headlineLevel === 1 && node.startPosition.top > page.height - ROOM_FOR_HEADING,
    footer: (number, count) => ({
      columns: [
        footer.map(line => ({ text: typeset(line) })),
        { text: pageNumber(number, count + sheets.length), width: 70, alignment: 'right' },
      ],
      fontSize: 7,
      color: MUTED,
      margin: [MARGIN, 14, MARGIN, 0],
    }),
  };
  const pdf = pdfmake.createPdf(definition);
  const canvas = await pdf.getStream();
  const { start, count } = canvas.bufferedPageRange();
  drawSchedules(canvas, sheets, { page, footer, pagesBefore: start + count });
  return pdf.getBuffer();
}
