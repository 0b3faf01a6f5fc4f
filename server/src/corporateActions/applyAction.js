import { dec, PRICE_PLACES, roundTo } from '#core/money';
import { holdingCommands } from './changeHoldings.js';
import { incomeCommands } from './payIncome.js';

const ACCOUNTS_AT_ONCE = 200;

export const isIncome = action => action.kind === 'dividend' || action.kind === 'distribution';

/** Each account's part has a key of its own, so an action that is interrupted or runs twice still applies once. */
async function runOnce(ctx, action, commands) {
  for (let start = 0; start < commands.length; start += ACCOUNTS_AT_ONCE) {
    const batch = commands.slice(start, start + ACCOUNTS_AT_ONCE);
    await Promise.all(
      batch.map(command => ctx.books.run({ ...command, key: `action ${action.id} ${command.account.id}` })),
    );
  }
}

/** Fractions are paid at the last price before the split, fixed once so that every holder gets the same. */
async function withFractionPrice(ctx, action) {
  if (action.kind !== 'split' || action.terms.price) return action;
  const quote = await ctx.market.quote(action.symbol);
  if (!quote) return null;
  const price = roundTo(dec(quote.last).times(action.terms.ratio.from).div(action.terms.ratio.to), PRICE_PLACES);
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
  const source = `action ${due.id}`;
  const scopes = [symbol, terms.new_symbol].filter(Boolean);
  for (const scope of scopes)
    await ctx.controls.setHalt({ scope, source, reason: `a ${kind.replace('_', ' ')} is being applied` });

  const action = await withFractionPrice(ctx, due);
  const contracts = [...ctx.instruments.all()].filter(instrument => instrument.underlying === symbol);
  const openOrders = () => ctx.orders.openIn([symbol, ...contracts.map(contract => contract.symbol)]);
  await ctx.orders.cancel(await openOrders(), kind);
  // Units can also be held for an option that awaits exercise.
  const areUnitsHeld = () => ctx.db.one('SELECT FROM positions WHERE symbol = $1 AND held_qty > 0 LIMIT 1', [symbol]);
  if (!action || (await openOrders()).length > 0 || (await areUnitsHeld())) return false;

  const change = { id: action.id, kind, symbol, date: action.date, new_symbol: terms.new_symbol, ratio: terms.ratio };
  await ctx.ask('beforeCorporateAction', change);
  if (terms.new_symbol) await ctx.instruments.upsert([{ ...ctx.instruments.get(symbol), symbol: terms.new_symbol }]);
  await runOnce(ctx, action, await holdingCommands(ctx, action));
  await ctx.db.transaction(async () => {
    if (await markApplied(ctx, action)) await ctx.ask('onCorporateAction', change);
    await ctx.controls.clearHalt({ scope: scopes, source });
  });
  return true;
}

/** Takes a due action as far as it can go now. Says whether it is finished. */
export async function applyAction(ctx, action) {
  if (!isIncome(action)) return applyToHoldings(ctx, action);
  await runOnce(ctx, action, await incomeCommands(ctx, action));
  await markApplied(ctx, action);
  return true;
}
