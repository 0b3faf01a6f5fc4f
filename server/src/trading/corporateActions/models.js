import { Op } from 'sequelize';
import { BOOLEAN, DAY, DECIMAL, idOf, INSTANT, JSONB, serial, table, TEXT, uuidKey, withDefault } from '#platform/db';

export const INCOME_KINDS = ['dividend', 'distribution'];

const ACTION_COLUMNS = {
  id: uuidKey(),
  seq: serial(),
  kind: TEXT,
  symbol: TEXT,
  date: DAY,
  terms: JSONB,
  due_at: INSTANT,
  applied_at: INSTANT,
  is_special: withDefault(BOOLEAN, false),
  reversal_reason: TEXT,
  reversed_at: INSTANT,
  announced_at: INSTANT,
};

const ACTION_SCOPES = {
  pending: { where: { applied_at: null } },
  dueBy: now => ({ where: { due_at: { [Op.lte]: now } }, order: ['symbol', 'due_at', 'seq'] }),
  standing: { where: { applied_at: { [Op.ne]: null }, reversed_at: null } },
  unannouncedAt: now => ({ where: { kind: INCOME_KINDS, announced_at: null, due_at: { [Op.gt]: now } } }),
  halfReversed: { where: { reversal_reason: { [Op.ne]: null }, reversed_at: null } },
};

export const models = {
  CorporateAction: table('corporate_actions', ACTION_COLUMNS, { scopes: ACTION_SCOPES }),
  Income: table('income', {
    id: uuidKey(),
    account_id: idOf('Account'),
    action_id: idOf('CorporateAction'),
    kind: TEXT,
    symbol: TEXT,
    qty: DECIMAL,
    per_unit: DECIMAL,
    currency: TEXT,
    gross: DECIMAL,
    withheld: DECIMAL,
    fx_rate: DECIMAL,
    gross_aud: DECIMAL,
    withheld_aud: DECIMAL,
    franked_aud: DECIMAL,
    franking_credit_aud: DECIMAL,
    ex_date: DAY,
    paid_at: INSTANT,
    reversed_at: INSTANT,
  }),
  ChangedTrade: table('changed_trades', {
    id: uuidKey(),
    account_id: idOf('Account'),
    symbol: TEXT,
    traded_at: INSTANT,
  }),
};
