import fs from 'node:fs/promises';
import { formatSydneyTime } from '#core/calendar/dates';
import { formatMoney } from '#core/format';
import { found, Refusal } from '#core/refusal';
import { BANK_ACCOUNT_REJECTIONS, DISMISSALS, PAYMENT_FAILURES } from '#core/transfers/requests';
import { currency, id, z } from '../http/schemas.js';
import { unreadableFile } from '../imports/table/index.js';
import { reviewBankAccount } from './bankAccounts.js';
import { creditMatched, decideCredit, findDepositAccount, importStatement, reverseDeposit } from './bankDeposits.js';
import { amountOf, transferCommand } from './bookedTransfer.js';
import { makeBatch } from './paymentBatches.js';
import { readStatement } from './readStatement.js';
import { markFailed, markPaid } from './withdraw.js';

const accountName = z.string().trim().max(60).describe("The account's deposit reference or id");
const oneOf = reasons => z.enum(Object.keys(reasons)).describe(`One of: ${Object.keys(reasons).join(', ')}`);

/** An operation on one `thing`, named by its id. `act` gives the message. */
const decision = ({ name, summary, thing, fields, act }) => ({
  name,
  summary,
  positional: ['id'],
  input: z.object({ id: id.describe(`The ${thing}'s id`), ...fields }),
  run: async (ctx, input) => ({ subject: input.id, message: await act(ctx, input) }),
});

async function markWithdrawal(ctx, transferId, mark) {
  const seen = await ctx.db.models.Transfer.findOne({ where: { id: transferId, kind: 'withdraw' }, raw: true });
  const isChanged = await ctx.books.run(transferCommand(found(seen, 'Withdrawal'), mark));
  if (!isChanged) throw new Refusal('already_decided', 'This payment has already been marked');
}

export const transferOperations = [
  {
    name: 'import-statement',
    summary: "Credit the deposits in the operator's bank statement",
    positional: ['file'],
    paths: ['file'],
    input: z.object({
      file: z.string().describe('The statement, as CSV or XLSX'),
      currency: currency.default('AUD').describe("The bank account's currency: AUD (the default) or USD"),
    }),
    async run(ctx, input) {
      const bytes = await fs.readFile(input.file).catch(error => {
        throw unreadableFile(`${input.file} cannot be read (${error.code}).`);
      });
      const result = await importStatement(ctx, input.currency, await readStatement(bytes));
      const total = formatMoney(result.credited_total, input.currency);
      return {
        message: `Credited ${result.credited} (${total}). Queued for a decision: ${result.queued}. Seen before: ${result.already_seen}. Debits ignored: ${result.debits}.`,
      };
    },
  },
  decision({
    name: 'reverse-deposit',
    summary: 'Take back a deposit that was credited in error, recalled or charged back',
    thing: 'deposit',
    act: (ctx, input) => reverseDeposit(ctx, input.id).then(() => 'Reversed.'),
  }),
  {
    name: 'deposits',
    summary: "List an account's latest deposits, with their ids",
    readOnly: true,
    positional: ['account'],
    input: z.object({ account: accountName }),
    async run(ctx, input) {
      const where = { account_id: (await findDepositAccount(ctx, input.account)).id, kind: 'deposit' };
      const rows = await ctx.db.models.Transfer.findAll({ where, order: [['seq', 'DESC']], limit: 50, raw: true });
      const lines = rows.map(row =>
        [row.id, formatSydneyTime(row.created_at), amountOf(row), row.method, row.status].join('  '),
      );
      return { message: lines.join('\n') || 'No deposits.' };
    },
  },
  decision({
    name: 'assign-deposit',
    summary: 'Credit a queued bank deposit to an account',
    thing: 'deposit',
    fields: { account: accountName },
    async act(ctx, input) {
      const account = await findDepositAccount(ctx, input.account);
      await decideCredit(ctx, input.id, { status: 'matched', account_id: account.id, user_id: account.user_id });
      await creditMatched(ctx);
      return 'Credited.';
    },
  }),
  decision({
    name: 'dismiss-deposit',
    summary: 'Take a queued bank deposit out of the queue without crediting it',
    thing: 'deposit',
    fields: { reason: oneOf(DISMISSALS) },
    act: (ctx, input) =>
      decideCredit(ctx, input.id, { status: 'dismissed', reason: input.reason }).then(() => 'Dismissed.'),
  }),
  decision({
    name: 'verify-bank-account',
    summary: "Confirm that a bank account is in the account holder's name",
    thing: 'bank account',
    act: (ctx, input) => reviewBankAccount(ctx, input.id).then(() => 'Verified.'),
  }),
  decision({
    name: 'reject-bank-account',
    summary: 'Refuse a bank account, and tell the customer why',
    thing: 'bank account',
    fields: { reason: oneOf(BANK_ACCOUNT_REJECTIONS) },
    act: (ctx, input) => reviewBankAccount(ctx, input.id, input.reason).then(() => 'Rejected.'),
  }),
  {
    name: 'batch-payments',
    summary: 'Put the waiting withdrawals of one currency into a batch for the bank',
    positional: ['currency'],
    input: z.object({ currency: currency.describe('AUD or USD') }),
    async run(ctx, input, { actor }) {
      const batch = await makeBatch(ctx, input.currency, actor);
      const total = formatMoney(batch.total, batch.currency);
      return {
        subject: batch.id,
        message: `Batch ${batch.seq} (${batch.id}) pays ${total}. Download it from the console.`,
      };
    },
  },
  decision({
    name: 'complete-batch',
    summary: "Mark all of a batch's pending payments done",
    thing: 'batch',
    async act(ctx, input) {
      const payments = await ctx.db.models.Transfer.findAll({ where: { batch_id: input.id }, raw: true });
      found(payments.length, 'Batch');
      const marked = await ctx.books.runTogether(
        payments.map(seen => transferCommand(seen, (book, transfer) => markPaid(ctx, book, transfer))),
      );
      return `Marked done: ${marked.filter(Boolean).length}.`;
    },
  }),
  decision({
    name: 'complete-payment',
    summary: 'Mark one withdrawal done',
    thing: 'withdrawal',
    act: (ctx, input) =>
      markWithdrawal(ctx, input.id, (book, transfer) => markPaid(ctx, book, transfer)).then(() => 'Marked done.'),
  }),
  decision({
    name: 'fail-payment',
    summary: 'Mark one withdrawal failed, and return its money',
    thing: 'withdrawal',
    fields: { reason: oneOf(PAYMENT_FAILURES) },
    async act(ctx, input) {
      await markWithdrawal(ctx, input.id, (book, transfer) =>
        markFailed(ctx, book, transfer, PAYMENT_FAILURES[input.reason]),
      );
      return 'Marked failed. The money is back in the account.';
    },
  }),
];
