import { expect, it } from 'vitest';
import { listingOf } from '../../../server/src/products/reports/write/listing.js';
import { DISPOSALS } from '../../../server/src/products/reports/write/tables.js';

it("a table's foot says Unknown only of what it adds up", () => {
  const block = listingOf(DISPOSALS, [{ symbol: 'BHP.AX' }]).toBlock({ total: { proceeds_aud: '5', cost_aud: null } });
  expect(block.total.filter(Boolean)).toEqual(['Total', '5.00', 'Unknown']);
});
