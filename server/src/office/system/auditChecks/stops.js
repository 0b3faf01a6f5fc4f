const SALES = `
  SELECT count(*) AS placed, count(*) FILTER (WHERE ended_at IS NULL) AS open
  FROM orders WHERE source_id = stops.id AND account_id = stops.account_id AND side = 'sell'`;

export const STOP_CHECKS = {
  // One that has fired holds units only while the rest of its sale waits to be sent again.
  'a stop holds what it may still sell': `
    SELECT account_id, format('stop %s is %s but holds %s of its %s', id, state, trim_scale(held), trim_scale(qty)) AS problem
    FROM stops WHERE NOT CASE WHEN state = 'armed' THEN held = qty WHEN is_selling THEN held <= qty ELSE held = 0 END`,

  'a stop fires once, and has one sale open at most': `
    SELECT account_id, format('stop %s is %s and has placed %s sales, %s of them open', id, state, placed, open) AS problem
    FROM stops, LATERAL (${SALES}) sales
    WHERE placed <> CASE state WHEN 'triggered' THEN resends + 1 ELSE 0 END OR open + sign(held) > 1`,

  'a trail keeps its high': `
    SELECT account_id, format('stop %s has no high that it trails', id) AS problem FROM stops
    WHERE state = 'armed' AND trail_pct IS NOT NULL AND (
      SELECT last_number >= trail_number AND tightest_pct <= trail_pct FROM trail_highs
      WHERE symbol = stops.symbol AND first_number <= trail_number ORDER BY first_number DESC LIMIT 1) IS NOT TRUE`,
};
