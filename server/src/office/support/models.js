import { DECIMAL, idOf, INSTANT, key, serial, table, TEXT, UUID, uuidKey } from '#platform/db';

export const models = {
  SupportCase: table('support_cases', {
    id: uuidKey(),
    seq: serial(),
    asker_id: idOf('User'),
    account_id: idOf('Account'),
    about: TEXT,
    about_id: UUID,
    title: TEXT,
    status: TEXT,
    created_at: INSTANT,
    status_since: INSTANT,
  }),
  SupportMessage: table('support_messages', {
    id: uuidKey(),
    seq: serial(),
    case_id: key(idOf('SupportCase')),
    reviewer: TEXT,
    message: TEXT,
    at: INSTANT,
  }),
  GoodwillCredit: table('goodwill_credits', {
    id: uuidKey(),
    seq: serial(),
    account_id: idOf('Account'),
    currency: TEXT,
    amount: DECIMAL,
    reason: TEXT,
    status: TEXT,
    proposed_by: TEXT,
    proposed_at: INSTANT,
    decided_by: TEXT,
    decided_at: INSTANT,
  }),
};
