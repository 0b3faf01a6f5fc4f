import { formatMoney, formatPrice, formatQty } from '#core/format';
import { z } from '#platform/http';
import { awaitingConfirmation, findUnconfirmed, planImportedDividend } from './importedDividends.js';
import { previewAction } from './previewAction.js';
import { recordAction } from './recordAction.js';

const describePayment = ({ amount, holders, qty, total, currency }) =>
  `${formatPrice(amount)} a unit pays ${formatMoney(total, currency)}, before tax, to ${formatQty(holders)} ${holders === 1 ? 'holder' : 'holders'} of ${formatQty(qty)} units.`;

function describeWaiting({ symbol, ex_date, is_special, confirmed, reversal_reason, ...payment }) {
  const line = `${symbol} ${ex_date}${is_special ? ' --special' : ''}: ${describePayment(payment)}`;
  if (confirmed) return `${line} It is recorded on other terms, as ${confirmed.action_id}.`;
  return reversal_reason ? `${line} It was paid before, and reversed: ${reversal_reason}` : line;
}

/** `dividendInput` is what the dividend operation takes. */
export const importedDividendOperations = dividendInput => [
  {
    name: 'dividends',
    summary: "List the imported dividends on customers' units that wait to be confirmed",
    readOnly: true,
    input: z.object({}),
    run: async ctx => ({
      message: (await awaitingConfirmation(ctx)).map(describeWaiting).join('\n') || 'No dividend is waiting.',
    }),
  },
  {
    name: 'confirm-dividend',
    summary: "Pay an imported dividend or distribution, on the file's terms unless others are given",
    positional: ['symbol', 'ex_date'],
    input: dividendInput.extend({
      amount: dividendInput.shape.amount.optional().describe('Refuse unless this is the imported amount'),
      pay_date: dividendInput.shape.pay_date.describe("The day it is paid (default: the file's)"),
      confirm: z.boolean().optional().describe('Pay it even if it is over 20% of the price, or was reversed before'),
      dry_run: z.boolean().optional().describe('Show its holders and total, and change nothing'),
    }),
    preview: async (ctx, input) => previewAction(ctx, await planImportedDividend(ctx, input)),
    async run(ctx, { dry_run, ...input }) {
      const planned = await planImportedDividend(ctx, input);
      const preview = describePayment({ amount: planned.terms.amount, ...(await previewAction(ctx, planned)) });
      const result = dry_run
        ? { message: 'Dry run: nothing was changed.' }
        : await recordAction(ctx, planned, () => findUnconfirmed(ctx, input));
      const logged = { ...input, dry_run, amount: planned.terms.amount };
      return { ...result, logged, message: `${preview}\n${result.message}` };
    },
  },
];
