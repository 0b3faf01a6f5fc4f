import { addDays, startOfSydneyDay } from '#core/calendar/dates';
import { lastDayOf } from '#core/tax/years';
import { entityNames } from '#identity/disclosures';
import { bookFundCosts } from './funds/costChanges.js';
import { fundYearsIn } from './funds/routes.js';
import { taxpayerOf } from './taxpayer.js';

/** Brings the account's costs up to date, and gives what else a report's figures depend on. */
async function taxFacts(ctx, account) {
  const { EarlierLoss, FinalStatement } = ctx.db.models;
  const byYear = async (Model, field) =>
    new Map((await Model.findAll({ where: { account_id: account.id }, raw: true })).map(row => [row.year, row[field]]));
  const [fundRecords, taxpayer, earlierLosses, restatedOn] = await Promise.all([
    bookFundCosts(ctx, account),
    taxpayerOf(ctx, account),
    byYear(EarlierLoss, 'amount'),
    byYear(FinalStatement, 'restated_on'),
  ]);
  return { taxpayer, fundYears: fundYearsIn(ctx, fundRecords), earlierLosses, restatedOn };
}

/** What only a file says: who the holder was on the report's last day, and what they had declared. */
async function particulars(ctx, account, name, { year, to, date = to ?? lastDayOf(year) }) {
  const { declarations, limit } = await ctx.crypto.permissionsOf(account.id);
  const holderAt = at => ctx.onboarding.holderAt(account, at);
  const withDeclarant = async made => ({
    ...made,
    declarant: made.declarant ?? (await holderAt(made.declared_at)).owner_name,
  });
  const { name: holder, entity } = await holderAt(startOfSydneyDay(addDays(date, 1)));
  return {
    holder,
    entity,
    declarations: await Promise.all(declarations.map(withDeclarant)),
    limit,
    elsewhere: name === 'year-end' ? await ctx.crypto.elsewhereOn(account.id, date, { withBytes: true }) : null,
  };
}

/** Whom a report is about. */
export const subjectOf = async (ctx, account, { name, format }, query) => ({
  ...entityNames(ctx.settings),
  account,
  ...(await taxFacts(ctx, account)),
  ...(format && (await particulars(ctx, account, name, query))),
});
