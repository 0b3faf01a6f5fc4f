ALTER TABLE orders
  -- What an order of a plan or basket is for, where that is not an ordinary run.
  ADD COLUMN purpose text CHECK (purpose IN ('reinvestment', 'rebalance')),
  -- While true, all that a sale has brought in is on hold.
  ADD COLUMN holds_proceeds boolean NOT NULL DEFAULT false;
CREATE INDEX ON orders (account_id) WHERE purpose = 'rebalance';

-- Its orders name it as their source_id.
CREATE TABLE rebalances (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  plan_id uuid REFERENCES plans,
  basket_id uuid REFERENCES baskets,
  approved_by uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('selling', 'buying', 'done', 'stopped')),
  reason text,
  -- What the proceeds may buy, with the targets that were approved.
  legs jsonb NOT NULL,
  notes jsonb NOT NULL,
  conversion jsonb,
  -- What the source had paid for the units sold, for each AUD that they brought. The units bought take that over.
  paid_per_aud numeric,
  -- Null once it has ended.
  check_at timestamptz,
  gives_up_at timestamptz,
  at timestamptz NOT NULL,
  finished_at timestamptz,
  CHECK (num_nonnulls(plan_id, basket_id) = 1)
);
CREATE INDEX ON rebalances (account_id, seq);
CREATE INDEX ON rebalances (check_at) WHERE check_at IS NOT NULL;
CREATE UNIQUE INDEX one_rebalance_at_a_time ON rebalances (coalesce(plan_id, basket_id)) WHERE finished_at IS NULL;
