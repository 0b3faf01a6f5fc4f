import { z } from 'zod';
import { approvalSubject } from '../approvalSubject.js';
import { isCoin } from '../crypto/strategyLimit.js';
import { formatQty } from '../format.js';
import { marketOf, tickerOf } from '../instruments/symbols.js';
import { dec } from '../money.js';
import { Refusal } from '../refusal.js';
import { givenParcels, units } from './parcels.js';

export const MOST_HOLDINGS = 100;
export const MOVABLE_CLASSES = ['share', 'etf'];

export const line = (message, longest) =>
  z
    .string(message)
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .min(1, message)
    .max(longest, `Use at most ${longest} characters`);

const counterpartySchema = z.object({
  name: line('Enter the name of the broker or share registry', 100),
  reference: line('Enter your holder or account number there', 40).describe('The HIN, SRN or account number there'),
});

export const holdingSchema = z.object({
  symbol: z.string('Choose a share or ETF').trim().toUpperCase().min(1, 'Choose a share or ETF').max(32),
  qty: units,
  parcels: givenParcels.nullish().describe('Only for a transfer in. Left out, the cost is unknown until it is given.'),
});

export const moveSchema = z.object({
  direction: z.enum(['in', 'out']),
  counterparty: counterpartySchema.optional().describe('Needed for shares and ETFs'),
  wallet_id: z.uuid('Choose an address').optional().describe('Needed for a coin, which moves by itself'),
  holdings: z
    .array(holdingSchema)
    .min(1, 'Add a holding')
    .max(MOST_HOLDINGS, `Move at most ${MOST_HOLDINGS} holdings at a time`)
    .refine(
      holdings => new Set(holdings.map(({ symbol }) => symbol)).size === holdings.length,
      'List each holding once',
    ),
});

export const moveApproval = (accountId, move) => approvalSubject('holding_move', { account_id: accountId, ...move });
export const costsApproval = (transferId, parcels) => approvalSubject('holding_costs', { id: transferId, parcels });

export function checkMovable(instrument, qty) {
  if (isCoin(instrument))
    throw new Refusal('invalid_request', `${instrument.symbol} is not a share or ETF. A coin needs a wallet.`);
  if (!MOVABLE_CLASSES.includes(instrument.class))
    throw new Refusal('invalid_request', `${instrument.symbol} is not a share or ETF, so it cannot be moved this way`);
  if (!dec(qty).mod(1).eq(0))
    throw new Refusal('invalid_request', `${instrument.symbol} moves in whole units. A fraction has to be sold.`, {
      field: 'qty',
    });
}

export const isOfCoins = ({ symbol }) => marketOf(symbol) === 'CRYPTO';
export const nameOf = holding => (isOfCoins(holding) ? tickerOf(holding.symbol) : holding.symbol);
export const unitsOf = holding => `${formatQty(holding.qty)} ${nameOf(holding)}`;
export const describeHoldings = holdings =>
  holdings.length === 1 ? unitsOf(holdings[0]) : `${holdings.length} holdings`;

/** Where a move stands. Once no holding is pending, it is `done`, `failed` or `partly_done`. */
export function stageOf({ awaits_approval: awaitsApproval, lodged_at: lodgedAt, holdings }) {
  const has = status => holdings.some(holding => holding.status === status);
  if (!has('pending')) return has('done') && has('failed') ? 'partly_done' : holdings[0].status;
  if (awaitsApproval) return 'awaiting_approval';
  return lodgedAt ? 'lodged' : 'checking';
}

export const moveReference = move => `MOVE-${move.id.slice(0, 8).toUpperCase()}`;
export const parcelFileName = move => `brolga-parcels-${moveReference(move)}.csv`;
export const formFileName = move => `brolga-transfer-${moveReference(move)}.pdf`;
