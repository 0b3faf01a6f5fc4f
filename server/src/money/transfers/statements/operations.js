import fs from 'node:fs/promises';
import { formatMoney } from '#core/format';
import { DISMISSALS } from '#core/transfers/requests';
import { currency, id, z } from '#platform/http';
import { unreadableFile } from '#platform/tables';
import { findDepositAccount } from '../bankDeposits.js';
import { amountOf } from '../bookedTransfer.js';
import { accountName, decision, oneOf } from '../decision.js';
import { bookReversal } from './bookReversal.js';
import { creditMatched, decideLine, importStatementFile } from './importStatement.js';

const unrelated = z.boolean().optional().describe("The line only looks like one of the account's direct debits");

export const statementOperations = [
  {
    name: 'import-statement',
    summary: "Credit the deposits in the operator's bank statement",
    positional: ['file'],
    paths: ['file'],
    input: z.object({
      file: z.string().describe('The statement, as CSV, XLSX or OFX'),
      currency: currency.default('AUD').describe("The bank account's currency: AUD (the default) or USD"),
    }),
    async run(ctx, input) {
      const bytes = await fs.readFile(input.file).catch(error => {
        throw unreadableFile(`${input.file} cannot be read (${error.code}).`);
      });
      const result = await importStatementFile(ctx, input.currency, bytes);
      const total = formatMoney(result.credited_total, input.currency);
      const reversals = result.reversals > 0 ? ` (reversals: ${result.reversals})` : '';
      const counts = `Credited ${result.credited} (${total}). Queued for a decision: ${result.queued}${reversals}. Seen before: ${result.already_seen}. Debits ignored: ${result.debits}.`;
      return { message: [counts, ...result.notes].join('\n') };
    },
  },
  {
    name: 'queued-deposits',
    summary: 'List the oldest bank deposits and reversals that wait for a decision',
    readOnly: true,
    input: z.object({}),
    async run({ db }) {
      const rows = await db.models.BankCredit.findAll({ where: { status: 'unmatched' }, order: ['seq'], limit: 200 });
      const lines = rows.map(row => [row.id, row.date, amountOf(row), row.reason, row.narrative].join('  '));
      return { message: lines.join('\n') || 'Nothing waits for a decision.' };
    },
  },
  {
    name: 'book-reversal',
    summary: 'Take back the deposit that a queued debit reversed, even if that leaves a debt',
    positional: ['id'],
    input: z.object({
      id: id.describe("The reversal's id"),
      account: accountName.optional().describe('A deposit reference or account id, where the line has none'),
      unrelated,
    }),
    async run(ctx, input, { actor }) {
      const message = (await bookReversal(ctx, input, actor))
        ? "Reversed, and taken from the account's cash."
        : 'Booked. No cash moved, since that deposit was not credited or was already reversed.';
      return { subject: input.id, message };
    },
  },
  decision({
    name: 'assign-deposit',
    summary: 'Credit a queued bank deposit to an account',
    thing: 'deposit',
    fields: { account: accountName, unrelated },
    async act(ctx, input) {
      const account = await findDepositAccount(ctx, input.account);
      const line = await ctx.db.models.BankCredit.findByPk(input.id, { raw: true });
      if (line && !input.unrelated) await ctx.hooks.beforeBookingLine(line, account);
      await decideLine(
        ctx,
        { id: input.id, is_debit: false },
        { status: 'matched', account_id: account.id, user_id: account.user_id },
      );
      await creditMatched(ctx);
      return 'Credited.';
    },
  }),
  decision({
    name: 'dismiss-deposit',
    summary: 'Take a queued deposit or reversal out of the queue without booking it',
    thing: 'deposit',
    fields: { reason: oneOf(DISMISSALS) },
    act: (ctx, input) =>
      decideLine(ctx, { id: input.id }, { status: 'dismissed', reason: input.reason }).then(() => 'Dismissed.'),
  }),
];
