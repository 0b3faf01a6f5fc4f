import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_RATES as rates } from '../fees/rates.js';
import { currencyOfMarket, marketOf } from '../instruments/symbols.js';
import { dec, sum, sumOf, toCents } from '../money.js';
import { tradeOf } from '../orders/pricing.js';
import { reviewOrder } from '../orders/review.js';
import { allocate } from './allocate.js';
import { shareOutUnits } from './pool.js';
import { carriedBack } from './runSums.js';
import { evenPercentages, splitAmount, splitTowardsTargets } from './split.js';
import { unitsAtOpen } from './wholeUnits.js';

const fxRate = '0.65';
const now = new Date('2027-03-03T00:00:00Z');
const cents = (min, max) => fc.integer({ min, max }).map(count => dec(count).div(100));
const written = values => values.map(String);

function legOf(symbol, pct, price, more) {
  const market = marketOf(symbol);
  const instrument = { symbol, market, currency: currencyOfMarket(market), class: more?.class ?? 'etf', multiplier: 1 };
  return { instrument, pct, quote: { bid: price, ask: price, last: price }, carry: 0, value: 0, ...more };
}

function run(legs, amount, more) {
  function placeOrder({ budget, ...request }) {
    const { instrument, quote } = legs.find(leg => leg.instrument.symbol === request.symbol);
    const session = { opensAt: now, closesAt: now, isOpen: true };
    const facts = {
      account: { state: 'active', crypto_enabled: true },
      instrument,
      quote,
      fxRate,
      rates,
      session,
      now,
      cash: budget,
    };
    const review = reviewOrder(request, facts);
    if (review.refusal) throw review.refusal;
    return { ...request, ...review, budget };
  }
  return allocate(
    { amount, currency: 'AUD', cash: '1e10', carries: true, legs, ...more },
    { rates, fxRate, placeOrder },
  );
}

/** Runs a plan `times`, with every order filling at the ask. */
function repeat(first, amount, times) {
  let legs = first;
  const bought = Array.from({ length: times }, () => {
    const outcome = run(legs, amount);
    const back = leg => (leg.order ? carriedBack(leg, { ...leg.order.estimate, status: 'filled' }) : 0);
    legs = legs.map((leg, index) => ({ ...leg, carry: outcome[index].carry_after.plus(back(outcome[index])) }));
    return outcome.map(leg => leg.order?.qty ?? 0).join('/');
  });
  return { bought, carry: sumOf(legs, 'carry').toFixed(2) };
}

describe('shares of the amount', () => {
  it('are whole cents that add up exactly', () => {
    expect(written(splitAmount('10', ['33.33', '33.33', '33.34']))).toEqual(['3.33', '3.33', '3.34']);
    expect(written(evenPercentages(3))).toEqual(['33.34', '33.33', '33.33']);
  });

  it('go to the legs furthest under their percentage, when keeping to targets', () => {
    const towards = (amount, ...values) =>
      written(
        splitTowardsTargets(
          amount,
          [50, 30, 20].map((pct, index) => ({ pct, value: values[index] })),
        ),
      );
    expect(towards('100', 0, 0, 0)).toEqual(['50', '30', '20']);
    expect(towards('100', 900, 100, 200)).toEqual(['0', '100', '0']);
    expect(towards('200', 700, 200, 100)).toEqual(['0', '110', '90']);
  });
});

describe('coins under a strategy limit', () => {
  const coin = (symbol, pct, more) => legOf(symbol, pct, '100', { class: 'crypto', ...more });
  const notesWithin = coinRoom =>
    run([coin('BTC-USD', 50), coin('ETH-USD', 30, { carry: 1 }), coin('SOL-USD', 20)], '100', {
      coinRoom: dec(coinRoom),
    }).map(leg => leg.note);

  it('share its room in order, carry included', () => {
    expect(notesWithin('101')).toEqual([null, null, null]);
    expect(notesWithin('80.99')).toEqual([null, 'strategy_limit', null]);
    expect(notesWithin('0')).toEqual(Array(3).fill('strategy_limit'));
  });

  it('take no money from the other legs by falling behind', () => {
    const legs = [legOf('VAS.AX', 50, '10', { value: 1000 }), coin('BTC-USD', 50)];
    const [fund, left] = run(legs, '100', { keepToTargets: true, coinRoom: dec(-5) });
    expect(written([fund.order.qty, left.note, left.returned])).toEqual(['5', 'strategy_limit', '50']);
  });
});

describe('a US leg that takes no fractions', () => {
  const fractional = legOf('THIN', 100, '39');
  const whole = { ...fractional, instrument: { ...fractional.instrument, fractional: false } };

  it('buys whole units, and carries the rest', () => {
    expect(repeat([whole], '100', 3)).toEqual({ bought: ['1', '2', '1'], carry: '58.78' });
  });

  it('still owes the pool what it borrowed once it takes them', () => {
    const lender = legOf('A.AX', 50, '1', { carry: '40' });
    const legs = run([{ ...fractional, pct: 50, carry: '-40' }, lender], '20');
    expect(written(legs.map(leg => leg.reserved))).toEqual(['0', '20']);
  });
});

describe('ASX legs', () => {
  it('buy 1, 2 and 2 units with 100 a week at 60', () => {
    expect(repeat([legOf('A.AX', 100, '60')], '100', 3)).toEqual({ bought: ['1', '2', '2'], carry: '0.00' });
  });

  it('pool their budgets', () => {
    const legs = [legOf('A.AX', 50, '140'), legOf('B.AX', 30, '100'), legOf('C.AX', 20, '50')];
    expect(repeat(legs, '200', 3)).toEqual({ bought: ['1/0/0', '0/1/1', '1/1/1'], carry: '20.00' });
  });

  it('pay brokerage and price protection from the pool', () => {
    const share = [legOf('A.AX', 100, '50', { class: 'share' })];
    expect(run(share, '100')[0].order.qty.toFixed()).toBe('1');
    const [{ order, reserved }] = run(share, '101.50');
    expect(written([order.qty, order.protection_price, reserved])).toEqual(['2', '50.25', '101.5']);
  });

  it('get the same units by the fast path as one at a time', () => {
    function oneAtATime(legs, pool) {
      const units = legs.map(() => 0);
      const left = index => legs[index].budget.minus(legs[index].costOf(units[index]));
      for (;;) {
        const next = units.reduce((best, unused, index) => (left(index).gt(left(best)) ? index : best), 0);
        if (sum(legs.map((leg, index) => leg.costOf(units[index] + Number(index === next)))).gt(pool)) return units;
        units[next] += 1;
      }
    }
    const buyer = fc
      .record({ budget: cents(-2000, 30_000), price: cents(50, 4000), fee: fc.constantFrom(0, 1) })
      .map(leg => ({ ...leg, costOf: units => toCents(leg.price.times(units).plus(units && leg.fee)) }));
    const agrees = legs => {
      const pool = sumOf(legs, 'budget');
      expect(shareOutUnits(legs, pool)).toEqual(oneAtATime(legs, pool));
    };
    fc.assert(fc.property(fc.array(buyer, { minLength: 1, maxLength: 5 }), agrees), { seed: 5, numRuns: 150 });
  });

  it('size a billion cheap units without counting them', () => {
    const [cheap, dear] = run([legOf('A.AX', 50, '0.001'), legOf('B.AX', 50, '100')], '2000000');
    expect(written([cheap.order.estimate.cost, dear.order.qty])).toEqual(['1000000', '10000']);
  });
});

describe("a basket's ASX legs", () => {
  const unitsFor = (amount, ...legs) =>
    run(
      legs.map(([pct, price, kind], index) => legOf(`L${index}.AX`, pct, price, { class: kind })),
      amount,
      { carries: false },
    )
      .map(leg => leg.order?.qty ?? 0)
      .join('/');

  it.each([
    [
      'never wait for a leg that is too dear',
      '150',
      [
        [50, '155'],
        [50, '4'],
      ],
      '0/19',
    ],
    [
      'count brokerage in a share',
      '150',
      [
        [50, '140'],
        [50, '5', 'share'],
      ],
      '0/15',
    ],
    [
      "never spend another leg's share",
      '200',
      [
        [50, '140'],
        [30, '20'],
        [20, '10'],
      ],
      '0/3/4',
    ],
    [
      'give what is left to the leg that it brings closest',
      '100',
      [
        [50, '70'],
        [50, '60'],
      ],
      '0/1',
    ],
    [
      'give it to the earlier on a tie',
      '100',
      [
        [50, '60'],
        [50, '60'],
      ],
      '1/0',
    ],
    [
      'leave it in cash where it brings none closer',
      '100',
      [
        [50, '200'],
        [50, '20'],
      ],
      '0/2',
    ],
    [
      'size a hundred million units without counting them',
      '2000000',
      [
        [50, '0.01'],
        [50, '3000000'],
      ],
      '100000000/0',
    ],
  ])('%s', (name, amount, legs, units) => expect(unitsFor(amount, ...legs)).toBe(units));
});

describe('an ASX leg that waits for the open', () => {
  function resize({ instrument }, { order }, ask) {
    const trade = tradeOf(order, instrument, rates);
    return unitsAtOpen(trade, { target: order.target_total, most: order.budget }, { quote: { ask }, fxRate });
  }

  it.each([true, false])('buys fewer units after a rise and more after a fall (carries: %s)', carries => {
    const leg = legOf('A.AX', 100, '99.90');
    const [placed] = run([leg], '1000', { carries });
    expect(['100.20', '90', '1000.01'].map(ask => resize(leg, placed, ask))).toEqual([9, 11, 0]);
  });

  it("keeps its unit while the run's spare money covers the rise", () => {
    const legs = [legOf('A.AX', 50, '100'), legOf('B.AX', 50, '70')];
    expect(resize(legs[0], run(legs, '200', { carries: false })[0], '101')).toBe(1);
  });

  it('buys what was previewed at an unchanged price, and all of them stay within the amount', () => {
    const anyLeg = fc.record({
      pct: fc.integer({ min: 1, max: 90 }),
      price: cents(1, 30_000),
      class: fc.constantFrom('etf', 'share'),
    });
    const holds = (given, amount, currency, carries) => {
      const legs = given.map((leg, index) => legOf(`L${index}.AX`, leg.pct, leg.price, leg));
      const outcome = run(legs, amount, { currency, carries });
      outcome.forEach((placed, index) => {
        expect([null, 'too_small']).toContain(placed.note);
        if (placed.order) expect(resize(legs[index], placed, given[index].price)).toBe(Number(placed.order.qty));
      });
      expect(sum(outcome.map(placed => placed.order?.budget ?? 0)).lte(amount)).toBe(true);
    };
    const terms = [
      fc.array(anyLeg, { minLength: 1, maxLength: 6 }),
      cents(1000, 200_000),
      fc.constantFrom('AUD', 'USD'),
    ];
    fc.assert(fc.property(...terms, fc.boolean(), holds), { seed: 5, numRuns: 200 });
  });
});

describe('US legs', () => {
  it('buy by amount, with the FX fee inside the budget', () => {
    const [{ order, reserved }] = run([legOf('VOO', 100, '500')], '100');
    expect(written([order.notional, order.estimate.cost, order.estimate.fx_fee, reserved])).toEqual([
      '65',
      '64.68',
      '0.32',
      '100',
    ]);
  });

  it('save up until they reach the minimum, while the rest buy', () => {
    const { bought } = repeat([legOf('VOO', 1, '100'), legOf('A.AX', 99, '99')], '100', 2);
    expect(bought).toEqual(['0/1', '0.0129/1']);
  });
});

it('returns the share of a leg that cannot be bought, and keeps its carry', () => {
  const legs = [legOf('A.AX', 60, '10', { obstacle: 'halted', carry: '5' }), legOf('B.AX', 40, '10', { value: 900 })];
  const [stuck, other] = run(legs, '100', { keepToTargets: true });
  expect(written([stuck.note, stuck.returned, stuck.carry_after, other.order.qty])).toEqual(['halted', '60', '5', '4']);
});

it('drops the carry that cash does not cover', () => {
  const [leg] = run([legOf('A.AX', 100, '60', { carry: '40' })], '100', { cash: '110' });
  expect(written([leg.dropped, leg.returned, leg.order.qty])).toEqual(['30', '30', '1']);
});

it('accounts for every cent and never reserves more than the amount, the carry or the cash allow', () => {
  const anyLeg = fc.record({
    isAsx: fc.boolean(),
    pct: fc.integer({ min: 1, max: 9000 }),
    price: cents(1, 90_000),
    class: fc.constantFrom('etf', 'share'),
    value: cents(0, 500_000),
  });
  const anyRun = fc.record({ spare: cents(0, 9000), stuck: fc.nat(12), keepToTargets: fc.boolean() });
  const holds = (given, amount, currency, runs) => {
    let legs = given.map((leg, index) => legOf(`L${index}${leg.isAsx ? '.AX' : ''}`, leg.pct, leg.price, leg));
    for (const { spare, stuck, keepToTargets } of runs) {
      const cash = amount.plus(spare);
      const today = legs.map((leg, index) => ({ ...leg, obstacle: index === stuck && 'halted' }));
      const outcome = run(today, amount, { currency, cash, keepToTargets });
      expect(sumOf(outcome, 'share').eq(amount)).toBe(true);
      for (const leg of outcome) {
        expect(sum([leg.reserved, leg.carry_after, leg.returned]).eq(leg.share.plus(leg.carry_before))).toBe(true);
        expect([null, 'too_small', 'halted']).toContain(leg.note);
        expect(leg.returned.gte(0)).toBe(true);
      }
      expect(sumOf(outcome, 'reserved').lte(cash)).toBe(true);
      expect(sumOf(outcome, 'carry_after').gte(0)).toBe(true);
      legs = legs.map((leg, index) => ({ ...leg, carry: outcome[index].carry_after }));
    }
  };
  const plan = [fc.array(anyLeg, { minLength: 1, maxLength: 8 }), cents(1000, 200_000), fc.constantFrom('AUD', 'USD')];
  fc.assert(fc.property(...plan, fc.array(anyRun, { minLength: 4, maxLength: 4 }), holds), { seed: 5, numRuns: 120 });
});
