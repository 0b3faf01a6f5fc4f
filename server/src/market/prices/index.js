import { Op } from 'sequelize';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { valuingPrice } from '#core/market/quotes';
import { followSplits } from './followSplits.js';
import { holdFeed } from './holdFeed.js';
import { models } from './models.js';
import { createEstimates } from './optionEstimates.js';
import { createQuoteBoard } from './quoteBoard.js';
import { readCandles } from './readCandles.js';
import { readPastRate } from './readPastRate.js';
import { createRecorder } from './recordTicks.js';
import { addMarketRoutes } from './routes.js';
import { copyCandles, renameQuotes, rescaleCandles } from './sql.js';
import { takeClosingPrices } from './takeClosingPrices.js';
import { addTradingRulesRoute } from './tradingRules.js';

export { RENEW_EVERY_MS } from './quoteBoard.js';
export { quoteSchema } from './schemas.js';

const SAVE_EVERY_MS = 10_000;
const CLOSE_DAYS_EVERY_MS = 60_000;

function setup(ctx) {
  const { db } = ctx;
  addMarketRoutes(ctx);
  addTradingRulesRoute(ctx);
  const board = createQuoteBoard(ctx);
  const recorder = createRecorder(ctx);
  const splits = followSplits(ctx, board);
  const feed = holdFeed(ctx, recorder, splits);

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

  ctx.hooks.on({
    async load() {
      await board.load();
      await splits.load();
    },
    beforeCorporateAction: recorder.save,
    // A chart stays continuous across a split or a change of symbol. Closing prices are evidence, and stay as they were.
    async onCorporateAction(action) {
      const { kind, symbol, new_symbol } = action;
      if (kind === 'split') await rescaleCandles(db, action, ctx.controls.calendar());
      if (kind === 'symbol_change') await copyCandles(db, symbol, new_symbol);
      if (!action.is_retirement) return;
      // The symbol is freed for another instrument, and its last price goes with the old one.
      await splits.end(symbol);
      await db.models.TickCandle.destroy({ where: { symbol } });
      await renameQuotes(db, symbol, new_symbol);
      ctx.bus.publish('symbol_retired', { symbol, new_symbol });
    },
  });

  return {
    ...board,
    ...feed,
    fxRate: () => board.latest(FX_SYMBOL) && valuingPrice(board.latest(FX_SYMBOL)),
    candles: (instrument, interval, range) => readCandles(ctx, instrument, interval, range),
    fxRateAt: instant => readPastRate(ctx, recorder, new Date(instant)),
    estimates: createEstimates(ctx),
    addSplit: splits.add,
    /** The hourly candles that Brolga itself heard, oldest first. */
    async heardHours(symbol, from, until) {
      await recorder.save();
      const where = { symbol, span: '1h', ts: { [Op.between]: [from, until] } };
      return db.models.TickCandle.findAll({ where, order: ['ts'], raw: true });
    },
  };
}

export const pricesArea = {
  name: 'prices',
  needs: ['db', 'bus', 'jobs', 'leadership', 'http', 'links', 'instruments', 'controls'],
  models,
  setup,
};
