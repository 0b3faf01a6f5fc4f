import { MINUTE_MS } from '#core/calendar/dates';

const timeOf = report => new Date(report.at).getTime();

/** Gives `factsOf(report)` for an order's `reports`: whether it `isLate`, the `fxRate` of its time and the `splits` since. */
export async function lookUpFacts(ctx, head, reports) {
  const now = ctx.clock.now();
  const known = new Map();
  for (const time of new Set(reports.map(timeOf))) {
    const at = new Date(Math.min(Math.max(time, head.created_at), now));
    const isLate = head.ended_at || now - at > MINUTE_MS;
    // Whatever a report's date, it counts in the units that its order had while open.
    const countedAt = new Date(Math.min(at, head.ended_at ?? at));
    known.set(time, {
      isLate,
      // A takeover or the like may have taken the units since.
      isBeforeEnd: Boolean(isLate) && ctx.corporateActions.hasEnded(head.symbol),
      fxRate: await ctx.prices.fxRateAt(at),
      splits: isLate ? await ctx.corporateActions.splitsSince(head.symbol, countedAt) : [],
    });
  }
  return report => known.get(timeOf(report));
}
