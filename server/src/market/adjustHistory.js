import { PRICE_PLACES } from '#core/money';

const RESCALED = ['open', 'high', 'low', 'close'].map(price => `${price} = round(${price} * $2 / $3, ${PRICE_PLACES})`);

/** Keeps a chart continuous across a split or a change of symbol. Closing prices are evidence, and stay as they were. */
export async function adjustHistory(db, { kind, symbol, new_symbol, ratio }) {
  if (kind === 'split') {
    await db.query(`UPDATE tick_candles SET ${RESCALED}, volume = round(volume * $3 / $2) WHERE symbol = $1`, [
      symbol,
      ratio.from,
      ratio.to,
    ]);
  }
  if (kind === 'symbol_change') {
    await db.query(
      `INSERT INTO tick_candles SELECT $2, span, ts, open, high, low, close, volume FROM tick_candles WHERE symbol = $1
       ON CONFLICT DO NOTHING`,
      [symbol, new_symbol],
    );
  }
}
