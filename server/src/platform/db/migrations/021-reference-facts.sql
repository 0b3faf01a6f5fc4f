-- `facts` gives each field's newest { value, as_of, source, saved_at }. A symbol need not be listed yet,
-- so that research and listings can be imported in either order.
CREATE TABLE reference_facts (
  symbol text PRIMARY KEY,
  facts jsonb NOT NULL
);

-- The same shape, with the fields `complete` and `largest`, each a list of holdings.
CREATE TABLE fund_holdings (
  symbol text PRIMARY KEY,
  facts jsonb NOT NULL
);
