import { describe, expect, it } from 'vitest';
import { useActionsDesk } from './desk.js';

const desk = useActionsDesk(['AAPL', 'GONE', 'TLS.AX', 'WOW.AX', 'BHP.AX', 'END.AX'], { funds: ['VOO'] });
const dividend = (symbol, amount, exDate, options) =>
  desk.operate('dividend', { symbol, amount, ex_date: exDate, ...options });
const reverse = ({ id }) => desk.operate('reverse-action', { id, reason: 'Entered in cents' });

it('pays whoever sold at 21:30 in New York on the eve of the ex-date, and not the buyer', async () => {
  const [seller, buyer] = [await desk.investor(), await desk.investor()];
  await desk.trade(seller, 'VOO', 10, '500');
  await dividend('VOO', '2', '2027-03-03', { pay_date: '2027-03-04' });
  await desk.goTo('2027-03-03T02:30Z');
  await desk.trade(seller, 'VOO', -10, '498');
  await desk.trade(buyer, 'VOO', 10, '498');
  await desk.goTo('2027-03-04T15:00Z');
  expect(await desk.income(seller)).toMatchObject([{ gross: '20.00' }]);
  expect(await desk.income(buyer)).toEqual([]);
});

it("books a late dividend and a late delisting at their own dates' rate", async () => {
  const holder = await desk.investor();
  await desk.trade(holder, 'AAPL', 100, '50');
  await desk.trade(holder, 'GONE', 10, '9');
  await desk.goTo('2027-03-10T15:00Z');
  await desk.price('AUDUSD', '0.5');
  await dividend('AAPL', '1', '2027-03-05', { pay_date: '2027-03-08' });
  await desk.operate('delist', { symbol: 'GONE', price: '10', date: '2027-03-08' });
  const paidAt = new Date('2027-03-08T05:00Z');
  expect(await desk.income(holder)).toMatchObject([{ gross_aud: '153.85', paid_at: paidAt }]);
  expect(await desk.disposals(holder)).toMatchObject([{ proceeds_aud: '153.85', disposed_at: paidAt }]);
});

it('asks before paying over 20% of the price, and takes one special payment beside the ordinary one', async () => {
  const holder = await desk.investor({ AUD: '1000' });
  await desk.trade(holder, 'TLS.AX', 100, '10');
  await desk.goTo('2027-03-15T01:00Z');
  const pay = (amount, options) => dividend('TLS.AX', amount, '2027-03-15', options);
  await expect(pay('2.01')).rejects.toMatchObject({ code: 'confirmation_required' });
  await pay('2');
  await expect(pay('1')).rejects.toThrow('--special');
  await pay('3', { special: true, confirm: true });
  await expect(pay('3', { special: true, confirm: true })).rejects.toMatchObject({ code: 'already_recorded' });
  expect(await desk.cash(holder, 'AUD')).toBe('265.00');
});

describe('reversing a payment', () => {
  it('takes back its cash and tax once, leaves a debt where it was spent, and makes room for the right one', async () => {
    const [saver, spender] = [await desk.investor({ AUD: '1000' }), await desk.investor({ AUD: '1000' })];
    for (const account of [saver, spender]) await desk.trade(account, 'WOW.AX', 100, '10');
    await desk.goTo('2027-03-16T01:00Z');
    const wrong = await dividend('WOW.AX', '22.5', '2027-03-16', { confirm: true });
    await desk.trade(spender, 'WOW.AX', 100, '10');

    const outcomes = await Promise.allSettled([reverse(wrong), reverse(wrong)]);
    expect(outcomes.map(outcome => outcome.reason?.code).sort()).toEqual(['wrong_state', undefined]);
    expect([await desk.cash(saver, 'AUD'), await desk.cash(spender, 'AUD')]).toEqual(['0.00', '-1000.00']);
    expect((await desk.notices(saver)).at(-1)).toMatchObject({
      title: 'WOW.AX dividend reversed',
      body: expect.stringMatching(/AUD 1,193\.00 .* Entered in cents/),
    });
    expect((await desk.notices(spender)).at(-1).kind).toBe('account_restricted');

    await dividend('WOW.AX', '0.225', '2027-03-16');
    expect(await desk.income(saver, { reversed_at: null })).toMatchObject([{ gross: '22.50' }]);
  });

  it('is finished after an interruption', async () => {
    const holder = await desk.investor({ AUD: '1000' });
    await desk.trade(holder, 'BHP.AX', 25, '40');
    await desk.goTo('2027-03-17T01:00Z');
    const { id } = await dividend('BHP.AX', '1', '2027-03-17');
    await desk.ctx().db.models.CorporateAction.update({ reversal_reason: 'Wrong company' }, { where: { id } });
    await desk.goTo('2027-03-17T01:01Z');
    expect(await desk.cash(holder, 'AUD')).toBe('0.00');
  });

  it("gives back a delisting's units, parcels and listing", async () => {
    const holder = await desk.investor({ AUD: '100' });
    await desk.trade(holder, 'END.AX', 100, '1');
    const parcels = await desk.parcels(holder);
    await reverse(await desk.operate('delist', { symbol: 'END.AX', price: '185' }));
    expect(await desk.parcels(holder)).toEqual(parcels);
    expect(desk.ctx().instruments.get('END.AX').state).toBe('active');
    await desk.operate('delist', { symbol: 'END.AX', price: '1.85' });
    expect(await desk.disposals(holder)).toMatchObject([{ proceeds_aud: '185.00' }]);
    expect(await desk.cash(holder, 'AUD')).toBe('185.00');
  });

  it('is refused for a split, or what is not yet paid', async () => {
    await expect(reverse(await desk.operate('split', { symbol: 'BHP.AX', to: 2, from: 1 }))).rejects.toThrow(
      'cannot be reversed',
    );
    const future = await dividend('BHP.AX', '1', '2027-06-01', { pay_date: '2027-06-02' });
    await expect(reverse(future)).rejects.toThrow('has not been paid');
  });
});
