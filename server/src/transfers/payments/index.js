import { DAY, DECIMAL, INSTANT, INTEGER, key, serial, TEXT, UUID, uuidKey } from '../../db/columns.js';
import { paymentOperations } from './operations.js';
import { addPaymentRoutes } from './routes.js';

function setup(ctx) {
  const { db } = ctx;
  db.define('PaymentBatch', 'payment_batches', {
    id: uuidKey(),
    seq: serial(),
    currency: TEXT,
    count: INTEGER,
    total: DECIMAL,
    pay_date: DAY,
    created_by: TEXT,
    created_at: INSTANT,
    downloaded_at: INSTANT,
  });
  db.define('WithheldPayment', 'withheld_payments', { transfer_id: key(UUID) });

  addPaymentRoutes(ctx);
  return {};
}

/** Withdrawals on their way out through the operator's bank. */
export const paymentsArea = { name: 'payments', operations: paymentOperations, setup };
