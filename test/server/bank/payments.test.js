import { describe, expect, it, onTestFinished } from 'vitest';
import { signCardMessage } from '../../../server/src/platform/links/cards.js';
import { accepted } from '../../support/sandbox.js';
import { AUD_BANK, brolga, customer, operate, reviewer, USD_BANK, openBackOffice } from './backOffice.js';

openBackOffice();

describe('withdrawals', () => {
  it('are each paid in one ABA batch, and a failure returns the money', async () => {
    const ann = await customer({ AUD: '5000' });
    const withdraw = await ann.verifiedBank(AUD_BANK);
    const [paid, failed] = [await withdraw({ amount: '1234.56' }), await withdraw({ amount: '0.07' })];
    const attempts = await Promise.all([1, 2].map(() => reviewer.run('batch-payments', { currency: 'AUD' })));
    expect(attempts.map(reply => reply.status).sort()).toEqual([200, 422]);
    const [batch] = accepted(await reviewer.get('/console/payment-batches')).items;
    expect(batch).toMatchObject({ count: 2, pending_count: 2, total: '1234.63' });
    expect((await ann.post(`/transfers/${paid.id}/cancel`)).body.code).toBe('too_late');

    const lines = accepted(await reviewer.get(`/console/payment-batches/${batch.id}/file`)).split('\r\n');
    expect(lines.map(line => Buffer.byteLength(line))).toEqual([120, 120, 120, 120]);
    expect(lines[0]).toMatch(/^0 {17}01SBX {7}Sandbox Client Money {6}000001Withdrawals 030327 {40}$/);
    expect(lines[1]).toMatch(
      /^1062-692 04321432 500000123456Zoe O'Neil {22}Brolga \d+ +000-000 10000001Sandbox Client M0{8}$/,
    );
    expect(lines[3]).toMatch(/^7999-999 {12}000012346300001234630{10} {24}000002 {40}$/);

    await operate('fail-payment', { id: failed.id, reason: 'wrong_details' });
    await Promise.all([1, 2].map(() => operate('complete-batch', { id: batch.id })));
    expect(await ann.balance('AUD')).toMatchObject({ available: '3765.44', held: '0.00' });
    await operate('fail-payment', { id: paid.id, reason: 'account_closed' });
    expect((await reviewer.run('fail-payment', { id: paid.id, reason: 'account_closed' })).status).toBe(422);
    expect((await ann.balance('AUD')).available).toBe('5000.00');
  });

  it('in USD are paid from a CSV file, in which names stay text', async () => {
    const withdraw = await (await customer({ USD: '80' })).verifiedBank(USD_BANK);
    await withdraw({ everything: true });
    const { subject: id } = await operate('batch-payments', { currency: 'USD' });
    const file = accepted(await reviewer.get(`/console/payment-batches/${id}/file`));
    expect(file).toContain(`"'=Zoe, ""Z""",CTBAAU2S,00123456789,USD,80.00`);
  });
});

const download = id => reviewer.get(`/console/payment-batches/${id}/file`);
const readBatch = async id => accepted(await reviewer.get(`/console/payment-batches/${id}`));
const makeBatch = async () => (await operate('batch-payments', { currency: 'AUD' })).subject;
const centsIn = async id =>
  accepted(await download(id))
    .split('\r\n')
    .slice(1, -1)
    .map(line => Number(line.slice(20, 30)));

/** A batch of Ann's 10 and Bob's 20. */
async function batchOfTwo() {
  const [ann, bob] = [await customer({ AUD: '100' }), await customer({ AUD: '100' })];
  const payments = [
    await (await ann.verifiedBank(AUD_BANK))({ amount: '10' }),
    await (await bob.verifiedBank(AUD_BANK))({ amount: '20' }),
  ];
  return { ann, payments, id: await makeBatch() };
}

describe('an account that is restricted after batching', () => {
  const restrict = ({ account_id }) => operate('restrict', { account_id, reason: 'Under review' });
  const lift = ({ account_id }) => operate('unrestrict', { account_id, reason: 'Reviewed' });

  it('leaves a batch that was never downloaded, and is paid in a later one', async () => {
    const { ann, id } = await batchOfTwo();
    await restrict(ann);
    expect(await centsIn(id)).toEqual([2000]);
    await lift(ann);
    expect(await centsIn(id)).toEqual([2000]);
    await operate('complete-batch', { id });
    expect(await readBatch(id)).toMatchObject({ count: 1, total: '20.00', status: 'done' });

    const later = await makeBatch();
    expect(await centsIn(later)).toEqual([1000]);
    await operate('complete-batch', { id: later });
    expect(await ann.balance('AUD')).toMatchObject({ available: '90.00', held: '0.00' });
  });

  it('is withheld from later files of one that was, until a reviewer says that the bank never paid it', async () => {
    const { ann, id, payments } = await batchOfTwo();
    expect(await centsIn(id)).toEqual([1000, 2000]);
    await restrict(ann);
    expect(await centsIn(id)).toEqual([2000]);
    await lift(ann);
    expect(await centsIn(id)).toEqual([2000]);
    expect((await reviewer.run('requeue-payment', { id: payments[1].id })).status).toBe(404);
    expect((await operate('complete-batch', { id })).message).toMatch(/done: 1. Withheld.*: 1/);
    expect((await reviewer.run('batch-payments', { currency: 'AUD' })).body.code).toBe('nothing_waiting');
    expect((await ann.post(`/transfers/${payments[0].id}/cancel`)).body.code).toBe('too_late');
    expect((await readBatch(id)).status).toBe('pending');

    await operate('requeue-payment', { id: payments[0].id });
    const later = await makeBatch();
    expect(await centsIn(later)).toEqual([1000]);
    await operate('complete-batch', { id: later });
    expect(await ann.balance('AUD')).toMatchObject({ available: '90.00', held: '0.00' });
    expect((await operate('audit')).ok).toBe(true);
  });
});

it('never calls a batch done whose payments failed', async () => {
  const { id, payments } = await batchOfTwo();
  await operate('complete-batch', { id });
  const statuses = [(await readBatch(id)).status];
  for (const payment of payments) {
    await operate('fail-payment', { id: payment.id, reason: 'not_sent' });
    statuses.push((await readBatch(id)).status);
  }
  expect(statuses).toEqual(['done', 'partly_failed', 'failed']);
});

it("shows the reviewer a customer's recent card deposits", async () => {
  const ann = await customer({ AUD: '100' });
  for (const [amount, outcome] of [
    ['250.00', 'approved'],
    ['50.00', 'approved'],
    ['7.00', 'declined'],
  ]) {
    const { id } = await ann.send('/card-deposits', { amount, currency: 'AUD' });
    const fields = { transfer_id: id, amount, currency: 'AUD', outcome };
    const signature = signCardMessage(brolga.ctx.settings.BROLGA_CARD_SECRET, 'callback', fields);
    await brolga.anonymous.post('/card-callbacks', { ...fields, signature });
  }
  const { id } = await (await ann.verifiedBank(AUD_BANK))({ amount: '10' });
  expect(accepted(await reviewer.get('/console/withdrawals')).items).toMatchObject([
    { id, card_deposits: [{ currency: 'AUD', count: 2, total: '300.00' }] },
  ]);
  await ann.post(`/transfers/${id}/cancel`);
});

it("balances an ABA file, by a setting, with a debit from the operator's account", async () => {
  const { settings } = brolga.ctx;
  settings.BROLGA_ABA_BALANCING_RECORD = true;
  onTestFinished(() => void (settings.BROLGA_ABA_BALANCING_RECORD = false));
  const lines = accepted(await download((await batchOfTwo()).id)).split('\r\n');
  expect(lines.map(line => Buffer.byteLength(line))).toEqual(Array(5).fill(120));
  expect(lines[3]).toMatch(
    /^1000-000 10000001 130000003000Sandbox Client Money {12}Brolga batch \d+ +000-000 10000001/,
  );
  expect(lines[4]).toMatch(/^7999-999 {12}0{10}00000030000000003000 {24}000003 {40}$/);
});

it('keeps every letter of a name in an ABA file', async () => {
  const withdraw = await (
    await customer({ AUD: '10' })
  ).verifiedBank({ ...AUD_BANK, holder_name: 'Đức Søren-Łukasz Weiß' });
  await withdraw({ everything: true });
  const { subject: id } = await operate('batch-payments', { currency: 'AUD' });
  expect(accepted(await download(id))).toContain('0000001000Duc Soren-Lukasz Weiss          Brolga');
});
