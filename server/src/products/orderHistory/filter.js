import { Op } from 'sequelize';
import { endOfSydneyDay, startOfSydneyDay } from '#core/calendar/dates';
import { givenDate } from '#core/calendar/schemas';
import { ORDER_TABS } from '#core/orders/states';
import { Refusal } from '#core/refusal';
import { id, symbol, z } from '#platform/http';
import { runsNamed } from './sources.js';

const TAB_FILTERS = {
  open: { ended_at: null },
  filled: { ended_at: { [Op.ne]: null }, filled_qty: { [Op.gt]: 0 } },
  cancelled: { status: ['cancelled', 'rejected'] },
};

export const filterFields = {
  tab: z
    .enum([...ORDER_TABS, 'all'])
    .default('all')
    .describe('An order that was cancelled after it traded in part is both filled and cancelled'),
  symbol: symbol.optional(),
  q: z
    .string()
    .trim()
    .max(100)
    .optional()
    .describe("Part of a symbol, or of an instrument's, plan's or basket's name; or an order's id"),
  from: givenDate().optional().describe('The first Sydney day on which they were placed'),
  to: givenDate().optional().describe('The last Sydney day on which they were placed'),
};

async function searchedFor(ctx, account, text) {
  if (id.safeParse(text).success) return { id: text };
  const matches = name => name.toLowerCase().includes(text.toLowerCase());
  const traded = await ctx.db.models.Order.count({
    attributes: ['symbol'],
    where: { account_id: account.id },
    group: 'symbol',
  });
  const symbols = traded
    .map(row => row.symbol)
    .filter(each => matches(each) || matches(ctx.instruments.get(each).name));
  return { [Op.or]: [{ symbol: symbols }, { source_id: await runsNamed(ctx, account, matches) }] };
}

/** The `where` for an account's orders that meet a query of `filterFields`. */
export async function matching(ctx, account, { tab, q, from, to, ...query }) {
  if (from > to) throw new Refusal('invalid_request', 'from: must not be after to');
  const conditions = [
    query.symbol && { symbol: query.symbol },
    from && { created_at: { [Op.gte]: startOfSydneyDay(from) } },
    to && { created_at: { [Op.lt]: endOfSydneyDay(to) } },
    q && (await searchedFor(ctx, account, q)),
  ];
  return { account_id: account.id, ...TAB_FILTERS[tab], [Op.and]: conditions.filter(Boolean) };
}
