import { cash, currency, date, id, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { findDepositAccount } from '../bankDeposits.js';
import { holder, withHolders } from '../withHolders.js';
import { importStatementFile } from './importStatement.js';

const MAX_STATEMENT_BYTES = 20 * 1024 ** 2;
const creditStatus = z.enum(['unmatched', 'credited', 'reversed', 'dismissed']);

const creditSchema = z
  .object({
    id,
    date,
    amount: cash,
    currency,
    is_debit: z.boolean().describe('Money out, which may have taken a deposit back'),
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
  reversals: z.int().describe('How many of those queued are debits'),
  already_seen: z.int(),
  debits: z.int().describe('Other debits, which are not booked'),
  notes: z.array(z.string()),
});

export function addStatementRoutes(ctx) {
  const { BankCredit } = ctx.db.models;

  ctx.http.route(
    {
      method: 'post',
      path: '/console/bank-statements',
      summary: 'Upload a bank statement and credit its deposits',
      form: z.object({
        file: z.file().openapi({ type: 'string', format: 'binary' }),
        currency: currency.default('AUD'),
      }),
      maxBytes: MAX_STATEMENT_BYTES,
      response: statementResult,
    },
    async ({ form, actor }) => {
      const result = await importStatementFile(ctx, form.currency, await form.file.arrayBuffer());
      await ctx.operations.record({ actor, action: 'import-statement', detail: statementResult.parse(result) });
      return result;
    },
  );

  ctx.http.route(
    {
      path: '/console/bank-credits',
      summary: 'Deposits and reversals that wait for a decision, oldest first, or decided ones, newest first',
      query: pageQuery.extend({ status: creditStatus.default('unmatched') }),
      response: listOf(creditSchema),
    },
    async ({ query: { status, ...page } }) =>
      withHolders(ctx, await readSeqPage(BankCredit, { status }, page, { oldestFirst: status === 'unmatched' })),
  );

  ctx.http.route(
    {
      path: '/console/deposit-account',
      summary: 'Whose account a deposit reference or account id names',
      query: z.object({ q: z.string().trim().max(60) }),
      response: z.object({ account_id: id, ...holder }),
    },
    async ({ query }) =>
      (await withHolders(ctx, { items: [{ account_id: (await findDepositAccount(ctx, query.q)).id }] })).items[0],
  );
}
