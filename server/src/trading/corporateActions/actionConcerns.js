const SYMBOL_NOW = `
  WITH RECURSIVE names AS (
    SELECT action.symbol, action.applied_at, action.seq
    UNION ALL SELECT renamed.* FROM names, LATERAL (
      SELECT terms ->> 'new_symbol', applied_at, seq FROM corporate_actions
      WHERE kind = 'symbol_change' AND symbol = names.symbol AND (applied_at, seq) > (names.applied_at, names.seq)
      ORDER BY applied_at, seq LIMIT 1) renamed)
  SELECT symbol FROM names ORDER BY applied_at DESC, seq DESC LIMIT 1`;

/** SQL for whether the applied `action` is in the instrument called `symbol`, through any symbol changes since. */
export const actionConcerns = symbol => `${symbol} IN (action.symbol, (${SYMBOL_NOW}))`;
