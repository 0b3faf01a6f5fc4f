import { formatMoney, formatQty } from '#core/format';
import { symbol, z } from '#platform/http';
import { effective, newSymbol, payment, percent, price, recording, target, units } from '../inputs.js';
import { planAirdrop, planCapitalReturn, planChainSplit, planDemerger, planTakeover, planWorthless } from './plans.js';

const flag = description => z.boolean().optional().describe(description);
const coin = { symbol: symbol.describe('The coin that is held') };
const GIVING = ['symbol', 'new_symbol', 'to', 'from'];
const giving = {
  new_symbol: newSymbol.describe('What holders receive. It is listed if it is new.'),
  to: units.describe('New units received'),
  from: units.describe('For this many held'),
  ...effective,
};
const valued = {
  price: price.optional().describe("A new unit's value, at which fractions are paid (default: its price that day)"),
};

function describePreview({ holders, qty, qty_after: received, total, currency }, { new_symbol: into }) {
  const given = into ? `${formatQty(received)} ${into} and ` : '';
  return `Dry run: ${formatQty(holders)} ${holders === 1 ? 'holder' : 'holders'} of ${formatQty(qty)} units would receive ${given}${formatMoney(total, currency)}.`;
}

function operation({ plan, fields, ...named }) {
  const { preview, run } = recording(plan);
  return {
    ...named,
    input: z.object({ ...fields, dry_run: flag('Show its holders and totals, and change nothing') }),
    preview,
    run: async (ctx, { dry_run, ...input }) =>
      dry_run ? { message: describePreview(await preview(ctx, input), input) } : run(ctx, input),
  };
}

export const capitalOperations = [
  {
    name: 'capital-return',
    summary: "Pay capital back to holders, which lowers their units' cost",
    positional: ['symbol', 'amount'],
    fields: { ...target, ...payment, confirm: flag('Pay it even if it is over 20% of the price') },
    plan: planCapitalReturn,
  },
  {
    name: 'takeover',
    summary: 'Exchange every holding for units of the bidder, with or without cash',
    positional: GIVING,
    fields: {
      ...{ ...target, ...giving, ...valued },
      cash: price.optional().describe('Cash for each old unit'),
      no_rollover: flag('Book it as a sale, where scrip-for-scrip rollover is not available'),
    },
    plan: planTakeover,
  },
  {
    name: 'demerge',
    summary: 'Give holders units of a demerged company, with part of their cost',
    positional: GIVING,
    fields: {
      ...{ ...target, ...giving, ...valued },
      cost_pct: percent.describe("The part of the cost that moves to the new units, from the company's notice"),
    },
    plan: planDemerger,
  },
  {
    name: 'declare-worthless',
    summary: "Write every holding off as a capital loss, on a liquidator's declaration or deregistration",
    positional: ['symbol'],
    fields: { ...target, ...effective },
    plan: planWorthless,
  },
  {
    name: 'chain-split',
    summary: "Give a coin's holders the coins of a new chain, at no cost",
    positional: GIVING,
    fields: { ...coin, ...giving, abandoned: flag('Neither chain continues the original, so its cost is a loss') },
    plan: planChainSplit,
  },
  {
    name: 'airdrop',
    summary: "Give a coin's holders other coins, which cost their value on arrival",
    positional: GIVING,
    fields: {
      ...{ ...coin, ...giving },
      price: price.optional().describe("A new coin's value in USD (default: its price that day)"),
      initial: flag('It is the first allocation of a coin that has never traded, so it costs nothing'),
    },
    plan: planAirdrop,
  },
].map(operation);
