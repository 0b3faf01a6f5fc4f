import { Op } from 'sequelize';
import { isSamePerson } from '#core/onboarding/fields';
import { searchWordsOf } from './searchWords.js';
import { openChangesOf } from './startChange.js';

/** Lets staff find a user by their new address, and sends it the notices that they get as a trustee or director. */
export async function followEmail(ctx, user, formerEmail) {
  const { Application } = ctx.db.models;
  const locked = where => Application.findAll({ where, order: ['id'], lock: true });
  for (const own of await locked({ user_id: user.id, search_words: { [Op.not]: null } }))
    await own.update({ search_words: searchWordsOf(own.details, user.email) });

  const person = await ctx.onboarding.verifiedPerson(user.id);
  const isTheirs = listed => person && listed.email === formerEmail && isSamePerson(listed, person);
  const accounts = await ctx.access.reachedBy(user.id);
  const records = await locked({ account_id: accounts.map(account => account.id) });
  const changes = await locked(openChangesOf({ id: records.map(record => record.id) }));
  for (const record of [...records, ...changes]) {
    if (!record.details.people.some(isTheirs)) continue;
    const people = record.details.people.map(listed => (isTheirs(listed) ? { ...listed, email: user.email } : listed));
    await record.update({ details: { ...record.details, people } });
  }
}
