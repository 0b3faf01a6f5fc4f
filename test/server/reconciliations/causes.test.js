import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { openDesk } from './desk.js';

let brolga, desk, ann, sale;

beforeAll(async () => {
  brolga = await startTestSandbox();
  desk = await openDesk(brolga);
  ann = await brolga.investor({ cash: { USD: '10000' } });
  await brolga.pin('AAPL', '200');
  await ann.order({ symbol: 'AAPL', qty: '24' });
  await desk.goTo('2027-03-03T15:00:00Z');
  sale = await ann.order({ symbol: 'AAPL', qty: '4', side: 'sell' });
});
afterAll(() => brolga.close());

describe('a difference in a holding leads to', () => {
  async function exceptionAt(qty) {
    accepted(await desk.upload('holdings', `symbol,quantity\nAAPL,${qty}\n`, { venue: 'us_broker' }));
    return (await desk.exceptions()).find(({ kind }) => kind === 'broker_holdings');
  }

  it('the transfer of that many units', async () => {
    const counterparty = { name: 'Another Broker', reference: 'X0012345678' };
    const request = { direction: 'in', symbol: 'AAPL', qty: '7', counterparty, approval: ann.approval };
    const transfer = accepted(await ann.post(`/accounts/${ann.account_id}/holding-transfers`, request));
    expect(await exceptionAt(27)).toMatchObject({
      message: expect.stringContaining(transfer.id),
      detail: { move_id: expect.any(String) },
    });
  });

  it('the order that is open for that many', async () => {
    const resting = await ann.order({ symbol: 'AAPL', qty: '3', limit_price: '195' });
    expect((await exceptionAt(23)).order_id).toBe(resting.id);
  });

  it('corporate actions, if it is a multiple, and otherwise the trades', async () => {
    expect((await exceptionAt(60)).detail.is_like_action).toBe(true);
    expect((await exceptionAt(21)).message).toContain("Reconcile the broker's trades");
  });

  it("the action of an order that the venue's trades lack", async () => {
    await desk.upload('trades', 'order_id,symbol,side,quantity,price\n', { venue: 'us_broker', date: '2027-03-03' });
    expect(await exceptionAt(24)).toMatchObject({ order_id: sale.id, detail: { settle: { kind: 'bust' } } });
  });
});

describe("the bank's statement", () => {
  const importUsd = async () =>
    accepted(
      await desk.post('/console/bank-statements', await desk.statement({ name: 'bank-USD' }), {
        currency: 'USD',
      }),
    );

  it('shows a dividend less 30% while a W-8 had expired, even once it is renewed', async () => {
    const sign = fields => brolga.ctx.db.models.Application.update(fields, { where: { account_id: ann.account_id } });
    await sign({ submitted_at: new Date('2023-06-01') });
    await desk.operate('dividend', { symbol: 'AAPL', amount: '1', ex_date: '2027-03-05', pay_date: '2027-03-08' });
    await desk.goTo('2027-03-09T01:00:00Z');
    await sign({ us_tax_signed_on: '2027-03-09' });
    expect(await desk.statement({ name: 'bank-USD' })).toContain('BROLGA ISSUERS AAPL,14.00');
    expect((await desk.bank('USD')).bank.parts.filter(({ part }) => part !== 'house')).toEqual([]);
  });

  it("queues no settlement, issuer's payment, house money or first cash as a deposit", async () => {
    expect(await importUsd()).toMatchObject({ queued: 0, notes: [expect.stringMatching(/no customer's: 4/)] });
  });

  it('queues both credits when either could be the settlement', async () => {
    brolga.sandbox.bank.post({ currency: 'USD', amount: '800', narrative: 'From Ann' });
    expect((await importUsd()).queued).toBe(2);
  });
});
