/** A split holds this alone, so that no read or save sees its drawings without its record, or the reverse. */
export const lockSymbol = (db, symbol, { isShared }) =>
  db.query(`SELECT pg_advisory_xact_lock${isShared ? '_shared' : ''}(hashtext('charts'), hashtext($1))`, [symbol]);

const MOVE = `
  WITH moved AS (DELETE FROM chart_layouts WHERE symbol = $1 RETURNING *)
  INSERT INTO chart_layouts SELECT user_id, $2, indicators, drawings FROM moved ON CONFLICT DO NOTHING`;
export const moveLayouts = (db, { symbol, new_symbol }) => db.query(MOVE, [symbol, new_symbol]);
