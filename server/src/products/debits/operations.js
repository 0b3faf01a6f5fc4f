import fs from 'node:fs/promises';
import { debitReferenceIn } from '#core/debits/narratives';
import { DISHONOURS } from '#core/debits/terms';
import { hundredths } from '#core/hundredths';
import { found, Refusal } from '#core/refusal';
import { z } from '#platform/http';
import { accountName, decision, oneOf } from '#money/transfers';
import { makeBatch, writeBatchFile } from './batches.js';
import { inAud } from './notices.js';
import { findDebit, markBatchPaid, markDishonoured, markPaid, recordLostDebit, requeue } from './outcomes.js';
import { cancelRequest } from './requests.js';
import { reviewAll } from './review.js';
import { debitStatus, OPEN } from './schemas.js';
import { withFigures } from './sql.js';

const MOST_LISTED = 500;

/** The file is opened first, so that debits are never marked as sent with nowhere to write them. */
async function saveBatchFile(ctx, batchId, path) {
  const file = await fs.open(path, 'wx', 0o600).catch(error => {
    throw new Refusal('invalid_request', `${path} cannot be made (${error.code}). Choose a new name.`);
  });
  try {
    await file.writeFile((await writeBatchFile(ctx, batchId)).text);
  } catch (error) {
    await fs.rm(path);
    throw error;
  } finally {
    await file.close();
  }
}

export const debitOperations = [
  {
    name: 'list-debits',
    summary: 'List the newest direct debits that are not yet marked, or those with one status',
    readOnly: true,
    input: z.object({ status: debitStatus.optional() }),
    async run(ctx, { status = OPEN }) {
      await reviewAll(ctx);
      const newest = { order: [['seq', 'DESC']], limit: MOST_LISTED };
      const debits = await ctx.db.models.DirectDebit.findAll({ where: { status }, ...newest });
      const lines = debits.map(each =>
        [each.id, each.date, each.reference, inAud(each.amount), each.status].join('  '),
      );
      return { message: lines.join('\n') || 'There are no such debits.' };
    },
  },
  {
    name: 'batch-debits',
    summary: 'Put the direct debits that are due into a batch for the bank',
    input: z.object({}),
    async run(ctx, input, { actor }) {
      const [batch] = await withFigures(ctx.db, [await makeBatch(ctx, actor)]);
      const message = `Debit batch ${batch.seq} (${batch.id}) draws ${inAud(batch.total)}. Download it from the console, or with save-debits.`;
      return { subject: batch.id, message };
    },
  },
  {
    ...decision({
      name: 'save-debits',
      summary: 'Write a batch of direct debits to a new ABA file',
      thing: 'batch',
      fields: { file: z.string().describe('The file to write, such as debits.aba') },
      act: (ctx, input) => saveBatchFile(ctx, input.id, input.file).then(() => `Saved ${input.file}.`),
    }),
    positional: ['id', 'file'],
    paths: ['file'],
  },
  decision({
    name: 'complete-debit-batch',
    summary: "Mark a batch's direct debits paid, and credit them",
    thing: 'batch',
    act: async (ctx, input) => `Marked paid: ${await markBatchPaid(ctx, input.id)}.`,
  }),
  decision({
    name: 'complete-debit',
    summary: 'Mark one direct debit paid, and credit it',
    thing: 'debit',
    act: async (ctx, input) => markPaid(ctx, await findDebit(ctx, input.id)).then(() => 'Marked paid.'),
  }),
  decision({
    name: 'dishonour-debit',
    summary: 'Mark one direct debit dishonoured, and take back its money even if that leaves a debt',
    thing: 'debit',
    fields: { reason: oneOf(DISHONOURS) },
    async act(ctx, input) {
      const owed = await markDishonoured(ctx, await findDebit(ctx, input.id), input.reason);
      return owed ? `Marked dishonoured. The account owes ${owed}, and is restricted.` : 'Marked dishonoured.';
    },
  }),
  decision({
    name: 'requeue-debit',
    summary: 'Say that the bank never drew a withheld direct debit',
    thing: 'debit',
    act: async (ctx, input) =>
      (await requeue(ctx, await findDebit(ctx, input.id)))
        ? 'It waits for another batch.'
        : 'Its run has passed or was called off, so it is not drawn.',
  }),
  decision({
    name: 'cancel-debit-request',
    summary: "End a plan's direct debit request, when its customer or their bank asks",
    thing: 'plan',
    async act(ctx, input) {
      const plan = await ctx.db.models.Plan.findByPk(input.id, { include: 'account', raw: true, nest: true });
      found(plan && (await cancelRequest(ctx, plan)), 'Debit request');
      return 'Cancelled. The customer is told.';
    },
  }),
  {
    name: 'record-debit',
    summary: 'After a restore, credit a paid direct debit whose request was approved since the backup',
    positional: ['account', 'amount'],
    input: z.object({
      account: accountName,
      amount: hundredths('Enter an amount').describe('What the bank drew'),
      reference: z
        .string()
        .refine(debitReferenceIn, 'must be BRDD and fourteen digits')
        .describe("The reference in the bank's file"),
    }),
    async run(ctx, { account, amount, reference }) {
      const payee = await ctx.transfers.findDepositAccount(account);
      const debit = await recordLostDebit(ctx, payee, { amount, reference: debitReferenceIn(reference) });
      return { subject: debit.id, message: "Recorded, and added to the account's cash." };
    },
  },
];
