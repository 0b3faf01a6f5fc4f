import { addDays, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { valuingPrice } from '#core/market/quotes';
import { Refusal } from '#core/refusal';
import { reportFilename } from '#core/reports/filename';
import { firstDayOf, lastDayOf, yearAt, yearsBetween } from '#core/tax/years';
import { download } from '#platform/http';
import { createWorkerPool } from '#platform/runtime';
import { entityNames } from '#identity/disclosures';
import { bookFundCosts } from './funds/costChanges.js';
import { fundYearsOf } from './funds/routes.js';
import { workerQueries } from './sql.js';
import { taxpayerOf } from './taxpayer.js';

const WRITER = new URL('./reportWorker.js', import.meta.url);

export function checkReportable(account) {
  if (account.type === 'paper') throw new Refusal('paper_account', 'A paper account has no tax reports');
}

export const yearsOf = (account, now) => yearsBetween(yearAt(account.created_at), yearAt(now));

/** Whom a report is about, by the names that they had on its last day. */
async function subjectOf(ctx, account, { year, to, date = to ?? lastDayOf(year) }) {
  const { declarations, limit } = await ctx.crypto.permissionsOf(account.id);
  const holderAt = at => ctx.onboarding.holderAt(account, at);
  const withDeclarant = async made => ({
    ...made,
    declarant: made.declarant ?? (await holderAt(made.declared_at)).owner_name,
  });
  const { name, entity } = await holderAt(startOfSydneyDay(addDays(date, 1)));
  const { EarlierLoss, FinalStatement } = ctx.db.models;
  const byYear = async (Model, field) =>
    new Map((await Model.findAll({ where: { account_id: account.id }, raw: true })).map(row => [row.year, row[field]]));
  return {
    ...entityNames(ctx.settings),
    account,
    holder: name,
    entity,
    declarations: await Promise.all(declarations.map(withDeclarant)),
    limit,
    taxpayer: await taxpayerOf(ctx, account),
    fundYears: await fundYearsOf(ctx, account),
    earlierLosses: await byYear(EarlierLoss, 'amount'),
    restatedOn: await byYear(FinalStatement, 'restated_on'),
  };
}

async function livePrices(ctx, { account, elsewhere }) {
  const held = await ctx.db.models.Position.scope('held').findAll({ where: { account_id: account.id }, raw: true });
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

async function pricesFor(ctx, subject, name, { year, date }, today) {
  if (name !== 'valuation' && name !== 'year-end') return undefined;
  if ((date ?? firstDayOf(year)) > today) {
    throw new Refusal(
      'invalid_request',
      date ? 'Choose today or an earlier date' : 'That financial year has not begun',
    );
  }
  const valuedOn = date ?? lastDayOf(year);
  return valuedOn < today ? checkPricesTaken(ctx, valuedOn) : livePrices(ctx, subject);
}

export function createReportMaker(ctx) {
  const worker = createWorkerPool(ctx);
  const limit = ctx.rateLimits.define({ name: 'reports', points: 120, seconds: 60, perProcess: true });

  async function write(account, { name, format }, query) {
    await bookFundCosts(ctx, account);
    // A millisecond on, so that a trade booked in this very instant is inside the report.
    const now = new Date(ctx.clock.now().getTime() + 1);
    const subject = await subjectOf(ctx, account, query);
    if (name === 'year-end')
      subject.elsewhere = await ctx.crypto.elsewhereOn(account.id, lastDayOf(query.year), {
        withBytes: format === 'zip',
      });
    const live = await pricesFor(ctx, subject, name, query, sydneyDate(now));
    const request = { subject, now, live, format, scope: query.scope, when: query.year ?? query.date ?? query };
    return worker.run(WRITER, 'writeReport', [name, request], workerQueries(ctx.db));
  }

  async function make(account, report, query) {
    checkReportable(account);
    await limit.spend(account.id);
    return write(account, report, query);
  }

  return {
    statement: async (account, year) => JSON.parse(await write(account, { name: 'tax' }, { year })),
    figures: async (account, report, query) => JSON.parse(await make(account, report, query)),
    file: async (account, file, query) =>
      download(await make(account, file, query), { type: file.type, filename: reportFilename(account, file, query) }),
    stop: worker.stop,
  };
}
