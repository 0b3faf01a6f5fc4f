import fs from 'node:fs';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { hasPublicData, publicData } from '../../../test/support/publicData.js';
import { createCalendar, MARKET_ZONES } from './calendar.js';
import { addDays, isWeekend } from './dates.js';

const calendar = createCalendar();
const ASX_SHARE = { market: 'ASX', class: 'share' };
const US_SHARE = { market: 'US', class: 'share' };
const US_ETF = { market: 'US', class: 'etf' };

it.skipIf(!hasPublicData)('agrees with the published closures and half days from 2025 to 2030', () => {
  const computed = [];
  for (const [market, code] of [
    ['US', 'XNYS'],
    ['ASX', 'XASX'],
  ]) {
    for (let date = '2025-01-01'; date <= '2030-12-31'; date = addDays(date, 1)) {
      if (isWeekend(date)) continue;
      const session = calendar.regularSession(market, date);
      const closes = session && DateTime.fromJSDate(session.closesAt, { zone: MARKET_ZONES[market] }).toFormat('HH:mm');
      if (closes !== '16:00') computed.push([code, date, session ? 'early' : 'closed', closes].join());
    }
  }
  expect(computed).toEqual(fs.readFileSync(publicData('market-days.csv'), 'utf8').trim().split(/\r?\n/).slice(1));
});

it.each([
  [
    'New York before its clocks go forward',
    US_SHARE,
    '2027-03-12T12:00Z',
    '2027-03-12T14:30Z',
    '2027-03-12T21:00Z',
    false,
  ],
  ['New York after', US_SHARE, '2027-03-12T21:00Z', '2027-03-15T13:30Z', '2027-03-15T20:00Z', false],
  ['New York after its clocks go back', US_SHARE, '2027-11-06T00:00Z', '2027-11-08T14:30Z', '2027-11-08T21:00Z', false],
  ['Sydney before its clocks go back', ASX_SHARE, '2027-04-02T00:00Z', '2027-04-01T23:00Z', '2027-04-02T05:00Z', true],
  ['Sydney after', ASX_SHARE, '2027-04-02T05:00Z', '2027-04-05T00:00Z', '2027-04-05T06:00Z', false],
  [
    'Sydney after its clocks go forward',
    ASX_SHARE,
    '2027-10-02T00:00Z',
    '2027-10-03T23:00Z',
    '2027-10-04T05:00Z',
    false,
  ],
  ['a US ETF late on Friday', US_ETF, '2027-03-06T04:59Z', '2027-03-05T05:00Z', '2027-03-06T05:00Z', true],
  ['a US ETF on Saturday', US_ETF, '2027-03-06T05:00Z', '2027-03-08T05:00Z', '2027-03-09T05:00Z', false],
  [
    'a US ETF on Thanksgiving, before a half day',
    US_ETF,
    '2027-11-25T15:00Z',
    '2027-11-26T05:00Z',
    '2027-11-27T05:00Z',
    false,
  ],
  ['Good Friday far ahead', ASX_SHARE, '2049-04-16T01:00Z', '2049-04-20T00:00Z', '2049-04-20T06:00Z', false],
])('finds the session for %s', (name, instrument, now, opens, closes, isOpen) => {
  expect(calendar.sessionFor(instrument, new Date(now))).toMatchObject({
    opensAt: new Date(opens),
    closesAt: new Date(closes),
    isOpen,
  });
});

it('settles US trades in one banking day, ASX trades in two and crypto at once', () => {
  expect(calendar.settlement('US', new Date('2027-10-08T15:00Z')).date).toBe('2027-10-12');
  expect(calendar.settlement('ASX', new Date('2027-03-25T00:00Z')).date).toBe('2027-03-31');
  expect(calendar.settlement('CRYPTO', new Date('2027-03-27T00:00Z')).at).toEqual(new Date('2027-03-27T00:00Z'));
});

it.each([
  ['19:59 in New York', 'US', '2027-03-03T00:59Z', '2027-03-02', '2027-03-03'],
  ['20:00 in New York', 'US', '2027-03-03T01:00Z', '2027-03-03', '2027-03-04'],
  ['20:00 in its summer', 'US', '2027-07-07T00:00Z', '2027-07-07', '2027-07-08'],
  ['the night before Good Friday', 'US', '2027-03-26T01:30Z', '2027-03-29', '2027-03-30'],
  ['21:00 in Sydney', 'ASX', '2027-03-02T10:00Z', '2027-03-02', '2027-03-04'],
])('dates and settles a trade at %s', (name, market, at, tradeDate, settles) => {
  expect(calendar.tradeDate(market, new Date(at))).toBe(tradeDate);
  expect(calendar.settlement(market, new Date(at)).date).toBe(settles);
});

it('starts a US trade date at 20:00 on the trading day before, and an ASX one at midnight after it', () => {
  expect(calendar.tradeDateStart('US', '2027-03-03')).toEqual(new Date('2027-03-03T01:00Z'));
  expect(calendar.tradeDateStart('US', '2027-03-29')).toEqual(new Date('2027-03-26T00:00Z'));
  expect(calendar.tradeDateStart('ASX', '2027-03-03')).toEqual(new Date('2027-03-02T13:00Z'));
});
