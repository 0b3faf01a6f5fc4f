import { Op } from 'sequelize';
import { sydneyDate } from '#core/calendar/dates';
import { formatAddress } from '#core/onboarding/fields';
import { isEntity, rolesOf, structureOf } from '#core/onboarding/kinds';
import { isForeignResident } from '#core/tax/taxpayer';
import { quotesTaxNumber, taxFormOf, usFormCover } from '#core/tax/withholding';
import { mailOfficers } from './notices.js';

const SUBMITTED_IDENTITY = { kind: 'identity', submitted_at: { [Op.ne]: null } };
const NO_ENTITY = { officers: [], members: [], trustee_name: null, trustee_acn: null, address: null };

/** What other areas need to know of the people behind an account. */
export function createHolders(ctx) {
  const { Application, FormerHolder, User } = ctx.db.models;
  const entityOf = async account =>
    isEntity(account.type) ? Application.findOne({ where: { account_id: account.id }, raw: true }) : null;
  const legalName = async userId =>
    (await Application.findOne({ where: { ...SUBMITTED_IDENTITY, user_id: userId }, attributes: ['name'] }))?.name ??
    null;

  /** A map from each account's id to its entity's name or its holder's. Someone with only a paper account has just an e-mail. */
  async function holderNames(accounts) {
    const users = await User.findAll({
      where: { id: accounts.map(account => account.user_id) },
      include: { association: 'applications', attributes: ['name'], where: SUBMITTED_IDENTITY, required: false },
      raw: true,
    });
    const names = new Map(users.map(user => [user.id, user['applications.name'] ?? user.email ?? 'Former customer']));
    return new Map(accounts.map(account => [account.id, account.entity_name ?? names.get(account.user_id)]));
  }

  const holderNow = async account => ({
    name: await ctx.onboarding.holderName(account),
    owner_name: await ctx.onboarding.holderName({ ...account, entity_name: null }),
    entity: await ctx.onboarding.entityDetails(account),
  });

  return {
    /** An account's `name`, its `owner_name` and its `entity` details, as they were at an instant. */
    async holderAt(account, at) {
      const where = { account_id: account.id, ended_at: { [Op.gt]: at } };
      return (await FormerHolder.findOne({ where, order: ['ended_at', 'id'] }))?.holder ?? holderNow(account);
    },

    /** Comes just before any of those changes. */
    keepHolder: async account =>
      FormerHolder.create({ account_id: account.id, ended_at: ctx.clock.now(), holder: await holderNow(account) }),

    identityOf: userId => Application.findOne({ where: { user_id: userId, kind: 'identity' }, raw: true }),
    legalName,
    holderNames,
    holderName: async account => (await holderNames([account])).get(account.id),

    /** What decides an account's withholding and its discount. */
    async taxStatusOf(account) {
      const own = await Application.findOne({ where: { account_id: account.id }, raw: true });
      const holder = isEntity(account.type) ? own : await Application.findOne({ where: taxFormOf(account), raw: true });
      const signings = [
        own?.submitted_at && sydneyDate(own.submitted_at),
        ...[own, holder].flatMap(form => form && [form.us_tax_signed_on, ...form.earlier_us_tax_signings]),
      ];
      return {
        hasTaxNumber: quotesTaxNumber(holder?.details),
        ...usFormCover(signings.filter(Boolean)),
        residency: { is_foreign: isForeignResident(holder?.details), changed_on: holder?.residency_changes ?? [] },
      };
    },

    async entityDetails(account) {
      const entity = await entityOf(account);
      if (!entity) return NO_ENTITY;
      const { details } = entity;
      const structure = structureOf(entity.kind, details);
      const everyone = [{ legal_name: await legalName(account.user_id), ...details.applicant }, ...details.people];
      const named = role =>
        everyone.filter(person => rolesOf(person, structure).includes(role)).map(person => person.legal_name);
      return {
        officers: named(structure.officer).map(name => ({ name, role: structure.officer })),
        members: named('member'),
        trustee_name: details.trustee_name || null,
        trustee_acn: details.trustee_acn || null,
        address: formatAddress(details.address),
      };
    },

    async mailOtherOfficers(account, mail) {
      const application = await Application.findOne({ where: { account_id: account.id, status: 'approved' } });
      if (application) await mailOfficers(ctx, application, mail);
    },
  };
}
