import { sydneyDate } from '#core/calendar/dates';
import { roleAllows, roleOf } from '#core/members';
import { formatAddress } from '#core/onboarding/fields';
import { isEntity, rolesOf, structureOf } from '#core/onboarding/kinds';

/** An entity's own papers are for every member. Its people's ID, and the evidence of changes, are for its admins. */
async function documentsOf({ Application, Document }, { id, details }, isAdmin) {
  const changes = await Application.findAll({ where: { amends_id: id, status: 'approved' }, order: ['decided_at'] });
  const personal = [
    ...changes.map(change => ({ id: change.details.evidence, purpose: 'change', person: null })),
    ...details.people.map(person => ({ id: person.document, purpose: 'identity', person: person.legal_name })),
  ];
  const shown = [{ id: details.document, purpose: 'entity', person: null }, ...(isAdmin ? personal : [])];
  const stored = await Document.findAll({ where: { application_id: id }, raw: true });
  return shown.flatMap(named =>
    stored.filter(document => document.id === named.id).map(document => ({ ...document, ...named })),
  );
}

const peopleOf = ({ kind, details }, holder) =>
  [{ legal_name: holder.name, ...details.applicant }, ...details.people].map(person => ({
    name: person.legal_name,
    roles: rolesOf(person, structureOf(kind, details)),
    owned_pct: person.owned_pct || null,
  }));

/** What is on record about an account. No member learns a date of birth, a home address or a TFN from it. */
export async function readDetails(ctx, account, user) {
  const isAdmin = roleAllows(roleOf(account, user.id), 'manage');
  const record = await ctx.db.models.Application.findOne({
    where: { account_id: account.id, status: 'approved' },
    raw: true,
  });
  const entity = isEntity(account.type) ? record : null;
  const { hasTaxNumber, residency, usFormExpiresOn } = await ctx.onboarding.taxStatusOf(account);
  return {
    holder: await ctx.onboarding.holderName(account),
    application_id: isAdmin && record ? record.id : null,
    address: entity && formatAddress(entity.details.address),
    trustee_name: entity?.details.trustee_name || null,
    trustee_acn: entity?.details.trustee_acn || null,
    people: entity ? peopleOf(entity, await ctx.onboarding.identityOf(entity.user_id)) : [],
    documents: entity ? await documentsOf(ctx.db.models, entity, isAdmin) : [],
    has_tax_number: hasTaxNumber,
    is_foreign_resident: residency.is_foreign,
    us_tax_expires_on: usFormExpiresOn,
    today: sydneyDate(ctx.clock.now()),
  };
}
