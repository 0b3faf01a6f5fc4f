import { addDays, sydneyDate } from '#core/calendar/dates';
import { inBenchmark } from '#core/performance/benchmark';
import { extendPeriod, periodOf, resultOf, summarise } from '#core/performance/period';
import { pointsOf } from '#core/performance/points';
import { emptyTally } from '#core/performance/tally';
import { Refusal } from '#core/refusal';
import { benchmarkFund, createBenchmarks } from './benchmarks.js';
import { createEndedPeriods } from './endedPeriods.js';
import { priceToday, readBooked, readHistory } from './readDays.js';

const earlier = (a, b) => (a < b ? a : b);
const later = (a, b) => (a > b ? a : b);

function emptyDay(date) {
  const period = periodOf({ from: date, opening: emptyTally(), closing: emptyTally(), records: [] });
  return extendPeriod(period, { date, trades: [], payments: [], cash: [] });
}

/** Gives `(account, query) => performance`, with its amounts in cents. */
export function createPerformanceReader(ctx, tallier) {
  const endedPeriod = createEndedPeriods(ctx, tallier);
  const unitValuesOf = createBenchmarks(ctx);

  async function readPeriod(account, { from: asked, to, today }) {
    const { history, booked } = await ctx.db.snapshot(async () => {
      const read = await readHistory(ctx, account);
      return { history: read, booked: to === today && (await readBooked(ctx, read, today, today)) };
    });
    const from = later(asked ?? history.first_day, history.first_day);
    if (from > to) return emptyDay(to);
    if (!booked) return endedPeriod(history, from, to);
    const ended = await endedPeriod(history, from, addDays(today, -1));
    return extendPeriod(ended, await priceToday(ctx, ended.closing, booked, today));
  }

  return async (account, query) => {
    const today = sydneyDate(ctx.clock.now());
    const to = earlier(query.to ?? today, today);
    if (query.from && query.from > to)
      throw new Refusal('invalid_request', `from: must not be after ${to}`, { field: 'from' });
    const fund = query.benchmark && benchmarkFund(ctx, query.benchmark);

    const period = await readPeriod(account, { from: query.from, to, today });
    const { days } = period;
    const from = days[1].date;
    const benchmark = fund && inBenchmark(days, await unitValuesOf(fund, { from, today }));
    const summary = summarise(period);
    return {
      ...summary,
      from,
      to,
      days: days.length - 1,
      is_live: to === today,
      points: pointsOf(days, { benchmark, most: query.max_points }),
      holdings: summary.holdings.map(holding => {
        const instrument = ctx.instruments.get(holding.symbol);
        return { ...holding, name: instrument.name, class: instrument.class };
      }),
      benchmark: fund ? { symbol: fund.symbol, name: fund.name, ...resultOf(benchmark) } : null,
    };
  };
}
