import { FILL_FIGURES } from '#core/orders/fills';
import {
  BOOLEAN,
  DAY,
  DECIMAL,
  INSTANT,
  INTEGER,
  JSONB,
  serial,
  serialKey,
  TEXT,
  UUID,
  uuidKey,
  withDefault,
} from '../db/columns.js';

const charged = () => Object.fromEntries(FILL_FIGURES.map(figure => [figure, withDefault(DECIMAL, '0')]));

export function defineOrderModels(db) {
  db.define('OrderDraft', 'order_drafts', {
    id: uuidKey(),
    user_id: UUID,
    terms: JSONB,
    is_withdrawn: withDefault(BOOLEAN, false),
  });

  db.define('Order', 'orders', {
    id: uuidKey(),
    seq: serial(),
    account_id: UUID,
    user_id: UUID,
    symbol: TEXT,
    side: TEXT,
    type: TEXT,
    qty: DECIMAL,
    notional: DECIMAL,
    limit_price: DECIMAL,
    tif: TEXT,
    status: TEXT,
    source: withDefault(TEXT, 'manual'),
    source_id: UUID,
    pay_currency: TEXT,
    protection_price: DECIMAL,
    estimate: JSONB,
    max_total: DECIMAL,
    target_total: DECIMAL,
    fingerprint: TEXT,
    held: withDefault(DECIMAL, '0'),
    filled_qty: withDefault(DECIMAL, '0'),
    avg_price: DECIMAL,
    ...charged(),
    venue: TEXT,
    venue_amount: DECIMAL,
    venue_ending: JSONB,
    parked_reports: JSONB,
    is_deferred: withDefault(BOOLEAN, false),
    replaces_id: UUID,
    replaced_by_id: UUID,
    awaits_original: withDefault(BOOLEAN, false),
    cancel_cause: TEXT,
    is_cancel_refused: withDefault(BOOLEAN, false),
    reject_reason: TEXT,
    end_reason: TEXT,
    created_at: INSTANT,
    submitted_at: INSTANT,
    release_at: INSTANT,
    expires_at: INSTANT,
    send_at: INSTANT,
    sent_at: INSTANT,
    unanswered_since: INSTANT,
    cancel_requested_at: INSTANT,
    ended_at: INSTANT,
    revision: withDefault(INTEGER, 0),
  });

  db.define('Fill', 'fills', {
    id: uuidKey(),
    order_id: UUID,
    number: INTEGER,
    reports: JSONB,
    is_busted: withDefault(BOOLEAN, false),
    qty: DECIMAL,
    first_qty: DECIMAL,
    price: DECIMAL,
    venue_price: DECIMAL,
    fx_rate: DECIMAL,
    ...charged(),
    total_aud: DECIMAL,
    ts: INSTANT,
    settles_on: DAY,
  });

  db.define('OrderEvent', 'order_events', { id: serialKey(), order_id: UUID, kind: TEXT, message: TEXT, at: INSTANT });
}
