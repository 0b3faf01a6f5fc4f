import { DateTime } from 'luxon';
import { Op } from 'sequelize';
import { RETENTION_YEARS } from '#core/privacy';
import { seal, sign, unseal } from '#platform/runtime';

const placeOf = userId => `retained_records ${userId}`;
const digestOf = (settings, email) => sign(settings, 'retained_records', email);

export const sealedRecords = ({ db }) => ({
  model: db.models.RetainedRecord,
  column: 'sealed',
  placeOf: row => placeOf(row.user_id),
  digestsOf: (settings, record) => ({ email_digest: digestOf(settings, JSON.parse(record).user.email) }),
});

/** Seals what the law makes Brolga keep about who a user was, and gives the time at which it is purged. */
export async function retain(ctx, user, accounts) {
  const now = ctx.clock.now();
  const record = Object.assign({ user, accounts, deleted_at: now }, ...(await ctx.hooks.retainUser(user)));
  const purgeAt = DateTime.fromJSDate(now, { zone: 'utc' }).plus({ years: RETENTION_YEARS }).toJSDate();
  await ctx.db.models.RetainedRecord.create({
    user_id: user.id,
    email_digest: digestOf(ctx.settings, user.email),
    sealed: seal(ctx.settings, placeOf(user.id), JSON.stringify(record)),
    purge_at: purgeAt,
  });
  return purgeAt;
}

/** An address can have been registered and deleted more than once. */
export async function openRecords({ db, settings }, email) {
  const rows = await db.models.RetainedRecord.findAll({
    where: { email_digest: digestOf(settings, email) },
    raw: true,
  });
  return rows.map(row => JSON.parse(unseal(settings, placeOf(row.user_id), row.sealed)));
}

export const purgeRecords = ({ db }, now) =>
  db.models.RetainedRecord.destroy({ where: { purge_at: { [Op.lte]: now } } });
