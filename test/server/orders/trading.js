import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { audit } from '../../../server/src/office/system/audit.js';
import { receiveReports } from '../../../server/src/trading/venues/receiveReports.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

/** One sandbox for a file of trading stories, audited after each. */
export function useTradingSandbox() {
  const desk = {
    operate: (name, input) =>
      desk.brolga.ctx.operations.run(name, input, { actor: 'test' }).finally(() => desk.brolga.settle()),
    /** Books reports as if the US broker, or a coin's provider, had sent them. */
    report: (order, ...reports) =>
      receiveReports(
        desk.brolga.ctx,
        order.class === 'crypto' ? 'crypto_provider' : 'us_broker',
        reports.map(fields => ({ order_id: order.id, at: order.created_at, ...fields })),
      ),
    exceptionsOf: async ({ id }) =>
      (await desk.brolga.ctx.db.query('SELECT kind FROM exceptions WHERE order_id = $1 ORDER BY seq', [id])).map(
        row => row.kind,
      ),

    async investor(cash, options) {
      const investor = await desk.brolga.investor({ cash, ...options });
      const list = async path => accepted(await investor.get(path)).items;
      const own = part => list(`/accounts/${investor.account_id}/${part}`);
      return {
        ...investor,
        own,
        cash: async currency => (await own('cash')).find(row => row.currency === currency),
        reread: async ({ id }) => accepted(await investor.get(`/orders/${id}`)),
        notified: async () => (await list('/notifications')).map(item => item.kind),
      };
    },
  };
  beforeAll(async () => {
    desk.brolga = await startTestSandbox();
    await desk.brolga.pin('AUDUSD', '0.65');
  });
  afterEach(async () => expect((await audit(desk.brolga.ctx)).problems).toEqual([]));
  afterAll(() => desk.brolga.close());
  return desk;
}

export const kindsOf = order => order.events.map(event => event.kind);
