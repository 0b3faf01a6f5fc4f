import { isCoin, limitSchema } from '#core/crypto/strategyLimit';
import { tickerOf } from '#core/instruments/symbols';
import { found } from '#core/refusal';
import { cash, date, decimal, z } from '#platform/http';
import { enableCrypto } from './enableCrypto.js';
import { valueElsewhere } from './heldElsewhere.js';
import { cryptoResults } from './sql.js';
import { setStrategyLimit } from './strategyLimit.js';

const ICON_CACHE = 'public, max-age=604800';

const cryptoSchema = z
  .object({
    enabled: z.boolean(),
    declaration: z.object({ date, statements: z.array(z.string()), warning_version: z.string() }).nullable(),
    strategy_limit_pct: decimal.nullable(),
    cost_aud: cash.nullable().describe('What the coins now held cost, unless some of that is unknown'),
    realised_aud: cash.nullable().describe('Gains less losses on every sale of a coin'),
    held_elsewhere: z
      .object({ as_at: date, coins_aud: cash, other_assets_aud: cash, is_partial: z.boolean() })
      .nullable()
      .describe("The latest declaration, at today's prices. Only the strategy limit counts it."),
  })
  .openapi('AccountCrypto');

export function addCryptoRoutes(ctx) {
  const { db, http } = ctx;
  const { accountRoute } = ctx.access;

  async function cryptoOf(account) {
    const { declarations, limit } = await ctx.crypto.permissionsOf(account.id);
    return {
      enabled: account.crypto_enabled,
      declaration: declarations.at(-1) ?? null,
      strategy_limit_pct: limit,
      held_elsewhere: await valueElsewhere(ctx, account.id),
      ...(await cryptoResults(db, account.id)),
    };
  }

  accountRoute(
    { path: '/crypto', response: cryptoSchema, summary: "An account's declaration, strategy limit and results" },
    cryptoOf,
  );

  accountRoute(
    {
      method: 'post',
      path: '/crypto/enable',
      response: cryptoSchema,
      action: 'manage',
      summary: 'Make the declaration for this kind of account, and turn crypto on',
      body: z.object({ declared: z.array(z.string().max(40)).max(10), strategy_limit_pct: limitSchema.nullish() }),
    },
    async (account, { user, body }) => {
      const enabled = await enableCrypto(ctx, account, body.declared, user.id);
      if (body.strategy_limit_pct !== undefined) await setStrategyLimit(ctx, enabled, body.strategy_limit_pct);
      return cryptoOf(enabled);
    },
  );

  accountRoute(
    {
      method: 'put',
      path: '/crypto/strategy-limit',
      response: cryptoSchema,
      action: 'manage',
      summary: 'Set the largest share of the account that crypto should be, or remove it with null',
      body: z.object({ strategy_limit_pct: limitSchema.nullable() }),
    },
    async (account, { body }) => {
      await setStrategyLimit(ctx, account, body.strategy_limit_pct);
      return cryptoOf(account);
    },
  );

  http.route(
    {
      path: '/coins/:symbol/icon',
      access: 'public',
      summary: "A coin's icon",
      params: z.object({ symbol: z.string().regex(/^[A-Z\d]{1,15}-USD$/) }),
      produces: 'image/svg+xml',
    },
    async ({ c, params }) => {
      found(isCoin(ctx.instruments.get(params.symbol) ?? {}), 'Coin');
      const icon = await import(`@web3icons/core/svgs/tokens/background/${tickerOf(params.symbol)}.svg.js`).catch(
        () => null,
      );
      return c.body(found(icon, 'Icon').default, 200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': ICON_CACHE });
    },
  );
}
