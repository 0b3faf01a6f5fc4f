import { CAPITAL_KINDS, ENDING_KINDS, kindInWords } from '#core/corporateActions/outcomes';
import { inBatches } from '#platform/runtime';
import { capitalCommands, fixTerms } from './capital/commands.js';
import { holdingCommands } from './changeHoldings.js';
import { cutOffOf, hasExDate, isDated } from './dates.js';
import { incomeCommands, isIncome } from './payIncome.js';
import { priceSplit } from './priceSplit.js';
import { restateAll } from './restateActions.js';
import { addMissingTerms, isHeldForExercise } from './sql.js';

const ACCOUNTS_AT_ONCE = 200;

const haltOf = ({ id, symbol, terms }) => ({
  scope: [symbol, terms.new_symbol].filter(Boolean),
  source: `action ${id}`,
});

/** The halt starts by the clock, so nothing trades between an action falling due and its being applied, even after downtime. */
export async function haltWhenDue(ctx, action) {
  const { scope: scopes, source } = haltOf(action);
  const reason = `a ${kindInWords(action.kind)} is being applied`;
  for (const scope of scopes) await ctx.controls.setHalt({ scope, source, reason, at: action.due_at });
}

export const liftHalt = (ctx, action) => ctx.controls.clearHalt(haltOf(action));

/** Each account's part has a key of its own, so work that is interrupted or runs twice still happens once. */
export async function runOnce(ctx, name, commands) {
  for await (const batch of inBatches(commands, ACCOUNTS_AT_ONCE))
    await Promise.all(batch.map(command => ctx.books.run({ ...command, key: `${name} ${command.account.id}` })));
}

const markApplied = async ({ db, clock }, { id }) =>
  (await db.models.CorporateAction.scope('pending').update({ applied_at: clock.now() }, { where: { id } }))[0] > 0;

/** An order placed at a split's new prices stands, unless it may offer more units than a consolidation leaves. */
async function outdatedOrders(ctx, { symbol, terms }, repricedAt) {
  const contracts = ctx.instruments.all().filter(instrument => instrument.underlying === symbol);
  const where = { symbol: [symbol, ...contracts.map(contract => contract.symbol)] };
  const orders = await ctx.db.models.Order.scope('open', 'head').findAll({ attributes: ['created_at'], where });
  const stands = order =>
    order.symbol === symbol &&
    order.created_at > repricedAt &&
    (order.side === 'buy' || terms.ratio.to > terms.ratio.from);
  return repricedAt ? orders.filter(order => !stands(order)) : orders;
}

async function commandsOf(ctx, action, prices) {
  if (CAPITAL_KINDS.includes(action.kind)) return capitalCommands(ctx, await fixTerms(ctx, action));
  return isIncome(action) ? incomeCommands(ctx, action) : holdingCommands(ctx, action, prices);
}

async function applyToHoldings(ctx, due) {
  const { id, kind, symbol, date, terms } = due;
  const isSplit = kind === 'split';
  const prices = isSplit ? await priceSplit(ctx, due) : {};
  const openOrders = () => outdatedOrders(ctx, due, prices?.repricedAt);
  const outdated = await openOrders();
  // If another process has just finished the action, these are new orders.
  if ((await ctx.db.models.CorporateAction.findByPk(id)).applied_at) return true;
  await ctx.orders.cancel(outdated, kind);
  if (!prices) return false;
  // Fixed before any wait: every holder's fraction gets the same price, and it tells whether later quotes are in new units.
  const action = isSplit ? await addMissingTerms(ctx.db, id, { price: prices.priceThen }) : due;
  if ((await openOrders()).length > 0 || (await isHeldForExercise(ctx.db, symbol))) return false;

  const change = {
    ...{ id, kind, symbol, date, new_symbol: terms.new_symbol, is_retirement: terms.is_retirement },
    ends_listing: kind === 'delisting' || ENDING_KINDS.includes(kind),
    ratio: isSplit ? terms.ratio : undefined,
    cut_off: hasExDate(action) && isDated(action) ? cutOffOf(ctx, action) : null,
    new_prices_from: prices.newPricesFrom ?? null,
    repriced_at: prices.repricedAt ?? null,
  };
  // Without a date, it takes in every trade up to and including this instant.
  const effectiveAt = change.cut_off ?? new Date(ctx.clock.now().getTime() + 1);
  await ctx.hooks.beforeCorporateAction(change);
  if (terms.new_symbol) await ctx.instruments.upsert([{ ...ctx.instruments.get(symbol), symbol: terms.new_symbol }]);
  await runOnce(ctx, `action ${id}`, await commandsOf(ctx, action, prices));
  await ctx.db.transaction(async () => {
    await liftHalt(ctx, action);
    if (!(await markApplied(ctx, action))) return;
    await ctx.hooks.onCorporateAction(change);
    if (!isSplit) return;
    await ctx.prices.addSplit({
      ...{ action_id: id, symbol, date, ratio: terms.ratio, price: prices.last, repriced_at: change.repriced_at },
      effective_at: effectiveAt,
      applied_at: ctx.clock.now(),
    });
  });
  await ctx.controls.load();
  return true;
}

/** Trading goes on, since the units that are entitled were settled at a cut-off. */
async function applyToEntitled(ctx, action) {
  await runOnce(ctx, `action ${action.id}`, await commandsOf(ctx, action));
  await markApplied(ctx, action);
  return true;
}

/** Takes a due action as far as it can go now. Says whether it is finished. */
export async function applyAction(ctx, action) {
  const isFinished = await (action.terms.entitled_before ? applyToEntitled : applyToHoldings)(ctx, action);
  if (isFinished && CAPITAL_KINDS.includes(action.kind)) await restateAll(ctx);
  return isFinished;
}

/** One action a symbol at a time, in order, since each builds on the holdings that the last one left. */
export async function nextDue({ db }, now) {
  const due = await db.models.CorporateAction.scope('pending', { method: ['dueBy', now] }).findAll({ raw: true });
  return due.filter(({ symbol }, index) => symbol !== due[index - 1]?.symbol);
}
