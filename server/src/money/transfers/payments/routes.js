import { found } from '#core/refusal';
import { cash, currency, date, id, listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import { holder, withHolders } from '../withHolders.js';
import { transferSchema } from '../schemas.js';
import { downloadBatch } from './bankFiles.js';
import { presentBatches, presentPayments } from './presentPayments.js';

const batchSchema = z
  .object({
    id,
    seq: z.string(),
    currency,
    count: z.int(),
    pending_count: z.int(),
    failed_count: z.int(),
    status: z.enum(['pending', 'done', 'partly_failed', 'failed', 'empty']),
    total: cash,
    pay_date: date,
    created_by: z.string(),
    created_at: timestamp,
    downloaded_at: timestamp.nullable(),
  })
  .openapi('PaymentBatch');

const paymentSchema = transferSchema.extend({
  ...holder,
  reference: z.string(),
  is_withheld: z.boolean().describe('It was in an earlier file of its batch, and is kept out of later ones'),
  awaits_reversal: z.boolean().describe("The bank may have taken back one of the account's deposits"),
  is_bank_unverified: z.boolean().describe('Its bank account is being checked again, or failed that check'),
  card_deposits: z
    .array(z.object({ currency, count: z.int(), total: cash, latest_at: timestamp }))
    .describe("The customer's recent card deposits, in any account, reversed ones included"),
});

export function addPaymentRoutes(ctx) {
  const { PaymentBatch, Transfer } = ctx.db.models;

  async function readBatches(where, query) {
    const page = await readSeqPage(PaymentBatch, where, query);
    return { ...page, items: await presentBatches(ctx, page.items) };
  }

  async function pendingBatchIds() {
    const counts = await Transfer.count({ where: { status: 'pending' }, group: ['batch_id'] });
    return counts.flatMap(row => row.batch_id ?? []);
  }

  ctx.http.route(
    {
      path: '/console/withdrawals',
      summary: "Withdrawals that wait for a batch, or one batch's payments, oldest first",
      query: pageQuery.extend({ batch_id: id.optional() }),
      response: listOf(paymentSchema),
    },
    async ({ query: { batch_id: batchId, ...query } }) => {
      const [Listed, where] = batchId ? [Transfer, { batch_id: batchId }] : [Transfer.scope('awaitingBatch'), {}];
      const page = await readSeqPage(Listed, where, query, { oldestFirst: true });
      return withHolders(ctx, { ...page, items: await presentPayments(ctx, page.items) });
    },
  );

  ctx.http.route(
    {
      path: '/console/payment-batches',
      summary: 'Batches of payments',
      query: pageQuery.extend({
        status: z.literal('pending').optional().describe('Only those with a payment to mark'),
      }),
      response: listOf(batchSchema),
    },
    async ({ query: { status, ...page } }) => readBatches(status ? { id: await pendingBatchIds() } : {}, page),
  );

  ctx.http.route(
    { path: '/console/payment-batches/:id', summary: 'One batch of payments', response: batchSchema },
    async ({ params }) => found((await readBatches(params, { limit: 1 })).items[0], 'Batch'),
  );

  ctx.http.route(
    {
      path: '/console/payment-batches/:id/file',
      summary: 'A batch as an ABA file (AUD) or CSV (USD)',
      produces: 'text/plain',
    },
    async ({ params, actor }) => {
      const file = await downloadBatch(ctx, params.id);
      await ctx.operations.record({ actor, action: 'download-batch', subject: params.id });
      return file;
    },
  );
}
