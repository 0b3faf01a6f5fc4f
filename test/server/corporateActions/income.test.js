import { afterAll, beforeAll, expect, it } from 'vitest';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';

let brolga, ann;
const own = async path => accepted(await ann.get(`/accounts/${ann.account_id}${path}`));
const income = async (query = '') => (await own(`/income${query}`)).items;
const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const titles = async () => accepted(await ann.get('/notifications')).items.map(({ title }) => title);

beforeAll(async () => {
  brolga = await startTestSandbox({ now: ASX_OPEN });
  await brolga.ctx.instruments.upsert([{ symbol: 'VTS.AX', domicile: 'US' }]);
  ann = await brolga.investor({ cash: { AUD: '50000' } });
  for (const symbol of ['VAS.AX', 'VTS.AX']) {
    await brolga.pin(symbol, '100');
    await ann.order({ symbol, qty: '100' });
  }
});
afterAll(() => brolga.close());

it("forecasts the next twelve months from last year's ordinary payments, and lists none of them as income", async () => {
  await importingInto(brolga).load({
    'd.csv': `symbol,ex_date,pay_date,amount,franked_pct,special
VAS.AX,2026-01-02,2026-01-19,7,70,
VAS.AX,2026-07-01,2026-07-16,1,70,
VAS.AX,2026-07-01,2026-07-16,5,70,yes
VAS.AX,2027-01-04,2027-01-19,2,70,
VTS.AX,2027-06-28,2027-07-20,1,,
`,
  });
  expect(await income()).toEqual([]);
  const { forecast } = await own('/income/summary');
  expect(forecast).toMatchObject({ gross_aud: '300.00', franking_credit: '90.00', holdings: [{ per_unit: '3' }] });
  expect(forecast.without_history).toEqual(['VTS.AX']);
  expect(forecast.months.filter(month => month.gross_aud !== '0.00')).toEqual([
    { month: '2027-07', gross_aud: '100.00' },
    { month: '2028-01', gross_aud: '200.00' },
  ]);
  expect(accepted(await ann.get('/instruments/VAS.AX/dividends'))).toMatchObject({ trailing_amount: '3' });
  expect(accepted(await ann.get('/instruments/VTS.AX/dividends'))).toMatchObject({ next_ex_date: '2027-06-28' });
});

it('tells holders of an announcement once, and of its withdrawal', async () => {
  const { id } = await operate('dividend', {
    symbol: 'VAS.AX',
    amount: '3',
    ex_date: '2027-04-01',
    pay_date: '2027-04-19',
  });
  await brolga.setClock('2027-03-04T00:00:00Z');
  await operate('withdraw-action', { id });
  expect((await titles()).filter(title => title.includes('distribution'))).toEqual([
    'VAS.AX distribution withdrawn',
    'VAS.AX announced a distribution',
  ]);
  expect(await income()).toEqual([]);
});

it('takes payments from announced to paid, in the year and under the heading that the report gives them', async () => {
  const june = { ex_date: '2027-07-01', pay_date: '2027-07-16' };
  await operate('dividend', { symbol: 'VAS.AX', amount: '1.4', franked_pct: '100', ...june });
  await operate('confirm-dividend', { symbol: 'VTS.AX', ex_date: '2027-06-28' });
  const australian = { ...june, gross_aud: '140.00', franking_credit: '60.00', is_foreign: false };
  const american = { symbol: 'VTS.AX', gross_aud: '100.00', tax_withheld_aud: '15.00', is_foreign: true };

  for (const [state, now] of Object.entries({ announced: '06-27', entitled: '07-01', paid: '07-20' })) {
    await brolga.setClock(`2027-${now}T00:00:00Z`);
    expect(await income('?year=2027')).toMatchObject([{ ...australian, state }]);
    expect(await income('?year=2028')).toMatchObject([{ ...american, state }]);
  }
  expect(await income('?symbol=vts.ax')).toMatchObject([american]);
  const { items, next_cursor } = await own('/income?limit=1');
  expect(items).toMatchObject([american]);
  expect(await own(`/income?limit=1&cursor=${next_cursor}`)).toMatchObject({ items: [australian], next_cursor: null });

  const [thisYear, lastYear] = (await own('/income/summary')).years;
  expect(thisYear).toMatchObject({ year: 2028, foreign_aud: '100.00', net_aud: '85.00', expected_aud: '0.00' });
  expect(lastYear.months.at(-1)).toMatchObject({ month: '2027-07', paid_aud: '140.00' });
  expect((await own('/reports/year-end?year=2027')).income).toMatchObject({ franked: '140.00', foreign: '0.00' });
  expect((await own('/reports/year-end?year=2028')).income).toMatchObject({
    franked: '0.00',
    foreign: '100.00',
    foreign_tax_withheld: '15.00',
  });
});
