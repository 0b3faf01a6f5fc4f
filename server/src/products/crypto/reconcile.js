import { endOfSydneyDay, formatSydneyTime, sydneyDate } from '#core/calendar/dates';
import { givenDate, givenInstant } from '#core/calendar/schemas';
import { isCoin } from '#core/crypto/strategyLimit';
import { dec } from '#core/money';
import { Refusal } from '#core/refusal';
import { z } from '#platform/http';
import { coinsHeldAt } from './sql.js';

const READER = new URL('./readStatement.js', import.meta.url);

export const asAtSchema = z
  .union([givenDate(), givenInstant], 'must be a date, or a time such as 2027-06-30T00:00:00Z')
  .optional()
  .describe('When the statement was struck: a time, or a date for the end of that Sydney day. Now, if left out');

function instantOf(asAt, now) {
  if (!asAt) return now;
  const instant = asAt.includes('T') ? new Date(asAt) : endOfSydneyDay(asAt);
  if (instant > now)
    throw new Refusal('invalid_request', "That time has not come yet. Give the statement's own time, or none for now.");
  return instant;
}

function compare(provider, customers) {
  return [...new Set([...provider.keys(), ...customers.keys()])].sort().map(symbol => {
    const [theirs, ours] = [provider, customers].map(held => dec(held.get(symbol) ?? 0));
    return {
      symbol,
      provider_qty: theirs.toFixed(),
      customer_qty: ours.toFixed(),
      difference: theirs.minus(ours).toFixed(),
    };
  });
}

export const differing = lines => lines.filter(line => !dec(line.difference).eq(0));

export const describeDifference = line =>
  `${line.symbol}: the provider holds ${line.provider_qty} and customers hold ${line.customer_qty}, so the provider is ${dec(line.difference).abs()} ${dec(line.difference).lt(0) ? 'short' : 'over'}.`;

/** Compares the provider's statement with customers' holdings, coin by coin, and raises each difference once. */
export async function reconcileProvider(ctx, { bytes, filename, asAt, actor }) {
  const now = ctx.clock.now();
  const instant = instantOf(asAt, now);
  const provider = await ctx.uploads.read(READER, 'readStatement', bytes, ctx.instruments.all().filter(isCoin));
  const held = await coinsHeldAt(ctx.db, instant);
  const lines = compare(provider, new Map(held.map(row => [row.symbol, row.qty])));

  return ctx.db.transaction(async () => {
    const reconciliation = { as_at: instant, filename, lines, actor, created_at: now };
    const saved = await ctx.db.models.ProviderReconciliation.create(reconciliation);
    for (const line of differing(lines)) {
      await ctx.exceptions.raise({
        key: `provider_holdings ${sydneyDate(instant)} ${line.symbol} ${line.difference}`,
        kind: 'provider_holdings',
        message: `${describeDifference(line)} As at ${formatSydneyTime(instant)}.`,
        detail: { ...line, reconciliation_id: saved.id },
      });
    }
    return saved.get({ plain: true });
  });
}
