import { expect, it } from 'vitest';
import { sumOf } from '../money.js';
import { replayMovements } from '../parcels/holding.js';
import { assessDisposal, assessExcesses } from '../tax/assessParcel.js';
import { addDisposal, NO_GAINS, settleYear } from '../tax/capitalGains.js';
import { costBaseOf } from '../tax/costBase.js';
import { outcomeOf } from './outcomes.js';

// The figures are those of the Australian Taxation Office's worked examples.

const taxpayer = { type: 'individual' };
const noon = date => new Date(`${date}T02:00Z`);
const BOUGHT = noon('2020-01-02');
const ratio = (to, from = 1) => ({ to, from });

/** One account's movements, starting with purchases of OLD, each `[qty, cost]`. */
function holder(...purchases) {
  const movements = [];
  const add = ({ parcels, ...movement }) => {
    const seq = movements.length;
    movements.push({
      ...movement,
      seq,
      id: `m${seq}`,
      method: 'fifo',
      parcels: parcels?.map((p, i) => ({ ...p, id: `p${seq} ${i}` })),
    });
  };
  const holding = symbol => replayMovements(movements.filter(movement => movement.symbol === symbol));
  const all = rows => [...new Set(movements.map(({ symbol }) => symbol))].flatMap(symbol => holding(symbol)[rows]);
  for (const [qty, cost] of purchases)
    add({ kind: 'acquire', symbol: 'OLD', qty, amount: cost, amount_aud: cost, at: BOUGHT });

  return {
    holding,
    costs: symbol => holding(symbol).parcels.map(parcel => [parcel.qty, costBaseOf(parcel)?.toFixed() ?? null]),
    sell: (symbol, qty, proceeds, date) =>
      add({ kind: 'dispose', symbol, qty: `-${qty}`, amount_aud: proceeds, at: noon(date) }),
    act(kind, terms, { symbol = 'OLD', date = '2026-03-31', paidOn = date, itsClass = 'share' } = {}) {
      const into = terms.into && { symbol: terms.into, market: 'ASX', class: itsClass };
      const facts = { instrument: { symbol, currency: 'AUD' }, into, at: noon(date), paidAt: noon(paidOn) };
      const outcome = outcomeOf({ kind, terms }, holding(symbol), facts);
      outcome.movements.forEach(add);
      return outcome.paid.toFixed(2);
    },
    results: () => [
      ...all('disposals').map(disposal => assessDisposal(disposal, taxpayer)),
      ...[...all('parcels'), ...all('disposals')].flatMap(parcel => assessExcesses(parcel, taxpayer)),
    ],
  };
}

it('a capital return of 0.50 leaves shares that cost 5.00 at 4.50', () => {
  const ann = holder(['1500', '7500']);
  expect(ann.act('capital_return', { amount: '0.5' })).toBe('750.00');
  expect([ann.costs('OLD'), ann.holding('OLD').cost, ann.results()]).toEqual([[['1500', '6750']], '6750', []]);
});

it("what is returned beyond a parcel's own cost is a gain on the day of payment", () => {
  const ann = holder(['100', '30'], ['100', '500']);
  ann.act('capital_return', { amount: '0.5' }, { paidOn: '2026-07-02' });
  expect(ann.costs('OLD').flat()).toEqual(['100', '0', '100', '450']);
  expect(ann.results()).toMatchObject([{ gain_aud: '20.00', disposed_on: '2026-07-02', discountable: true }]);
});

it('capital returned on shares sold before it was paid is all gain, and leaves their cost alone', () => {
  const ann = holder(['100', '500']);
  ann.act('capital_return', { amount: '0.5' }, { date: '2026-06-20', paidOn: '2026-07-02' });
  ann.sell('OLD', 40, '160', '2026-06-25');
  expect(ann.results()).toMatchObject([
    { cost_aud: '200.00', gain_aud: '-40.00' },
    { event: 'paid_after_sale', gain_aud: '20.00', disposed_on: '2026-07-02', discountable: true },
  ]);
  expect(ann.costs('OLD')).toEqual([['60', '270']]);
});

it('a demerger divides the cost without adding a cent, and keeps the date', () => {
  const ann = holder(['280', '2500']);
  ann.act('demerger', { into: 'NEW', ratio: ratio(1, 5), cost_pct: '5.063', price: '3' });
  expect([...ann.costs('OLD'), ...ann.costs('NEW')].flat()).toEqual(['280', '2373.42', '56', '126.58']);
  expect([ann.holding('NEW').parcels[0].acquired_at, ann.results()]).toEqual([BOUGHT, []]);
});

it('a cost of 15 rolls into shares worth 20 and 10 as 10 and 5', () => {
  const ann = holder(['1', '15']);
  ann.act('takeover', { into: 'NEW', ratio: ratio(1), price: '30', is_rollover: true });
  ann.act('demerger', { into: 'PREF', ratio: ratio(1), cost_pct: '33.333333', price: '10' }, { symbol: 'NEW' });
  expect([ann.costs('NEW'), ann.costs('PREF'), ann.costs('OLD'), ann.results()]).toEqual([
    [['1', '10']],
    [['1', '5']],
    [],
    [],
  ]);
});

const OFFER = { into: 'NEW', ratio: ratio(1), amount: '10', price: '20' };

it('cash in a rollover is taxed against its share of the cost', () => {
  const ann = holder(['100', '900']);
  expect(ann.act('takeover', { ...OFFER, is_rollover: true })).toBe('1000.00');
  expect(ann.results()).toMatchObject([{ gain_aud: '700.00', discountable: true }]);
  expect(ann.holding('NEW')).toMatchObject({ cost: '600', parcels: [{ cost_aud: '600', acquired_at: BOUGHT }] });
});

it('without rollover it is a sale, and the new shares start at their value', () => {
  const ann = holder(['100', '900']);
  ann.act('takeover', { ...OFFER, is_rollover: false });
  expect(ann.results()).toMatchObject([{ proceeds_aud: '3000', gain_aud: '2100.00' }]);
  expect(ann.holding('NEW').parcels).toMatchObject([{ cost_aud: '2000', acquired_at: noon('2026-03-31') }]);
});

it('a parcel at a loss is not rolled over, and an unknown cost stays unknown', () => {
  const ann = holder(['10', '350'], ['10', null]);
  ann.act('takeover', { ...OFFER, is_rollover: true });
  expect(ann.results().map(result => result.gain_aud)).toEqual(['-50.00', null]);
  expect(ann.costs('NEW').flat()).toEqual(['10', '200', '10', null]);
});

it('a fraction of a new share is sold, and the rest add up to whole shares', () => {
  const ann = holder(['10', '10'], ['10', '10'], ['2', '2']);
  expect(ann.act('takeover', { into: 'NEW', ratio: ratio(1, 3), price: '9', is_rollover: true })).toBe('3.00');
  expect(sumOf(ann.holding('NEW').parcels, 'qty').toFixed()).toBe('7');
  expect(ann.results()).toMatchObject([{ gain_aud: '2.00' }]);
});

it('worthless shares lose what they cost', () => {
  const ann = holder(['1000', '1700']);
  ann.act('worthless', {});
  expect(ann.results()).toMatchObject([{ gain_aud: '-1700.00', disposed_on: '2026-03-31' }]);
});

it("a chain split's coins cost nothing and date from it", () => {
  const ann = holder(['2', '5000']);
  ann.act('chain_split', { into: 'NEW', ratio: ratio(1) }, { date: '2021-08-01', itsClass: 'crypto' });
  ann.sell('NEW', 2, '1260', '2026-03-02');
  const totals = ann.results().reduce(addDisposal, NO_GAINS);
  expect(settleYear({ totals, accountType: 'individual' }).net_gain.toFixed()).toBe('630');
  expect([ann.results()[0].acquired_on, ann.costs('OLD')]).toEqual(['2021-08-01', [['2', '5000']]]);
});

it('when neither chain continues, the cost is lost and both coins are new', () => {
  const ann = holder(['0.5', '5000']);
  ann.act('chain_split', { into: 'NEW', ratio: ratio(1), is_abandoned: true }, { itsClass: 'crypto' });
  expect(ann.results()).toMatchObject([{ gain_aud: '-5000.00' }]);
  for (const symbol of ['OLD', 'NEW'])
    expect(ann.holding(symbol).parcels).toMatchObject([{ qty: '0.5', cost_aud: '0', acquired_at: noon('2026-03-31') }]);
});

it('airdropped coins cost their value on arrival', () => {
  const ann = holder(['1', '3000']);
  ann.act('airdrop', { into: 'NEW', ratio: ratio(10_000), price: '0.025' }, { itsClass: 'crypto' });
  ann.sell('NEW', 10_000, '15000', '2026-06-01');
  expect(ann.results()).toMatchObject([{ gain_aud: '14750.00' }]);
});
