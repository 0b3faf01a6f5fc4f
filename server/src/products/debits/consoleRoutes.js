import { download, id, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { findBatch, writeBatchFile } from './batches.js';
import { batchSchema, consoleDebitSchema, debitStatus, OPEN } from './schemas.js';
import { withFigures } from './sql.js';

export function addDebitConsoleRoutes(ctx) {
  const { BankAccount, DebitBatch, DebitRequest, DirectDebit } = ctx.db.models;

  async function present(debits) {
    const named = (Model, column) => Model.findAll({ where: { id: debits.map(debit => debit[column]) }, raw: true });
    const [banks, requests] = [await named(BankAccount, 'bank_account_id'), await named(DebitRequest, 'request_id')];
    return debits.map(debit => ({
      ...debit,
      bank_account: banks.find(bank => bank.id === debit.bank_account_id && bank.number) ?? null,
      request: requests.find(request => request.id === debit.request_id) ?? null,
    }));
  }

  ctx.http.route(
    {
      path: '/console/debits',
      summary: 'Direct debits that are not yet marked or in one batch, oldest first, or with one status, newest first',
      query: pageQuery.extend({
        status: z.enum(['open', ...debitStatus.options]).default('open'),
        batch_id: id.optional(),
      }),
      response: listOf(consoleDebitSchema),
    },
    async ({ query: { status, batch_id: batchId, ...query } }) => {
      const where = batchId ? { batch_id: batchId } : { status: status === 'open' ? OPEN : status };
      const page = await readSeqPage(DirectDebit, where, query, { oldestFirst: status === 'open' });
      return ctx.transfers.withHolders({ ...page, items: await present(page.items) });
    },
  );

  ctx.http.route(
    {
      path: '/console/debit-batches',
      summary: 'Batches of direct debits',
      query: pageQuery,
      response: listOf(batchSchema),
    },
    async ({ query }) => {
      const page = await readSeqPage(DebitBatch, {}, query);
      return { ...page, items: await withFigures(ctx.db, page.items) };
    },
  );

  ctx.http.route(
    { path: '/console/debit-batches/:id', summary: 'One batch of direct debits', response: batchSchema },
    async ({ params }) => (await withFigures(ctx.db, [await findBatch(ctx, params.id)]))[0],
  );

  ctx.http.route(
    {
      path: '/console/debit-batches/:id/file',
      summary: 'A batch of direct debits as an ABA file',
      produces: 'text/plain',
    },
    async ({ params, actor }) => {
      const { text, filename } = await writeBatchFile(ctx, params.id);
      await ctx.operations.record({ actor, action: 'download-debits', subject: params.id });
      return download(text, { type: 'text/plain; charset=us-ascii', filename });
    },
  );
}
