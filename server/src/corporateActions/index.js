import { Op } from 'sequelize';
import { listOf, pageQuery } from '../http/paging.js';
import { date, id, timestamp, z } from '../http/schemas.js';
import { readSeqPage } from '../http/seqPage.js';
import { applyAction } from './applyAction.js';
import { defineCorporateActionModels } from './models.js';
import { corporateActionOperations } from './operations.js';

const actionSchema = z
  .object({
    id,
    kind: z.string(),
    symbol: z.string(),
    date,
    terms: z.record(z.string(), z.unknown()),
    due_at: timestamp,
    applied_at: timestamp.nullable(),
  })
  .openapi('CorporateAction');

// One action a symbol at a time, in order, since each builds on the holdings that the last one left.
const NEXT_DUE =
  'SELECT DISTINCT ON (symbol) * FROM corporate_actions WHERE applied_at IS NULL AND due_at <= $1 ORDER BY symbol, due_at, seq';

/** One action that fails must not hold up the others. It is tried again on the next run. */
async function reportFailure(ctx, { id, symbol }, error) {
  ctx.log.error({ err: error, action_id: id }, 'corporate action failed');
  const message = `A corporate action in ${symbol} could not be finished. It is being tried again; see the log.`;
  await ctx.exceptions.raise({ key: `action ${id}`, kind: 'action_failed', message });
  return false;
}

function setup(ctx) {
  const { db } = ctx;
  defineCorporateActionModels(db);
  const { CorporateAction } = db.models;

  ctx.jobs.add({
    name: 'corporate_actions',
    everyMs: 5000,
    async run(now) {
      let finished = 0;
      for (const action of await db.query(NEXT_DUE, [now])) {
        finished += Number(await applyAction(ctx, action).catch(error => reportFailure(ctx, action, error)));
      }
      return finished;
    },
  });

  ctx.http.route(
    {
      method: 'get',
      path: '/console/corporate-actions',
      access: 'reviewer',
      summary: 'Corporate actions, newest first',
      query: pageQuery,
      response: listOf(actionSchema),
    },
    ({ query }) => readSeqPage(CorporateAction, {}, query),
  );

  return {
    async splitsSince(symbol, since) {
      const splits = await CorporateAction.findAll({
        where: { kind: 'split', symbol, applied_at: { [Op.gte]: since } },
        order: ['applied_at'],
        raw: true,
      });
      return splits.map(split => split.terms.ratio);
    },
    async onCorporateAction({ symbol, new_symbol }) {
      if (new_symbol) await CorporateAction.update({ symbol: new_symbol }, { where: { symbol, applied_at: null } });
    },
  };
}

export const corporateActionsArea = { name: 'corporateActions', operations: corporateActionOperations, setup };
