import fs from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { embeddedFolder } from '../../../server/src/platform/db/embedded.js';
import { restoreBackup } from '../../../server/src/office/restore/backup.js';
import { accepted } from '../../support/sandbox.js';
import { inSydney, legsOf } from '../plans/planner.js';
import { AUD_BANK, brolga, customer, openBackOffice, operate, reviewer } from './backOffice.js';

const RUN_DAY = '2027-03-03';

openBackOffice();

const command = (name, input = {}) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const refusalOf = async (...request) => (await reviewer.run(...request)).body.code;
const makeBatch = async () => (await operate('batch-payments', { currency: 'AUD' })).subject;
const download = id => reviewer.get(`/console/payment-batches/${id}/file`);
const doubts = async kind => accepted(await reviewer.get(`/console/restore-doubts?kind=${kind}`)).items;
const isOnHold = async () => accepted(await brolga.anonymous.get('/about')).is_on_hold;

describe.skipIf(process.env.BROLGA_TEST_POSTGRES_URL)('a restored backup', () => {
  let ann, withdraw, batchId, batched, unbatched, unpaid, order, plan;
  const read = async address => accepted(await ann.get(address));

  beforeAll(async () => {
    await brolga.pin('VAS.AX', '100');
    ann = await customer({ AUD: '5000' });
    withdraw = await ann.verifiedBank(AUD_BANK);
    batched = await withdraw({ amount: '10' });
    batchId = await makeBatch();
    unbatched = await withdraw({ amount: '20' });
    unpaid = await withdraw({ amount: '30' });
    order = await ann.order({ symbol: 'VAS.AX', qty: '3', limit_price: '100' });
    const terms = { amount: '100', currency: 'AUD', frequency: 'weekly', start_date: RUN_DAY };
    plan = await ann.send('/plans', { ...terms, legs: legsOf({ 'VAS.AX': '100' }) });
    const { BROLGA_DATA_DIR: dataDir } = brolga.env;
    const file = path.join(dataDir, 'backup.tar.gz');
    await brolga.ctx.jobs.stop();
    await brolga.ctx.mail.send({ to: 'queued@example.com', subject: 'Queued', text: 'Queued' });
    await command('backup', { file });

    await brolga.setClock(inSydney(RUN_DAY));
    expect((await read(`/plans/${plan.id}/runs`)).items).toHaveLength(1);

    await brolga.sandbox.close();
    fs.rmSync(embeddedFolder(dataDir), { recursive: true });
    await restoreBackup(brolga.env, file);
    await brolga.restart();
    await brolga.setClock(inSydney(RUN_DAY, '11:30'));
  });

  it('pays, runs and sends nothing, and says so to customers', async () => {
    expect(await refusalOf('batch-payments', { currency: 'AUD' })).toBe('on_hold');
    expect((await download(batchId)).body.code).toBe('on_hold');
    expect((await read(`/plans/${plan.id}/runs`)).items).toEqual([]);
    expect(brolga.ctx.venues.link('asx_broker').isUp()).toBe(false);
    expect(await brolga.mail('queued@example.com')).toHaveLength(1);

    expect(await isOnHold()).toBe(true);
    expect((await read(`/orders/${order.id}`)).status_note).toMatch(/^On hold.*may have traded/);
    const change = { symbol: 'VAS.AX', qty: '2', limit_price: '100', replaces_id: order.id };
    expect((await ann.draft(change)).body.code).toBe('on_hold');
    expect((await read(`/transfers/${unbatched.id}`)).can_cancel).toBe(false);
    expect((await ann.post(`/transfers/${unbatched.id}/cancel`)).body.code).toBe('on_hold');
  });

  it('shows what to check before it can be released', async () => {
    expect(await doubts('withdrawals')).toMatchObject([batched, unbatched, unpaid].map(({ id }) => ({ id })));
    const { code, message } = (await reviewer.run('release-hold')).body;
    expect(code).toBe('unconfirmed');
    for (const part of [unbatched.id, order.id, plan.id, 'import-statement', 'Erased customers']) {
      expect(message).toContain(part);
    }
  });

  it('repeats nothing that was marked, and does the rest, once released', async () => {
    for (const { id } of [batched, unbatched]) await operate('mark-paid', { id });
    expect(await refusalOf('mark-paid', { id: unbatched.id })).toBe('already_decided');
    const lost = { account: ann.account_id, amount: '40', currency: 'AUD', reference: 'Brolga 900' };
    await operate('record-payment', lost);
    expect(await refusalOf('record-payment', lost)).toBe('already_decided');
    expect(await refusalOf('record-payment', { ...lost, reference: 'Brolga 1' })).toBe('wrong_state');
    expect(await refusalOf('mark-paid', { id: (await withdraw({ amount: '50' })).id })).toBe('wrong_state');

    await operate('mark-sent', { id: order.id });
    expect(await doubts('orders')).toMatchObject([{ id: order.id, can_mark: false }]);
    const fill = { kind: 'fill', exec_id: 'E1', qty: '3', price: '100', at: inSydney(RUN_DAY, '10:00').toISOString() };
    await operate('settle-order', { order_id: order.id, ...fill });
    await operate('mark-run', { id: plan.id, due: (await doubts('plans'))[0].due });

    await operate('release-hold', { confirm: true });
    await brolga.settle();
    expect((await download(batchId)).body.code).toBe('nothing_waiting');
    const records = accepted(await download(await makeBatch()))
      .split('\r\n')
      .slice(1, -1);
    expect(records.map(line => Number(line.slice(20, 30)))).toEqual([3000, 5000]);
    expect((await ann.read('/orders')).items).toMatchObject([{ id: order.id, status: 'filled' }]);
    expect((await read(`/plans/${plan.id}`)).next_run).toMatch('2027-03-10');
    expect(await ann.balance('AUD')).toMatchObject({ available: '4550.00', held: '80.00' });
    expect(await brolga.mail('queued@example.com')).toHaveLength(2);
    expect(await isOnHold()).toBe(false);
    expect(await operate('audit')).toMatchObject({ ok: true });
  });
});

it('holds a database that was restored by other means, through a restart, and then sends what waited', async () => {
  await brolga.pin('BTC-USD', '100000');
  const bob = await customer({ USD: '500' }, { crypto: true });
  await command('hold-after-restore');
  const { id, status_note: note } = await bob.order({ symbol: 'BTC-USD', notional: '100' });
  expect(note).toMatch(/^Not sent yet/);
  await brolga.restart();
  expect(accepted(await bob.get(`/orders/${id}`)).status).toBe('submitted');

  await command('release-hold', { confirm: true });
  await brolga.settle();
  expect(accepted(await bob.get(`/orders/${id}`)).status).toBe('filled');
  expect(await refusalOf('restore-checklist')).toBe('not_on_hold');
});
