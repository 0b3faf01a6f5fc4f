import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_RATES } from '../fees/rates.js';
import { convert, dec, roundDown, sumOf } from '../money.js';
import { valueAt } from './charges.js';
import { chargeFill, divideFill, totalsOf } from './fills.js';
import { customerPrice, qtyPlaces } from './prices.js';
import { priceOrder, tradeOf } from './pricing.js';
import { qtyStep, sizeDown, takesFractions, venueQty } from './sizes.js';

const US_FUND = { market: 'US', class: 'etf', currency: 'USD', multiplier: 1 };
const ASX_FUND = { market: 'ASX', class: 'etf', currency: 'AUD', multiplier: 1 };
const COIN = { ...US_FUND, market: 'CRYPTO', class: 'crypto' };
const STEPPED_COINS = [
  { ...COIN, price_step: '0.001', qty_step: '0.0001' },
  { ...COIN, price_step: '0.05', qty_step: '0.25' },
];
const WHOLE_FUND = { ...US_FUND, fractional: false };
const US_SHARE = { ...US_FUND, class: 'share' };
const OPTION = { ...US_FUND, class: 'option', multiplier: 100 };
// With every fee at zero, nothing hides a gain from rounding.
const FREE = Object.fromEntries(Object.keys(DEFAULT_RATES).map(name => [name, '0']));
const VOO_AT_500 = { instrument: US_FUND, price: '500', fxRate: '0.65', rates: DEFAULT_RATES };

/** Prices a market order with no cash to spare, and fills it in `parts` at a venue that counts in nine decimals. */
function execute({ instrument, price, fxRate, rates }, { parts = 1, overspend = 0, ...request }) {
  const trade = tradeOf(request, instrument, rates);
  const quote = { bid: price, ask: price };
  const {
    qty,
    venue_amount: amount,
    estimate,
  } = priceOrder({ type: 'market', ...request }, trade, { quote, fxRate, cash: 0 });
  const traded = amount ? roundDown(amount.plus(overspend).div(price), 9) : venueQty(instrument, qty);
  const each = roundDown(traded.div(parts), qtyPlaces(instrument) > 0 ? 9 : 0);
  const fills = [];
  for (const size of [...Array(parts - 1).fill(each), traded.minus(each.times(parts - 1))]) {
    const units = divideFill({ instrument, amount, forSale: request.side === 'sell' && qty }, fills, size, price);
    const fill = { ...units, venue_price: price, price: customerPrice(trade, price), fx_rate: fxRate };
    fills.push({ ...fill, ...chargeFill(trade, fills, fill, estimate.max_total) });
  }
  return { ...totalsOf(fills), qty: sumOf(fills, 'qty'), fills };
}

const shown = figures => JSON.parse(JSON.stringify(figures));

describe('rounding', () => {
  it('gives nothing for 300 buys of 0.002009 at 500, sold together', () => {
    const buy = execute(VOO_AT_500, { side: 'buy', qty: '0.002009' });
    const sale = execute(VOO_AT_500, { side: 'sell', qty: buy.qty.times(300) });
    expect(shown([buy.total.times(300), sale.total])).toEqual(['303', '301.33']);
  });

  it("takes a sale's proceeds down", () => {
    expect(shown(execute(VOO_AT_500, { side: 'sell', qty: '0.004019' })).cost).toBe('2');
  });

  it('never makes tiny converted buys cheaper than the full FX fee at the mid rate', () => {
    for (let cents = 1; cents <= 200; cents += 1) {
      const price = dec(cents).div(100);
      for (const [instrument, currency] of [
        [US_FUND, 'AUD'],
        [ASX_FUND, 'USD'],
      ]) {
        const buy = execute({ ...VOO_AT_500, instrument, price }, { side: 'buy', qty: '1', pay_currency: currency });
        const fair = convert(price.times('1.005'), instrument.currency, currency, '0.65');
        expect(buy.pay_total.minus(fair).toNumber()).toBeGreaterThanOrEqual(0);
      }
    }
  });

  it('rounds a converted buy half up once its FX fee is over a cent', () => {
    const buy = execute(VOO_AT_500, { side: 'buy', qty: '0.04', pay_currency: 'AUD' });
    expect(shown(buy)).toMatchObject({ fx_fee: '0.1', total: '20.1', pay_total: '30.92' });
  });

  it('leaves the house what a venue bought beyond the amount', () => {
    expect(shown(execute(VOO_AT_500, { side: 'buy', notional: '100', overspend: '0.009' }))).toMatchObject({
      total: '100',
      covered: '0',
      fills: [{ qty: '0.2', residue: '0.000018' }],
    });
  });
});

it('at unchanged prices, no order raises wealth or needs the house to cover it', () => {
  const scaled = (most, places) =>
    fc.tuple(fc.integer({ min: 1, max: most }), places).map(([digits, shift]) => dec(`${digits}e-${shift}`));
  const markets = fc.record({
    instrument: fc.constantFrom(US_FUND, US_SHARE, ASX_FUND, COIN, OPTION, WHOLE_FUND, ...STEPPED_COINS),
    price: scaled(99_999, fc.constantFrom(1, 2, 3)),
    fxRate: fc.integer({ min: 4000, max: 11_000 }).map(points => dec(points).div(10_000)),
    rates: fc.constantFrom(DEFAULT_RATES, FREE),
  });
  const orders = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    size: scaled(99_999, fc.constantFrom(2, 4, 6, 8)),
    isByAmount: fc.boolean(),
    currency: fc.constantFrom('AUD', 'USD'),
    parts: fc.integer({ min: 1, max: 5 }),
    overspend: fc.constantFrom('0', '0.009'),
  });

  fc.assert(
    fc.property(markets, orders, (market, { size, isByAmount, currency, ...order }) => {
      const { instrument, price, fxRate } = market;
      const units = order.side === 'buy' ? sizeDown(instrument, size) : roundDown(size, qtyPlaces(instrument));
      const payCurrency = order.side === 'buy' ? currency : instrument.currency;
      const sized =
        isByAmount && takesFractions(instrument)
          ? { notional: roundDown(size, 2).plus(3) }
          : { qty: units.plus(qtyStep(instrument)) };
      const done = execute(market, { ...order, ...sized, pay_currency: payCurrency });

      const worth = convert(valueAt(instrument, done.qty, price), instrument.currency, payCurrency, fxRate);
      const gain = order.side === 'buy' ? worth.minus(done.pay_total) : done.pay_total.minus(worth);
      expect(gain.toNumber()).toBeLessThanOrEqual(0);
      expect(done.covered.toNumber()).toBe(0);
      expect(done.fills.filter(fill => fill.total.lt(0))).toEqual([]);
    }),
    { seed: 2027, numRuns: 2400 },
  );
});
