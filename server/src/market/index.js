import { FX_SYMBOL } from '#core/instruments/symbols';
import { valuingPrice } from '#core/market/quotes';
import { adjustHistory } from './adjustHistory.js';
import { holdFeed } from './holdFeed.js';
import { defineMarketModels } from './models.js';
import { createQuoteBoard } from './quoteBoard.js';
import { readPastRate } from './readPastRate.js';
import { createRecorder } from './recordTicks.js';
import { addMarketRoutes } from './routes.js';
import { takeClosingPrices } from './takeClosingPrices.js';

const SAVE_EVERY_MS = 10_000;
const CLOSE_DAYS_EVERY_MS = 60_000;

function setup(ctx) {
  defineMarketModels(ctx.db);
  addMarketRoutes(ctx);
  const board = createQuoteBoard(ctx);
  const recorder = createRecorder(ctx);
  const feed = holdFeed(ctx, recorder);

  ctx.jobs.add({ name: 'save_ticks', everyMs: SAVE_EVERY_MS, isUpkeep: true, run: recorder.save });
  ctx.jobs.add({
    name: 'closing_prices',
    everyMs: CLOSE_DAYS_EVERY_MS,
    run(now) {
      if (!feed.holdsFeed()) return 0;
      // A quote that stands all day, as on a Sunday, is still that day's price.
      for (const symbol of feed.subscribedSymbols().filter(board.isLive)) recorder.keep(board.latest(symbol), now);
      return takeClosingPrices(ctx, recorder, now);
    },
  });

  return {
    ...board,
    ...feed,
    fxRate: () => board.latest(FX_SYMBOL) && valuingPrice(board.latest(FX_SYMBOL)),
    fxRateAt: instant => readPastRate(ctx, recorder, new Date(instant)),
    onCorporateAction: action => adjustHistory(ctx.db, action),
  };
}

export const marketArea = { name: 'market', setup };
