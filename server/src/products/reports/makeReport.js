import { LRUCache } from 'lru-cache';
import { sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { valuingPrice } from '#core/market/quotes';
import { Refusal } from '#core/refusal';
import { reportFilename } from '#core/reports/filename';
import { firstDayOf, lastDayOf, yearAt, yearsBetween } from '#core/tax/years';
import { download } from '#platform/http';
import { createWorkerPool } from '#platform/runtime';
import { figuresAsJson } from './figures.js';
import { readYearSums } from './read/yearSums.js';
import { hasMoreToAssess, workerQueries } from './sql.js';
import { subjectOf } from './subject.js';

const WRITER = new URL('./reportWorker.js', import.meta.url);
const MOST_ASSESSED_HERE = 500;
const MOST_SUMS_KEPT = 50_000;

export function checkReportable(account) {
  if (account.type === 'paper') throw new Refusal('paper_account', 'A paper account has no tax reports');
}

export const yearsOf = (account, now) => yearsBetween(yearAt(account.created_at), yearAt(now));

async function livePrices(ctx, { account, elsewhere }, sums) {
  const held =
    sums?.held.units.filter(({ qty }) => Number(qty) !== 0) ??
    (await ctx.db.models.Position.scope('held').findAll({ where: { account_id: account.id }, raw: true }));
  const quotes = await ctx.prices.quotes([
    FX_SYMBOL,
    ...[...held, ...(elsewhere?.coins ?? [])].map(({ symbol }) => symbol),
  ]);
  const evidenceOf = quote => ({
    price: valuingPrice(quote),
    price_source: ctx.links.feed?.source ?? null,
    price_at: quote.ts,
  });
  return new Map([...quotes].map(([symbol, quote]) => [symbol, evidenceOf(quote)]));
}

/** A day's prices are stored just after it ends. A valuation made before then would read differently later. */
async function checkPricesTaken({ db }, date) {
  const last = await db.models.ClosedDay.max('date');
  if (last && date > last)
    throw new Refusal('prices_pending', "That day's prices are still being recorded. Try again in a minute.");
}

async function pricesFor(ctx, name, { year, date }, { subject, now, sums }) {
  if (name !== 'valuation' && name !== 'year-end') return undefined;
  const today = sydneyDate(now);
  if ((date ?? firstDayOf(year)) > today) {
    throw new Refusal(
      'invalid_request',
      date ? 'Choose today or an earlier date' : 'That financial year has not begun',
    );
  }
  const valuedOn = date ?? lastDayOf(year);
  return valuedOn < today ? checkPricesTaken(ctx, valuedOn) : livePrices(ctx, subject, sums);
}

/** Most accounts' figures take less time than an idle worker does to start, and too little to hold up an order. */
const isLight = async ({ db }, account, name) =>
  name === 'valuation' || (name !== 'export' && !(await hasMoreToAssess(db, account.id, MOST_ASSESSED_HERE)));

export function createReportMaker(ctx) {
  const worker = createWorkerPool(ctx);
  const limit = ctx.rateLimits.define({ name: 'reports', points: 120, seconds: 60, perProcess: true });
  const keptSums = new LRUCache({
    maxSize: MOST_SUMS_KEPT,
    sizeCalculation: ({ units, cash, held }) => units.length + cash.length + held.units.length + 1,
  });
  const ask = workerQueries(ctx.db);
  const inWorker = (name, request) => worker.run(WRITER, 'writeReport', [name, request], ask);

  async function yearSumsOf(account, now) {
    const sums = await readYearSums({ query: ask, subject: { account }, now }, keptSums.get(account.id));
    if (sums.isWhole) keptSums.set(account.id, sums);
    return sums;
  }

  async function prepare(account, report, query) {
    const { name, format } = report;
    const subject = await subjectOf(ctx, account, report, query);
    // A millisecond on, so that a trade booked in this very instant is inside the report.
    const now = new Date(ctx.clock.now().getTime() + 1);
    const sums = name === 'year-end' && !format ? await yearSumsOf(account, now) : undefined;
    const live = await pricesFor(ctx, name, query, { subject, now, sums });
    const { scope, detail } = query;
    return { subject, now, live, sums, format, scope, detail, when: query.year ?? query.date ?? query };
  }

  async function admit(account) {
    checkReportable(account);
    await limit.spend(account.id);
  }

  return {
    statement: async (account, year) =>
      JSON.parse(await inWorker('tax', await prepare(account, { name: 'tax' }, { year }))),
    async figures(account, { name }, query) {
      await admit(account);
      const [request, isHere] = await Promise.all([prepare(account, { name }, query), isLight(ctx, account, name)]);
      return JSON.parse(await (isHere ? figuresAsJson(name, request, ask) : inWorker(name, request)));
    },
    async file(account, file, query) {
      await admit(account);
      const bytes = await inWorker(file.name, await prepare(account, file, query));
      return download(bytes, { type: file.type, filename: reportFilename(account, file, query) });
    },
    stop: worker.stop,
  };
}
