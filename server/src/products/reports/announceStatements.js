import { isDeepStrictEqual } from 'node:util';
import { Op } from 'sequelize';
import { endOfSydneyDay, makeDate, sydneyDate } from '#core/calendar/dates';
import { pathTo } from '#core/paths';
import { RESET_DAY } from '#core/tax/discount';
import { lastClosedYear } from '#core/tax/income';
import { formatYear, lastDayOf, yearAt, yearsBetween } from '#core/tax/years';
import { takeUncheckedAccounts } from './sql.js';

export const ANNOUNCING = 'announce_statements';
const BATCH = 10;
const NOTICES = {
  final: 'It has everything that it was waiting for, and is ready for your return.',
  restated: 'Its figures have changed since it was final. If you have lodged that return, you may need to amend it.',
};

/** Gives `final` or `restated` where that is news. With `isQuiet`, a first `final` is recorded and not told. */
async function announce(ctx, account, { year, lines }, { isQuiet }) {
  const { FinalStatement } = ctx.db.models;
  const key = { account_id: account.id, year };
  const amounts = Object.fromEntries(
    lines.filter(line => Number(line.amount) !== 0).map(line => [line.key, line.amount]),
  );
  const told = await FinalStatement.findOne({ where: key, raw: true });
  if (isDeepStrictEqual(amounts, told?.amounts ?? [])) return undefined;

  const state = told ? 'restated' : 'final';
  await ctx.db.transaction(async () => {
    await FinalStatement.upsert({ ...key, amounts, restated_on: told && sydneyDate(ctx.clock.now()) });
    if (isQuiet && !told) return;
    await ctx.notifications.send({
      account_id: account.id,
      concerns: 'view',
      kind: `tax_statement_${state}`,
      title: `Your ${formatYear(year)} tax statement is ${state}`,
      body: NOTICES[state],
      link: pathTo.reports({ tab: 'tax', year }),
    });
  });
  return state;
}

/** Tells holders of each statement that has become final, or has changed since it was. Gives how many accounts it read. */
export async function announceStatements(ctx, maker, now) {
  const last = lastClosedYear(sydneyDate(now));
  // Until late August, a sale can still cost the year a franking credit.
  const since = [lastDayOf(last), makeDate(last, 8, 24)].findLast(day => day <= sydneyDate(now));
  const yearEndedAt = endOfSydneyDay(lastDayOf(last));
  const accounts = await takeUncheckedAccounts(ctx.db, { since, yearEndedAt, limit: BATCH });
  for (const account of accounts) {
    try {
      // Of years that become final together, as all do at an upgrade, only the latest is worth a mail.
      let isQuiet = false;
      for (const year of yearsBetween(yearAt(account.created_at), last)) {
        const statement = await maker.statement(account, year);
        if (statement.is_provisional) continue;
        if ((await announce(ctx, account, statement, { isQuiet })) === 'final') isQuiet = true;
      }
    } catch (error) {
      ctx.log.error({ err: error, account_id: account.id }, 'tax statement failed');
    }
  }
  return accounts.length;
}

/** Has the statements looked at again of the accounts whose checks meet `where`. */
export async function recheck({ db, jobs }, where) {
  await db.models.StatementCheck.destroy({ where });
  jobs.wake(ANNOUNCING);
}

/** The same for those that new components of these funds, or else a new CPI, can change. */
export async function recheckStatements(ctx, { symbol }) {
  if (!symbol) return recheck(ctx, { since: { [Op.gt]: RESET_DAY } });
  const holders = await ctx.db.models.Position.findAll({ where: { symbol }, attributes: ['account_id'], raw: true });
  return recheck(ctx, { account_id: holders.map(row => row.account_id) });
}
