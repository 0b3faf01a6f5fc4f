import { DECIMAL, idOf, INSTANT, INTEGER, JSONB, key, serialKey, table, UUID } from '#platform/db';

export const models = {
  ConfirmationDue: table('confirmations_due', { id: serialKey(), order_id: UUID }),
  Confirmation: table('confirmations', {
    order_id: key(idOf('Order')),
    version: key(INTEGER),
    issued_at: INSTANT,
    trade: JSONB,
    covered: DECIMAL,
  }),
};
