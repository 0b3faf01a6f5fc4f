import { found } from '#core/refusal';
import { listOf, pageQuery } from '../http/paging.js';
import { cash, currency, date, id, idParams, timestamp, z } from '../http/schemas.js';
import { readSeqPage } from '../http/seqPage.js';
import { findDepositAccount, importStatement } from './bankDeposits.js';
import { downloadBatch, paymentReference } from './paymentBatches.js';
import { presentTransfers } from './presentTransfers.js';
import { MAX_STATEMENT_BYTES, readStatement } from './readStatement.js';
import { bankAccountSchema, transferSchema } from './schemas.js';

const holder = {
  account_holder: z.string().nullable(),
  account_type: z.string().nullable(),
  account_state: z.string().nullable(),
};
const creditStatus = z.enum(['unmatched', 'credited', 'dismissed']);

const creditSchema = z
  .object({
    id,
    date,
    amount: cash,
    currency,
    narrative: z.string().nullable(),
    status: creditStatus,
    reason: z.string().nullable(),
    account_id: id.nullable(),
    ...holder,
  })
  .openapi('BankCredit');

const statementResult = z.object({
  currency,
  credited: z.int(),
  credited_total: cash,
  queued: z.int(),
  already_seen: z.int(),
  debits: z.int(),
});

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

export function addTransferConsoleRoutes(ctx) {
  const { Account, BankAccount, BankCredit, PaymentBatch, Transfer } = ctx.db.models;
  const route = ({ method = 'get', path, ...rest }, handle) =>
    ctx.http.route({ ...rest, method, path: `/console${path}`, access: 'reviewer' }, handle);

  /** Each row with the name that its money must be in. */
  async function withHolders({ items, ...page }) {
    const accounts = await Account.findAll({
      where: { id: items.map(item => item.account_id).filter(Boolean) },
      raw: true,
    });
    const names = await ctx.onboarding.holderNames(accounts);
    const describe = item => {
      const { type = null, state = null } = accounts.find(account => account.id === item.account_id) ?? {};
      return { ...item, account_holder: names.get(item.account_id) ?? null, account_type: type, account_state: state };
    };
    return { ...page, items: items.map(describe) };
  }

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
      method: 'post',
      path: '/bank-statements',
      summary: 'Upload a bank statement and credit its deposits',
      form: z.object({
        file: z.file().openapi({ type: 'string', format: 'binary' }),
        currency: currency.default('AUD'),
      }),
      maxBytes: MAX_STATEMENT_BYTES,
      response: statementResult,
    },
    async ({ form, actor }) => {
      const result = await importStatement(ctx, form.currency, await readStatement(await form.file.arrayBuffer()));
      await ctx.operations.record({ actor, action: 'import-statement', detail: statementResult.parse(result) });
      return result;
    },
  );

  route(
    {
      path: '/bank-credits',
      summary: 'Deposits that wait for a decision, oldest first, or decided ones, newest first',
      query: pageQuery.extend({ status: creditStatus.default('unmatched') }),
      response: listOf(creditSchema),
    },
    async ({ query: { status, ...page } }) =>
      withHolders(await readSeqPage(BankCredit, { status }, page, { oldestFirst: status === 'unmatched' })),
  );

  route(
    {
      path: '/deposit-account',
      summary: 'Whose account a deposit reference or account id names',
      query: z.object({ q: z.string().trim().max(60) }),
      response: z.object({ account_id: id, ...holder }),
    },
    async ({ query }) =>
      (await withHolders({ items: [{ account_id: (await findDepositAccount(ctx, query.q)).id }] })).items[0],
  );

  route(
    {
      path: '/bank-accounts',
      summary: 'Bank accounts that wait to be verified, oldest first, or decided ones, newest first',
      query: pageQuery.extend({ status: z.enum(['pending', 'verified', 'rejected']).default('pending') }),
      response: listOf(bankAccountSchema.extend(holder)),
    },
    async ({ query: { status, ...page } }) =>
      withHolders(await readSeqPage(BankAccount, { status }, page, { oldestFirst: status === 'pending' })),
  );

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
      return withHolders({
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
