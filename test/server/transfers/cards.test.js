import { beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { createCardLink, signCardMessage } from '../../../server/src/platform/links/cards.js';
import { checkTransferSettings } from '../../../server/src/money/transfers/settings.js';
import { accepted } from '../../support/sandbox.js';
import { AUD_BANK, brolga, customer, openBackOffice, operate, reviewer, USD_BANK, wait } from '../bank/backOffice.js';
import { backfill } from './backfill.js';

openBackOffice();
beforeAll(() => brolga.pin('AUDUSD', '0.65'));

const begin = (owner, amount, currency = 'AUD') => owner.send('/card-deposits', { amount, currency });
const exceptionsOf = async ({ account_id }) =>
  (await brolga.ctx.db.models.Exception.findAll({ where: { account_id }, raw: true })).map(row => row.message);

async function callBack({ id, amount, currency }, outcome, changes) {
  const fields = { transfer_id: id, amount, currency, outcome };
  const signature = signCardMessage(brolga.ctx.settings.BROLGA_CARD_SECRET, 'callback', fields);
  return (await brolga.anonymous.post('/card-callbacks', { ...fields, signature, ...changes })).status;
}

async function pay(...terms) {
  const deposit = await begin(...terms);
  expect(await callBack(deposit, 'approved')).toBe(204);
  return deposit;
}

describe('card deposits', () => {
  it('are credited once, and only on a signed callback for the right amount', async () => {
    const ann = await customer();
    const deposit = await ann.send('/card-deposits', { amount: '250', currency: 'AUD' });
    const pageSignature = new URL(deposit.payment_url).searchParams.get('signature');
    expect(await callBack(deposit, 'approved', { signature: pageSignature })).toBe(401);
    expect(await callBack(deposit, 'declined', { outcome: 'approved' })).toBe(401);
    expect(await callBack({ ...deposit, amount: '2.50' }, 'approved')).toBe(422);
    expect((await ann.balance('AUD')).available).toBe('0.00');

    expect(await Promise.all([1, 2, 3].map(() => callBack(deposit, 'approved')))).toEqual([204, 204, 204]);
    await callBack(deposit, 'declined');
    expect((await ann.balance('AUD')).available).toBe('250.00');
    expect((await ann.read('/transfers')).items).toMatchObject([{ status: 'done', payment_url: null }]);
  });

  it('fail when declined or left unpaid, yet a late payment still counts', async () => {
    const ann = await customer();
    const start = () => ann.send('/card-deposits', { amount: '10', currency: 'USD' });
    const [declined, late] = [await start(), await start()];
    await callBack(declined, 'declined');
    await wait(HOUR_MS);
    expect((await ann.read('/transfers')).items.map(transfer => transfer.status)).toEqual(['failed', 'failed']);
    await callBack(late, 'approved');
    expect((await ann.balance('USD')).available).toBe('10.00');
  });

  it('lead back to the app in which they were begun, and nowhere else', async () => {
    const { email, password, account_id: accountId } = await customer();
    async function returnFor(platform) {
      const signIn = await brolga.anonymous.post('/auth/sign-in', {
        email,
        password,
        device: { name: 'Mine', platform },
      });
      const request = { amount: '10', currency: 'AUD', return_url: 'https://example.com' };
      const deposit = accepted(
        await brolga.client(signIn.body.access_token).post(`/accounts/${accountId}/card-deposits`, request),
      );
      return { id: deposit.id, url: new URL(deposit.payment_url).searchParams.get('return_url') };
    }
    const [web, phone] = [await returnFor('web'), await returnFor('ios')];
    const origin = brolga.ctx.settings.BROLGA_PUBLIC_URL;
    expect([web.url, phone.url]).toEqual([`${origin}/transfers/${web.id}`, `${origin}/v1/card-returns/${phone.id}`]);
    expect((await fetch(phone.url)).headers.get('refresh')).toBe(`0; url=brolga://transfers/${phone.id}`);
    expect((await brolga.anonymous.get('/card-returns/example.com')).status).toBe(404);
  });
});

describe('a reversal', () => {
  it('is final, however often the payment is reported', async () => {
    const ann = await customer();
    const deposit = await pay(ann, '250');
    await operate('reverse-deposit', { id: deposit.id });
    expect(await callBack(deposit, 'approved')).toBe(204);
    expect((await reviewer.run('reverse-deposit', { id: deposit.id })).body.code).toBe('already_decided');
    expect((await ann.balance('AUD')).available).toBe('0.00');
    expect((await ann.read('')).state).toBe('active');
  });

  it('stands when it arrives before its payment', async () => {
    const ann = await customer();
    const deposit = await begin(ann, '250');
    await operate('reverse-deposit', { id: deposit.id });
    expect(await callBack(deposit, 'approved')).toBe(422);
    expect((await ann.balance('AUD')).available).toBe('0.00');
    expect(await exceptionsOf(ann)).toEqual([expect.stringContaining('had been reversed')]);
  });

  it('leaves a debt if the money has gone, which restricts the account and can be repaid', async () => {
    const ann = await customer({ AUD: '100', USD: '50' });
    const withdraw = await ann.verifiedBank(USD_BANK);
    const { id } = await pay(ann, '1000');
    await ann.send('/conversions', { currency: 'AUD', amount: '1000' });
    expect((await operate('reverse-deposit', { id })).message).toBe('Reversed. The account owes AUD 900.00.');
    expect(await exceptionsOf(ann)).toEqual([
      'The account owes AUD 900.00 after a reversed deposit, and is restricted.',
    ]);
    expect((await withdraw({ amount: '1' })).code).toBe('account_restricted');
    expect((await operate('audit')).ok).toBe(true);

    await ann.send('/conversions', { currency: 'USD', amount: '600' });
    expect((await ann.balance('AUD')).available).toBe('18.46');
  });

  it('that release 1.0.0 stored is final too, and its other deposits wait to clear', async () => {
    const ann = await customer();
    const [reversed] = [await pay(ann, '250'), await pay(ann, '40')];
    await operate('reverse-deposit', { id: reversed.id });
    await brolga.ctx.db.query('UPDATE transfers SET paid_at = NULL, is_void = false WHERE paid_at IS NOT NULL');
    await backfill(brolga.ctx, '101-card-deposits');
    await callBack(reversed, 'approved');
    expect((await ann.read('/funding')).withdrawable[0]).toMatchObject({ settled: '0.00', uncleared: '40.00' });
  });
});

describe('the limit', () => {
  it("holds across a user's accounts and currencies, raced or unpaid, for seven days", async () => {
    const ann = await customer();
    const fund = await brolga.ctx.accounts.open({ user_id: ann.user_id, type: 'smsf', state: 'active' });
    const intoFund = async amount =>
      (await ann.post(`/accounts/${fund.id}/card-deposits`, { amount, currency: 'USD' })).body;
    const replies = await Promise.all([1, 2, 3].flatMap(() => [begin(ann, '20000'), intoFund('20000')]));
    expect(replies.map(reply => reply.code).filter(Boolean)).toEqual(Array(4).fill('card_limit'));
    for (const deposit of replies.filter(reply => reply.id)) await callBack(deposit, 'approved');

    await wait(7 * DAY_MS - HOUR_MS);
    expect((await begin(ann, '10000.01')).message).toContain('you have 10,000.00 left');
    await wait(HOUR_MS);
    expect((await ann.read('/funding')).card_limit_left).toBe('50000.00');
  });

  it('is not passed by paying a deposit that was cancelled', async () => {
    const ann = await customer();
    const cancelled = await begin(ann, '50000');
    await ann.post(`/transfers/${cancelled.id}/cancel`);
    await pay(ann, '50000');
    expect(await callBack(cancelled, 'approved')).toBe(422);
    await wait(7 * DAY_MS);
    expect(await callBack(cancelled, 'approved')).toBe(422);
    expect((await ann.balance('AUD')).available).toBe('50000.00');
    expect(await exceptionsOf(ann)).toEqual(["A card was charged AUD 50,000.00 past its user's limit. Refund it."]);
  });
});

describe('an uncleared deposit', () => {
  it('stays for ten days, while the rest can go', async () => {
    const ann = await customer({ AUD: '500' });
    const withdraw = await ann.verifiedBank(AUD_BANK);
    await pay(ann, '1000');
    expect((await withdraw({ amount: '500.01' })).message).toMatch(
      /up to AUD 500.00. Another AUD 1,000.00 waits for recent deposits to clear/,
    );
    const replies = await Promise.all([1, 2, 3].map(() => withdraw({ amount: '500' })));
    expect(replies.filter(reply => reply.id)).toHaveLength(1);

    await wait(10 * DAY_MS - HOUR_MS);
    expect((await withdraw({ everything: true })).code).toBe('insufficient_cash');
    await wait(HOUR_MS);
    expect((await withdraw({ everything: true })).amount).toBe('1000.00');
  });

  it('stays whatever it has been converted or traded into', async () => {
    await brolga.pin('BTC-USD', '100000');
    const ann = await customer({}, { crypto: true });
    const withdraw = await ann.verifiedBank(USD_BANK);
    await pay(ann, '1000');
    await ann.send('/conversions', { currency: 'AUD', amount: '1000' });
    const { filled_qty: qty } = await ann.order({ symbol: 'BTC-USD', notional: '600' });
    await ann.order({ symbol: 'BTC-USD', side: 'sell', qty });
    expect(Number((await ann.balance('USD')).available)).toBeGreaterThan(640);
    expect((await withdraw({ amount: '0.01' })).code).toBe('insufficient_cash');
  });

  it('can be covered by holdings, as far as their price goes', async () => {
    await brolga.pin('BTC-USD', '100000');
    const ann = await customer({ USD: '2000' }, { crypto: true });
    const free = async () => (await ann.read('/funding')).withdrawable[1].settled;
    await pay(ann, '1003', 'USD');
    await ann.order({ symbol: 'BTC-USD', qty: '0.01' });
    expect(await free()).toBe('1997.00');
    await brolga.pin('BTC-USD', '50000');
    expect(await free()).toBe('1497.00');
  });
});

it('offers cards only with a payment page, and names what a half-set group lacks', () => {
  expect(createCardLink({})).toBeUndefined();
  expect(() => checkTransferSettings({})).not.toThrow();
  expect(() => checkTransferSettings({ BROLGA_CARD_PAGE_URL: 'https://pay.example.com' })).toThrow(
    'BROLGA_CARD_SECRET is missing',
  );
});

it('moves no real money in a paper or pending account', async () => {
  const ann = await customer({}, { account_type: 'smsf', state: 'pending_review' });
  const deposit = { amount: '10', currency: 'USD' };
  expect((await ann.send('/card-deposits', deposit)).code).toBe('pending_review');
  const paper = accepted(await ann.post('/paper'));
  for (const path of ['card-deposits', 'conversions']) {
    expect((await ann.post(`/accounts/${paper.id}/${path}`, deposit)).body.code).toBe('paper_account');
  }
});
