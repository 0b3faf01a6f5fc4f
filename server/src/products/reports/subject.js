import { addDays, startOfSydneyDay } from '#core/calendar/dates';
import { lastDayOf } from '#core/tax/years';
import { entityNames } from '#identity/disclosures';
import { fundYearsOf } from './funds/routes.js';
import { taxpayerOf } from './taxpayer.js';

/** What a report's figures depend on, apart from the books. */
async function taxFacts(ctx, account) {
  const { EarlierLoss, FinalStatement } = ctx.db.models;
  const byYear = async (Model, field) =>
    new Map((await Model.findAll({ where: { account_id: account.id }, raw: true })).map(row => [row.year, row[field]]));
  const [taxpayer, fundYears, earlierLosses, restatedOn] = await Promise.all([
    taxpayerOf(ctx, account),
    fundYearsOf(ctx, account),
    byYear(EarlierLoss, 'amount'),
    byYear(FinalStatement, 'restated_on'),
  ]);
  return { taxpayer, fundYears, earlierLosses, restatedOn };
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
