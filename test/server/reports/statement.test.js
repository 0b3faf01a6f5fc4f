import { afterAll, beforeAll, expect, it } from 'vitest';
import { COMPONENTS } from '#core/tax/components';
import { MOVE_IN } from '../../support/belongings.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';

let brolga, ann, fund, mover;
const own = async (investor, path) => accepted(await investor.get(`/accounts/${investor.account_id}${path}`));
const statement = (investor, year = 2027) => own(investor, `/reports/tax?year=${year}`);
const gains = (investor, year = 2027) => own(investor, `/reports/capital-gains?year=${year}`);
const costs = async (investor, symbol) => (await own(investor, `/parcels/${symbol}`)).items.map(each => each.cost_aud);
const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const load = text => importingInto(brolga).load({ 'file.csv': text });
const loadComponents = row => load(`symbol,ex_date,${COMPONENTS}\n${row}\n`);
const notices = async investor =>
  accepted(await investor.get('/notifications'))
    .items.filter(({ kind }) => kind.startsWith('tax_statement'))
    .map(({ title }) => title);

async function setTaxStatus({ user_id, patch, approval }, tax_status) {
  const { id } = await brolga.ctx.onboarding.identityOf(user_id);
  accepted(await patch(`/applications/${id}`, { step: 'tax', details: { tax_status }, approval }));
}

beforeAll(async () => {
  brolga = await startTestSandbox({ now: ASX_OPEN });
  ann = await brolga.investor({ cash: { AUD: '50000' } });
  fund = await brolga.investor({ account_type: 'smsf', cash: { AUD: '50000' } });
  mover = await brolga.investor({ cash: { AUD: '100000' } });
  for (const symbol of ['VAS.AX', 'CBA.AX']) await brolga.pin(symbol, '10');
  await ann.order({ symbol: 'VAS.AX', qty: '1000' });
  await fund.order({ symbol: 'CBA.AX', qty: '100' });
});
afterAll(() => brolga.close());

it("applies an entered statement to transferred units, and refuses one for a year that they weren't held", async () => {
  const parcels = [
    { acquired_on: '2024-03-01', qty: '100', cost_aud: '150' },
    { acquired_on: '2026-04-19', qty: '250', cost_aud: '2500' },
  ];
  const request = { ...MOVE_IN, symbol: 'VGS.AX', qty: '350', parcels, approval: mover.approval };
  const { id } = accepted(await mover.post(`/accounts/${mover.account_id}/holding-transfers`, request));
  await operate('complete-holding-transfer', { id });
  expect((await own(mover, '/reports/fund-statements')).items.map(({ year }) => year)).toEqual([2026, 2025, 2024]);

  const enter = (year, components) =>
    mover.put(`/accounts/${mover.account_id}/reports/fund-statements`, { symbol: 'VGS.AX', year, components });
  expect((await enter(2023, {})).body.code).toBe('invalid_request');
  accepted(await enter(2026, { foreign_income: '80', cost_base_change: '-300' }));
  expect(await costs(mover, 'VGS.AX')).toEqual(['0.00', '2400.00']);
  expect((await statement(mover, 2026)).labels).toMatchObject({ '20E': '80.00', '18H': '50.00', '18A': '25.00' });
  accepted(await enter(2026, null));
  expect(await costs(mover, 'VGS.AX')).toEqual(['150.00', '2500.00']);
});

it('denies a fund the credits on shares that it sold within 45 days', async () => {
  const dates = { ex_date: '2027-03-04', pay_date: '2027-03-05' };
  await operate('dividend', { symbol: 'CBA.AX', amount: '0.7', franked_pct: '100', ...dates });
  await brolga.setClock('2027-03-05T01:00:00Z');
  expect((await statement(fund)).labels).toMatchObject({ '11K': '70.00', '11L': '30.00' });
  await fund.order({ symbol: 'CBA.AX', side: 'sell', qty: '60' });
  expect((await statement(fund)).labels).toMatchObject({ '11K': '70.00', '11L': '12.00', '13E1': '12.00' });
  expect((await own(fund, '/income')).items).toMatchObject([{ franking_credit: '12.00', denied_credit: '18.00' }]);
  expect((await own(fund, '/reports/year-end?year=2027')).income.franking_credits).toBe('12.00');
});

it('withholds from yield without a TFN, also when everything is converted', async () => {
  await setTaxStatus(mover, 'not_provided');
  accepted(await mover.patch(`/accounts/${mover.account_id}`, { yield_enabled: true }));
  await brolga.setClock('2027-04-20T01:00:00Z');
  const { labels } = await statement(mover);
  expect(Number(labels['10L'])).toBeGreaterThan(100);
  expect(Number(labels['10M'])).toBe(Math.floor(labels['10L'] * 0.47));

  const cash = async () => (await own(mover, '/cash')).items.find(({ currency }) => currency === 'AUD');
  const { available, accrued_yield } = await cash();
  expect(Number(available)).toBeCloseTo(100_000 + (labels['10L'] - labels['10M']));
  const amount = (Number(available) + Math.floor(accrued_yield * 100) / 100).toFixed(2);
  accepted(
    await mover.post(`/accounts/${mover.account_id}/conversions`, { currency: 'AUD', amount, everything: true }),
  );
  expect((await cash()).available).toBe('0.00');
});

it("waits for a distribution's components, which fill the labels and restate a sale", async () => {
  await operate('dividend', { symbol: 'VAS.AX', amount: '1', ex_date: '2027-04-01', pay_date: '2027-04-19' });
  await ann.order({ symbol: 'VAS.AX', side: 'sell', qty: '250' });
  expect(await statement(ann)).toMatchObject({
    is_provisional: true,
    waiting_for: ['VAS.AX'],
    labels: { '13U': '0.00' },
  });

  const reviewer = await signedInReviewer(brolga);
  const awaited = async () => accepted(await reviewer.get('/console/awaited-components')).items;
  expect(await awaited()).toMatchObject([{ symbol: 'VAS.AX', ex_date: '2027-04-01', year: 2027, holders: 1 }]);

  await loadComponents('VAS.AX,2027-04-01,0.10,0.50,0.15,0.20,0.03,0.12,0.02,-0.12');
  expect(await awaited()).toEqual([]);
  const { labels, lines, ...standing } = await statement(ann);
  expect(standing).toMatchObject({ is_provisional: false, waiting_for: [], status: 'unfinished' });
  expect(labels).toMatchObject({ '13U': '100.00', '13C': '500.00', '13Q': '150.00', '20E': '200.00', '20M': '200.00' });
  expect(labels).toMatchObject({ '20O': '30.00', '18H': '290.00', '18A': '170.00' });
  expect(lines.find(({ label }) => label === '13C').payments).toEqual([
    { date: '2027-04-19', type: 'Distribution', symbol: 'VAS.AX', amount: '500.00' },
  ]);
  expect((await gains(ann)).disposals).toMatchObject([{ cost_aud: '2470.00', gain_aud: '30.00' }]);
  expect(await costs(ann, 'VAS.AX')).toEqual(['7410.00']);
  expect(await own(ann, '/reports/year-end?year=2027')).toMatchObject({ transaction_count: 2, is_reconciled: true });
});

it('tells the holder once when the year is final, and again when it is restated', async () => {
  const { id } = await operate('dividend', {
    symbol: 'VAS.AX',
    amount: '1',
    ex_date: '2027-07-01',
    pay_date: '2027-07-16',
  });
  await brolga.pin('VAS.AX', '12');
  await brolga.setClock('2027-07-12T01:00:00Z');
  expect(await statement(ann)).toMatchObject({ status: 'provisional', waiting_for: ['VAS.AX'] });
  await loadComponents('VAS.AX,2027-07-01,2,0,0,0,0,0,0,1');
  await brolga.setClock('2027-07-13T01:00:00Z');
  expect(await notices(ann)).toEqual([]);

  await brolga.setClock('2027-07-16T01:00:00Z');
  expect(await notices(ann)).toEqual(['Your 2026–27 tax statement is final']);
  expect(await statement(ann)).toMatchObject({ status: 'final', labels: { '13U': '1600.00' } });
  expect(await costs(ann, 'VAS.AX')).toEqual(['8160.00']);

  await operate('reverse-action', { id, reason: 'Entered for the wrong fund' });
  await brolga.setClock('2027-07-16T02:00:00Z');
  expect(await notices(ann)).toEqual(['Your 2026–27 tax statement is restated', 'Your 2026–27 tax statement is final']);
  expect(await statement(ann)).toMatchObject({ status: 'restated', labels: { '13U': '100.00' } });
  expect(await costs(ann, 'VAS.AX')).toEqual(['7410.00']);
});

it('divides a later sale at the stored value of 30 June 2027, through a split', async () => {
  await brolga.setClock('2028-03-06T01:00:00Z');
  await operate('split', { symbol: 'VAS.AX', to: '2', from: '1' });
  await brolga.pin('VAS.AX', '8');
  await ann.order({ symbol: 'VAS.AX', side: 'sell', qty: '1000' });
  accepted(await ann.put(`/accounts/${ann.account_id}/reports/earlier-losses`, { year: 2028, amount: '60' }));
  expect(await gains(ann, 2028)).toMatchObject({ is_provisional: true, net_gain: '2500.00' });

  await load('quarter_end,cpi\n2027-09-30,106.00\n2028-03-31,110.50\n');
  expect(await gains(ann, 2028)).toMatchObject({
    ...{ is_provisional: false, discount: '500.00', net_gain: '2248.00' },
    disposals: [{ reset_aud: '6000.00', deferred_aud: '1060.00', indexed_cost_aud: '6252.00', later_aud: '1748.00' }],
  });
  expect(String(await own(ann, '/reports/capital-gains.csv?year=2028'))).toContain('earlier years (AUD),60.00');
  expect((await own(ann, '/parcels/VAS.AX')).items).toMatchObject([{ reset_price: '6' }]);
  const { ok, message } = await operate('audit', {});
  expect(ok, message).toBe(true);
});

it('gives a foreign resident no discount from the day that they say so', async () => {
  await brolga.setClock('2028-03-07T01:00:00Z');
  await setTaxStatus(ann, 'foreign_resident');
  await ann.order({ symbol: 'VAS.AX', side: 'sell', qty: '500' });
  expect((await gains(ann, 2028)).disposals).toMatchObject([
    { deferred_aud: '1060.00', discountable: true },
    { gain_aud: '1530.00', deferred_aud: null, discountable: false },
  ]);
});

it("withholds 30% of a US fund's payment once the account's W-8 has expired", async () => {
  const signed = { submitted_at: new Date('2024-12-30T00:00:00Z') };
  await brolga.ctx.db.models.Application.update(signed, { where: { account_id: fund.account_id } });
  await brolga.pin('VTS.AX', '100');
  for (const investor of [ann, fund]) await investor.order({ symbol: 'VTS.AX', qty: '100' });
  await operate('dividend', { symbol: 'VTS.AX', amount: '1', ex_date: '2028-03-08', pay_date: '2028-03-09' });
  await brolga.setClock('2028-03-09T01:00:00Z');
  expect((await statement(ann, 2028)).labels).toMatchObject({ '20E': '100.00', '20O': '15.00' });
  expect((await statement(fund, 2028)).labels).toMatchObject({ '11D1': '100.00', '13C1': '30.00' });
});

it("withholds a foreign resident's final tax, which is no TFN amount", async () => {
  const abroad = await brolga.investor({ cash: { AUD: '100000' } });
  await setTaxStatus(abroad, 'foreign_resident');
  accepted(await abroad.patch(`/accounts/${abroad.account_id}`, { yield_enabled: true }));
  await abroad.order({ symbol: 'CBA.AX', qty: '100' });
  const dates = { ex_date: '2028-03-10', pay_date: '2028-03-13' };
  await operate('dividend', { symbol: 'CBA.AX', amount: '1', franked_pct: '55', ...dates });
  await brolga.setClock('2028-04-03T01:00:00Z');

  const { labels, lines } = await statement(abroad, 2028);
  expect(labels).toMatchObject({ '10M': '0.00', '11V': '0.00' });
  expect(lines.find(({ name }) => name.startsWith('Final tax')).payments.map(({ amount }) => Number(amount))).toEqual([
    13.5,
    Math.round(labels['10L'] * 10) / 100,
  ]);
  const { ok, message } = await operate('audit', {});
  expect(ok, message).toBe(true);
});

it('asks operations for the 30 June 2027 close of units that arrived later, which serves after a split too', async () => {
  const symbol = 'LATE.AX';
  await brolga.ctx.instruments.upsert([{ symbol, name: 'Late', class: 'share' }]);
  await brolga.pin(symbol, '20');
  const parcels = [{ acquired_on: '2020-01-02', qty: '100', cost_aud: '1000' }];
  const request = { ...MOVE_IN, symbol, qty: '100', parcels, approval: mover.approval };
  const moved = accepted(await mover.post(`/accounts/${mover.account_id}/holding-transfers`, request));
  await operate('complete-holding-transfer', { id: moved.id });
  await operate('split', { symbol, to: 2, from: 1 });
  await brolga.pin(symbol, '10');
  await mover.order({ symbol, side: 'sell', qty: '200' });
  expect(await statement(mover, 2028)).toMatchObject({ waiting_for: [symbol], labels: { '18A': null } });

  await brolga.ctx.jobs.step('ask_for_reset_prices');
  const { id } = await brolga.ctx.db.models.Exception.findOne({ where: { kind: 'reset_price_missing' } });
  const resolve = () => operate('resolve-exception', { id, note: 'Imported' });
  await expect(resolve()).rejects.toThrow('LATE.AX,2027-06-30,PRICE');
  await load('symbol,date,close\nLATE.AX,2027-06-30,19.50\n');
  await resolve();
  expect(await statement(mover, 2028)).toMatchObject({ waiting_for: [], labels: { '18A': '475.00' } });
});
