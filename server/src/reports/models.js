import { DECIMAL, INSTANT, INTEGER, key, serialKey, TEXT, UUID, uuidKey } from '../db/columns.js';

export function defineReportModels(db) {
  db.define('EarlierLoss', 'earlier_losses', { account_id: key(UUID), year: key(INTEGER), amount: DECIMAL });

  db.define('ReportLink', 'report_links', {
    id: uuidKey(),
    account_id: UUID,
    user_id: UUID,
    label: TEXT,
    token_digest: TEXT,
    created_at: INSTANT,
    expires_at: INSTANT,
    revoked_at: INSTANT,
  });

  db.define('ReportLinkUse', 'report_link_uses', {
    id: serialKey(),
    link_id: UUID,
    at: INSTANT,
    description: TEXT,
    address: TEXT,
  });
}
