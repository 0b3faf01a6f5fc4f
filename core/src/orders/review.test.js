import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCalendar } from '../calendar/calendar.js';
import { DEFAULT_RATES } from '../fees/rates.js';
import { dec } from '../money.js';
import { chargesFor, costWithin } from './charges.js';
import { chargeFill, totalsOf } from './fills.js';
import { customerPrice, stepPrice, tickUp, venueLimit } from './prices.js';
import { tradeOf } from './pricing.js';
import { reviewOrder, sizeForPercent } from './review.js';

const listed = (symbol, market, kind, multiplier = 1) => ({
  symbol,
  market,
  class: kind,
  multiplier,
  currency: market === 'ASX' ? 'AUD' : 'USD',
});
const AAPL = listed('AAPL', 'US', 'share');
const VOO = listed('VOO', 'US', 'etf');
const BHP = listed('BHP.AX', 'ASX', 'share');
const BTC = listed('BTC-USD', 'CRYPTO', 'crypto');
const CALL = listed('AAPL270319C00200000', 'US', 'option', 100);
const NOW = new Date('2027-03-02T15:00:00Z');
const SEEDED = { seed: 2027, numRuns: 300 };

const factsFor = (instrument, price, facts) => ({
  account: { state: 'active', type: 'individual', options_enabled: true, crypto_enabled: true },
  instrument,
  quote: { bid: price, ask: price },
  fxRate: '0.65',
  rates: DEFAULT_RATES,
  now: NOW,
  session: createCalendar().sessionFor(instrument, NOW),
  cash: '1000000',
  position: { qty: '1000', held_qty: '0' },
  ...facts,
});
const requestOf = fields => ({ side: 'buy', type: fields.limit_price ? 'limit' : 'market', tif: 'day', ...fields });
const review = (instrument, price, fields, facts) =>
  JSON.parse(JSON.stringify(reviewOrder(requestOf(fields), factsFor(instrument, price, facts))));
const cents = (fewest, most) => fc.integer({ min: fewest, max: most }).map(count => dec(count).div(100));

describe('the worked orders', () => {
  it.each([
    [
      'buy 10 AAPL at 200',
      AAPL,
      '200',
      { qty: '10' },
      { cost: '2000', brokerage: '1', fees: '0', fx_fee: '0', total: '2001' },
    ],
    [
      'sell 100 AAPL at 200',
      AAPL,
      '200',
      { side: 'sell', qty: '100' },
      { cost: '20000', brokerage: '5', fees: '0.44', total: '19994.56' },
    ],
    ['buy 3 calls at 2.00', CALL, '2', { qty: '3' }, { cost: '600', brokerage: '1.5', fees: '0.13', total: '601.63' }],
    [
      'buy 2 VOO at 500 with AUD',
      VOO,
      '500',
      { qty: '2', pay_currency: 'AUD' },
      { cost: '1000', brokerage: '0', fx_fee: '5', total: '1005', pay_total: '1546.15' },
    ],
    [
      'buy USD 100 of BTC',
      BTC,
      '100000',
      { notional: '100' },
      { cost: '100', spread: '0.3', brokerage: '0', total: '100' },
    ],
    ['buy 200 BHP at 45', BHP, '45', { qty: '200' }, { cost: '9000', brokerage: '2.7', total: '9002.7' }],
  ])('%s', (name, instrument, price, fields, estimate) => {
    expect(review(instrument, price, fields)).toMatchObject({ refusal: null, estimate });
  });

  it('sizes an amount after fees and spread', () => {
    expect(review(BTC, '100000', { notional: '100' }).qty).toBe('0.000997');
    expect(review(AAPL, '200', { notional: '100' })).toMatchObject({
      qty: '0.495',
      venue_amount: '99',
      estimate: { max_total: '100' },
    });
  });
});

describe('the most it can cost', () => {
  it('protects 2% through the quote, and 10% for options, rounding towards the quote', () => {
    expect(review(AAPL, '200.33', { qty: '10' })).toMatchObject({
      protection_price: '204.33',
      estimate: { max_total: '2044.3' },
    });
    expect(review(AAPL, '200.33', { side: 'sell', qty: '10' }).protection_price).toBe('196.33');
    expect(review(CALL, '2', { qty: '1' }).protection_price).toBe('2.2');
    expect(review(BHP, '0.02', { qty: '100' }).protection_price).toBe('0.02');
  });

  it.each([
    ['sell', '4.5', '4.1'],
    ['sell', '3.2', '2.9'],
    ['sell', '3.3', '3'],
    ['sell', '0.12', '0.12'],
    ['sell', '0.01', '0.01'],
    ['buy', '4.5', '4.9'],
    ['buy', '2.8', '3'],
    ['buy', '1.23', '1.35'],
    ['buy', '0.12', '0.12'],
  ])("sends an option's %s quoted at %s out at %s, a step that every class takes", (side, quoted, protection) => {
    expect(review(CALL, quoted, { side, qty: '1' }).protection_price).toBe(protection);
  });

  it("keeps to those steps when cash lowers an option's protection", () => {
    const protectionWith = cash => review(CALL, '4.55', { qty: '1' }, { cash }).protection_price;
    expect(['478', '459'].map(protectionWith)).toEqual(['4.7', '4.55']);
  });

  it('lowers the protection to what the approved maximum covers once the rate has moved', () => {
    const order = { qty: '2', pay_currency: 'AUD' };
    const approved = review(VOO, '500', order);
    expect(review(VOO, '500', order, { approved }).protection_price).toBe('510');
    expect(review(VOO, '500', order, { approved, fxRate: '0.635' })).toMatchObject({
      refusal: null,
      protection_price: '503.21',
    });
  });

  it('lowers the protection to what cash covers, and refuses only a cent short of the ask', () => {
    expect(review(AAPL, '200', { qty: '10' }, { cash: '2011' })).toMatchObject({
      protection_price: '201',
      estimate: { max_total: '2011' },
    });
    expect(review(AAPL, '200', { qty: '10' }, { cash: '2001' }).refusal).toBeNull();
    expect(review(AAPL, '200', { qty: '10' }, { cash: '2000.99' }).refusal.code).toBe('insufficient_cash');
  });

  it('allows for a 1% move in the rate as far as cash covers', () => {
    const order = { qty: '2', limit_price: '500', pay_currency: 'AUD' };
    expect(review(VOO, '500', order).estimate.max_total).toBe('1561.62');
    expect(review(VOO, '500', order, { cash: '1546.15' })).toMatchObject({
      refusal: null,
      estimate: { max_total: '1546.15' },
    });
  });

  it('keeps the approved protection and maximum when the market has moved', () => {
    const approved = review(AAPL, '200', { qty: '10' });
    expect(review(AAPL, '230', { qty: '10' }, { approved })).toMatchObject({
      refusal: null,
      protection_price: '204',
      estimate: { max_total: '2041' },
    });
  });
});

describe('refusals and warnings', () => {
  it.each([
    ['Pending review', BTC, { notional: '1' }, { account: { state: 'pending_review' } }],
    ['Minimum USD 2', BTC, { notional: '1.50' }],
    ['Minimum USD 1 after fees', AAPL, { notional: '1.99' }],
    ['Enter a whole number of units', BHP, { qty: '1.5' }],
    ['Enter a whole number of contracts', CALL, { qty: '1.5' }],
    ['Fractions of a share need a day order', AAPL, { qty: '1.5', limit_price: '100', tif: 'gtc' }],
    ['Market orders are day orders', AAPL, { qty: '1', tif: 'gtc' }],
    ['The price moves in steps of 0.005. Try 1.23 or 1.235.', BHP, { qty: '1', limit_price: '1.231' }],
    ['Sale proceeds stay in USD', AAPL, { side: 'sell', qty: '1', pay_currency: 'AUD' }],
    [
      'You can sell up to 4, as 6 are set aside for open orders, stops, transfers or an option’s exercise',
      AAPL,
      { side: 'sell', qty: '5' },
      { position: { qty: '10', held_qty: '6' } },
    ],
  ])('%s', (message, instrument, fields, facts) => {
    expect(review(instrument, '100', fields, facts).refusal.message).toBe(message);
  });

  it('sells a whole holding below every minimum, with fees that never exceed the proceeds', () => {
    const position = { qty: '0.003', held_qty: '0' };
    expect(review(AAPL, '100', { side: 'sell', qty: '0.003' }, { position })).toMatchObject({
      refusal: null,
      estimate: { cost: '0.3', total: '0' },
    });
    expect(review(BTC, '100', { side: 'sell', qty: '0.003' }, { position }).refusal).toBeNull();
  });

  it.each([
    [[], AAPL, { qty: '1', limit_price: '105' }],
    [['price_far'], AAPL, { qty: '1', limit_price: '105.01' }],
    [['price_far'], AAPL, { side: 'sell', qty: '1', limit_price: '94.99' }],
    [['large_order'], AAPL, { qty: '500' }],
    [['wide_spread'], AAPL, { qty: '1' }, { quote: { bid: '98', ask: '100' } }],
    [[], CALL, { qty: '1' }, { quote: { bid: '1.8', ask: '2' } }],
    [['leveraged_fund'], { ...VOO, leveraged: true }, { qty: '1' }],
  ])('warns %j', (codes, instrument, fields, facts) => {
    expect(review(instrument, '100', fields, facts).warnings.map(warning => warning.code)).toEqual(codes);
  });
});

it('steps a price across tick bands', () => {
  expect(
    [stepPrice(BHP, '2', 1), stepPrice(BHP, '2', -1), stepPrice(AAPL, '1', -1), stepPrice(BHP, '0.001', -1)].map(
      String,
    ),
  ).toEqual(['2.01', '1.995', '0.9999', '0.001']);
});

describe('for any order', () => {
  const instruments = fc.constantFrom(AAPL, VOO, BHP, BTC, CALL);
  const currencies = fc.constantFrom('AUD', 'USD');

  it('"Max" is accepted and holds no more than the cash', () => {
    fc.assert(
      fc.property(
        instruments,
        currencies,
        cents(100, 9000),
        cents(2_000_000, 900_000_000),
        (instrument, currency, rough, cash) => {
          const facts = factsFor(instrument, tickUp(instrument, rough), { cash });
          const request = requestOf({ pay_currency: currency });
          const { qty, notional } = sizeForPercent(request, facts);
          for (const size of [{ qty }, ...([BHP, CALL].includes(instrument) ? [] : [{ notional }])]) {
            const { refusal, estimate } = reviewOrder({ ...request, ...size }, facts);
            expect(refusal).toBeNull();
            expect(estimate.max_total.lte(cash) && estimate.pay_total.lte(estimate.max_total)).toBe(true);
          }
        },
      ),
      SEEDED,
    );
  });

  it('a budget is used to the last cent that fits', () => {
    fc.assert(
      fc.property(instruments, currencies, cents(200, 2_000_000_000), (instrument, currency, budget) => {
        const trade = tradeOf({ side: 'buy', pay_currency: currency }, instrument, DEFAULT_RATES);
        const fits = cost => chargesFor(trade, 0, cost).total.lte(budget);
        const cost = costWithin(trade, budget);
        expect([fits(cost), fits(cost.plus('0.01'))]).toEqual([true, false]);
      }),
      SEEDED,
    );
  });

  it('partial fills cost the same as one', () => {
    const parts = fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 2, maxLength: 10 });
    fc.assert(
      fc.property(
        instruments,
        fc.constantFrom('buy', 'sell'),
        currencies,
        cents(200, 90_000),
        parts,
        (instrument, side, currency, venuePrice, sizes) => {
          const trade = tradeOf({ side, pay_currency: side === 'buy' ? currency : null }, instrument, DEFAULT_RATES);
          const charge = (fills, qty) => {
            const fill = { qty, venue_price: venuePrice, price: customerPrice(trade, venuePrice), fx_rate: '0.6543' };
            return [...fills, { ...fill, ...chargeFill(trade, fills, fill, '1e12') }];
          };
          const whole = charge(
            [],
            sizes.reduce((a, b) => a + b),
          );
          expect(JSON.stringify(totalsOf(sizes.reduce(charge, [])))).toBe(JSON.stringify(totalsOf(whole)));
        },
      ),
      SEEDED,
    );
  });

  it("a coin's limit at its shown price is marketable, and never fills past it", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(['buy', 1], ['sell', -1]),
        fc.integer({ min: 1, max: 2e9 }),
        ([side, direction], ticks) => {
          const trade = tradeOf({ side }, BTC, DEFAULT_RATES);
          const venuePrice = dec(ticks).div(1e10);
          const shown = customerPrice(trade, venuePrice);
          const limit = venueLimit(trade, shown);
          expect(limit.cmp(venuePrice)).not.toBe(-direction);
          expect(customerPrice(trade, limit).cmp(shown)).not.toBe(direction);
        },
      ),
      SEEDED,
    );
  });
});

describe('a limit that the quote already meets', () => {
  const quote = { bid: '169.20', ask: '169.25' };
  const limit = (side, limit_price, facts) => review(BHP, null, { side, qty: '10', limit_price }, { quote, ...facts });

  it('is also estimated at the bid, with nothing more to acknowledge', () => {
    expect(limit('sell', '163')).toMatchObject({
      warnings: [],
      estimate: { total: '1629', at_once: { price: '169.2', qty: '10', cost: '1692', total: '1691' } },
    });
  });

  it('still holds what a buy could cost at its limit', () => {
    expect(limit('buy', '175').estimate).toMatchObject({
      max_total: '1751',
      at_once: { price: '169.25', total: '1693.5' },
    });
  });

  it.each([
    ['sell', '169.20', true],
    ['sell', '169.21', false],
    ['buy', '169.25', true],
    ['buy', '169.24', false],
  ])('to %s at %s: %s', (side, price, isAtOnce) => {
    expect(Boolean(limit(side, price).estimate.at_once)).toBe(isAtOnce);
  });

  it('is never a market order, nor one without a quote', () => {
    expect(review(BHP, '40', { qty: '10' }).estimate.at_once).toBeNull();
    expect(limit('sell', '163', { quote: undefined }).estimate.at_once).toBeNull();
  });

  it("counts a coin's spread, and buys more of it for the same amount", () => {
    const buy = limit_price => review(BTC, '100000', { notional: '1003', limit_price }).estimate.at_once;
    expect(buy('100200')).toBeNull();
    expect(buy('104000')).toMatchObject({ price: '100300', qty: '0.01', total: '1003' });
  });
});
