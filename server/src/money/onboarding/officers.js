import { withApplicant } from '#core/onboarding/changes';
import { draftPersonSchema } from '#core/onboarding/draft';
import { searchWordsOf } from './searchWords.js';
import { openChangesOf } from './startChange.js';

/** An entity's trustees or directors, as the people who may share its account. */
export function createOfficers(ctx) {
  const { Application, Document } = ctx.db.models;
  const recordOf = account => Application.findOne({ where: { account_id: account.id, status: 'approved' } });

  /** Who a user has been verified to be, or null. */
  async function verifiedPerson(userId) {
    const where = { user_id: userId, kind: 'identity', status: 'approved' };
    const identity = await Application.findOne({ where, include: 'user' });
    return identity && draftPersonSchema.parse({ ...identity.details, email: identity.user.email, document: '' });
  }

  return {
    verifiedPerson,

    /** Those on record besides the account's owner. */
    otherOfficers: async account => (await recordOf(account))?.details.people.filter(person => person.is_officer) ?? [],

    /** Deletes an account's open changes, or those that match `where`. */
    async dropChanges(account, where) {
      const record = await recordOf(account);
      if (record) await Application.destroy({ where: { ...openChangesOf(record), ...where } });
    },

    /** Makes another officer the application's holder. The former one stays on record until a review says otherwise. */
    async handOver(account, heirId) {
      const application = await recordOf(account);
      const [former, heir] = [await verifiedPerson(application.user_id), await verifiedPerson(heirId)];
      const details = withApplicant(application.details, { from: former, to: heir });
      await ctx.onboarding.keepHolder(account);
      await application.update({
        user_id: heirId,
        details,
        search_words: searchWordsOf(details, heir.email),
        version: application.version + 1,
      });
      await Document.update({ user_id: heirId }, { where: { application_id: application.id } });
    },
  };
}
