import { beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '#core/calendar/dates';
import { accepted } from '../../support/sandbox.js';
import {
  AUD_BANK,
  brolga,
  customer,
  openBackOffice,
  operate,
  switchYield,
  USD_BANK,
  wait,
} from '../bank/backOffice.js';

openBackOffice();
beforeAll(async () => {
  await brolga.pin('AUDUSD', '0.65');
  await brolga.pin('VOO', '500');
});

describe('withdrawals', () => {
  it("go only to the account's own verified bank account, with approval, and every trustee is told", async () => {
    const [ann, bob] = [await customer({ AUD: '100' }, { account_type: 'smsf' }), await customer({ AUD: '100' })];
    const request = { bank_account_id: (await ann.send('/bank-accounts', AUD_BANK)).id, amount: '10' };
    expect((await ann.send('/withdrawals', request)).code).toBe('bank_account_unverified');
    await operate('verify-bank-account', { id: request.bank_account_id });
    expect((await bob.send('/withdrawals', request)).code).toBe('not_found');
    expect((await ann.send('/withdrawals', { ...request, approval: bob.approval })).code).toBe('approval_failed');

    const { id } = await ann.send('/withdrawals', request);
    expect((await ann.send('/withdrawals', { ...request, id })).id).toBe(id);
    expect(await ann.balance('AUD')).toMatchObject({ available: '90.00', held: '10.00' });
    expect((await ann.delete(`/bank-accounts/${request.bank_account_id}`)).body.code).toBe('in_use');
    await brolga.settle();
    for (const trustee of [ann.email, `officer.${ann.email}`]) {
      expect((await brolga.mail(trustee)).filter(mail => mail.subject.includes('withdrawal'))).toHaveLength(1);
    }
    expect((await operate('audit')).ok).toBe(true);
    await Promise.all([1, 2].map(() => ann.post(`/transfers/${id}/cancel`)));
    expect(await ann.balance('AUD')).toMatchObject({ available: '100.00', held: '0.00' });
  });

  it('never spend the same cash as a buy that races them', async () => {
    const ann = await customer({ USD: '2500' });
    const withdraw = await ann.verifiedBank(USD_BANK);
    const drafts = await Promise.all(
      [1, 2, 3, 4].map(() => ann.draft({ symbol: 'VOO', qty: '1', limit_price: '500' })),
    );
    const buy = async ({ body: { id } }) => (await ann.submit({ id, warnings: [{ code: 'duplicate' }] })).body;
    const replies = await Promise.all(drafts.flatMap(draft => [withdraw({ amount: '500' }), buy(draft)]));
    expect(replies.map(reply => reply.code).filter(Boolean)).toEqual(Array(3).fill('insufficient_cash'));
    await brolga.settle();
    expect((await ann.balance('USD')).available).toBe('0.00');
    expect((await operate('audit')).ok).toBe(true);
  });

  it('wait for sale proceeds to settle, even once they are converted', async () => {
    const ann = await customer({ USD: '600' });
    const [withdrawUsd, withdrawAud] = [await ann.verifiedBank(USD_BANK), await ann.verifiedBank(AUD_BANK)];
    await ann.order({ symbol: 'VOO', qty: '1' });
    await ann.order({ symbol: 'VOO', qty: '1', side: 'sell' });
    expect((await withdrawUsd({ amount: '100.01' })).message).toMatch(
      /up to USD 100.00. Another USD 499.97 from sales/,
    );
    const { to_amount: amount } = await ann.send('/conversions', { currency: 'USD', amount: '400' });
    expect((await ann.read('/funding')).withdrawable).toMatchObject([{ settled: '153.07' }, { settled: '0.00' }]);
    expect((await withdrawAud({ amount })).code).toBe('insufficient_cash');
    await wait(DAY_MS);
    expect((await withdrawAud({ amount })).status).toBe('pending');
  });

  it('wait for proceeds that went through a coin, but not for those that stayed in their currency', async () => {
    await brolga.pin('BTC-USD', '100000');
    await brolga.pin('VAS.AX', '100');
    await brolga.anonymous.put('/sandbox/clock', { next_open: 'ASX' });
    const ann = await customer({ AUD: '1000', USD: '50' }, { crypto: true });
    const settledUsd = async () => Number((await ann.read('/funding')).withdrawable[1].settled);
    for (const [side, qty] of [
      ['buy', '10'],
      ['sell', '10'],
      ['buy', '1'],
    ])
      await ann.order({ symbol: 'VAS.AX', side, qty });
    expect(await settledUsd()).toBe(50);
    const { filled_qty: qty } = await ann.order({ symbol: 'BTC-USD', notional: '500', pay_currency: 'AUD' });
    await ann.order({ symbol: 'BTC-USD', side: 'sell', qty });
    expect(await settledUsd()).toBeLessThanOrEqual(50);
  });

  it('are blocked for 24 hours after a password reset', async () => {
    const ann = await customer({ AUD: '100' });
    await ann.verifiedBank(AUD_BANK);
    const [bank] = (await ann.read('/bank-accounts')).items;
    await brolga.anonymous.post('/auth/codes', { email: ann.email, purpose: 'reset' });
    await brolga.settle();
    const [code] = (await brolga.mail(ann.email))[0].text.match(/\b\d{6}\b/);
    const password = 'a different long password';
    const reset = accepted(await brolga.anonymous.post('/auth/reset', { email: ann.email, code, password }));
    const request = { bank_account_id: bank.id, amount: '1', approval: { method: 'password', password } };
    const withdraw = () => brolga.client(reset.access_token).post(`/accounts/${ann.account_id}/withdrawals`, request);
    expect((await withdraw()).body.code).toBe('recent_password_reset');
    await wait(DAY_MS);
    expect((await withdraw()).status).toBe(201);
  });

  it('of everything take the accrued yield too, so that no cent blocks a deletion', async () => {
    const ann = await customer({ AUD: '1000', USD: '0.01' });
    const withdraw = await ann.verifiedBank(AUD_BANK);
    await switchYield(ann, true);
    await wait(3 * DAY_MS);
    expect((await ann.balance('AUD')).accrued_yield).toBe('0.2877');
    await ann.send('/conversions', { currency: 'USD', everything: true });
    expect((await withdraw({ everything: true })).amount).toBe('1000.29');
    const requestDeletion = async () => (await ann.post('/me/deletion-request', { approval: ann.approval })).body;
    expect((await requestDeletion()).blockers).toContain('A withdrawal of AUD 1,000.29 is still pending.');
    await operate('complete-batch', { id: (await operate('batch-payments', { currency: 'AUD' })).subject });
    expect((await requestDeletion()).status).toBe('deletion_requested');
  });
});
