import { afterAll, beforeAll, expect, test } from 'vitest';
import { sydneyDate } from '#core/calendar/dates';
import { COMPONENTS } from '#core/tax/components';
import { accepted, createApiClient } from '../../../dev/apiClient.js';
import { startSandbox } from '../../../dev/sandbox.js';
import { setStoryState } from '../../../dev/story.js';
import { freshDatabase } from '../../support/freshDatabase.js';
import { importingInto } from '../imports/importing.js';
import { openDesk } from '../reconciliations/desk.js';

const SUNDAY = '2027-03-07T01:00:00Z';
const LEFT_FOR_CHECKS =
  'AAPL MSFT BHP VOO IVV QQQ VTI BHP.AX CBA.AX VAS.AX VGS.AX IVV.AX NDQ.AX BTC-USD ETH-USD SHIB-USD'.split(' ');
let database, sandbox, stranger, statusWhileStarting;

beforeAll(async () => {
  database = await freshDatabase();
  const env = { ...database.env, PORT: '0', BROLGA_SANDBOX_NOW: SUNDAY };
  const halfway = await startSandbox(env, { story: false });
  stranger = await halfway.investor();
  await setStoryState(halfway.ctx.db, 'unfinished');
  await halfway.close();
  const beforeReady = async ({ settings }) =>
    (statusWhileStarting = (await fetch(`${settings.BROLGA_PUBLIC_URL}/healthz`)).status);
  sandbox = await startSandbox(env, { beforeReady });
}, 300_000);

afterAll(async () => {
  await sandbox.close();
  await database.remove();
});

test('a first start that stopped halfway begins again, and is ready only at the end', async () => {
  expect(await sandbox.ctx.auth.findUser(stranger.email)).toBeFalsy();
  expect([statusWhileStarting, (await fetch(`${sandbox.url}/healthz`)).status]).toEqual([503, 200]);
  expect(sandbox.clock.now() - new Date(SUNDAY)).toBeLessThan(60_000);
});

test('the main login has lived-in accounts whose books balance', async () => {
  expect(sandbox.skippedSteps).toEqual([]);
  const send = (path, init) => fetch(sandbox.url + path, init);
  const { email, password } = sandbox.logins.main;
  const alex = createApiClient(
    send,
    accepted(await createApiClient(send).post('/auth/sign-in', { email, password })).access_token,
  );
  const [personal] = accepted(await alex.get('/accounts')).items;
  const list = async path => accepted(await alex.get(`/accounts/${personal.id}/${path}`)).items;
  expect((await list('positions')).map(({ symbol }) => symbol)).toEqual(
    expect.arrayContaining(['VOO', 'BHP.AX', 'BTC-USD']),
  );
  for (const tab of ['open', 'filled', 'cancelled']) expect(await list(`orders?tab=${tab}`)).not.toEqual([]);

  const income = await list('income');
  expect(new Set(income.map(({ state, label }) => `${label} ${state}`))).toEqual(
    new Set(['simulated entitled', 'simulated paid']),
  );

  const dates = (await list('activity?limit=200')).map(({ at }) => sydneyDate(new Date(at)));
  expect(dates).toEqual(dates.toSorted().reverse());

  const open = await sandbox.ctx.db.query('SELECT symbol FROM orders WHERE ended_at IS NULL');
  expect(open.filter(({ symbol }) => LEFT_FOR_CHECKS.includes(symbol))).toEqual([]);
  expect(await sandbox.ctx.operations.run('audit', {}, { actor: 'test' })).toMatchObject({ ok: true });
});

test("the test logins' history reconciles with nothing left over", async () => {
  const desk = await openDesk({ ...sandbox, anonymous: sandbox.client() });
  expect(await desk.balances()).toEqual([]);
  for (const venue of ['us_broker', 'asx_broker', 'crypto_provider']) {
    const dates = new Set((await desk.statement({ name: `${venue}-trades` })).match(/^\d{4}-\d\d-\d\d/gm));
    expect(dates.size).toBeGreaterThan(2);
    for (const date of dates) expect((await desk.venue('trades', { venue, date })).differences).toEqual([]);
  }
  for (const currency of ['AUD', 'USD'])
    expect((await desk.bank(currency)).bank.parts.filter(({ part }) => !['house', 'unsettled'].includes(part))).toEqual(
      [],
    );
});

test("last year's pack is final on simulated facts, until real ones are imported", async () => {
  const { main } = sandbox.logins;
  const report = async path => accepted(await main.get(`/accounts/${main.account_id}/reports/${path}`));
  const sourcesOf = ({ closing }) => new Set([closing.fx_rate, ...closing.holdings].map(each => each.published_source));
  const pack = await report('year-end?year=2026');
  expect([pack.status, sourcesOf(pack)]).toEqual(['final', new Set(['Simulated'])]);
  expect((await report('tax?year=2026')).notes).toContain("Source of funds' tax components: Simulated.");
  expect((await report('tax?year=2027')).waiting_for).toContain('VAS.AX');

  await importingInto({ ...sandbox, env: { BROLGA_DATA_DIR: sandbox.dataDir } }).load({
    'components.csv': `symbol,ex_date,source,${COMPONENTS}\nVAS.AX,2026-07-01,Issuer,1,0,0,0,0,0,0,0\n`,
    'prices.csv': `symbol,date,close\nVAS.AX,2026-06-30,101.5\n`,
  });
  expect((await report('tax?year=2026')).notes).toContain("Source of funds' tax components: Simulated, Issuer.");
  const { holdings } = await report('valuation?date=2026-06-30');
  expect(holdings.find(({ symbol }) => symbol === 'VAS.AX').published_price).toBe('101.5');
});

test('simulated dividends reach no other investor, and leave room for one that is entered', async () => {
  const { ctx, logins, jumpTo, settle } = sandbox;
  const operate = (name, input) => ctx.operations.run(name, input, { actor: 'test' });
  const incomeOf = async client => accepted(await client.get(`/accounts/${client.account_id}/income?symbol=VOO`)).items;
  const [{ ex_date, pay_date }] = accepted(await logins.main.get('/instruments/VOO/dividends')).items;

  const investor = await sandbox.investor({ cash: { USD: '10000' } });
  await jumpTo(new Date('2027-03-08T15:00:00Z'));
  await investor.order({ symbol: 'VOO', qty: '10' });
  await settle();
  expect(await incomeOf(investor)).toEqual([]);

  await operate('dividend', { symbol: 'VOO', amount: '1', ex_date, pay_date });
  await jumpTo(new Date(`${pay_date}T15:00:00Z`));
  await settle();
  expect(await incomeOf(investor)).toMatchObject([{ state: 'paid', gross: '10.00', label: null }]);
  expect(await operate('audit', {})).toMatchObject({ ok: true });
});
