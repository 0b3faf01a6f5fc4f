import { Op } from 'sequelize';
import { MINUTE_MS } from '#core/calendar/dates';
import { lastCloseOf } from '#core/options/contracts';

const LAST_MINUTES_MS = 5 * MINUTE_MS;
// Whichever process holds the feed saves its ticks every ten seconds.
export const RECORDING_MS = 30_000;

/** Whether the regular session's last price can be read yet. */
export const isCloseRecorded = (ctx, contract, now) =>
  now - lastCloseOf(contract, ctx.controls.calendar()) >= RECORDING_MS;

/**
 * The price that decides whether a contract is in the money, or null: live until its last close, then the regular
 * session's last. Shares go on trading after hours, so a live quote says nothing about the close.
 */
export async function decidingPrice(ctx, contract, now) {
  const { underlying: symbol } = contract;
  const closesAt = lastCloseOf(contract, ctx.controls.calendar());
  if (now < closesAt) {
    const quote = await ctx.prices.quote(symbol);
    return ctx.prices.isLive(symbol) ? quote.last : null;
  }
  if (!isCloseRecorded(ctx, contract, now)) return null;
  const ts = { [Op.gte]: new Date(closesAt - LAST_MINUTES_MS), [Op.lt]: closesAt };
  const last = await ctx.db.models.TickCandle.findOne({ where: { symbol, span: '1m', ts }, order: [['ts', 'DESC']] });
  return last?.close ?? null;
}
