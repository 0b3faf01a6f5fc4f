import { expect, it, onTestFinished } from 'vitest';
import { createServer } from '../../../server/src/createServer.js';
import { openBareServer } from '../../support/bareServer.js';

const onPostgres = it.runIf(process.env.BROLGA_TEST_POSTGRES_URL);

onPostgres("rescales a split's price in every process, whichever holds the feed", async () => {
  const holder = await openBareServer({ instruments: [{ symbol: 'AAPL', class: 'share' }] });
  onTestFinished(() => holder.close());
  const { settings, clock } = holder.ctx;
  const other = await createServer({ settings, clock, createLinks: () => ({ venues: {}, feed: {} }) });
  onTestFinished(() => other.close());
  const expectEverywhere = price =>
    expect
      .poll(() => [holder.ctx, other].map(ctx => ctx.prices.latest('AAPL')?.last), { timeout: 5000 })
      .toEqual([price, price]);

  holder.quote('AAPL', '200');
  await holder.ctx.prices.quote('AAPL');
  await expectEverywhere('200');
  await other.operations.run('split', { symbol: 'AAPL', to: 4, from: 1 }, { actor: 'test' });
  await expectEverywhere('50');
  holder.quote('AAPL', '200');
  await expectEverywhere('50');
  holder.quote('AAPL', '51');
  await expectEverywhere('51');
});
