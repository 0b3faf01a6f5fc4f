import { describe, expect, it } from 'vitest';
import { dec } from '../money.js';
import { spread, unitDaysElsewhere } from '../parcels/costChanges.js';
import { replayMovements } from '../parcels/holding.js';
import { assessDisposal, assessExcesses } from './assessParcel.js';
import { addDisposal, NO_GAINS, settleYear, settleYears } from './capitalGains.js';
import { costBaseOf, followIndexedCost } from './costBase.js';
import { estimateSale } from './estimateSale.js';
import { createIndex } from './indexation.js';

const noon = date => new Date(`${date}T02:00:00Z`);
const asText = figures => JSON.parse(JSON.stringify(figures));
const quarters = given => Object.entries(given).map(([quarter_end, cpi]) => ({ quarter_end, cpi }));
const changes = given => Object.entries(given).map(([on, amount]) => ({ on, amount }));
const person = { type: 'individual', cpi: quarters({ '2027-09-30': '106.00', '2029-03-31': '110.50' }) };
const sale = (bought, sold, fields) => ({ qty: '1', acquired_at: noon(bought), disposed_at: noon(sold), ...fields });
const totalsOf = (sales, taxpayer) => sales.map(each => assessDisposal(each, taxpayer)).reduce(addDisposal, NO_GAINS);
const settle = (sales, broughtForward = 0) =>
  asText(
    settleYear({ totals: totalsOf(sales, person), broughtForward: dec(broughtForward), accountType: 'individual' }),
  );

describe('from 1 July 2027', () => {
  const soldFor = proceeds_aud =>
    sale('2020-03-02', '2029-03-01', { cost_aud: '100000', reset_price: '120000', proceeds_aud });

  it.each([
    ['160000', '34960.00', '44960'],
    ['123000', '0.00', '10000'],
    ['115000', '-5000.00', '7500'],
  ])('a sale for %s has a later part of %s and a net gain of %s', (proceeds, later, net) => {
    expect(assessDisposal(soldFor(proceeds), person)).toMatchObject({
      ...{ deferred_aud: '20000.00', indexed_cost_aud: '125040.00', later_aud: later },
      ...{ discountable: true, awaited_cpi: [] },
    });
    expect(settle([soldFor(proceeds)]).net_gain).toBe(net);
  });

  it('lets the latest CPI stand in, and says which is awaited', () => {
    expect(assessDisposal(soldFor('160000'), { ...person, cpi: person.cpi.slice(0, 1) })).toMatchObject({
      later_aud: '40000.00',
      awaited_cpi: ['2029-03-31'],
    });
  });

  it('counts the twelve months from the original purchase', () => {
    const taxpayer = { type: 'trust', cpi: quarters({ '2027-09-30': '90', '2028-03-31': '100' }) };
    const figures = { cost_aud: '100000', reset_price: '180000', proceeds_aud: '300000' };
    const assess = bought => assessDisposal(sale(bought, '2028-01-02', figures), taxpayer);
    expect(assess('2025-08-11')).toMatchObject({
      deferred_aud: '80000.00',
      later_aud: '100020.00',
      discountable: true,
    });
    expect(assess('2027-01-02')).toMatchObject({
      deferred_aud: '80000.00',
      later_aud: '120000.00',
      discountable: false,
    });
  });

  it('indexes a later purchase from its own quarter, by a factor of three decimals', () => {
    const taxpayer = { ...person, cpi: quarters({ '2027-12-31': '110.4', '2029-06-30': '119.0' }) };
    const sold = sale('2027-10-01', '2029-04-02', { cost_aud: '250000', proceeds_aud: '300000' });
    expect(assessDisposal(sold, taxpayer)).toMatchObject({
      indexed_cost_aud: '269500.00',
      deferred_aud: null,
      discountable: false,
    });
  });

  it('sets losses against deferred gains before later ones', () => {
    expect(settle([soldFor('160000')], 25000)).toMatchObject({
      discount: '0',
      net_gain: '29960',
      later_net_gain: '29960',
    });
  });

  it('takes a reduction off the indexed costs, and indexes the rest from there', () => {
    const index = createIndex(quarters({ '2027-09-30': '100', '2027-12-31': '102.44', '2028-12-31': '105' }));
    const later = changes({ '2027-12-01': '10000', '2028-12-01': '-1000' });
    const { costs } = followIndexedCost({ on: '2027-08-01', amount: '200' }, later, {
      index,
      indexedFrom: '2028-08-02',
    });
    expect(asText(costs)).toEqual([{ on: '2028-12-01', amount: '9460' }]);
  });

  it("puts each year's change to cost in its own part", () => {
    const sold = { ...soldFor('160000'), cost_changes: changes({ '2027-06-30': '-1000', '2029-06-30': '-500' }) };
    expect(assessDisposal(sold, person)).toMatchObject({
      cost_aud: '98500.00',
      deferred_aud: '21000.00',
      later_aud: '35460.00',
    });
  });

  it('gives the sell ticket both parts', () => {
    const parcels = [{ id: 'a', qty: '2', acquired_at: noon('2020-03-02'), cost_aud: '200000', reset_price: '120000' }];
    const order = { account: { parcel_method: 'fifo' }, qty: '1', proceedsAud: '160000', now: noon('2029-03-01') };
    expect(asText(estimateSale({ ...order, taxpayer: person, parcels }))).toMatchObject({
      gain_aud: '54960',
      deferred_aud: '20000',
      later_aud: '34960',
    });
  });
});

describe("a fund's change to cost", () => {
  const buy = (date, qty, aud) => ({ kind: 'acquire', qty, amount: aud, amount_aud: aud, at: noon(date) });
  const sell = (date, qty, aud) => ({
    kind: 'dispose',
    qty: `-${qty}`,
    amount_aud: aud,
    method: 'fifo',
    at: noon(date),
  });
  const change = amount => ({ kind: 'change_cost', qty: '0', cost_change: { on: '2027-06-30', amount, by: 'units' } });
  const replay = (...movements) => replayMovements(movements.map((each, seq) => ({ ...each, seq, id: `m${seq}` })));

  it('raises it by what was attributed and not paid', () => {
    expect(costBaseOf(replay(buy('2026-08-03', '1', '55'), change('10')).parcels[0]).toFixed()).toBe('65');
  });

  it('goes to the units that earned it, whether kept or sold, and never to later ones', () => {
    const { parcels, disposals } = replay(
      ...[
        buy('2026-08-03', '100', '1000'),
        change('-12'),
        buy('2027-04-05', '50', '500'),
        sell('2027-05-03', '75', '900'),
      ],
    );
    expect([...disposals, ...parcels].map(each => costBaseOf(each).toFixed())).toEqual(['741', '247', '500']);
  });

  it('is netted over the year before any of it becomes a gain', () => {
    const [parcel] = replay(buy('2026-08-03', '1', '5'), change('-8'), change('6')).parcels;
    expect([costBaseOf(parcel).toFixed(), assessExcesses(parcel, person)]).toEqual(['3', []]);
  });

  it("makes a gain past zero, at the year's end or just before an earlier sale", () => {
    const { parcels, disposals } = replay(buy('2026-03-02', '2', '10'), change('-30'), sell('2026-12-01', '1', '7'));
    expect([...disposals, ...parcels].flatMap(each => assessExcesses(each, person))).toMatchObject([
      { disposed_on: '2026-12-01', gain_aud: '10.00', discountable: false },
      { disposed_on: '2027-06-30', gain_aud: '10.00', discountable: true },
    ]);
    expect(assessDisposal(disposals[0], person)).toMatchObject({ cost_aud: '0.00', gain_aud: '7.00' });
  });

  it("is spread by units and days where it is a whole year's", () => {
    const parcels = [
      { qty: '100', cost_aud: '150', held_since: noon('2026-09-01') },
      { qty: '250', cost_aud: '2500', held_since: noon('2025-09-12') },
    ].map(parcel => ({ ...parcel, acquired_at: noon('2020-03-02') }));
    const shares = spread(
      '-300',
      parcels.map(parcel => unitDaysElsewhere(parcel, '2026-06-30')),
    );
    const changed = parcels.map((parcel, at) => ({ ...parcel, cost_changes: changes({ '2026-06-30': shares[at] }) }));
    expect(changed.map(parcel => costBaseOf(parcel).toFixed())).toEqual(['0', '2400']);
    expect(changed.flatMap(parcel => assessExcesses(parcel, person))).toMatchObject([{ gain_aud: '50.00' }]);
  });
});

it('gives no net gain from the year in which an unknown cost is sold', () => {
  const totals = totalsOf([sale('2020-03-02', '2026-03-02', { cost_aud: null, proceeds_aud: '100' })], person);
  const history = { totalsByYear: new Map([[2026, totals]]), enteredLosses: new Map(), accountType: 'individual' };
  expect([2025, 2026, 2027].map(year => asText(settleYears({ ...history, year })).net_gain)).toEqual(['0', null, null]);
});
