import { expect, onTestFinished, test } from 'vitest';
import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { decidingPrice } from '../../../server/src/trading/options/underlyingPrice.js';
import { openBareServer } from '../../support/bareServer.js';

test('exercise is decided on the regular session’s last trade, whatever trades after hours', async () => {
  const server = await openBareServer({
    instruments: [{ symbol: 'AAPL', market: 'US', class: 'share', currency: 'USD' }],
  });
  onTestFinished(server.close);
  const { ctx, clock } = server;
  async function priceAfterTrade(time, price) {
    clock.advance(Date.parse(`2027-03-05T${time}Z`) - clock.now());
    server.quote('AAPL', price);
    await ctx.prices.quote('AAPL');
    await ctx.bus.idle();
    await ctx.prices.heardHours('AAPL', clock.now(), clock.now());
    return decidingPrice(ctx, parseOptionSymbol('AAPL270305C00200000'), clock.now());
  }

  expect(await priceAfterTrade('20:59:58', '200.5')).toBe('200.5');
  expect(await priceAfterTrade('21:00:02', '195')).toBeNull();
  expect(Number(await priceAfterTrade('21:00:30', '194'))).toBe(200.5);
});
