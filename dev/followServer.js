import { rescaleQuote } from '#core/market/splitPrices';
import { SIMULATED } from './starter/taxComponents.js';

const CLOSES = `
  SELECT symbol, json_agg(json_build_object('date', date, 'close', close) ORDER BY date) AS closes
  FROM daily_prices WHERE saved_at IS DISTINCT FROM ${SIMULATED.saved_at} GROUP BY symbol`;

const ACTIONS = `
  SELECT symbol, terms FROM corporate_actions
  WHERE kind IN ('split', 'symbol_change') AND applied_at IS NOT NULL ORDER BY applied_at, seq`;

/** Keeps simulated prices in step with what operators tell the server: imported history, splits and new symbols. */
export async function followServer({ db, bus }, exchange) {
  let actionsSeen = 0;

  async function joinHistory() {
    exchange.market.joinHistory(new Map((await db.query(CLOSES)).map(({ symbol, closes }) => [symbol, closes])));
    exchange.requote();
  }

  async function applyActions() {
    const actions = (await db.query(ACTIONS)).slice(actionsSeen);
    actionsSeen += actions.length;
    for (const { symbol, terms } of actions) exchange.market.applyAction({ symbol, ...terms });
    if (actions.length > 0) exchange.requote();
  }

  bus.subscribe('reference_changed', joinHistory);
  bus.subscribe('price_split', split => {
    const pin = exchange.pins.get(split.symbol);
    if (pin && !split.repriced_at) exchange.pin(split.symbol, rescaleQuote(pin, split, true));
  });
  // Each such action ends by lifting its halt.
  bus.subscribe('controls_changed', applyActions);
  await joinHistory();
  await applyActions();
}
