import { givenDate } from '#core/calendar/schemas';
import { PRICE_PLACES } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { id, positiveDecimal, symbol, z } from '#platform/http';
import { announceWithdrawal } from './announceIncome.js';
import { liftHalt } from './applyAction.js';
import { importedDividendOperations } from './importedOperations.js';
import { isIncome } from './payIncome.js';
import { checkNotConfirmedFromFile, planDelisting, planDividend, planSplit, planSymbolChange } from './planAction.js';
import { previewAction } from './previewAction.js';
import { nameOf, recordAction } from './recordAction.js';
import { previewReversal, reverseAction } from './reverseAction.js';
import { withdrawUnlessDue } from './sql.js';

const day = givenDate();
const price = positiveDecimal(PRICE_PLACES);
const units = z.coerce.number().int().min(1).max(1_000_000);
const percent = z.coerce.string().regex(/^(100|\d{1,2}(\.\d{1,6})?)$/, 'must be a percentage from 0 to 100');
const target = { symbol: symbol.describe('The share or ETF') };
const effective = {
  date: day.optional().describe("The day it takes effect, in the market's zone (default: at once). It may be past."),
};

const dividendInput = z.object({
  ...target,
  amount: price.describe("Cash for each unit, in the instrument's currency"),
  ex_date: day.describe('Units held before this day are entitled'),
  pay_date: day.optional().describe('The day it is paid (default: today)'),
  franked_pct: percent.optional().describe('The part that is franked (ASX only)'),
  company_tax_pct: z.enum(['25', '30']).optional().describe('The tax rate behind the franking credits (default: 30)'),
  withholding_pct: percent
    .optional()
    .describe(
      'Withheld from the unfranked part (default: 15 for a US issuer; 47 for an Australian one without a TFN or ABN)',
    ),
  special: z.boolean().optional().describe('A second payment with the same ex-date'),
  confirm: z
    .boolean()
    .optional()
    .describe('Pay it even if it is over 20% of the price, or is close to one confirmed from a file'),
});

const recording = (plan, checkIsNew = () => {}) => ({
  async preview(ctx, input) {
    await checkIsNew(ctx, input);
    return previewAction(ctx, await plan(ctx, input));
  },
  run: async (ctx, input) => recordAction(ctx, await plan(ctx, input), () => checkIsNew(ctx, input)),
});

async function findReversible({ db }, actionId) {
  const action = found(await db.models.CorporateAction.findByPk(actionId, { lock: true }), 'Corporate action');
  const refuse = why => new Refusal('wrong_state', `${nameOf(action)} ${why}`);
  if (!isIncome(action) && action.kind !== 'delisting') throw refuse('is not a payment, so it cannot be reversed');
  if (!action.applied_at) throw refuse('has not been paid. Until it is due, it can be withdrawn.');
  if (action.reversal_reason) throw refuse('is already reversed');
  return action;
}

export const corporateActionOperations = [
  {
    name: 'split',
    summary: 'Split or consolidate: "split AAPL 4 1" gives 4 units for every 1',
    positional: ['symbol', 'to', 'from'],
    input: z.object({
      ...target,
      to: units.describe('Units after'),
      from: units.describe('Units before'),
      ...effective,
      price: price
        .optional()
        .describe('The price after the split at which fractions are paid (default: the last price, rescaled)'),
    }),
    ...recording(planSplit),
  },
  {
    name: 'change-symbol',
    summary: 'Carry holdings, plans and alerts over to a new symbol',
    positional: ['symbol', 'new_symbol'],
    input: z.object({
      ...target,
      new_symbol: symbol.regex(/^[A-Z0-9.]+$/, 'must be letters, digits and dots').describe('Its new symbol'),
      ...effective,
    }),
    ...recording(planSymbolChange),
  },
  {
    name: 'delist',
    summary: 'End trading in an instrument, and pay its holders out if a price is given',
    positional: ['symbol'],
    input: z.object({
      ...target,
      ...effective,
      price: price.optional().describe('Cash paid for each unit, as in a takeover'),
    }),
    ...recording(planDelisting),
  },
  {
    name: 'dividend',
    summary: "Pay a share's cash dividend or a fund's distribution",
    positional: ['symbol', 'amount'],
    input: dividendInput,
    ...recording(planDividend, checkNotConfirmedFromFile),
  },
  ...importedDividendOperations(dividendInput),
  {
    name: 'reverse-action',
    summary: 'Take back a dividend, distribution or delisting that was entered wrongly',
    positional: ['id'],
    input: z.object({
      id: id.describe("The action's id"),
      reason: z.string().trim().min(1).max(200).describe('Why. Holders see this.'),
    }),
    preview: async (ctx, input) => previewReversal(ctx, await findReversible(ctx, input.id)),
    async run(ctx, input) {
      const action = await ctx.db.transaction(async () => {
        const reversible = await findReversible(ctx, input.id);
        await ctx.dividends.removeConfirmed(input.id);
        return reversible.update({ reversal_reason: input.reason });
      });
      await reverseAction(ctx, action);
      return { subject: action.symbol, message: `${nameOf(action)} is reversed, and its holders have been told.` };
    },
  },
  {
    name: 'withdraw-action',
    summary: 'Withdraw a corporate action that is not yet due',
    positional: ['id'],
    input: z.object({ id: id.describe("The action's id") }),
    run: (ctx, input) =>
      ctx.db.transaction(async () => {
        const withdrawn = await withdrawUnlessDue(ctx.db, input.id, ctx.clock.now());
        await liftHalt(ctx, found(withdrawn, 'Future corporate action'));
        await announceWithdrawal(ctx, withdrawn);
        return { subject: withdrawn.symbol, message: 'Withdrawn.' };
      }),
  },
];
