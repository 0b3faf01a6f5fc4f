import { accountPages } from '#platform/db';
import { announceIncome } from './announceIncome.js';
import { applyAction, nextDue } from './applyAction.js';
import { notePastTrade } from './changedTrades.js';
import { models } from './models.js';
import { corporateActionOperations } from './operations.js';
import { planChange } from './planAction.js';
import { recordAction } from './recordAction.js';
import { restateActions, restateAll } from './restateActions.js';
import { reverseAction } from './reverseAction.js';
import { addCorporateActionRoutes } from './routes.js';
import { readSplitsSince, restateFractions } from './splitFractions.js';

export { renameHolding, renameRows } from './renameHolding.js';

/** One action that fails must not hold up the others. It is tried again on the next run. */
async function countFinished(ctx, actions, finish) {
  let finished = 0;
  for (const action of actions) {
    try {
      if (await finish(ctx, action)) finished += 1;
    } catch (error) {
      ctx.log.error({ err: error, action_id: action.id }, 'corporate action failed');
      const message = `A corporate action in ${action.symbol} could not be finished. It is being tried again; see the log.`;
      await ctx.exceptions.raise({ key: `action ${action.id}`, kind: 'action_failed', message });
    }
  }
  return finished;
}

function setup(ctx) {
  const { db } = ctx;
  const { CorporateAction, Income } = db.models;
  addCorporateActionRoutes(ctx);

  const finishDue = async now =>
    (await countFinished(ctx, await CorporateAction.scope('halfReversed').findAll({ raw: true }), reverseAction)) +
    (await countFinished(ctx, await nextDue(ctx, now), applyAction));

  ctx.jobs.add({ name: 'corporate_actions', everyMs: 5000, run: finishDue });
  ctx.jobs.add({
    name: 'announce_income',
    everyMs: 60_000,
    waitsAfterRestore: true,
    run: now => announceIncome(ctx, now),
  });
  ctx.jobs.add({ name: 'restate_income', everyMs: 5000, run: now => restateActions(ctx, now) });

  ctx.hooks.on({
    exportUser: user => ({ income: accountPages(db, Income, user) }),
    onPastTradeChanged: notePastTrade,
    async onCorporateAction({ symbol, new_symbol }) {
      if (new_symbol) await CorporateAction.scope('pending').update({ symbol: new_symbol }, { where: { symbol } });
    },
  });

  return {
    finishDue,
    splitsSince: (symbol, tradedAt) => readSplitsSince(ctx, symbol, tradedAt),
    hasEnded: symbol => ctx.instruments.get(symbol).state === 'delisted' && !ctx.instruments.get(symbol).underlying,
    restateFractions: (book, symbol, splits) => restateFractions(ctx, book, symbol, splits),
    /** Brings an account's past actions up to date with whatever has changed before them. */
    restate: accountId => restateAll(ctx, accountId),
    /** Moves a delisted instrument to `newSymbol`, so that another can take its own. Says whether that is done. */
    async retire(symbol, newSymbol) {
      const planned = planChange(ctx, 'symbol_change', { symbol }, { new_symbol: newSymbol, is_retirement: true });
      return (await recordAction(ctx, planned)).is_applied;
    },
  };
}

export const corporateActionsArea = {
  name: 'corporateActions',
  needs: [
    'db',
    'jobs',
    'http',
    'exceptions',
    'access',
    'notifications',
    'instruments',
    'controls',
    'prices',
    'dividends',
    'books',
    'accounts',
    'onboarding',
    'orders',
  ],
  models,
  operations: corporateActionOperations,
  setup,
};
