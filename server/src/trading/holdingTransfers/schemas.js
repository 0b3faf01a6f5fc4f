import { givenParcels } from '#core/moves/parcels';
import { holdingSchema, moveSchema as askedMove } from '#core/moves/requests';
import { walletSchema as declaredWallet } from '#core/moves/wallets';
import { cash, date, decimal, id, retryId, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';

const { direction } = askedMove.shape;
const consent = { id: retryId, approval: approvalSchema };

export const newMove = askedMove.extend(consent);
export const newTransfer = askedMove.omit({ holdings: true }).extend({ ...holdingSchema.shape, ...consent });
export const newCosts = z.object({ parcels: givenParcels, approval: consent.approval });

export const newWallet = declaredWallet.extend({ approval: consent.approval });

const address = z.object({ address: z.string(), memo: z.string().nullable() });
const wallet = address.extend({ id, network: z.string(), exchange: z.string().nullable(), declaration: z.string() });
const counterparty = z.object({ name: z.string(), reference: z.string(), wallet: wallet.optional() }).nullable();

export const walletSchema = wallet
  .extend({
    account_id: id,
    label: z.string(),
    created_at: timestamp,
    usable_at: timestamp.describe('When coins can first be sent to it'),
    is_waiting: z.boolean(),
  })
  .openapi('Wallet');

export const transferSchema = z
  .object({
    id,
    move_id: id,
    account_id: id,
    direction,
    symbol: z.string(),
    name: z.string(),
    qty: decimal.describe(
      'While it is pending, this follows splits. Once it is done, it is what reached the other side.',
    ),
    requested_qty: decimal.nullable().describe('Of coins that have moved, how many were asked for'),
    network_fee: decimal.nullable().describe('The coins that sending them took, which are a disposal'),
    tx_hash: z.string().nullable(),
    counterparty,
    status: z.enum(['pending', 'done', 'failed']),
    failure_reason: z.string().nullable(),
    parcels: z
      .array(z.object({ acquired_on: date.nullable(), qty: decimal, cost_aud: cash.nullable() }))
      .describe(
        'Those that were given for a transfer in, or that left with a transfer out once it is done, at their tax cost',
      ),
    lacks_costs: z.boolean().describe('It is a transfer in, and some of its cost is still to be given'),
    value_aud: cash.nullable().describe('What the units were worth when they moved'),
    created_at: timestamp,
    ended_at: timestamp.nullable(),
  })
  .openapi('HoldingTransfer');

export const moveSchema = z
  .object({
    id,
    reference: z.string(),
    account_id: id,
    direction,
    counterparty,
    stage: z.enum(['awaiting_approval', 'checking', 'lodged', 'done', 'partly_done', 'failed']),
    holdings: z.array(transferSchema),
    send_to: address.nullable().describe('Where to send coins that are coming in, once the move is lodged'),
    approved_by: id,
    created_at: timestamp,
    lodged_at: timestamp.nullable().describe('When it went to the other firm. Until then it can be cancelled.'),
    ended_at: timestamp.nullable(),
  })
  .openapi('Move');
