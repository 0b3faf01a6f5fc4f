import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CHECKS } from '#core/reconciling/checks';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { openDesk } from './desk.js';

// The sandbox starts on Sydney's 3 March, during New York's 2 March.
const DAY = '2027-03-03';
const TOKEN = 'a-token-for-the-metrics';
let brolga, desk, ann, late;

const get = async path => accepted(await desk.reviewer().get(`/console${path}`));
const signOff = (note, date = DAY) => desk.reviewer().run('sign-off-day', { date, note });
const textAt = async (path, token) =>
  (await fetch(brolga.url + path, { headers: { Authorization: `Bearer ${token}` } })).text();
const unsignedInMetrics = async () => /^brolga_unsigned_days (\d+)$/m.exec(await textAt('/metrics', TOKEN))[1];
const notPassed = async () =>
  (await get(`/days/${DAY}`)).checks
    .filter(check => check.status !== 'passed')
    .map(({ kind, subject, status }) => `${subject} ${kind} ${status}`);

async function runChecks() {
  await desk.operate('audit');
  for (const { kind, subject } of CHECKS) {
    if (kind !== 'bank') await desk.venue(kind, { venue: subject, date: DAY });
    else
      accepted(
        await desk.upload(kind, await desk.statement({ name: `bank-${subject}` }), { currency: subject, date: DAY }),
      );
  }
}

beforeAll(async () => {
  brolga = await startTestSandbox({ env: { BROLGA_METRICS_TOKEN: TOKEN } });
  desk = await openDesk(brolga);
  ann = await brolga.investor({ cash: { AUD: '50000', USD: '10000' }, crypto: true });
  for (const pin of Object.entries({ AAPL: '200', 'BHP.AX': '40', 'ETH-USD': '1000' })) await brolga.pin(...pin);
  await ann.order({ symbol: 'AAPL', qty: '10' });
  await desk.goTo(ASX_OPEN);
  for (const qty of ['500', '500', '25']) await ann.order({ symbol: 'BHP.AX', qty });
  await ann.order({ symbol: 'ETH-USD', qty: '1' });
  await desk.goTo('2027-03-03T15:00:00Z');
  late = await ann.order({ symbol: 'AAPL', qty: '4', side: 'sell' });
});
afterAll(() => brolga.close());

describe("a day's figures", () => {
  it('give what each venue is owed on each settlement date', async () => {
    expect((await get(`/days/${DAY}/figures`)).settlements).toEqual([
      { date: DAY, venue: 'us_broker', currency: 'USD', payable: '2000.00', is_final: true },
      { date: DAY, venue: 'crypto_provider', currency: 'USD', payable: '1000.00', is_final: true },
      { date: '2027-03-04', venue: 'us_broker', currency: 'USD', payable: '-800.00', is_final: false },
      { date: '2027-03-05', venue: 'asx_broker', currency: 'AUD', payable: '41000.00', is_final: true },
    ]);
  });

  it("give the GST that the day's confirmations add up to", async () => {
    expect((await get(`/days/${DAY}/figures`)).takings).toMatchObject([
      { currency: 'AUD', brokerage: '13.00', gst: '1.19', spread: '0.00' },
      { currency: 'USD', gst: '0.00', spread: '3.00' },
    ]);
  });
});

describe('signing off', () => {
  it("waits until New York's day of that date has ended", async () => {
    expect(await get('/days')).toMatchObject({ items: [], today: '2027-03-04', last_ended: '2027-03-02' });
    expect((await signOff('Going home')).body.message).toMatch(/does not end until Thu 4 Mar 2027, 12:00/);
    await desk.goTo('2027-03-05T02:00:00Z');
    expect((await get('/days')).items.map(day => day.date)).toEqual([DAY, '2027-03-04']);
    expect(await unsignedInMetrics()).toBe('2');
  });

  it('needs a note while a check is missing or has failed', async () => {
    expect((await signOff()).body).toMatchObject({
      field: 'note',
      message: expect.stringContaining('audit (missing)'),
    });
    await brolga.anonymous.post('/sandbox/differences', { kind: 'holding', venue: 'asx_broker' });
    await runChecks();
    await brolga.anonymous.delete('/sandbox/differences');
    expect(await notPassed()).toEqual(['asx_broker holdings failed']);
    expect((await signOff()).body.field).toBe('note');
    accepted(await signOff('No statements came', '2027-03-04'));
    expect(await get('/days/2027-03-04')).toMatchObject({
      status: 'signed',
      sign_offs: [{ note: 'No statements came' }],
    });
  });

  it('is done once, and needs no note when all have passed', async () => {
    await desk.venue('holdings', { venue: 'asx_broker', date: DAY });
    const replies = await Promise.all([signOff(), signOff()]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
    await ann.order({ symbol: 'BHP.AX', qty: '1' });
    expect([await notPassed(), await unsignedInMetrics()]).toEqual([[], '0']);
  });

  it("is owed again when the day's books change, with the checks that read them", async () => {
    const fill = await brolga.ctx.db.models.Fill.findOne({ where: { order_id: late.id } });
    const correction = { kind: 'correction', exec_id: '=1+1', ref_exec_id: fill.reports[0][0], qty: '4', price: '201' };
    await desk.operate('settle-order', { order_id: late.id, ...correction });
    expect((await get('/days')).items).toEqual([DAY, '2027-03-04'].map(date => ({ date, status: 'reopened' })));
    expect(await notPassed()).toEqual(['books audit outdated', 'us_broker trades outdated']);
    accepted(await signOff('Corrected by the broker'));
    expect((await get(`/days/${DAY}`)).sign_offs).toMatchObject([{ note: 'Corrected by the broker' }, { note: null }]);
  });

  it('is owed again when a later check of the day finds a difference', async () => {
    await desk.venue('trades', { venue: 'asx_broker', date: DAY });
    expect((await get(`/days/${DAY}`)).status).toBe('signed');
    await desk.venue('trades', { venue: 'us_broker', date: DAY });
    expect((await get(`/days/${DAY}`)).status).toBe('reopened');
  });
});

it('exports the fills of the days asked for, with text that no spreadsheet runs', async () => {
  const exported = async (from, to) =>
    parse(await textAt(`/v1/console/trades?from=${from}&to=${to}`, desk.reviewer().access_token), { columns: true });
  expect((await exported(DAY, DAY)).map(row => row.Symbol)).toEqual(['AAPL', 'BHP.AX', 'BHP.AX', 'BHP.AX', 'ETH-USD']);
  expect(await exported('2027-03-04', '2027-03-04')).toMatchObject([
    {
      'Trade date': DAY,
      'Settlement date': '2027-03-04',
      'Exec id': "'=1+1",
      Side: 'sell',
      Price: '201',
      Value: '804.00',
    },
  ]);
});
