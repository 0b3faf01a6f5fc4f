import { Op } from 'sequelize';
import { accountPages } from '#platform/db';
import { actionConcerns } from './actionConcerns.js';
import { applyAction, nextDue } from './applyAction.js';
import { models } from './models.js';
import { corporateActionOperations } from './operations.js';
import { planChange } from './planAction.js';
import { recordAction } from './recordAction.js';
import { notePastTrade, restateIncome } from './restateIncome.js';
import { reverseAction } from './reverseAction.js';
import { addCorporateActionRoutes } from './routes.js';

const SPLITS_SINCE = `
  SELECT price_splits.* FROM price_splits JOIN corporate_actions action ON action.id = action_id
  WHERE kind = 'split' AND effective_at > $2 AND ${actionConcerns('$1::text')} ORDER BY effective_at`;

/** One action that fails must not hold up the others. It is tried again on the next run. */
async function reportFailure(ctx, { id, symbol }, error) {
  ctx.log.error({ err: error, action_id: id }, 'corporate action failed');
  const message = `A corporate action in ${symbol} could not be finished. It is being tried again; see the log.`;
  await ctx.exceptions.raise({ key: `action ${id}`, kind: 'action_failed', message });
  return false;
}

function setup(ctx) {
  const { db } = ctx;
  addCorporateActionRoutes(ctx);
  const { CorporateAction } = db.models;

  const halfReversed = () =>
    CorporateAction.findAll({ where: { reversal_reason: { [Op.ne]: null }, reversed_at: null }, raw: true });

  async function countFinished(actions, finish) {
    let finished = 0;
    for (const action of actions) {
      finished += Number(await finish(ctx, action).catch(error => reportFailure(ctx, action, error)));
    }
    return finished;
  }

  ctx.jobs.add({
    name: 'corporate_actions',
    everyMs: 5000,
    run: async now =>
      (await countFinished(await halfReversed(), reverseAction)) +
      (await countFinished(await nextDue(ctx, now), applyAction)),
  });
  ctx.jobs.add({ name: 'restate_income', everyMs: 5000, run: now => restateIncome(ctx, now) });

  ctx.hooks.on({
    exportUser: user => ({ income: accountPages(db, db.models.Income, user) }),
    onPastTradeChanged: notePastTrade,
    async onCorporateAction({ symbol, new_symbol }) {
      if (new_symbol) await CorporateAction.update({ symbol: new_symbol }, { where: { symbol, applied_at: null } });
    },
  });

  return {
    /** The applied splits that took effect after a trade at `tradedAt`. */
    splitsSince: (symbol, tradedAt) => db.query(SPLITS_SINCE, [symbol, tradedAt]),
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
    'notifications',
    'instruments',
    'controls',
    'prices',
    'books',
    'accounts',
    'onboarding',
    'orders',
  ],
  models,
  operations: corporateActionOperations,
  setup,
};
