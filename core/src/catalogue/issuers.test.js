import { expect, it } from 'vitest';
import { issuerFact } from './issuers.js';

it.each([
  ['State Street SPDR S&P/ASX 200 ETF', 'StateStreet', 'State Street (SPDR)'],
  ['Dimensional Global Core Equity Trust', 'DFA', 'Dimensional'],
  ['SPDR Gold Shares', 'Another Manager', 'Another Manager'],
])('gives %s, published under %s, to %s', (name, value, issuer) => {
  expect(issuerFact(name, { issuer: { value } }).value).toBe(issuer);
});
