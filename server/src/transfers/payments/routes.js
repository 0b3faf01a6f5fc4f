import { found } from '#core/refusal';
import { listOf, pageQuery } from '../../http/paging.js';
import { cash, currency, date, id, idParams, timestamp, z } from '../../http/schemas.js';
import { readSeqPage } from '../../http/seqPage.js';
import { presentTransfers } from '../presentTransfers.js';
import { holder, reviewerRoutes, withHolders } from '../reviewerRoutes.js';
import { transferSchema } from '../schemas.js';
import { downloadBatch, paymentReference } from './batches.js';

const batchSchema = z
  .object({
    id,
    seq: z.string(),
    currency,
    count: z.int(),
    pending_count: z.int(),
    total: cash,
    pay_date: date,
    created_by: z.string(),
    created_at: timestamp,
  })
  .openapi('PaymentBatch');

export function addPaymentRoutes(ctx) {
  const { PaymentBatch, Transfer } = ctx.db.models;
  const route = reviewerRoutes(ctx);

  async function readBatches(where, query) {
    const page = await readSeqPage(PaymentBatch, where, query);
    const pending = await Transfer.count({
      where: { batch_id: page.items.map(batch => batch.id), status: 'pending' },
      group: ['batch_id'],
    });
    const countOf = batch => pending.find(row => row.batch_id === batch.id)?.count ?? 0;
    return { ...page, items: page.items.map(batch => ({ ...batch, pending_count: countOf(batch) })) };
  }

  route(
    {
      path: '/withdrawals',
      summary: "Withdrawals that wait for a batch, or one batch's payments, oldest first",
      query: pageQuery.extend({ batch_id: id.optional() }),
      response: listOf(transferSchema.extend({ ...holder, reference: z.string() })),
    },
    async ({ query: { batch_id: batchId, ...query } }) => {
      const where = batchId ? { batch_id: batchId } : { kind: 'withdraw', status: 'pending', batch_id: null };
      const page = await readSeqPage(Transfer, where, query, { oldestFirst: true });
      const payments = await presentTransfers(ctx, page.items);
      return withHolders(ctx, {
        ...page,
        items: payments.map(payment => ({ ...payment, reference: paymentReference(payment) })),
      });
    },
  );

  route(
    { path: '/payment-batches', summary: 'Batches of payments', query: pageQuery, response: listOf(batchSchema) },
    ({ query }) => readBatches({}, query),
  );

  route(
    { path: '/payment-batches/:id', summary: 'One batch of payments', params: idParams, response: batchSchema },
    async ({ params }) => found((await readBatches(params, { limit: 1 })).items[0], 'Batch'),
  );

  route(
    {
      path: '/payment-batches/:id/file',
      summary: 'A batch as an ABA file (AUD) or CSV (USD)',
      params: idParams,
      produces: 'text/plain',
    },
    async ({ params, actor }) => {
      const file = await downloadBatch(ctx, params.id);
      await ctx.operations.record({ actor, action: 'download-batch', subject: params.id });
      return file;
    },
  );
}
