import { Op } from 'sequelize';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { forecastIncome, incomeByYear } from '#core/incomeSummary';
import { listOf, slicePage, symbol as givenSymbol, wholeListQuery } from '#platform/http';
import { year as givenYear } from '#products/reports';
import { listPayments } from './listPayments.js';
import { paymentSchema, summarySchema } from './schemas.js';

// A forecast repeats the last year's payments, and spaces them by the ones before.
const FORECAST_READS_DAYS = 730;

async function holdingsWithHistory({ db, instruments, dividends }, account, today) {
  if (account.type === 'paper') return [];
  const where = { account_id: account.id, qty: { [Op.gt]: 0 } };
  const positions = await db.models.Position.findAll({
    attributes: ['symbol', 'qty'],
    where,
    order: ['symbol'],
    raw: true,
  });
  const held = positions.filter(({ symbol }) => ['share', 'etf'].includes(instruments.get(symbol).class));
  const histories = await dividends.history(
    held.map(({ symbol }) => symbol),
    addDays(today, -FORECAST_READS_DAYS),
  );
  return held.map(({ symbol, qty }) => ({
    symbol,
    qty,
    currency: instruments.get(symbol).currency,
    history: histories.get(symbol),
  }));
}

function setup(ctx) {
  ctx.access.accountRoute(
    {
      path: '/income',
      summary: "An account's announced, entitled and paid dividends and distributions, latest first",
      query: wholeListQuery.extend({ year: givenYear.optional(), symbol: givenSymbol.optional() }),
      response: listOf(paymentSchema),
    },
    async (account, { query: { year, symbol, ...page } }) => {
      const isWanted = payment => (!year || payment.year === year) && (!symbol || payment.symbol === symbol);
      return slicePage((await listPayments(ctx, account)).filter(isWanted), page);
    },
  );

  ctx.access.accountRoute(
    {
      path: '/income/summary',
      summary: "Income by financial year and month, and the next twelve months at last year's rates",
      response: summarySchema,
    },
    async account => {
      const today = sydneyDate(ctx.clock.now());
      const [payments, holdings] = await Promise.all([
        listPayments(ctx, account),
        holdingsWithHistory(ctx, account, today),
      ]);
      return { years: incomeByYear(payments, today), forecast: forecastIncome(holdings, today, ctx.prices.fxRate()) };
    },
  );
}

export const incomeArea = {
  name: 'income',
  needs: ['db', 'http', 'access', 'instruments', 'prices', 'dividends', 'books', 'onboarding', 'plans', 'reports'],
  setup,
};
