import { checkAccountActive } from '#core/accounts';
import { givenDate } from '#core/calendar/schemas';
import { dec } from '#core/money';
import { isOpen } from '#core/orders/states';
import { Refusal } from '#core/refusal';
import { date, decimal, listOf, slicePage, symbol, wholeListQuery, z } from '#platform/http';
import { instrumentSchema } from '#market/instruments';
import { accountSchema } from '#money/accounts';
import { readChain } from './readChain.js';

const contractSchema = instrumentSchema
  .extend({
    bid: decimal.nullable(),
    ask: decimal.nullable(),
    last: decimal.nullable(),
    volume: z.number().nullable(),
    open_interest: z.coerce.number().nullable(),
    implied_volatility: decimal.nullable().describe('Yearly, as a fraction: 0.25 is 25%'),
  })
  .openapi('ChainContract');

const chainSchema = listOf(contractSchema, {
  underlying: z.string(),
  underlying_price: decimal.nullable(),
  expiry: date.nullable(),
  expiries: z.array(date),
});

function switchOptions(ctx, account, enabled) {
  const scope = { account_id: account.id };
  return ctx.books.run({
    account,
    load: [
      { from: 'positions', by: scope, where: 'qty <> 0' },
      { from: 'orders', by: scope, where: 'ended_at IS NULL' },
    ],
    decide(book) {
      const inUse = [
        ...book.find('positions', scope).filter(position => !dec(position.qty).eq(0)),
        ...book.find('orders', scope).filter(isOpen),
      ];
      // With options off, they could not be sold.
      if (!enabled && inUse.some(row => ctx.instruments.get(row.symbol).class === 'option')) {
        throw new Refusal('holdings_remain', 'Close this account’s option positions and orders first');
      }
      return ctx.accounts.change(book, { options_enabled: enabled });
    },
  });
}

export function addOptionRoutes(ctx, listings) {
  ctx.http.route(
    {
      path: '/options/:underlying/chain',
      summary: "One expiry of an underlying's options",
      params: z.object({ underlying: symbol }),
      query: wholeListQuery.extend({ expiry: givenDate().optional() }),
      response: chainSchema,
    },
    async ({ user, params, query }) => {
      await ctx.disclosures.require(user.id, 'options');
      const chain = await readChain(ctx, listings, params.underlying, query.expiry);
      return { ...chain, ...slicePage(chain.items, query) };
    },
  );

  ctx.access.accountRoute(
    {
      method: 'put',
      path: '/options',
      action: 'manage',
      summary: 'Switch live options on or off for an account',
      body: z.strictObject({ enabled: z.boolean() }),
      response: accountSchema,
    },
    async (account, { user, body }) => {
      checkAccountActive(account);
      if (account.type === 'paper') throw new Refusal('paper_account', 'Options are always on in the paper account');
      if (body.enabled) await ctx.disclosures.require(user.id, 'options');
      return ctx.accounts.value(await switchOptions(ctx, account, body.enabled));
    },
  );
}
