import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dec, sumOf } from '../money.js';
import { PARCEL_METHODS, replayMovements } from '../parcels/holding.js';
import { assessDisposal } from './assessParcel.js';
import { addDisposal, NO_GAINS, settleYear, settleYears } from './capitalGains.js';
import { dayAfterAnniversary, discountWait } from './discount.js';
import { estimateSale } from './estimateSale.js';
import { valueParcels } from './valueParcels.js';
import { yearAt } from './years.js';

const noon = date => new Date(`${date}T02:00:00Z`);
const buy = (date, qty, aud) => ({ kind: 'acquire', qty, amount: aud, amount_aud: aud, at: noon(date) });
const sell = (date, qty, aud, method = 'fifo') => ({
  kind: 'dispose',
  qty: `-${qty}`,
  amount_aud: aud,
  method,
  at: noon(date),
});
const replay = movements => replayMovements(movements.map((movement, seq) => ({ ...movement, seq, id: `m${seq}` })));
const totals = given => ({
  ...NO_GAINS,
  ...Object.fromEntries(Object.entries(given).map(([name, value]) => [name, dec(value)])),
});
const asText = figures => JSON.parse(JSON.stringify(figures));

function reportOn(movements, { accountType = 'individual', broughtForward = 0, residency } = {}) {
  const disposals = replay(movements).disposals.map(disposal =>
    assessDisposal(disposal, { type: accountType, residency }),
  );
  return asText(
    settleYear({
      totals: disposals.reduce(addDisposal, NO_GAINS),
      broughtForward: dec(broughtForward),
      accountType,
    }),
  );
}

describe("the tax office's examples", () => {
  it('counts brokerage both ways', () => {
    expect(reportOn([buy('2026-08-03', '1000', '5050'), sell('2026-11-03', '1000', '5950')]).gains).toBe('900');
  });

  it('gives no discount within twelve months', () => {
    expect(reportOn([buy('2026-08-03', '500', '1500'), sell('2027-03-03', '500', '2300')])).toMatchObject({
      discount: '0',
      net_gain: '800',
    });
  });

  it('takes a carried loss before the discount', () => {
    const movements = [buy('2020-08-03', '1000', '15000'), sell('2026-11-03', '1000', '23000')];
    expect(reportOn(movements, { broughtForward: 1000 })).toMatchObject({ gains: '8000', net_gain: '3500' });
  });

  it('sells from the dearer parcel', () => {
    const movements = [
      buy('2024-08-05', '1000', '5000'),
      buy('2025-08-05', '3000', '30000'),
      sell('2026-11-03', '1500', '12000', 'highest_cost'),
    ];
    expect(replay(movements).parcels.map(parcel => parcel.qty)).toEqual(['1000', '1500']);
    expect(reportOn(movements)).toMatchObject({ losses: '3000', net_gain: '0', loss_carried_forward: '3000' });
  });

  it('costs part of a holding of coins in proportion', () => {
    expect(reportOn([buy('2026-07-05', '100', '15000'), sell('2026-11-15', '20', '6000')]).net_gain).toBe('3000');
  });

  it('discounts the whole proceeds of coins that cost nothing', () => {
    expect(reportOn([buy('2017-08-01', '2', '0'), sell('2026-03-02', '2', '1260')]).net_gain).toBe('630');
  });

  it('keeps cost and date through a split', () => {
    const { parcels } = replay([buy('2024-08-05', '3000', '3000'), { kind: 'split', ratio: { from: 1, to: 2 } }]);
    expect(parcels).toMatchObject([{ qty: '6000', cost_aud: '3000', acquired_at: noon('2024-08-05') }]);
  });
});

describe('the discount', () => {
  it.each([
    ['2026-02-02', '2027-02-02', '2027-02-03'],
    ['2024-02-29', '2025-02-28', '2025-03-01'],
    ['2023-02-28', '2024-02-28', '2024-02-29'],
    ['2023-03-01', '2024-03-01', '2024-03-02'],
    ['2025-12-31', '2026-12-31', '2027-01-01'],
  ])('for a purchase on %s is refused on %s and given on %s', (bought, tooSoon, eligible) => {
    const discountOn = date => reportOn([buy(bought, '1', '100'), sell(date, '1', '300')]).discount;
    expect([dayAfterAnniversary(bought), discountOn(tooSoon), discountOn(eligible)]).toEqual([eligible, '0', '100']);
  });

  it.each([
    ['individual', '3000'],
    ['trust', '3000'],
    ['smsf', '4000'],
    ['company', '6000'],
  ])('leaves an account of type %s with %s', (accountType, net) => {
    const made = totals({ discountable_gains: 9000, other_gains: 1000, losses: 4000 });
    expect(asText(settleYear({ totals: made, accountType })).net_gain).toBe(net);
  });

  it("stays for a fund after 30 June 2027, where a trust's gain needs that day's value", () => {
    const movements = [buy('2026-01-05', '1', '100'), sell('2027-07-01', '1', '400')];
    expect(reportOn(movements, { accountType: 'trust' })).toMatchObject({ net_gain: null, loss_carried_forward: null });
    expect(reportOn(movements, { accountType: 'smsf' })).toMatchObject({ discount: '100', net_gain: '200' });
  });

  it('is refused for a sale made while a foreign resident, and for no other', () => {
    const residency = { is_foreign: false, changed_on: ['2026-09-01', '2026-12-01'] };
    const discountOn = date =>
      reportOn([buy('2020-01-06', '1', '100'), sell(date, '1', '300')], { residency }).discount;
    expect(['2026-08-31', '2026-09-01', '2026-12-01'].map(discountOn)).toEqual(['100', '0', '100']);
  });

  it.each([
    ['individual', '2026-06-29', 'discount', '2027-06-30'],
    ['individual', '2027-01-07', 'both', '2028-01-08'],
    ['trust', '2027-07-01', 'indexation', '2028-07-02'],
    ['smsf', '2027-07-01', 'discount', '2028-07-02'],
    ['company', '2026-06-29', null, null],
  ])('for an account of type %s that buys on %s is %s from %s', (type, boughtOn, relief, from) => {
    expect(discountWait({ taxpayer: { type }, boughtOn, today: boughtOn })).toMatchObject({
      relief,
      discount_from: from,
    });
  });
});

it('ends a year at midnight in Sydney', () => {
  expect([yearAt('2027-06-30T13:59:59.999Z'), yearAt('2027-06-30T14:00:00Z')]).toEqual([2027, 2028]);
});

it('carries made and entered losses across years without sales', () => {
  const history = {
    accountType: 'smsf',
    totalsByYear: new Map([
      [2024, totals({ losses: 500 })],
      [2027, totals({ other_gains: 600 })],
    ]),
    enteredLosses: new Map([[2026, '250']]),
  };
  expect(asText(settleYears({ ...history, year: 2027 }))).toMatchObject({
    loss_brought_forward: '750',
    net_gain: '0',
    loss_carried_forward: '150',
  });
  expect(asText(settleYears({ ...history, year: 2025 })).loss_carried_forward).toBe('500');
});

describe('estimating a sale', () => {
  const { parcels } = replay([
    buy('2025-06-01', '1', '100'),
    buy('2026-02-05', '1', '150'),
    buy('2026-02-06', '1', '150'),
    buy('2026-01-20', '1', '900'),
  ]);
  const estimate = (type, expiry) =>
    estimateSale({
      account: { type, parcel_method: 'fifo' },
      parcels,
      qty: '3.5',
      proceedsAud: '700',
      now: noon('2027-01-07'),
      expiry,
    });

  it('names the parcels, and the wait only for a gain that is at most 30 days from the discount', () => {
    expect(asText(estimate('smsf'))).toMatchObject({
      gain_aud: '-525',
      parcels: [
        { acquired_on: '2025-06-01', discountable: true, wait_days: null },
        { acquired_on: '2026-01-20', gain_aud: '-700.00', wait_days: null },
        { acquired_on: '2026-02-05', discount_from: '2027-02-06', wait_days: 30 },
        { acquired_on: '2026-02-06', qty: '0.5', wait_days: null },
      ],
    });
  });

  it('counts the days to the discount, unless an option has expired in New York by then', () => {
    const days = expiry => estimate('smsf', expiry).parcels.map(parcel => [parcel.discount_days, parcel.wait_days]);
    expect(days()).toEqual([
      [0, null],
      [14, null],
      [30, 30],
      [31, null],
    ]);
    expect(days('2027-02-05').slice(2)).toEqual([
      [30, 30],
      [null, null],
    ]);
    expect(days('2027-02-04')[2]).toEqual([null, null]);
  });

  it("shares a holding's value among its parcels to the cent, and gives no gain without a value for them all", () => {
    const account = { type: 'smsf', parcel_method: 'highest_cost' };
    const value = position => asText(valueParcels({ account, parcels, position, now: noon('2027-01-07') }));
    const valued = value({ qty: '4', market_value_aud: '800.01' });
    expect(valued).toMatchObject({ cost_aud: '1300', gain_aud: '-499.99' });
    expect(valued.parcels[3]).toMatchObject({ acquired_on: '2026-01-20', gain_aud: '-700.00', discount_days: 14 });
    expect(sumOf(valued.parcels, 'gain_aud').toFixed()).toBe('-499.99');
    for (const position of [undefined, { qty: '4', market_value_aud: null }, { qty: '5', market_value_aud: '1000' }])
      expect(value(position)).toMatchObject({ gain_aud: null, parcels: Array(4).fill({ gain_aud: null }) });
  });

  it('never tells a company to wait', () => {
    expect(estimate('company').parcels.filter(parcel => parcel.wait_days || parcel.discountable)).toEqual([]);
  });
});

it('keeps parcels equal to the position, and their costs equal to what was paid', () => {
  const step = fc.record({
    isBuy: fc.boolean(),
    units: fc.bigInt({ min: 1n, max: 10n ** 18n }),
    cents: fc.integer({ min: 0, max: 10 ** 9 }),
    method: fc.constantFrom(...PARCEL_METHODS),
  });
  const property = fc.property(fc.array(step, { maxLength: 30 }), steps => {
    const movements = [];
    for (const { isBuy, units, cents, method } of steps) {
      const [qty, aud, held] = [dec(String(units)).div(1e8), dec(cents).div(100).toFixed(), sumOf(movements, 'qty')];
      if (isBuy) movements.push(buy('2026-08-03', qty.toFixed(), aud));
      else if (held.gt(0)) movements.push(sell('2026-08-03', (qty.lt(held) ? qty : held).toFixed(), aud, method));
    }
    const { qty, parcels, disposals } = replay(movements);
    const total = kind =>
      sumOf(
        movements.filter(movement => movement.kind === kind),
        'amount_aud',
      ).toFixed();
    expect([sumOf(parcels, 'qty').toFixed(), sumOf(movements, 'qty').toFixed()]).toEqual([qty, qty]);
    expect(sumOf([...parcels, ...disposals], 'cost_aud').toFixed()).toBe(total('acquire'));
    expect(sumOf(disposals, 'proceeds_aud').toFixed()).toBe(total('dispose'));
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
