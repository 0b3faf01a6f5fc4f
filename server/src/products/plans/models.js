import { Op } from 'sequelize';
import {
  BOOLEAN,
  DAY,
  DECIMAL,
  idOf,
  INSTANT,
  JSONB,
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
};

const RUN_COLUMNS = {
  id: uuidKey(),
  seq: serial(),
  account_id: idOf('Account'),
  plan_id: idOf('Plan'),
  basket_id: idOf('Basket'),
  due: DAY,
  date: DAY,
  outcome: TEXT,
  reason: TEXT,
  amount: DECIMAL,
  currency: TEXT,
  legs: withDefault(JSONB, []),
  money_in_before: DECIMAL,
  value_before: DECIMAL,
  at: INSTANT,
  finished_at: INSTANT,
};

const SOURCE_SCOPES = {
  living: { where: { deleted_at: null } },
  buying: symbol => ({ where: { legs: { [Op.contains]: [{ symbol }] } } }),
};
const nameOf = association => ({ association, attributes: ['name', 'deleted_at'] });
const RUN_SCOPES = { withSource: { include: [nameOf('plan'), nameOf('basket')], raw: true, nest: true } };

export const models = {
  Plan: table('plans', PLAN_COLUMNS, { scopes: SOURCE_SCOPES }),
  Run: table('runs', RUN_COLUMNS, { scopes: RUN_SCOPES }),
  UnsettledRun: table('unsettled_runs', { id: serialKey(), run_id: idOf('Run'), user_id: UUID }),
  Basket: table('baskets', SOURCE_COLUMNS, { scopes: SOURCE_SCOPES }),
};
