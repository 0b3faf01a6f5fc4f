import { Op } from 'sequelize';
import { addDays } from '#core/calendar/dates';
import { dec } from '#core/money';
import { usualPurposes } from '#core/reconciling/bankLines';
import { roundingIn, SETTLING } from '#core/reconciling/matchBank';
import { referencesIn } from '#core/transfers/reference';
import { settlementsBetween } from './settlements.js';

/** Where two credits could each be a settlement, one may be a customer's, so a reviewer decides. */
async function settlementsAmong(ctx, currency, credits) {
  if (credits.length === 0) return [];
  const dates = credits.map(line => line.date).sort();
  const [from, to] = [addDays(dates[0], -SETTLING.after), addDays(dates.at(-1), SETTLING.before)];
  const due = (await settlementsBetween(ctx, from, to)).filter(
    each => each.currency === currency && each.payable.lt(0),
  );
  const date = { [Op.gte]: addDays(from, -SETTLING.before), [Op.notBetween]: [dates[0], dates.at(-1)] };
  const ofOtherDays = await ctx.db.models.BankLine.findAll({ where: { currency, date, reference: null }, raw: true });

  return due.flatMap(settlement => {
    const [first, last] = [addDays(settlement.date, -SETTLING.before), addDays(settlement.date, SETTLING.after)];
    const pays = line =>
      line.date >= first && line.date <= last && settlement.payable.plus(line.amount).abs().lte(roundingIn(settlement));
    const paying = credits.filter(pays);
    return paying.length === 1 && !ofOtherDays.some(pays) ? paying : [];
  });
}

/** The credits of a statement that are no customer's deposit: venues' settlements, and lines with a usual purpose. */
export async function houseCreditsAmong(ctx, currency, lines) {
  const credits = lines.filter(line => dec(line.amount).gt(0) && referencesIn(line.narrative).length === 0);
  if (credits.length === 0) return [];
  const purposeOf = usualPurposes(
    await ctx.db.models.BankLine.findAll({ where: { currency, is_usual: true }, raw: true }),
  );
  // Direct debits claim their own lines, and one that they do not know needs a reviewer.
  const isFiled = line => purposeOf(line) && purposeOf(line) !== 'debit';
  return [
    ...credits.filter(isFiled),
    ...(await settlementsAmong(
      ctx,
      currency,
      credits.filter(line => !isFiled(line)),
    )),
  ];
}
