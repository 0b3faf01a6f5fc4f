import { describe, expect, it } from 'vitest';
import { fitParcels } from './fitParcels.js';
import { holdingsFrom } from './holdingsFrom.js';

const symbol = 'AAPL';
const trade = (kind, date, qty) => ({ symbol, kind, date, qty });
const buy = (date, qty, amount, currency = 'AUD') => ({ ...trade('buy', date, qty), paid: [{ amount, currency }] });
const play = (trades, terms) =>
  holdingsFrom(trades, {
    asOf: '2027-01-01',
    method: 'fifo',
    rates: new Map(),
    splits: [],
    otherActions: [],
    ...terms,
  });
const brief = parcels => parcels.map(parcel => Object.values(parcel).map(String).join(' '));
const held = (...args) => brief(play(...args).items[0].parcels);

describe('the holdings that a history leaves', () => {
  it.each([
    ['fifo', ['2020-02-03 5 150.00', '2020-03-02 10 200.00']],
    ['lifo', ['2020-01-02 10 100.00', '2020-02-03 5 150.00']],
    ['highest_cost', ['2020-01-02 10 100.00', '2020-03-02 5 100.00']],
  ])('follow sales by %s, in whatever order the rows come', (method, parcels) => {
    const buys = [buy('2020-03-02', '10', '200'), buy('2020-01-02', '10', '100'), buy('2020-02-03', '10', '300')];
    expect(held([trade('sell', '2020-03-02', '15'), ...buys], { method })).toEqual(parcels);
  });

  it('apply a split once, to earlier purchases, and only up to the day asked for', () => {
    const splits = [{ symbol, date: '2020-08-31', ratio: { from: 1, to: 4 } }];
    const trades = [buy('2020-01-02', '10', '100'), buy('2020-08-31', '1', '3'), trade('split', '2020-09-01', '30')];
    expect(held(trades, { splits })).toEqual(['2020-01-02 40 100.00', '2020-08-31 1 3.00']);
    expect(held(trades, { splits, asOf: '2020-08-30' })).toEqual(['2020-01-02 10 100.00']);
  });

  it('use the last rate before a holiday, and leave a cost unknown rather than use a distant one', () => {
    const rates = new Map([['2021-04-01', '0.8']]);
    const trades = ['2021-03-31', '2021-04-05', '2021-05-03'].map(date => buy(date, '1', '100', 'USD'));
    expect(held(trades, { rates })).toEqual(['2021-03-31 1 null', '2021-04-05 1 125.00', '2021-05-03 1 null']);
    expect(play(trades, { rates }).warnings).toMatchObject([{ code: 'no_rate' }]);
  });

  it('name a sale of more than was bought, and an action that is not applied', () => {
    const trades = [buy('2020-01-02', '10', '100'), trade('sell', '2020-02-03', '12'), buy('2020-03-02', '1', '9')];
    const otherActions = [{ symbol, kind: 'takeover', date: '2021-01-04' }];
    expect(play(trades, { otherActions }).warnings.map(({ message }) => message)).toEqual([
      expect.stringContaining('short of 2 units on 3 Feb 2020'),
      expect.stringContaining('takeover of 4 Jan 2021'),
    ]);
  });

  it('lower the cost of earlier purchases by returned capital, but not below nothing, and by a demerger', () => {
    const trades = [buy('2020-01-02', '10', '100'), buy('2020-02-03', '10', '15'), buy('2021-01-04', '10', '100')];
    const otherActions = [
      { symbol, kind: 'capital_return', date: '2021-01-04', terms: { amount: '1', fx_rate: '0.5' } },
      { symbol, kind: 'demerger', date: '2022-01-04', terms: { cost_pct: '25' } },
    ];
    expect(held(trades, { otherActions })).toEqual([
      '2020-01-02 10 60.00',
      '2020-02-03 10 0.00',
      '2021-01-04 10 75.00',
    ]);
    expect(play(trades, { otherActions }).warnings).toMatchObject([{ code: 'capital_return' }, { code: 'demerger' }]);
  });

  it('keep the parcels of the last transfer away, and say what is doubtful about them', () => {
    const result = play([
      buy('2020-01-02', '1', '100'),
      trade('in', '2020-02-03', '2'),
      trade('out', '2020-03-02', '3'),
    ]);
    expect(brief(result.moved_out[0].parcels)).toEqual(['2020-01-02 1 100.00', 'null 2 null']);
    expect(result).toMatchObject({ items: [], warnings: [{ code: 'moved_in' }] });
  });
});

describe('fitting parcels to a transfer', () => {
  const parcel = { acquired_on: '2020-01-02', qty: '2.5', cost_aud: '100.00' };

  it('trims the cost with the units, and invents none', () => {
    expect(brief(fitParcels([parcel], '2'))).toEqual(['2020-01-02 2 80.00']);
    expect(brief(fitParcels([parcel], '3'))).toEqual(['2020-01-02 2.5 100.00', 'null 0.5 null']);
  });

  it("joins a day's purchases when a holding could not take them all", () => {
    expect(brief(fitParcels(Array(2002).fill(parcel), '5005'))).toEqual(['2020-01-02 5005 200200.00']);
  });
});
