import { formatSydneyTime } from '#core/calendar/dates';
import { BANK_ACCOUNT_REJECTIONS } from '#core/transfers/requests';
import { z } from '#platform/http';
import { reviewBankAccount } from './bankAccounts.js';
import { findDepositAccount } from './bankDeposits.js';
import { amountOf } from './bookedTransfer.js';
import { accountName, decision, oneOf } from './decision.js';
import { reverseDeposit } from './reverseDeposit.js';

export const transferOperations = [
  decision({
    name: 'reverse-deposit',
    summary: 'Take back a deposit that was credited in error, recalled or charged back',
    thing: 'deposit',
    act: (ctx, input) =>
      reverseDeposit(ctx, input.id).then(owed => (owed ? `Reversed. The account owes ${owed}.` : 'Reversed.')),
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
];
