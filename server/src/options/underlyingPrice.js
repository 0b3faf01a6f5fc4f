import { MINUTE_MS } from '#core/calendar/dates';
import { lastCloseOf } from '#core/options/contracts';

const LAST_MINUTES = `
  SELECT close FROM tick_candles
  WHERE symbol = $1 AND span = '1m' AND ts < $2 AND ts >= $2::timestamptz - interval '5 minutes'
  ORDER BY ts DESC LIMIT 1`;

/** The price that decides whether a contract is in the money: live until its last close, then as at that close. */
export async function decidingPrice(ctx, contract, now) {
  const { underlying } = contract;
  const closesAt = lastCloseOf(contract, ctx.controls.calendar());
  if (now - closesAt < MINUTE_MS) {
    const quote = await ctx.market.quote(underlying);
    if (ctx.market.isLive(underlying)) return quote.last;
  }
  if (now < closesAt) return null;
  if (ctx.links.priceHistory) return ctx.links.priceHistory.priceAt(underlying, closesAt);
  return (await ctx.db.one(LAST_MINUTES, [underlying, closesAt]))?.close ?? null;
}
