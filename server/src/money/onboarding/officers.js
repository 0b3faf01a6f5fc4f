import { draftPersonSchema } from '#core/onboarding/draft';
import { folded } from '#core/onboarding/fields';
import { searchWordsOf } from './searchWords.js';

export const isSamePerson = (one, other) =>
  folded(one.legal_name) === folded(other.legal_name) && one.dob === other.dob;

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

    /** Makes another officer the application's holder. The former one stays on record until a review says otherwise. */
    async handOver(account, heirId) {
      const application = await recordOf(account);
      const [former, heir] = [await verifiedPerson(application.user_id), await verifiedPerson(heirId)];
      const { applicant, people } = application.details;
      const listed = people.find(person => isSamePerson(person, heir)) ?? heir;
      const details = {
        ...application.details,
        applicant: { is_member: listed.is_member, owned_pct: listed.owned_pct },
        people: [{ ...former, ...applicant }, ...people.filter(person => person !== listed)],
      };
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
