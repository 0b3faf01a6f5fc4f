import { expect, it } from 'vitest';
import { csvLines } from '#platform/tables';
import { listingOf } from '../../../server/src/products/reports/write/listing.js';
import { DISPOSALS } from '../../../server/src/products/reports/write/tables.js';

it("a table's foot says Unknown only of what it adds up", () => {
  const block = listingOf(DISPOSALS, [{ symbol: 'BHP.AX' }]).toBlock({ total: { proceeds_aud: '5', cost_aud: null } });
  expect(block.total.filter(Boolean)).toEqual(['Total', '5.00', 'Unknown']);
});

it.each([
  [['BHP.AX', '-1.50', null, ''], 'BHP.AX,-1.50,,'],
  [['Smith, Jo', 'a "b"', 'two\nlines'], '"Smith, Jo","a ""b""","two\nlines"'],
  [['=1+1', '-x', '-1'], "'=1+1,'-x,-1"],
  [[3, new Date(0), undefined], '3,1970-01-01T00:00:00.000Z,'],
])('the cells %j make one CSV line', (cells, line) => expect(csvLines([cells])).toBe(`${line}\r\n`));
