import { Op } from 'sequelize';
import {
  BOOLEAN,
  DAY,
  DECIMAL,
  idOf,
  INSTANT,
  JSONB,
  key,
  serial,
  serialKey,
  table,
  TEXT,
  UUID,
  uuidKey,
  withDefault,
} from '#platform/db';

/** What plans and baskets have in common. */
const SOURCE_COLUMNS = {
  id: uuidKey(),
  seq: serial(),
  account_id: idOf('Account'),
  user_id: idOf('User'),
  name: TEXT,
  legs: JSONB,
  invested: withDefault(DECIMAL, '0'),
  created_at: INSTANT,
  deleted_at: INSTANT,
};

const PLAN_COLUMNS = {
  ...SOURCE_COLUMNS,
  markets: JSONB,
  amount: DECIMAL,
  currency: TEXT,
  frequency: TEXT,
  start_date: DAY,
  end_date: DAY,
  keep_to_targets: withDefault(BOOLEAN, false),
  state: withDefault(TEXT, 'active'),
  carry: withDefault(JSONB, {}),
  next_due: DAY,
  skip_due: DAY,
  last_run_on: DAY,
  check_at: INSTANT,
  warn_at: INSTANT,
  waiting_for: TEXT,
  waiting_until: INSTANT,
  catch_up: TEXT,
  edit_id: UUID,
  approved_by: UUID,
};

const REINVESTMENT_COLUMNS = {
  id: uuidKey(),
  account_id: idOf('Account'),
  user_id: idOf('User'),
  symbol: TEXT,
  mode: TEXT,
  plan_id: idOf('Plan'),
  approved_by: UUID,
  legs: JSONB,
  carry: withDefault(JSONB, {}),
  invested: withDefault(DECIMAL, '0'),
};

const INCOME_USE_COLUMNS = {
  income_id: key(idOf('Income')),
  seq: serial(),
  account_id: idOf('Account'),
  user_id: UUID,
  reinvestment_id: idOf('Reinvestment'),
  ex_date: DAY,
  mode: TEXT,
  plan_id: idOf('Plan'),
  state: TEXT,
  reason: TEXT,
  amount: DECIMAL,
  already_invested: DECIMAL,
  currency: TEXT,
  uncarried: withDefault(DECIMAL, '0'),
  uncovered: withDefault(DECIMAL, '0'),
  conversion: JSONB,
  run_id: idOf('Run'),
  check_at: INSTANT,
  gives_up_at: INSTANT,
  created_at: INSTANT,
};

const RUN_COLUMNS = {
  id: uuidKey(),
  seq: serial(),
  account_id: idOf('Account'),
  plan_id: idOf('Plan'),
  basket_id: idOf('Basket'),
  reinvestment_id: idOf('Reinvestment'),
  due: DAY,
  date: DAY,
  outcome: TEXT,
  reason: TEXT,
  amount: DECIMAL,
  income: withDefault(DECIMAL, '0'),
  currency: TEXT,
  legs: withDefault(JSONB, []),
  money_in_before: DECIMAL,
  value_before: DECIMAL,
  at: INSTANT,
  finished_at: INSTANT,
};

const REBALANCE_COLUMNS = {
  id: uuidKey(),
  seq: serial(),
  account_id: idOf('Account'),
  user_id: idOf('User'),
  plan_id: idOf('Plan'),
  basket_id: idOf('Basket'),
  approved_by: UUID,
  state: TEXT,
  reason: TEXT,
  legs: JSONB,
  notes: withDefault(JSONB, []),
  conversion: JSONB,
  paid_per_aud: DECIMAL,
  check_at: INSTANT,
  gives_up_at: INSTANT,
  at: INSTANT,
  finished_at: INSTANT,
};

const SOURCE_SCOPES = {
  living: { where: { deleted_at: null } },
  buying: symbol => ({ where: { legs: { [Op.contains]: [{ symbol }] } } }),
};
const nameOf = association => ({ association, attributes: ['name', 'deleted_at'] });
const SOURCE_NAMES = [nameOf('plan'), nameOf('basket'), { association: 'reinvestment', attributes: ['symbol'] }];
const RUN_SCOPES = { withSource: { include: SOURCE_NAMES, raw: true, nest: true } };
const REBALANCE_SCOPES = {
  ...SOURCE_SCOPES,
  living: { where: { state: 'selling' } },
  withSource: { include: [nameOf('plan'), nameOf('basket')], raw: true, nest: true },
};

export const models = {
  Plan: table('plans', PLAN_COLUMNS, { scopes: SOURCE_SCOPES }),
  Run: table('runs', RUN_COLUMNS, { scopes: RUN_SCOPES }),
  UnsettledRun: table('unsettled_runs', { id: serialKey(), run_id: idOf('Run'), user_id: UUID }),
  Basket: table('baskets', SOURCE_COLUMNS, { scopes: SOURCE_SCOPES }),
  Reinvestment: table('reinvestments', REINVESTMENT_COLUMNS, { scopes: { ...SOURCE_SCOPES, living: {} } }),
  Rebalance: table('rebalances', REBALANCE_COLUMNS, { scopes: REBALANCE_SCOPES }),
  IncomeNews: table('income_news', { id: serialKey(), income_id: UUID, account_id: UUID, is_reversal: BOOLEAN }),
  IncomeUse: table('income_uses', INCOME_USE_COLUMNS),
};
