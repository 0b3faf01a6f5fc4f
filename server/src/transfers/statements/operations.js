import fs from 'node:fs/promises';
import { formatMoney } from '#core/format';
import { DISMISSALS } from '#core/transfers/requests';
import { currency, z } from '../../http/schemas.js';
import { unreadableFile } from '../../imports/table/index.js';
import { findDepositAccount } from '../bankDeposits.js';
import { accountName, decision, oneOf } from '../decision.js';
import { creditMatched, decideCredit, importStatement } from './importStatement.js';
import { readStatement } from './readStatement.js';

export const statementOperations = [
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
];
