import { expect, it } from 'vitest';
import { renderPdf } from '../../../server/src/platform/pdf/index.js';
import { fact, facts, heading, paragraph } from '../../../server/src/products/reports/write/blocks.js';
import { canReadPdf, pdfText } from '../../support/documents.js';

const lines = count => Array.from({ length: count }, () => paragraph('Line'));
const rows = count => facts(Array.from({ length: count }, () => fact('Label', 'Value')));

it.skipIf(!canReadPdf).each([1, 14])(
  'leaves no page blank and no heading stranded, wherever a section of %i rows falls',
  async size => {
    for (let before = 14; before <= 22; before += 1) {
      const pdf = await renderPdf({
        ...{ title: 'Report', subtitle: 'Holder', footer: [''], landscape: true, createdAt: '2027-07-01' },
        blocks: [...lines(before), heading('Section'), rows(size)],
      });
      const pages = pdfText(pdf)
        .split(/Page \d+ of \d+/)
        .slice(0, -1);
      expect(pages.length).toBeGreaterThan(0);
      for (const page of pages) expect(page.trim(), `after ${before} lines`).toMatch(/(Line|Value)$/);
    }
  },
);

it.skipIf(!canReadPdf)("a schedule's cells read as they were given", async () => {
  const cells = ['Fund (hedged', 'back\\slash)', 'Nestlé – A', '日本'];
  const rows = Array.from({ length: 60 }, (_, place) => [`Row ${place}`, ...cells]);
  const pdf = await renderPdf({
    ...{ title: 'Report', subtitle: 'Holder', footer: [''], landscape: true, createdAt: '2027-07-01' },
    blocks: [{ kind: 'table', title: 'Long', columns: rows[0].map(() => ({ title: 'Column' })), rows }],
  });
  const text = pdfText(pdf);
  for (const cell of [...cells, 'Row ']) expect([cell, text.split(cell).length - 1]).toEqual([cell, rows.length]);
});
