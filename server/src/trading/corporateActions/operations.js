import { found, Refusal } from '#core/refusal';
import { id, symbol, z } from '#platform/http';
import { announceWithdrawal } from './announceIncome.js';
import { liftHalt } from './applyAction.js';
import { capitalOperations } from './capital/operations.js';
import { importedDividendOperations } from './importedOperations.js';
import { effective, newSymbol, payment, percent, price, recording, target, units } from './inputs.js';
import { checkNotConfirmedFromFile, planDelisting, planDividend, planSplit, planSymbolChange } from './planAction.js';
import { nameOf } from './recordAction.js';
import { previewReversal, reverseAction } from './reverseAction.js';
import { withdrawUnlessDue } from './sql.js';

const dividendInput = z.object({
  ...target,
  ...payment,
  franked_pct: percent.optional().describe('The part that is franked (ASX only)'),
  company_tax_pct: z.enum(['25', '30']).optional().describe('The tax rate behind the franking credits (default: 30)'),
  withholding_pct: percent
    .optional()
    .describe(
      'Withheld from the unfranked part (default: 15 for a US issuer; for an Australian one, 47 without a TFN or ABN and 30 for a foreign resident)',
    ),
  special: z.boolean().optional().describe('A second payment with the same ex-date'),
  confirm: z
    .boolean()
    .optional()
    .describe('Pay it even if it is over 20% of the price, or is close to one confirmed from a file'),
});

async function findReversible({ db }, actionId) {
  const action = found(await db.models.CorporateAction.findByPk(actionId, { lock: true }), 'Corporate action');
  const refuse = why => new Refusal('wrong_state', `${nameOf(action)} ${why}`);
  if (['split', 'symbol_change'].includes(action.kind)) throw refuse('cannot be reversed. Enter its opposite instead.');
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
      symbol: symbol.describe('The share, ETF or coin'),
      new_symbol: newSymbol.describe('Its new symbol'),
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
      price: price.optional().describe('Cash paid for each unit, as in a takeover for cash alone'),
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
  ...capitalOperations,
  {
    name: 'reverse-action',
    summary: 'Undo a corporate action that was entered wrongly, other than a split or symbol change',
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
      const state = (await reverseAction(ctx, action))
        ? 'is reversed, and its holders have been told'
        : 'will be reversed once the venue has cancelled the open sales of its units';
      return { subject: action.symbol, message: `${nameOf(action)} ${state}.` };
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
