import { decimal, id, listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import { MAX_STATEMENT_BYTES } from './readStatement.js';
import { asAtSchema, reconcileProvider } from './reconcile.js';

const PATH = '/console/crypto-reconciliations';

const reconciliationSchema = z
  .object({
    id,
    as_at: timestamp,
    filename: z.string(),
    actor: z.string(),
    created_at: timestamp,
    lines: z.array(z.object({ symbol: z.string(), provider_qty: decimal, customer_qty: decimal, difference: decimal })),
  })
  .openapi('ProviderReconciliation');

export function addReconciliationRoutes(ctx) {
  ctx.http.route(
    {
      path: PATH,
      summary: "Past reconciliations with the crypto provider's statements",
      query: pageQuery,
      response: listOf(reconciliationSchema),
    },
    ({ query }) => readSeqPage(ctx.db.models.ProviderReconciliation, {}, query),
  );

  ctx.http.route(
    {
      method: 'post',
      path: PATH,
      summary: "Import the crypto provider's holdings statement and reconcile it",
      form: z.object({ file: z.file().openapi({ type: 'string', format: 'binary' }), as_at: asAtSchema }),
      maxBytes: MAX_STATEMENT_BYTES,
      response: reconciliationSchema,
      status: 201,
    },
    async ({ form: { file, as_at: asAt }, actor }) => {
      const statement = { bytes: await file.arrayBuffer(), filename: file.name.replace(/\p{C}/gu, '').slice(0, 200) };
      const result = await reconcileProvider(ctx, { ...statement, asAt, actor });
      await ctx.operations.record({ actor, action: 'reconcile-crypto', subject: result.id });
      return result;
    },
  );
}
