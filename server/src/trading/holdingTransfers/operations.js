import { unitsOrNone } from '#core/moves/parcels';
import { unitsOf } from '#core/moves/requests';
import { describeAddress } from '#core/moves/wallets';
import { PRICE_PLACES, QTY_PLACES } from '#core/money';
import { positiveDecimal, z } from '#platform/http';
import { decision } from '#money/transfers';
import { forOperators } from './consoleRoutes.js';
import { reopenTransfer } from './reopenTransfer.js';
import { completeTransfer, lodgeMove, rejectTransfer } from './settleMove.js';

const MOST_LISTED = 200;

const transactionId = z
  .string()
  .trim()
  .regex(/^[\w.@+/=-]{16,128}$/, "Give the transaction's id alone, as the provider shows it");
const reason = z.string().trim().min(1).max(300).describe('The customer reads this');
const placeOf = ({ reference, wallet }) => (wallet ? describeAddress(wallet) : reference);

const linesOf = ({ id, direction, counterparty: other, holder, stage, holdings }) => [
  `${id}  ${holder.name}, ${direction === 'in' ? 'in from' : 'out to'} ${other.name} (${placeOf(other)}): ${stage}`,
  ...holdings.map(transfer => `  ${transfer.id}  ${unitsOf(transfer)}: ${transfer.status}`),
];

export const moveOperations = [
  {
    name: 'moves',
    summary: 'List the moves of holdings that are under way, each with its transfers',
    readOnly: true,
    input: z.object({}),
    async run(ctx) {
      const where = { ended_at: null, awaits_approval: false };
      const moves = await ctx.db.models.HoldingMove.findAll({ where, order: ['seq'], limit: MOST_LISTED, raw: true });
      return { message: (await forOperators(ctx, moves)).flatMap(linesOf).join('\n') || 'No moves are under way.' };
    },
  },
  decision({
    name: 'lodge-move',
    summary: "Confirm that both sides of a move are in the holder's name, and that it is going to the other firm",
    thing: 'move',
    fields: {
      address: z.string().trim().max(128).optional().describe("For coins coming in: the provider's deposit address"),
      memo: z.string().trim().min(1).max(256).optional().describe('Its memo or destination tag'),
    },
    act: (ctx, input) => lodgeMove(ctx, input).then(() => 'Lodged. Download its form from the console.'),
  }),
  decision({
    name: 'complete-holding-transfer',
    summary: 'Book a holding that has arrived from, or left for, another firm',
    thing: 'holding transfer',
    fields: {
      price: positiveDecimal(PRICE_PLACES).optional().describe("Today's price, if Brolga has none"),
      tx: transactionId.optional().describe("For coins: the transaction's id on its network"),
      qty: positiveDecimal(QTY_PLACES).optional().describe('For coins coming in: how many arrived'),
      fee: unitsOrNone.optional().describe('For coins going out: how many of them the network took'),
    },
    async act(ctx, input) {
      const done = await completeTransfer(ctx, input);
      return `Booked ${unitsOf(done)} ${done.direction}.`;
    },
  }),
  decision({
    name: 'reject-holding-transfer',
    summary: 'Refuse the transfer of one holding, and tell the customer why',
    thing: 'holding transfer',
    fields: { reason },
    act: (ctx, input) => rejectTransfer(ctx, input).then(() => 'Refused. The customer has been told.'),
  }),
  decision({
    name: 'reopen-holding-transfer',
    summary: 'Undo a transfer that was completed in error, and leave it pending',
    thing: 'holding transfer',
    fields: { reason },
    act: async (ctx, input) => `The transfer of ${unitsOf(await reopenTransfer(ctx, input))} is pending again.`,
  }),
];
