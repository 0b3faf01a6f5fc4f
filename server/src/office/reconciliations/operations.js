import fs from 'node:fs/promises';
import path from 'node:path';
import { formatDate } from '#core/calendar/dates';
import { formatAmount } from '#core/format';
import { LINE_PURPOSES } from '#core/reconciling/bankLines';
import { BANK_PARTS } from '#core/reconciling/checks';
import { id, z } from '#platform/http';
import { unreadableFile } from '#platform/tables';
import { KINDS } from './kinds.js';
import { fileBankLine } from './reconcileBank.js';

function describeBank({ subject, date, bank }) {
  const row = (amount, label) => `${formatAmount(amount).padStart(18)}  ${label}`;
  return [
    `${subject} on ${formatDate(date)}`,
    row(bank.customer_cash, "Customers' cash"),
    ...bank.parts.map(({ part, label, amount }) => row(amount, `${BANK_PARTS[part]}: ${label}`)),
    row(bank.balance, "The bank's balance"),
  ];
}

function outcomeOf(result) {
  const { kind, subject, compared, differences, notes } = result;
  const things = kind === 'trades' ? 'orders' : subject === 'crypto_provider' ? 'coins' : 'holdings';
  const summary = result.bank
    ? describeBank(result)
    : [`${compared - differences.length} of ${compared} ${things} agree.`];
  return {
    subject: result.id,
    ok: differences.length === 0,
    message: [...summary, ...notes, ...differences].join('\n'),
  };
}

const reconcileOperation = ({ name, summary, options, commandOptions, reconcile }) => ({
  name,
  summary,
  positional: ['file'],
  paths: ['file'],
  needsExistingData: true,
  input: z.object({ file: z.string().describe('The statement'), ...options, ...commandOptions }),
  async run(ctx, { file, ...given }, { actor }) {
    const bytes = await fs.readFile(file).catch(error => {
      throw unreadableFile(`${file} could not be opened (${error.code}).`);
    });
    return outcomeOf(await reconcile(ctx, { bytes, filename: path.basename(file), actor }, given));
  },
});

const purposes = [...Object.keys(LINE_PURPOSES), 'none'];

export const reconciliationOperations = [
  ...KINDS.map(reconcileOperation),
  {
    name: 'file-bank-line',
    summary: 'Say what a line of the bank statement was for, and compare the balance again',
    positional: ['id', 'purpose'],
    input: z.object({
      id: id.describe("The line's id"),
      purpose: z.enum(purposes).describe(purposes.join(', ')),
      always: z.boolean().default(false).describe('File every line that is worded like it there too'),
    }),
    async run(ctx, input, { actor }) {
      const filing = { purpose: input.purpose === 'none' ? null : input.purpose, isUsual: input.always };
      const { difference_count: left } = await fileBankLine(ctx, input.id, filing, actor);
      return { subject: input.id, message: `Filed. Differences left: ${left}.` };
    },
  },
];
