import { beforeEach, expect, it } from 'vitest';
import { deposit } from '../../../dev/investors.js';
import { accepted } from '../../support/sandbox.js';
import { useTradingSandbox } from './trading.js';

const desk = useTradingSandbox();
const RESTING = { symbol: 'AAPL', qty: '10', limit_price: '190' };
const fillOf = qty => ({ kind: 'fill', exec_id: 'A', qty, price: '190' });
const noticesOf = async investor => accepted(await investor.get('/notifications')).items;

beforeEach(() => desk.brolga.pin('AAPL', '200'));

it('lists an order that traded in part and was cancelled under both Filled and Cancelled', async () => {
  const ann = await desk.investor({ USD: '5000' });
  const [traded, untraded] = [await ann.order(RESTING), await ann.order({ ...RESTING, qty: '1' })];
  const idsUnder = async tab => (await ann.own(`orders?tab=${tab}`)).map(order => order.id);
  await desk.report(traded, fillOf('4'));
  expect(await idsUnder('filled')).toEqual([]);
  for (const { id } of [traded, untraded]) await ann.post(`/orders/${id}/cancel`);
  await desk.brolga.settle();
  expect([await idsUnder('filled'), await idsUnder('cancelled')]).toEqual([[traded.id], [untraded.id, traded.id]]);
});

it('says that a changed order holds money only once it does', async () => {
  const bo = await desk.investor({ USD: '5000' });
  const original = await bo.order(RESTING);
  await desk.brolga.setFaults({ broker: 'down' });
  const waiting = await bo.order({ ...RESTING, limit_price: '180', replaces_id: original.id });
  await desk.brolga.setFaults({ broker: null });
  const live = await bo.reread(waiting);
  const mentions = ({ events }) => events.filter(event => event.message.includes('1,801.00')).map(event => event.kind);
  expect([waiting.cash.held, waiting.awaits_original, mentions(waiting)]).toEqual(['0.00', true, []]);
  expect([live.cash.held, live.awaits_original, mentions(live)]).toEqual(['1801.00', false, ['released']]);
});

it('says that a cancel was too late, whether the fill was booked before or after it', async () => {
  const cy = await desk.investor({ USD: '5000' });
  const tooLate = { status: 'filled', status_note: 'It was too late to cancel: the order had already filled.' };
  const filled = await cy.order({ symbol: 'AAPL', qty: '1' });
  expect(accepted(await cy.post(`/orders/${filled.id}/cancel`))).toMatchObject(tooLate);

  const raced = await cy.order(RESTING);
  await desk.brolga.setFaults({ broker: 'down' });
  await cy.post(`/orders/${raced.id}/cancel`);
  await desk.report(raced, fillOf('10'));
  await desk.brolga.setFaults({ broker: null });
  expect(await cy.reread(raced)).toMatchObject(tooLate);
  expect((await noticesOf(cy))[0].body).toContain(tooLate.status_note);
});

it('names the account in a self-trade refusal, in notices and in their links', async () => {
  const di = await desk.investor({ USD: '5000' }, { account_type: 'smsf' });
  const { ctx } = desk.brolga;
  const fund = await ctx.db.models.Account.findByPk(di.account_id, { raw: true });
  const own = await ctx.accounts.open({ user_id: fund.user_id, type: 'individual', state: 'active' });
  const bought = await di.order({ symbol: 'AAPL', qty: '1' });
  await di.order({ symbol: 'AAPL', side: 'sell', qty: '1', limit_price: '201' });
  await deposit(ctx, own, { USD: '500' });
  const refusal = await di.post(`/accounts/${own.id}/orders`, {
    symbol: 'AAPL',
    side: 'buy',
    type: 'market',
    qty: '1',
  });
  expect(refusal.body.message).toContain(`sell order at 201.00 in your ${fund.entity_name} account`);

  const paper = accepted(await di.post('/paper'));
  const notice = {
    user_id: fund.user_id,
    kind: 'split',
    title: 'AAPL was split',
    body: 'Done.',
    link: '/portfolio?tab=positions',
  };
  await ctx.notifications.sendAll([fund, paper].map(account => ({ ...notice, account_id: account.id })));
  expect((await noticesOf(di)).map(({ title, link }) => [title, link])).toEqual([
    ['PAPER: AAPL was split', `/portfolio?tab=positions&account=${paper.id}`],
    [`AAPL was split · ${fund.entity_name}`, `/portfolio?tab=positions&account=${fund.id}`],
    [`Filled: Buy 1 AAPL · ${fund.entity_name}`, `/orders/${bought.id}?account=${fund.id}`],
  ]);
});
