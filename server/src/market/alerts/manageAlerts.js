import { MAX_ALERTS } from '#core/alerts/alert';
import { found, Refusal } from '#core/refusal';
import { rescaleLevels } from './sql.js';

/** Gives the fields of an armed alert, and has its symbol watched once the transaction commits. */
function arm(ctx, symbol) {
  if (found(ctx.instruments.get(symbol), 'Instrument').state !== 'active') {
    throw new Refusal('not_tradable', `${symbol} is no longer listed, so it has no price to watch.`);
  }
  ctx.bus.publish('alert_armed', symbol);
  ctx.prices.want([symbol]);
  return { state: 'armed', armed_at: ctx.clock.now(), outdated_price: null, fired_at: null, fired_price: null };
}

const ownAlert = async ({ db }, user_id, id) =>
  found(await db.models.Alert.findOne({ where: { id, user_id }, lock: true }), 'Alert');

/** Asking again for an alert that is already armed gives that one, so the request is safe to retry. */
export const createAlert = (ctx, user_id, { symbol, direction, level }) =>
  ctx.db.transaction(async () => {
    const { Alert } = ctx.db.models;
    const fields = { user_id, symbol, direction, level };
    await ctx.db.lock(`alerts ${user_id}`);
    const same = await Alert.findOne({ where: { ...fields, state: 'armed' }, raw: true });
    if (same) return same;
    if ((await Alert.count({ where: { user_id } })) >= MAX_ALERTS) {
      throw new Refusal('limit_reached', `You can keep up to ${MAX_ALERTS} alerts. Delete one first.`);
    }
    return (await Alert.create({ ...fields, ...arm(ctx, symbol), created_at: ctx.clock.now() })).get();
  });

/** It takes the place of an alert that has since been set at the same level, so one crossing is told once. */
export const rearmAlert = (ctx, userId, id) =>
  ctx.db.transaction(async () => {
    await ctx.db.lock(`alerts ${userId}`);
    const alert = await ownAlert(ctx, userId, id);
    if (alert.state === 'armed') return alert.get();
    const { symbol, direction, level } = alert;
    await ctx.db.models.Alert.destroy({ where: { user_id: userId, symbol, direction, level, state: 'armed' } });
    return (await alert.update(arm(ctx, symbol))).get();
  });

export const deleteAlert = (ctx, userId, id) =>
  ctx.db.transaction(async () => {
    const alert = await ownAlert(ctx, userId, id);
    await alert.destroy();
    ctx.bus.publish('alerts_moved', alert.symbol);
  });

export async function followCorporateAction({ db, bus, prices }, action) {
  const { kind, symbol, new_symbol } = action;
  if (kind === 'split') await rescaleLevels(db, action, action.repriced_at ? null : prices.latest(symbol)?.last);
  if (kind === 'symbol_change') {
    await db.models.Alert.update({ symbol: new_symbol }, { where: { symbol } });
    bus.publish('alerts_moved', new_symbol);
  }
  bus.publish('alerts_moved', symbol);
}
