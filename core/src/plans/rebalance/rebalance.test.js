import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_RATES as rates } from '../../fees/rates.js';
import { currencyOfMarket, marketOf } from '../../instruments/symbols.js';
import { CURRENCIES, dec, sum } from '../../money.js';
import { reviewOrder } from '../../orders/review.js';
import { priceConversion } from '../../transfers/conversion.js';
import { convertedInto, spendProceeds } from './buys.js';
import { runsToTargets } from './drift.js';
import { parcelsAsCounted } from './ownParcels.js';
import { isStillOver, sizeSales } from './sales.js';

const fxRate = '0.65';
const now = new Date('2027-03-03T00:00:00Z');
const SYMBOLS = ['VAS.AX', 'BHP.AX', 'VOO', 'BTC-USD'];
const CLASSES = { 'BHP.AX': 'share', 'BTC-USD': 'crypto' };
const cents = (min, max) => fc.integer({ min, max }).map(count => dec(count).div(100));
const forEachLeg = arbitrary => fc.array(arbitrary, { minLength: SYMBOLS.length, maxLength: SYMBOLS.length });

function legOf(symbol, pct, qty, price, more) {
  const market = marketOf(symbol);
  const instrument = {
    symbol,
    market,
    currency: currencyOfMarket(market),
    class: CLASSES[symbol] ?? 'etf',
    multiplier: 1,
  };
  const quote = { bid: price, ask: price, last: price };
  return { symbol, instrument, quote, pct, qty, free: qty, value: dec(qty).times(price), ...more };
}

function spend(legs, proceeds, more) {
  function price({ budget: cash, ...request }) {
    const account = { state: 'active', crypto_enabled: true };
    const leg = legs.find(each => each.symbol === request.symbol);
    const { refusal, ...order } = reviewOrder(request, { ...leg, account, fxRate, rates, now, cash, session: {} });
    if (refusal) throw refusal;
    return { ...request, ...order };
  }
  const makeConversion = cash => priceConversion(cash, fxRate, rates);
  return spendProceeds(
    { legs, proceeds, ...more },
    { rates, fxRate, tryOrder: price, placeOrder: price, makeConversion },
  );
}

describe('sales', () => {
  it('leave a halted leg alone, and share the rest by their own targets', () => {
    const legs = [
      legOf('VAS.AX', 25, 30, 100),
      legOf('BHP.AX', 25, 20, 50),
      legOf('VOO', 50, 0, 1, { obstacle: 'halted' }),
    ];
    expect(sizeSales(legs).map(leg => `${leg.selling} ${leg.note}`)).toEqual(['10 null', '0 null', '0 halted']);
  });

  it('never pass what is owned or free, and stand while prices do', () => {
    const holding = fc.tuple(fc.nat(500), fc.nat(600), cents(1, 90_000));
    fc.assert(
      fc.property(forEachLeg(holding), holdings => {
        const legs = holdings.map(([qty, free, price], at) => legOf(SYMBOLS[at], 25, qty, price, { free }));
        for (const leg of sizeSales(legs, { isWarningAccepted: true }).filter(({ selling }) => selling.gt(0)))
          expect([leg.selling.lte(leg.qty), leg.selling.lte(leg.free), isStillOver(leg, leg.selling)]).not.toContain(
            false,
          );
      }),
      { seed: 1 },
    );
  });
});

describe('buys', () => {
  it('can never cost more than the proceeds, in either currency', () => {
    const proceedsOf = fc.record({ AUD: cents(0, 300_000), USD: cents(0, 300_000) });
    fc.assert(
      fc.property(forEachLeg(fc.tuple(fc.nat(9), cents(100, 40_000))), proceedsOf, (holdings, proceeds) => {
        const { buys, conversion } = spend(
          holdings.map((held, at) => legOf(SYMBOLS[at], 25, ...held)),
          proceeds,
        );
        for (const currency of CURRENCIES) {
          const most = buys
            .filter(buy => buy.order?.pay_currency === currency)
            .map(buy => buy.order.estimate.max_total);
          expect(convertedInto(currency, conversion).plus(proceeds[currency]).gte(sum(most))).toBe(true);
        }
      }),
      { seed: 1 },
    );
  });

  it('convert only what whole units can use', () => {
    const legs = [legOf('VAS.AX', 50, 0, 100)];
    expect(spend(legs, { AUD: 0, USD: 60 })).toMatchObject({ conversion: null, buys: [{ note: 'too_small' }] });
    expect(spend(legs, { AUD: 110, USD: 20 })).toMatchObject({ conversion: null, buys: [{ note: null }] });
    expect(spend(legs, { AUD: 0, USD: 120 }).conversion.to_amount.toNumber()).toBeCloseTo(102, 1);
  });

  it("leave a barred leg's part in cash", () => {
    const legs = [legOf('VAS.AX', 25, 0, 100), legOf('BTC-USD', 25, 0, 60_000)];
    const { buys, conversion } = spend(legs, { AUD: 1000, USD: 0 }, { coinRoomAud: dec(499) });
    expect([String(buys[0].order.qty), buys[1].note, conversion]).toEqual(['5', 'strategy_limit', null]);
  });
});

it('counts the runs that would get there without selling', () => {
  const legs = [legOf('VAS.AX', 50, 60, 100), legOf('BHP.AX', 50, 40, 100)];
  expect(runsToTargets(legs, 100, { keepToTargets: true })).toBe(18);
  expect(runsToTargets(legs, 100, { keepToTargets: false })).toBe(900);
  expect(runsToTargets(legs, 10, { keepToTargets: false })).toBeNull();
});

describe('parcels as plans count them', () => {
  const counted = (...steps) =>
    parcelsAsCounted(
      steps.map(([id, qty, more], seq) => {
        const kind = qty > 0 ? 'acquire' : 'dispose';
        return { id, seq, kind, qty, amount: '100', amount_aud: '100', method: 'fifo', at: now, ...more };
      }),
    ).map(({ id, qty }) => `${qty} ${id}`);
  const byPlan = { source_id: 'plan' };
  const bought = [
    ['manual', 10],
    ['run', 10, byPlan],
  ];

  it("take a rebalance's sale from its own, and any other by the account's method", () => {
    expect(counted(...bought, ['rebalance', -4, byPlan])).toEqual(['10 manual', '6 run']);
    expect(counted(...bought, ['rebalance', -4, byPlan], ['sale', -10])).toEqual(['6 run']);
  });

  it("know a plan's units after a takeover has exchanged them", () => {
    const parcels = ['manual', 'run'].map(id => ({
      id: `new ${id}`,
      qty: '5',
      cost: '1',
      cost_aud: '1',
      origins: [{ parcel_id: id }],
    }));
    const takeover = ['takeover', 10, { kind: 'carry_in', parcels, buyers: { run: 'plan' } }];
    expect(counted(takeover, ['rebalance', -4, byPlan])).toEqual(['5 new manual', '1 new run']);
  });

  it('follow a split, and still add up once a bust has left the plan short', () => {
    const split = ['split', 16, { kind: 'split', ratio: { from: 1, to: 2 } }];
    expect(counted(...bought, ['rebalance', -4, byPlan], split)).toEqual(['20 manual', '12 run']);
    expect(counted(...bought, ['rebalance', -12, byPlan])).toEqual(['8 manual']);
  });
});
