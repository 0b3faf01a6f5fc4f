import { ratesAt } from '#core/fees/rates';
import { ticketWarnings } from '#core/plans/advice';
import { symbolsOf } from '../sources.js';

/** What must be acknowledged about a plan or basket. A run started by hand adds the legs that it is `buying`. */
export function warningsAbout(ctx, source, { buying = [], market } = {}) {
  const rates = ratesAt(ctx.controls.fees(), ctx.clock.now());
  const quotes = new Map(buying.map(({ symbol }) => [symbol, market.quotes.get(symbol)]));
  return symbolsOf(source).flatMap(symbol => ticketWarnings(ctx.instruments.get(symbol), rates, quotes.get(symbol)));
}
