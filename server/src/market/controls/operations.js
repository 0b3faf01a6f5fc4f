import { z } from 'zod';
import { givenDate } from '#core/calendar/schemas';
import { found, Refusal } from '#core/refusal';

const reason = z.string().trim().min(1).max(200).describe('Why, in words that customers will see');
const upperCase = z.string().trim().toUpperCase();

const target = z.object({
  symbol: upperCase.optional().describe('One instrument, with its options'),
  market: upperCase
    .pipe(z.enum(['ASX', 'US', 'CRYPTO']))
    .optional()
    .describe('ASX, US or CRYPTO'),
  everything: z.boolean().optional().describe('All trading'),
});

const marketDay = z.object({
  market: upperCase.pipe(z.enum(['ASX', 'US'])).describe('ASX or US'),
  date: givenDate().describe("The day, in the market's own zone"),
});

function scopeOf(ctx, { symbol, market, everything }) {
  if ([symbol, market, everything].filter(Boolean).length !== 1)
    throw new Refusal('invalid_request', 'Name one symbol, one market, or everything');
  if (symbol) return found(ctx.instruments.get(symbol), symbol).symbol;
  return market ? `market:${market}` : 'everything';
}

export const controlOperations = [
  {
    name: 'halt',
    summary: 'Refuse new orders for an instrument, a market or everything',
    positional: ['symbol'],
    input: target.extend({ reason: reason.default('paused by operations') }),
    async run(ctx, input) {
      const scope = scopeOf(ctx, input);
      await ctx.controls.setHalt({ scope, reason: input.reason, source: 'operations' });
      return { subject: scope, message: `Halted ${scope}.` };
    },
  },
  {
    name: 'resume',
    summary: 'Lift a halt',
    positional: ['symbol'],
    input: target,
    async run(ctx, input) {
      const scope = scopeOf(ctx, input);
      // A feed can miss the end of its own halt, so an operator may lift that too.
      found(await ctx.controls.clearHalt({ scope, source: ['operations', 'feed'] }), `A halt of ${scope}`);
      return { subject: scope, message: `Resumed ${scope}.` };
    },
  },
  {
    name: 'add-closure',
    summary: 'Close a market for a day that its calendar has open',
    positional: ['market', 'date'],
    input: marketDay.extend({ reason: reason.default('Market closed') }),
    async run(ctx, closure) {
      await ctx.controls.addClosure(closure);
      const [moved] = await ctx.hooks.onClosuresChanged();
      return {
        subject: `market:${closure.market}`,
        message: `${closure.market} is closed on ${closure.date}. Queued orders moved: ${moved}.`,
      };
    },
  },
  {
    name: 'remove-closure',
    summary: 'Take back a closure that was added by mistake',
    positional: ['market', 'date'],
    input: marketDay,
    async run(ctx, { market, date }) {
      const wasRemoved = await ctx.controls.removeClosure({ market, date });
      // Before the refusal, so that repeating an interrupted command finishes its work.
      const [moved] = await ctx.hooks.onClosuresChanged();
      await ctx.hooks.onMarketReopened(date);
      found(wasRemoved, `An added closure of ${market} on ${date}`);
      return {
        subject: `market:${market}`,
        message: `Removed the closure of ${market} on ${date}. Queued orders moved: ${moved}.`,
      };
    },
  },
];
