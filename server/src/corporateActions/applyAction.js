import { dec, PRICE_PLACES, roundTo } from '#core/money';
import { holdingCommands } from './changeHoldings.js';
import { incomeCommands } from './payIncome.js';

const ACCOUNTS_AT_ONCE = 200;

const isIncome = action => action.kind === 'dividend' || action.kind === 'distribution';

const haltOf = ({ id, symbol, terms }) => ({
  scope: [symbol, terms.new_symbol].filter(Boolean),
  source: `action ${id}`,
});

/** The halt starts by the clock, so nothing trades between an action falling due and its being applied, even after downtime. */
export async function haltWhenDue(ctx, action) {
  if (isIncome(action)) return;
  const { scope: scopes, source } = haltOf(action);
  const reason = `a ${action.kind.replace('_', ' ')} is being applied`;
  for (const scope of scopes) await ctx.controls.setHalt({ scope, source, reason, at: action.due_at });
}

export const liftHalt = (ctx, action) => ctx.controls.clearHalt(haltOf(action));

/** Each account's part has a key of its own, so an action that is interrupted or runs twice still applies once. */
async function runOnce(ctx, action, commands) {
  for (let start = 0; start < commands.length; start += ACCOUNTS_AT_ONCE) {
    const batch = commands.slice(start, start + ACCOUNTS_AT_ONCE);
    await Promise.all(
      batch.map(command => ctx.books.run({ ...command, key: `action ${action.id} ${command.account.id}` })),
    );
  }
}

/** Fractions are paid at the last price, in terms of the new units. It is fixed once so that every holder gets the same. */
async function withFractionPrice(ctx, action) {
  if (action.kind !== 'split' || action.terms.price) return action;
  const quote = await ctx.market.quote(action.symbol);
  if (!quote) return null;
  const { ratio, trades_from: tradesFrom } = action.terms;
  const isRescaled = tradesFrom && quote.ts >= tradesFrom;
  const price = isRescaled ? quote.last : roundTo(dec(quote.last).times(ratio.from).div(ratio.to), PRICE_PLACES);
  return ctx.db.one('UPDATE corporate_actions SET terms = $2::jsonb || terms WHERE id = $1 RETURNING *', [
    action.id,
    JSON.stringify({ price }),
  ]);
}

const markApplied = async (ctx, { id }) =>
  (
    await ctx.db.models.CorporateAction.update({ applied_at: ctx.clock.now() }, { where: { id, applied_at: null } })
  )[0] > 0;

async function applyToHoldings(ctx, due) {
  const { kind, symbol, terms } = due;
  const action = await withFractionPrice(ctx, due);
  const contracts = [...ctx.instruments.all()].filter(instrument => instrument.underlying === symbol);
  const openOrders = () => ctx.orders.openIn([symbol, ...contracts.map(contract => contract.symbol)]);
  const stale = await openOrders();
  // If another process has just finished the action, these are new orders.
  if ((await ctx.db.models.CorporateAction.findByPk(due.id)).applied_at) return true;
  await ctx.orders.cancel(stale, kind);
  // Units can also be held for an option that awaits exercise.
  const areUnitsHeld = () => ctx.db.one('SELECT FROM positions WHERE symbol = $1 AND held_qty > 0 LIMIT 1', [symbol]);
  if (!action || (await openOrders()).length > 0 || (await areUnitsHeld())) return false;

  const change = { id: action.id, kind, symbol, date: action.date, new_symbol: terms.new_symbol, ratio: terms.ratio };
  await ctx.ask('beforeCorporateAction', change);
  if (terms.new_symbol) await ctx.instruments.upsert([{ ...ctx.instruments.get(symbol), symbol: terms.new_symbol }]);
  await runOnce(ctx, action, await holdingCommands(ctx, action));
  await ctx.db.transaction(async () => {
    await liftHalt(ctx, action);
    if (await markApplied(ctx, action)) await ctx.ask('onCorporateAction', change);
  });
  await ctx.controls.load();
  return true;
}

/** Takes a due action as far as it can go now. Says whether it is finished. */
export async function applyAction(ctx, action) {
  if (!isIncome(action)) return applyToHoldings(ctx, action);
  await runOnce(ctx, action, await incomeCommands(ctx, action));
  await markApplied(ctx, action);
  return true;
}
