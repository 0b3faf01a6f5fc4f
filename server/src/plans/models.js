import {
  BOOLEAN,
  DAY,
  DECIMAL,
  INSTANT,
  JSONB,
  serial,
  serialKey,
  TEXT,
  UUID,
  uuidKey,
  withDefault,
} from '../db/columns.js';

/** What plans and baskets have in common. */
export const sourceColumns = () => ({
  id: uuidKey(),
  seq: serial(),
  account_id: UUID,
  user_id: UUID,
  name: TEXT,
  legs: JSONB,
  invested: withDefault(DECIMAL, '0'),
  created_at: INSTANT,
  deleted_at: INSTANT,
});

export function definePlanModels(db) {
  db.define('Plan', 'plans', {
    ...sourceColumns(),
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
  });

  db.define('Run', 'runs', {
    id: uuidKey(),
    seq: serial(),
    account_id: UUID,
    plan_id: UUID,
    basket_id: UUID,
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
  });

  db.define('UnsettledRun', 'unsettled_runs', { id: serialKey(), run_id: UUID, user_id: UUID });
}
