import {
  BIGINT,
  DAY,
  DECIMAL,
  idOf,
  INSTANT,
  INTEGER,
  JSONB,
  key,
  serialKey,
  table,
  TEXT,
  uuidKey,
} from '#platform/db';

const PROVENANCE = { source: TEXT, saved_at: BIGINT };

export const models = {
  TaxComponents: table('tax_components', { symbol: key(TEXT), ex_date: key(DAY), components: JSONB, ...PROVENANCE }),
  CpiQuarter: table('cpi_quarters', { quarter_end: key(DAY), cpi: DECIMAL, ...PROVENANCE }),
  EarlierLoss: table('earlier_losses', { account_id: key(idOf('Account')), year: key(INTEGER), amount: DECIMAL }),
  FundStatement: table('fund_statements', {
    account_id: key(idOf('Account')),
    symbol: key(TEXT),
    year: key(INTEGER),
    components: JSONB,
  }),
  FinalStatement: table('final_statements', {
    account_id: key(idOf('Account')),
    year: key(INTEGER),
    amounts: JSONB,
    restated_on: DAY,
  }),
  StatementCheck: table('statement_checks', { account_id: key(idOf('Account')), since: DAY, entry_id: BIGINT }),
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
