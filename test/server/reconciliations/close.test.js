import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { formatAmount } from '#core/format';
import { dec } from '#core/money';
import { clientIdOf } from '../../../server/src/platform/links/venue/orderIds.js';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { openDesk } from './desk.js';

const US = { venue: 'us_broker', date: '2027-03-02' };
let brolga, desk, ann, bought;

const plant = async kind => accepted(await brolga.anonymous.post('/sandbox/differences', { kind }));
const partsOf = ({ bank }) =>
  Object.fromEntries(bank.parts.map(({ part, label, amount }) => [`${part} ${label}`, amount]));
const everything = async () => [...(await desk.venue('trades', US)).differences, ...(await desk.balances())];

function command(name, text, options) {
  const file = path.join(brolga.env.BROLGA_DATA_DIR, 'statement.csv');
  fs.writeFileSync(file, text);
  return brolga.ctx.operations.run(name, { file, ...options }, { actor: 'test' });
}

async function withdraw(amount) {
  const post = async (route, body) =>
    accepted(await ann.post(`/accounts/${ann.account_id}${route}`, { ...body, approval: ann.approval }));
  const bank = await post('/bank-accounts', {
    currency: 'AUD',
    holder_name: 'Sam Sample',
    bank_code: '000001',
    number: '20004821',
  });
  await desk.operate('verify-bank-account', { id: bank.id });
  await post('/withdrawals', { bank_account_id: bank.id, amount });
  await desk.operate('complete-batch', { id: (await desk.operate('batch-payments', { currency: 'AUD' })).subject });
}

beforeAll(async () => {
  brolga = await startTestSandbox();
  desk = await openDesk(brolga);
  ann = await brolga.investor({ cash: { AUD: '10000', USD: '10000' }, crypto: true });
  for (const pin of Object.entries({ AAPL: '200', MSFT: '400', 'BHP.AX': '40', 'ETH-USD': '1234.56' }))
    await brolga.pin(...pin);
  await ann.post(`/orders/${(await ann.order({ symbol: 'MSFT', qty: '2', limit_price: '390' })).id}/cancel`);
  bought = await ann.order({ symbol: 'AAPL', qty: '10' });
  await ann.order({ symbol: 'AAPL', qty: '4', side: 'sell' });
  await ann.order({ symbol: 'ETH-USD', notional: '333' });
  await desk.goTo(ASX_OPEN);
  await ann.order({ symbol: 'BHP.AX', qty: '25' });
  await brolga.anonymous.post('/sandbox/bank/deposits', { account_id: ann.account_id, amount: '500' });
  await withdraw('750');
});
afterAll(() => brolga.close());

describe('the commands', () => {
  it('name each holding that differs, once, until it agrees', async () => {
    const reconcile = text => command('reconcile-holdings', text, { venue: 'us_broker' });
    await reconcile('symbol,quantity\nAAPL,5\nMSFT,1\n');
    expect(await reconcile('symbol,quantity\nAAPL,5\nMSFT,1\n')).toMatchObject({
      ok: false,
      message: expect.stringMatching(/AAPL: the broker holds 5 and customers hold 6, so the broker is 1 short.*MSFT/s),
    });
    expect(await desk.exceptions()).toHaveLength(2);
    expect((await brolga.ctx.reconciliations.latestOn(US.date)).slice(0, 2)).toMatchObject([
      { kind: 'trades', subject: 'us_broker', is_due: true, result: null, open_differences: 0 },
      { kind: 'holdings', result: { difference_count: 2 }, open_differences: 2 },
    ]);
    expect(await reconcile('symbol,quantity\nAAPL,6\n')).toMatchObject({ ok: true, message: '1 of 1 holdings agree.' });
    expect(await desk.exceptions()).toEqual([]);
  });

  it('raise a difference that comes back, unless a reviewer resolved it', async () => {
    const reconcile = qty => command('reconcile-holdings', `symbol,quantity\nBHP,${qty}\n`, { venue: 'asx_broker' });
    for (const qty of [24, 25, 24]) await reconcile(qty);
    const [exception] = await desk.exceptions();
    await desk.operate('resolve-exception', { id: exception.id, note: 'The broker will send another' });
    expect((await reconcile(24)).ok).toBe(false);
    expect(await desk.exceptions()).toEqual([]);
  });

  it('name each order that differs, is missing or is unknown', async () => {
    const short = clientIdOf(bought.id, { hasShortIds: true });
    const text = `order_id,symbol,side,quantity,price\n${short},AAPL,buy,10,200.01\nZ9,VOO,buy,1,500\n`;
    const { ok, message } = await command('reconcile-trades', text, US);
    expect([ok, ...message.split('\n')]).toEqual([
      false,
      '0 of 3 orders agree.',
      expect.stringContaining(
        'Order Z9: the statement has a buy of 1 VOO at 500.00 (line 3), and the books have nothing.',
      ),
      expect.stringContaining(`Order ${bought.id}: the statement has a buy of 10 AAPL at 200.01`),
      expect.stringContaining('the statement has nothing, and the books have a sale of 4 AAPL at 200.00.'),
    ]);
    expect(await desk.venue('trades', US)).toMatchObject({ compared: 2, differences: [] });
    expect(await desk.exceptions()).toEqual([]);
  });

  it('never offer to book again a trade of another day', async () => {
    const day = { ...US, date: '2027-03-01' };
    await command('reconcile-trades', `order_id,symbol,side,quantity,price\n${bought.id},AAPL,buy,10,200\n`, day);
    const [{ message, detail }] = await desk.exceptions();
    expect([message, detail.settle]).toEqual([expect.stringContaining('with the trade date 2 Mar 2027'), undefined]);
    expect((await command('reconcile-trades', 'order_id,symbol,side,quantity,price\n', day)).ok).toBe(true);
  });
});

describe('before trades settle', () => {
  it('a statement by settlement date leaves them out', async () => {
    const settled = { venue: 'asx_broker', basis: 'settlement' };
    expect((await command('reconcile-holdings', 'symbol,quantity\nBHP,0\n', settled)).ok).toBe(true);
    expect(await desk.venue('trades', { ...settled, date: '2027-03-04' })).toMatchObject({ compared: 0 });
    expect(await desk.venue('trades', { ...settled, date: '2027-03-05' })).toMatchObject({
      compared: 1,
      differences: [],
    });
  });

  it("they and the house's money explain the bank's balance", async () => {
    await plant('unpaid_batch');
    const result = await desk.bank('AUD');
    await brolga.anonymous.delete('/sandbox/differences');
    expect(result).toMatchObject({ differences: [], bank: { balance: '5010500.00', customer_cash: '8749.00' } });
    expect(partsOf(result)).toEqual({
      'unsettled ASX broker, due 5 Mar 2027': '1000.00',
      'in_flight Batch 1': '750.00',
      'house Paid in and taken out': '5000000.00',
      'house Brokerage': '1.00',
    });
  });
});

describe('a week later', () => {
  beforeAll(async () => {
    await desk.operate('dividend', {
      symbol: 'BHP.AX',
      amount: '0.333',
      ex_date: '2027-03-04',
      pay_date: '2027-03-08',
    });
    await desk.goTo('2027-03-17T00:00:00Z');
    await desk.operate('split', { symbol: 'BHP.AX', to: 3, from: 2 });
  });

  it('nothing is left over, through a dividend and a split', async () => {
    expect(await everything()).toEqual([]);
    expect(await desk.statement({ name: 'asx_broker-holdings' })).toContain('BHP,37');
    expect(
      (await desk.venue('holdings', { venue: 'asx_broker', date: '2027-03-05', basis: 'settlement' })).differences,
    ).toEqual([]);
  });

  it.each([
    ['strange_trade', /no such order/],
    ['holding', /AAPL: .* 1 over/],
    ['strange_debit', /debit of AUD 87.50 .* "Account keeping fee", matches no deposit/],
    ['wrong_settlement', /AUD 1,000.00 was due to the ASX broker on 5 Mar 2027, but .* AUD 1,010.00/],
    ['unpaid_settlement', /AUD 1,000.00 was due to the ASX broker .* no such payment/],
    ['unpaid_batch', /batch 1: the bank has paid AUD 0.00, and AUD 750.00 is marked done/],
  ])('%s is found, and closes when it is taken back', async (kind, message) => {
    await plant(kind);
    expect(await everything()).toContainEqual(expect.stringMatching(message));
    await brolga.anonymous.delete('/sandbox/differences');
    expect(await everything()).toEqual([]);
    expect(await desk.exceptions()).toEqual([]);
  });

  const settle = ({ order_id, detail }) => desk.operate('settle-order', { order_id, ...detail.settle });
  const file = ({ detail }) =>
    desk.operate('file-bank-line', { id: detail.line_id, purpose: detail.purpose ?? 'house' });
  const importDeposits = async () =>
    desk.post('/console/bank-statements', await desk.statement({ name: 'bank-AUD' }), {});

  it.each([
    ['price', settle],
    ['unreported_bust', settle],
    ['unreported_fill', settle],
    ['strange_debit', file],
    ['wrong_settlement', file],
    ['uncredited_deposit', importDeposits],
    ['lost_deposit', ({ detail }) => desk.operate('reverse-deposit', { id: detail.deposit_id })],
  ])("%s is mended by its exception's action", async (kind, mend) => {
    await plant(kind);
    await everything();
    await mend((await desk.exceptions())[0]);
    expect(await everything()).toEqual([]);
    expect(await desk.exceptions()).toEqual([]);
  });

  it('nothing is left over from an exercise, a lapse, a transfer in or a surrender', async () => {
    await desk.goTo('2027-03-17T15:00:00Z');
    const bob = await brolga.investor({ cash: { USD: '30000' }, options: true });
    const post = async (route, body) =>
      accepted(await bob.post(`/accounts/${bob.account_id}/${route}`, { ...body, approval: bob.approval }));
    for (const symbol of ['AAPL270319C00190000', 'AAPL270319C00210000', 'QQQ']) {
      await brolga.pin(symbol, '10');
      await bob.order({ symbol, qty: '1', limit_price: '10' });
    }
    const counterparty = { name: 'Another Broker', reference: 'X0012345678' };
    const { id } = await post('holding-transfers', { direction: 'in', symbol: 'CBA.AX', qty: '7', counterparty });
    await desk.operate('complete-holding-transfer', { id });
    await desk.operate('delist', { symbol: 'QQQ' });
    await post('surrenders', { symbol: 'QQQ', qty: '1' });
    for (const instant of ['2027-03-19T20:01:00Z', '2027-03-25T00:00:00Z']) await desk.goTo(instant);
    expect(await desk.statement({ name: 'us_broker-holdings' })).toMatch(/QQQ,1\s.*AAPL,100/s);
    expect(await desk.balances()).toEqual([]);
  });

  it('a balance that its lines do not explain is a difference', async () => {
    const { bank } = await desk.bank('USD');
    const text = `Date,Narrative,Amount\n2027-03-25,BROLGA HOUSE,-10.00\n`;
    expect((await desk.upload('bank', text, { currency: 'USD' })).body.message).toContain('shows no balance');
    const { differences } = accepted(await desk.upload('bank', text, { currency: 'USD', balance: bank.balance }));
    expect(differences).toEqual([expect.stringContaining('USD 10.00 more than its lines')]);
  });

  it('a first statement that starts after years of trading brings the past forward, and shows a shortfall', async () => {
    const { bank } = await desk.bank('USD');
    const text = 'Date,Narrative,Amount,Balance\n2027-03-25,BROLGA HOUSE,10.00,1000.00\n';
    await command('reconcile-bank', text, { currency: 'USD', afresh: true });
    const owed = formatAmount(dec(bank.customer_cash).minus(1000));
    expect((await desk.exceptions()).map(({ message }) => message)).toEqual([
      expect.stringContaining(`The house owes the USD client account USD ${owed}.`),
    ]);
  });
});
