import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AUD_BANK, brolga, customer, openBackOffice, reviewer } from '../bank/backOffice.js';
import { backfill } from './backfill.js';

openBackOffice();
beforeEach(() => brolga.pin('AUDUSD', '0.65'));

const OTHER_BANK = { ...AUD_BANK, number: '99998888' };

const convert = (owner, request) => owner.send('/conversions', { currency: 'AUD', ...request });
const cashOf = async owner => (await owner.read('/cash')).items.map(row => row.available);
const deposit = ({ account_id }, amount) => brolga.anonymous.post('/sandbox/bank/deposits', { account_id, amount });

describe('a repeated id', () => {
  it('gives the first transfer for the same terms, and is refused for any others', async () => {
    const [ann, bob] = [await customer({ AUD: '2000', USD: '2000' }), await customer({ AUD: '2000' })];
    const request = { id: randomUUID(), currency: 'AUD', amount: '1000' };
    const replies = await Promise.all(['1000', '1000.00'].map(amount => convert(ann, { ...request, amount })));
    expect(replies).toMatchObject(Array(2).fill({ id: request.id, status: 'done' }));

    const fund = await brolga.ctx.accounts.open({ user_id: ann.user_id, type: 'smsf', state: 'active' });
    const others = [
      await convert(ann, { ...request, amount: '5' }),
      await convert(ann, { ...request, amount: undefined, everything: true }),
      await convert(ann, { ...request, currency: 'USD' }),
      await ann.send('/card-deposits', request),
      (await ann.post(`/accounts/${fund.id}/conversions`, request)).body,
      await convert(bob, request),
    ];
    expect(others.map(reply => reply.code)).toEqual(Array(6).fill('id_in_use'));
    expect(await cashOf(ann)).toEqual(['1000.00', '2646.75']);
  });

  it("is refused if it is a bank deposit's", async () => {
    const ann = await customer();
    await deposit(ann, '100');
    const [{ id }] = (await ann.read('/transfers')).items;
    expect((await convert(ann, { id, amount: '100' })).code).toBe('id_in_use');
  });

  it("answers for a withdrawal without a new approval, but never for a new destination, nor one of 1.0.0's", async () => {
    const ann = await customer({ AUD: '100' });
    const [withdraw, withdrawElsewhere] = [await ann.verifiedBank(AUD_BANK), await ann.verifiedBank(OTHER_BANK)];
    const request = { id: randomUUID(), amount: '10.50' };
    const repeats = async () => [
      (await withdraw({ ...request, approval: { method: 'password', password: 'spent' } })).id,
      (await withdrawElsewhere(request)).code,
    ];
    await withdraw(request);
    expect(await repeats()).toEqual([request.id, 'id_in_use']);

    await brolga.ctx.db.query('UPDATE command_keys SET digest = NULL');
    await backfill(brolga.ctx, '100-request-terms');
    expect(await repeats()).toEqual([request.id, 'id_in_use']);
    expect((await ann.balance('AUD')).held).toBe('10.50');
  });

  it('is refused once it has been cancelled, unless it had been booked', async () => {
    const ann = await customer({ AUD: '200' });
    const [booked, late] = [1, 2].map(() => ({ id: randomUUID(), amount: '100' }));
    await convert(ann, booked);
    for (const { id } of [booked, late, late]) {
      const cancelling = { makes: 'transfers', request_id: id };
      expect((await ann.post(`/accounts/${ann.account_id}/cancelled-requests`, cancelling)).status).toBe(204);
    }
    expect((await convert(ann, booked)).status).toBe('done');
    expect((await convert(ann, late)).code).toBe('id_in_use');
  });
});

describe('a held rate', () => {
  it('stands only while the live rate is known, and near it', async () => {
    const ann = await customer({ AUD: '2000' });
    const { rate_token } = await ann.read('/conversion-rate');
    const request = { amount: '1000', rate_token };
    await brolga.pin('AUDUSD', '0.6484');
    expect(await convert(ann, request)).toMatchObject({ fee: '5.00', to_amount: '646.75' });
    expect((await convert(ann, { ...request, amount: '1000.01' })).code).toBe('insufficient_cash');
    expect((await convert(ann, { ...request, rate_token: rate_token.replace('0.65', '0.649') })).code).toBe(
      'rate_expired',
    );

    const silence = vi.spyOn(brolga.ctx.prices, 'isFeedSilent').mockReturnValue(true);
    expect((await convert(ann, request)).code).toBe('quote_stale');
    silence.mockRestore();
    await brolga.pin('AUDUSD', '0.64');
    expect((await convert(ann, request)).code).toBe('rate_expired');
  });
});

describe('everything', () => {
  it('is the figure that was seen, and what has arrived since stays', async () => {
    const ann = await customer({ AUD: '400' });
    const withdraw = await ann.verifiedBank(AUD_BANK);
    const seen = { everything: true, amount: '400.00' };
    await deposit(ann, '20000');
    expect([await convert(ann, seen), await withdraw(seen)]).toMatchObject(Array(2).fill({ amount: '400.00' }));
    expect(await cashOf(ann)).toEqual(['19600.00', '258.70']);
  });

  it('is free only for the last cents', async () => {
    const ann = await customer({ AUD: '1.60' });
    expect((await convert(ann, { everything: true, amount: '0.80' })).code).toBe('changed');
    expect((await convert(ann, { amount: '0.80' })).fee).toBe('0.01');
    expect((await convert(ann, { everything: true, amount: '0.80' })).fee).toBe('0.00');
  });
});

describe('a bank account that is added again', () => {
  const corrected = { ...AUD_BANK, holder_name: 'Zoe Mary O’Neil' };

  it('stays verified under the same name, and needs verifying under another', async () => {
    const ann = await customer({ AUD: '100' });
    const withdraw = await ann.verifiedBank(AUD_BANK);
    expect((await ann.send('/bank-accounts', AUD_BANK)).status).toBe('verified');

    const { id } = await withdraw({ amount: '10' });
    expect((await ann.send('/bank-accounts', corrected)).code).toBe('in_use');
    await ann.post(`/transfers/${id}/cancel`);
    await ann.send('/bank-accounts', corrected);
    expect((await ann.read('/bank-accounts')).items).toMatchObject([
      { holder_name: corrected.holder_name, status: 'pending' },
    ]);
    expect((await withdraw({ amount: '10' })).code).toBe('bank_account_unverified');
  });

  it('is not verified by a reviewer who saw its old name', async () => {
    const ann = await customer();
    const { id } = await ann.send('/bank-accounts', AUD_BANK);
    await ann.send('/bank-accounts', corrected);
    expect((await reviewer.run('verify-bank-account', { id })).body.code).toBe('already_decided');
  });
});
