import { createPrivateKey, sign } from 'node:crypto';
import fs from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { approvalSubject } from '#core/approvalSubject';
import { CHECKS } from '#core/reconciling/checks';
import { createInvestorClient } from '../../../dev/apiClient.js';
import { sandboxClockOf } from '../../../dev/clock.js';
import { replaceFile, sandboxFile } from '../../../dev/store/files.js';
import { signCardMessage } from '../../../server/src/platform/links/cards.js';
import { freshDatabase } from '../../support/freshDatabase.js';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { openDesk } from '../reconciliations/desk.js';
import { keptFile, versionsWith } from './keptFiles.js';
import { loadRows, withConnection } from './rows.js';
import { OPTION, statementForm } from './tradeForYears.js';

// Sign-ins run on real time, which would otherwise end them a month after the release.
const AGE_SESSIONS = `
  UPDATE sessions SET created_at = created_at + $1::interval, expires_at = expires_at + $1::interval`;

// A new logon raises an open order's revision, a card's address has the port in it, and notes are only wording.
const PASSING = ['revision', 'payment_url', 'notes'];

describe.each(versionsWith('trading.br'))('release %s, upgraded in the middle of trading', version => {
  const kept = JSON.parse(brotliDecompressSync(fs.readFileSync(keptFile(version, 'trading.br'))));
  const { account_id, password, orders, plans, transfers } = kept;
  let database, brolga, desk, sam;

  const get = async path => accepted(await sam.get(path));
  const read = path => get(`/accounts/${account_id}/${path}`);
  const cash = async () => (await read('cash')).items.find(({ currency }) => currency === 'AUD');
  const statusOf = async (things, id) => (await get(`/${things}/${id}`)).status;

  beforeAll(async () => {
    database = await freshDatabase();
    const dataDir = database.env.BROLGA_DATA_DIR;
    await withConnection(database.env, async connection => {
      await loadRows(connection, kept.rows);
      await connection.query(AGE_SESSIONS, [`${Date.now() - new Date(kept.savedAt)} ms`]);
    });
    replaceFile(sandboxFile(dataDir, 'exchange.journal'), kept.exchange);
    sandboxClockOf(dataDir).set(kept.now);
    brolga = await startTestSandbox({ env: { ...database.env, BROLGA_SECRET: kept.secret } });
    desk = await openDesk(brolga);

    const session = accepted(await brolga.anonymous.post('/auth/refresh', { refresh_token: kept.phone.refreshToken }));
    sam = createInvestorClient((path, init) => fetch(brolga.url + path, init), { ...session, account_id, password });
  });
  afterAll(async () => {
    await brolga.close();
    await database.remove();
  });

  it('answers as it did', async () => {
    for (const [path, answer] of Object.entries(kept.answers)) {
      const lasting = JSON.parse(JSON.stringify(answer, (name, value) => (PASSING.includes(name) ? undefined : value)));
      expect.soft(await read(path), path).toMatchObject(lasting);
    }
    expect(await desk.operate('audit')).toMatchObject({ ok: true });
  });

  it('tells of the latest tax statement, and not of every year', async () => {
    const notices = (await get('/notifications')).items.filter(({ kind }) => kind.startsWith('tax_statement'));
    expect(notices[0].title).toBe('Your 2025–26 tax statement is final');
    expect(notices.slice(1).filter(notice => notice.created_at > kept.now)).toEqual([]);
  });

  it('sends the order that had not left', async () => {
    const { id, ...login } = kept.unsent;
    const owner = brolga.client(accepted(await brolga.anonymous.post('/auth/sign-in', login)).access_token);
    expect(accepted(await owner.get(`/orders/${id}`))).toMatchObject({ status: 'filled', filled_qty: '2' });
  });

  it('fills or cancels the orders at the venue, and sends none again', async () => {
    await brolga.pin('MSFT', '389');
    await brolga.pin('AAPL', '52');
    accepted(await sam.post(`/orders/${orders.coin}/cancel`));
    await brolga.settle();

    expect(await get(`/orders/${orders.partFilled}`)).toMatchObject({
      status: 'filled',
      fills: [{ qty: '2' }, { qty: '3' }],
      brokerage: '1.00',
    });
    expect(await statusOf('orders', orders.resting)).toBe('filled');
    expect(await statusOf('orders', orders.coin)).toBe('cancelled');
    expect(brolga.exchange.orders.all().filter(order => order.times_received !== 1)).toEqual([]);
  });

  it('takes a coin order on the risk warning that was accepted then', async () => {
    expect((await sam.draft({ symbol: 'BTC-USD', notional: '10' })).body).toMatchObject({ status: 'draft' });
  });

  it("takes the approval of a phone's key", async () => {
    const { id, warnings } = accepted(await sam.draft({ symbol: OPTION, side: 'sell', qty: '1' }));
    const subject = approvalSubject('order', { id });
    const { challenge } = accepted(await sam.post('/approvals/challenges', { subject }));
    const key = createPrivateKey({ key: kept.phone.key, format: 'jwk' });
    const signature = sign('sha256', Buffer.from(challenge), key).toString('base64');
    const approval = { method: 'device_key', challenge, signature };
    accepted(await sam.post(`/orders/${id}/submit`, { approval, acknowledged: warnings.map(({ code }) => code) }));
    await brolga.settle();
    expect(await statusOf('orders', id)).toBe('filled');
  });

  it('completes each transfer once', async () => {
    const before = await cash();
    const again = { id: transfers.waiting, bank_account_id: transfers.bank, amount: '300', approval: sam.approval };
    expect(accepted(await sam.post(`/accounts/${account_id}/withdrawals`, again)).id).toBe(transfers.waiting);
    const reviewer = desk.reviewer();
    const statement = accepted(await reviewer.post('/console/bank-statements', statementForm(transfers.statement)));
    expect(statement).toMatchObject({ credited: 0, queued: 0, already_seen: 2 });

    const [unmatched] = accepted(await reviewer.get('/console/bank-credits')).items;
    await desk.operate('assign-deposit', { id: unmatched.id, account: account_id });
    await desk.operate('complete-batch', { id: transfers.batch });
    await desk.operate('complete-batch', { id: (await desk.operate('batch-payments', { currency: 'AUD' })).subject });
    const paid = { transfer_id: transfers.card, amount: '250.00', currency: 'AUD', outcome: 'approved' };
    const signature = signCardMessage(brolga.ctx.settings.BROLGA_CARD_SECRET, 'callback', paid);
    for (const repeat of [1, 2]) {
      expect((await brolga.anonymous.post('/card-callbacks', { ...paid, signature })).status, repeat).toBe(204);
    }

    expect((await read('transfers')).items.map(({ status }) => status)).toEqual(Array(5).fill('done'));
    const after = await cash();
    expect([after.available - before.available, after.held - before.held].map(Math.round)).toEqual([305, -1000]);
  });

  it('runs each plan that falls due, once, and releases the order that waited for the open', async () => {
    const runsOf = async plan => (await get(`/plans/${plan}/runs`)).items.map(run => [run.date, run.outcome]);
    for (const instant of ['2027-03-02T15:31:00Z', ASX_OPEN]) await desk.goTo(instant);

    expect(await runsOf(plans.us)).toEqual([['2027-03-02', 'placed']]);
    expect(await runsOf(plans.asx)).toEqual(['03-03', '02-24', '02-17'].map(day => [`2027-${day}`, 'placed']));
    expect(await runsOf(plans.paused)).toEqual([]);
    expect(await get(`/plans/${plans.asx}`)).toMatchObject({ value: '700.00', next_run: '2027-03-10' });
    expect(await statusOf('orders', orders.queued)).toBe('filled');
    expect((await read('orders?tab=open')).items).toEqual([]);
  });

  it('sells the oldest parcels at their cost, through a split and with a loss carried from two years before', async () => {
    await brolga.pin('VAS.AX', '110');
    await sam.order({ symbol: 'VAS.AX', side: 'sell', qty: '80' });
    await brolga.settle();
    const report = await read('reports/capital-gains?year=2027');
    expect(report.disposals.filter(({ symbol }) => symbol !== OPTION)).toMatchObject([
      { symbol: 'AAPL', qty: '8', acquired_on: '2023-03-08', cost_aud: '400.00', gain_aud: '238.43' },
      { symbol: 'VAS.AX', qty: '70', acquired_on: '2023-03-07', cost_aud: '5600.00', gain_aud: '2100.00' },
      { symbol: 'VAS.AX', qty: '10', acquired_on: '2024-03-05', cost_aud: '900.00', gain_aud: '200.00' },
    ]);
    // The coin's loss of 790 has 340 left, and the option lost its fees.
    expect(report).toMatchObject({ gains: '2538.43', losses_applied: '341.75', net_gain: '1098.34' });
  });

  it('pays the dividend and makes the split that had been entered', async () => {
    await desk.goTo('2027-03-08T15:00:00Z');
    expect((await read('income?year=2027')).items.filter(({ symbol }) => symbol === 'CBA.AX')).toMatchObject([
      { state: 'paid', gross_aud: '56.00', franking_credit: '24.00' },
    ]);
    expect((await read('positions')).items.find(({ symbol }) => symbol === 'MSFT').qty).toBe('10');
  });

  it("gives the earlier years' tax statements, packs and performance", async () => {
    expect(await read('reports/tax?year=2025')).toMatchObject({
      labels: { '11T': '42.00', '11U': '18.00', '18V': '790.00', '20E': '15.38', '20O': '2.31' },
      is_provisional: false,
    });
    for (const path of ['reports/tax.pdf?year=2026', 'reports/year-end.zip?year=2025']) {
      expect((await read(path)).length, path).toBeGreaterThan(1000);
    }
    expect(await read('performance?from=2024-07-01&to=2025-06-30')).toMatchObject({
      net_deposits: '0.00',
      parts: { price: '-1538.46', currency: '0.00', income: '55.07', fees: '-9.23' },
    });
  });

  it('agrees with the venues, and owes no sign-off from before days were signed', async () => {
    const date = '2027-03-03';
    expect(await desk.operate('audit')).toMatchObject({ ok: true });
    for (const { kind, subject } of CHECKS.filter(check => check.kind !== 'bank')) {
      expect.soft((await desk.venue(kind, { venue: subject, date })).differences, subject).toEqual([]);
    }
    await desk.operate('sign-off-day', { date, note: 'The bank sent no statement' });
    const { items } = accepted(await desk.reviewer().get('/console/days'));
    expect(items[0].date).toBe(kept.rows.tables.first_day ? '2023-03-07' : '2027-03-04');
    expect(accepted(await desk.reviewer().get('/console/exceptions')).items).toEqual([]);
  });
});
