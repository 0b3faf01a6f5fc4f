import { found } from '#core/refusal';
import { id, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { MAX_TABLE_BYTES } from '#platform/tables';
import { KINDS } from './kinds.js';
import { reconciliationSchema, summarySchema } from './schemas.js';

export function addReconciliationRoutes(ctx) {
  const { Reconciliation } = ctx.db.models;

  ctx.http.route(
    {
      path: '/console/reconciliations',
      summary: "Past reconciliations with the venues' and the bank's statements",
      query: pageQuery,
      response: listOf(summarySchema),
    },
    ({ query }) => readSeqPage(Reconciliation.scope('head'), {}, query),
  );

  ctx.http.route(
    {
      path: '/console/reconciliations/:id',
      summary: 'One reconciliation, with its differences',
      params: z.object({ id }),
      response: reconciliationSchema,
    },
    async ({ params }) => found(await Reconciliation.findByPk(params.id, { raw: true }), 'Reconciliation'),
  );

  ctx.http.route(
    {
      path: '/console/crypto-reconciliations',
      summary: "Past reconciliations with the crypto provider's holdings",
      query: pageQuery,
      response: listOf(reconciliationSchema),
    },
    ({ query }) => readSeqPage(Reconciliation, { kind: 'holdings', subject: 'crypto_provider' }, query),
  );

  for (const { name, path, summary, options, reconcile } of KINDS) {
    const form = z.object({ file: z.file().openapi({ type: 'string', format: 'binary' }), ...options });
    ctx.http.route(
      { method: 'post', path, summary, form, maxBytes: MAX_TABLE_BYTES, response: reconciliationSchema, status: 201 },
      async ({ form: { file, ...given }, actor }) => {
        const result = await reconcile(ctx, { bytes: await file.arrayBuffer(), filename: file.name, actor }, given);
        await ctx.operations.record({ actor, action: name, subject: result.id, detail: given });
        return result;
      },
    );
  }
}
