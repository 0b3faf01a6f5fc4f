import { marketOf } from '#core/instruments/symbols';
import { PRICE_PLACES } from '#core/money';

const RESCALED = ['open', 'high', 'low', 'close'].map(price => `${price} = round(${price} * $2 / $3, ${PRICE_PLACES})`);

function rescaleCandles({ controls, db }, { symbol, ratio, new_prices_from: until }) {
  const firstNewDay = until && new Date(controls.calendar().sessionFor({ market: marketOf(symbol) }, until).date);
  return db.query(
    `UPDATE tick_candles SET ${RESCALED}, volume = round(volume * $3 / $2)
     WHERE symbol = $1 AND ts < CASE span WHEN '1D' THEN $5::timestamptz ELSE $4::timestamptz END`,
    [symbol, ratio.from, ratio.to, until ?? 'infinity', firstNewDay ?? 'infinity'],
  );
}

/** Keeps a chart continuous across a split or a change of symbol. Closing prices are evidence, and stay as they were. */
export async function adjustHistory(ctx, action) {
  if (action.kind === 'split') await rescaleCandles(ctx, action);
  if (action.kind === 'symbol_change') {
    await ctx.db.query(
      `INSERT INTO tick_candles SELECT $2, span, ts, open, high, low, close, volume FROM tick_candles WHERE symbol = $1
       ON CONFLICT DO NOTHING`,
      [action.symbol, action.new_symbol],
    );
  }
}

/** Frees a symbol for another instrument. Its last price goes with the old one. */
export async function retireHistory({ bus, db }, { symbol, new_symbol }) {
  await db.models.TickCandle.destroy({ where: { symbol } });
  await db.query(
    `UPDATE stored_quotes SET symbol = $2::text, quote = quote || jsonb_build_object('symbol', $2::text) WHERE symbol = $1`,
    [symbol, new_symbol],
  );
  bus.publish('symbol_retired', { symbol, new_symbol });
}
