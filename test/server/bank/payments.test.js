import { describe, expect, it } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { AUD_BANK, customer, operate, reviewer, USD_BANK, openBackOffice } from './backOffice.js';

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
