import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCalendar } from '../calendar/calendar.js';
import { DEFAULT_RATES as rates } from '../fees/rates.js';
import { dec } from '../money.js';
import { divideFill } from './fills.js';
import { customerPrice, isPast, protectionPrice, quotedPrice, venueLimit } from './prices.js';
import { tradeOf } from './pricing.js';
import { reviewOrder, sizeForPercent } from './review.js';

const LISTED = { currency: 'USD', multiplier: 1 };
const BTC = { ...LISTED, symbol: 'BTC-USD', market: 'CRYPTO', class: 'crypto', price_step: '0.1', qty_step: '0.0001' };
const WHOLE = { ...LISTED, symbol: 'THIN', market: 'US', class: 'etf', fractional: false, overnight: false };
const NIGHT = new Date('2027-03-03T02:00:00Z');

const factsFor = (instrument, held = '0') => ({
  account: { state: 'active', type: 'paper' },
  instrument,
  quote: instrument.market === 'US' ? { bid: '300', ask: '300' } : { bid: '100000', ask: '100000' },
  fxRate: '0.65',
  rates,
  now: NIGHT,
  session: createCalendar().sessionFor(instrument, NIGHT),
  cash: '1000',
  position: { qty: held, held_qty: '0' },
});
const requestOf = fields => ({ side: 'buy', type: fields.limit_price ? 'limit' : 'market', tif: 'day', ...fields });
const review = (instrument, fields, held) => reviewOrder(requestOf(fields), factsFor(instrument, held));
const sizeOf = (instrument, fields, held, pct) =>
  sizeForPercent(requestOf(fields), factsFor(instrument, held), pct).qty.toFixed();

it.each([
  [BTC, { qty: '0.00015' }, 'The quantity moves in steps of 0.0001. Try 0.0001 or 0.0002.'],
  [BTC, { qty: '0.001', limit_price: '99000.05' }, 'The price moves in steps of 0.1. Try 99,000.00 or 99,000.10.'],
  [BTC, { qty: '100', limit_price: '0.1' }, 'That price is too low to cover the spread'],
  [BTC, { notional: '5' }, 'That amount is too small at this price'],
  [{ ...BTC, min_qty: '0.0005' }, { notional: '50' }, 'Minimum 0.0005 BTC'],
  [{ ...BTC, min_amount: '50' }, { notional: '50' }, 'Minimum USD 50, not counting the spread'],
  [WHOLE, { qty: '1.5' }, 'THIN trades only in whole units'],
  [WHOLE, { notional: '500' }, 'THIN trades only in whole units. Give a quantity.'],
  [WHOLE, { side: 'sell', qty: '1.5' }, 'THIN trades only in whole units'],
])('refuses what the venue would: %#', (instrument, fields, message) =>
  expect(review(instrument, fields, '2.5').refusal.message).toBe(message),
);

it('sizes amounts and shares of cash on the step', () => {
  const { qty, venue_amount: amount } = review(BTC, { notional: '100' });
  expect([qty, amount].map(String)).toEqual(['0.0009', '99.7']);
  expect([sizeOf(BTC, {}), sizeOf(WHOLE, {})]).toEqual(['0.0099', '3']);
  expect(sizeOf(BTC, { side: 'sell' }, '0.000997', 50)).toBe('0.0004');
});

it('keeps a fund without the overnight flag for regular hours', () => {
  const releaseOf = instrument => review(instrument, { qty: '1' }).release_at;
  expect(releaseOf(WHOLE)).toEqual(new Date('2027-03-03T14:30:00Z'));
  expect(releaseOf({ ...WHOLE, overnight: null })).toEqual(NIGHT);
});

it('sends the provider a limit that is on its step, within the customer’s, and not short of the quote', () => {
  const steps = fc.constantFrom('0.0000000001', '0.000001', '0.005', '0.1', '1');
  fc.assert(
    fc.property(steps, fc.integer({ min: 2, max: 1e7 }), fc.constantFrom('buy', 'sell'), (step, count, side) => {
      const trade = tradeOf({ side }, { ...BTC, price_step: step }, rates);
      const price = dec(step).times(count);
      const protection = protectionPrice(trade, quotedPrice(trade, { bid: price, ask: price }));
      const sent = venueLimit(trade, protection);
      expect([protection, sent].map(limit => limit.mod(step).toFixed())).toEqual(['0', '0']);
      expect(isPast(customerPrice(trade, sent), side, protection)).toBe(false);
      expect(isPast(price, side, sent)).toBe(false);
    }),
    { seed: 2027, numRuns: 500 },
  );
});

describe('a holding that is off the step', () => {
  it.each([
    [{ ...BTC, min_qty: '0.005' }, '0.000997'],
    [WHOLE, '2.5'],
    [WHOLE, '0.5'],
  ])('can be sold whole: %#', (instrument, held) => {
    expect(sizeOf(instrument, { side: 'sell' }, held)).toBe(held);
    expect(review(instrument, { side: 'sell', qty: held }, held).refusal).toBeNull();
  });

  it('is refused when it is nothing but dust', () => {
    expect(review(BTC, { side: 'sell', qty: '0.000097' }, '0.000097').refusal.message).toMatch(
      'The least that can be sold is 0.0001 BTC',
    );
  });

  it('has its dust bought by the house with the last fill, and only once', () => {
    const fills = [];
    for (const traded of ['0.0004', '0.0005', '0.00005', '0.000047']) {
      fills.push({ ...divideFill({ instrument: BTC, forSale: '0.000997' }, fills, traded, '1'), venue_price: '1' });
    }
    expect(fills.map(({ qty, residue }) => [qty, residue])).toEqual([
      ['0.0004', '0'],
      ['0.000597', '-0.000097'],
      ['0', '0.00005'],
      ['0', '0.000047'],
    ]);
  });
});
