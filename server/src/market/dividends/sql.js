const REPLACED = ['pay_date', 'amount', 'franked_pct', 'franking_credit', 'source', 'saved_at'];
const REPLACING = `ON CONFLICT (symbol, ex_date, is_special) WHERE action_id IS NULL
  DO UPDATE SET ${REPLACED.map(column => `${column} = excluded.${column}`)}`;
export const saveImported = (db, rows) => db.insertRows('dividends', rows, REPLACING);
