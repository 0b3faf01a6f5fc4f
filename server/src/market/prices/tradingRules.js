import { date, decimal, timestamp, z } from '#platform/http';

const tradingRulesSchema = z
  .object({
    now: timestamp,
    fx_rate: decimal.nullable(),
    fees: z.array(z.record(z.string(), z.string())),
    closures: z.array(z.object({ market: z.string(), date, reason: z.string() })),
    halts: z.array(z.object({ scope: z.string(), source: z.string(), reason: z.string(), at: timestamp })),
  })
  .openapi('TradingRules');

export function addTradingRulesRoute(ctx) {
  ctx.http.route(
    {
      path: '/trading-rules',
      access: 'public',
      summary: "The server's time, fees, closures and halts",
      response: tradingRulesSchema,
    },
    () => ({ now: ctx.clock.now(), fx_rate: ctx.prices.fxRate(), ...ctx.controls.rules() }),
  );
}
