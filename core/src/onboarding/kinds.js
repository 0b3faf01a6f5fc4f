// An application is the user's own identity, one account, or a change of either. An identity's change is of kind 'name'.
export const ENTITY_KINDS = ['smsf', 'trust', 'company'];
export const ACCOUNT_KINDS = ['individual', ...ENTITY_KINDS];
export const APPLICATION_KINDS = ['identity', ...ACCOUNT_KINDS];
export const APPLICATION_STATUSES = ['draft', 'pending', 'more_needed', 'rejected', 'approved'];

export const TRUSTEE_KINDS = ['individual', 'corporate'];
export const TRUST_KINDS = ['discretionary', 'unit', 'hybrid', 'testamentary', 'other'];
export const ID_TYPES = ['drivers_licence', 'passport', 'photo_card'];
export const AUSTRALIAN_STATES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'];

export const DOCUMENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];
export const MAX_DOCUMENT_BYTES = 20 * 1024 ** 2;

export const isEntity = kind => ENTITY_KINDS.includes(kind);
export const isEditable = ({ status }) => ['draft', 'more_needed', 'rejected'].includes(status);
export const queueOf = kind => (isEntity(kind) && 'entities') || (kind === 'individual' ? null : 'identities');
export const numberNameOf = kind => (kind === 'company' ? 'ACN' : 'ABN');

const OWN_TAX_STATUSES = { identity: ['foreign_resident'], smsf: ['abn'], trust: ['abn'], company: [] };
export const taxStatusesOf = kind => ['tfn', ...OWN_TAX_STATUSES[kind], 'exempt', 'not_provided'];

/** Who an entity must name: what its officers are called, and whether it has members or owners. */
export function structureOf(kind, { trustee_kind: trusteeKind }) {
  const hasCompany = kind === 'company' || trusteeKind === 'corporate';
  return {
    officer: hasCompany ? 'director' : 'trustee',
    hasMembers: kind === 'smsf',
    hasOwners: hasCompany && kind !== 'smsf',
    mostPeople: kind === 'smsf' ? 6 : 20,
  };
}

/** A person's roles in an entity, from 'trustee', 'director', 'member' and 'owner'. */
export const rolesOf = (person, { officer, hasMembers, hasOwners }) =>
  [
    (!hasOwners || person.is_officer !== false) && officer,
    hasMembers && person.is_member && 'member',
    hasOwners && person.owned_pct && 'owner',
  ].filter(Boolean);

export const usTaxFormOf = kind => (isEntity(kind) ? 'W-8BEN-E' : 'W-8BEN');
export const US_TAX_NOTICE_DAYS = 60;
export const usTaxFormExpiry = signedOn => `${Number(signedOn.slice(0, 4)) + 3}-12-31`;

export const documentIdsOf = ({ document, document_back: back, evidence, people = [] }) =>
  [document, back, evidence, ...people.map(person => person.document)].filter(Boolean);
