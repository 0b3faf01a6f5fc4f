import { DECIMAL, idOf, INSTANT, INTEGER, key, serialKey, table, TEXT, uuidKey } from '#platform/db';

export const models = {
  EarlierLoss: table('earlier_losses', { account_id: key(idOf('Account')), year: key(INTEGER), amount: DECIMAL }),
  ReportLink: table('report_links', {
    id: uuidKey(),
    account_id: idOf('Account'),
    user_id: idOf('User'),
    label: TEXT,
    token_digest: TEXT,
    created_at: INSTANT,
    expires_at: INSTANT,
    revoked_at: INSTANT,
  }),
  ReportLinkUse: table('report_link_uses', {
    id: serialKey(),
    link_id: key(idOf('ReportLink')),
    at: INSTANT,
    description: TEXT,
    address: TEXT,
  }),
};
