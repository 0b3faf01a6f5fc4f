import { BOOLEAN, DECIMAL, idOf, INSTANT, JSONB, serial, table, TEXT, UUID, uuidKey } from '#platform/db';

const shared = () => ({
  id: uuidKey(),
  seq: serial(),
  account_id: idOf('Account'),
  direction: TEXT,
  created_at: INSTANT,
  ended_at: INSTANT,
});

export const models = {
  HoldingMove: table('holding_moves', {
    ...shared(),
    counterparty: JSONB,
    approved_by: UUID,
    awaits_approval: BOOLEAN,
    lodged_at: INSTANT,
    send_to: JSONB,
  }),
  HoldingTransfer: table('holding_transfers', {
    ...shared(),
    move_id: idOf('HoldingMove'),
    symbol: TEXT,
    qty: DECIMAL,
    parcels: JSONB,
    lacks_costs: BOOLEAN,
    status: TEXT,
    failure_reason: TEXT,
    value_aud: DECIMAL,
    requested_qty: DECIMAL,
    requested_parcels: JSONB,
    network_fee: DECIMAL,
    tx_hash: TEXT,
  }),
  Wallet: table('wallets', {
    id: uuidKey(),
    seq: serial(),
    account_id: idOf('Account'),
    label: TEXT,
    network: TEXT,
    address: TEXT,
    memo: TEXT,
    exchange: TEXT,
    declaration: TEXT,
    approved_by: UUID,
    created_at: INSTANT,
    usable_at: INSTANT,
    removed_at: INSTANT,
  }),
};
