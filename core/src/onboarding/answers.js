import { formatDate } from '../calendar/dates.js';
import { formatAddress } from './fields.js';
import { formatIdentifier } from './identifiers.js';
import { rolesOf } from './kinds.js';

/** The words that the app and the console both use for a form. Each loads them into i18next, and passes its `t` below. */
export const FORM_WORDS = {
  kinds: { identity: 'Identity', individual: 'Individual', smsf: 'SMSF', trust: 'Trust', company: 'Company' },
  statuses: {
    draft: 'Not finished',
    pending: 'Pending review',
    more_needed: 'More needed',
    rejected: 'Rejected',
    approved: 'Approved',
  },
  fields: {
    legal_name: 'Full legal name',
    dob: 'Date of birth',
    address: 'Address',
    email: 'E-mail',
    id_type: 'Kind of ID',
    tax_status: 'Tax file status',
    tfn: 'Tax file number',
    entity_name_smsf: 'Fund name',
    entity_name_trust: 'Trust name',
    entity_name_company: 'Company name',
    entity_reg_no: 'ABN',
    entity_reg_no_company: 'ACN',
    trust_kind: 'Kind of trust',
    settlor: 'Settlor',
    appointor: 'Appointor',
    beneficiaries: 'Beneficiaries or their classes',
    trustee_kind: 'Kind of trustee',
    trustee_name: 'Trustee company name',
    trustee_acn: 'Trustee company ACN',
    document: 'Photo ID',
    document_smsf: 'Trust deed',
    document_trust: 'Trust deed',
    document_company: 'Company extract',
    document_back: 'Back of the card',
  },
  choices: {
    id_type: { drivers_licence: 'Driver licence', passport: 'Passport', photo_card: 'Photo card' },
    tax_status: {
      tfn: 'TFN given',
      exempt: 'Exempt from quoting a TFN',
      foreign_resident: 'Foreign resident',
      not_provided: 'No TFN given',
    },
    trust_kind: {
      discretionary: 'Family or discretionary',
      unit: 'Unit',
      hybrid: 'Hybrid',
      testamentary: 'Testamentary',
      other: 'Other',
    },
    trustee_kind: { individual: 'Individual trustees', corporate: 'Corporate trustee' },
  },
  roles: { trustee: 'Trustee', director: 'Director', member: 'Member', owner: 'Owns {{share}}%' },
};

export const STATUS_TONES = {
  draft: 'neutral',
  pending: 'gold',
  more_needed: 'loss',
  rejected: 'loss',
  approved: 'gain',
};

const ANSWERED = [
  'legal_name',
  'dob',
  'entity_name',
  'entity_reg_no',
  'address',
  'email',
  'id_type',
  'trust_kind',
  'settlor',
  'appointor',
  'beneficiaries',
  'trustee_kind',
  'trustee_name',
  'trustee_acn',
  'tax_status',
];
const FORMATS = {
  dob: formatDate,
  address: formatAddress,
  entity_reg_no: formatIdentifier,
  trustee_acn: formatIdentifier,
};

/** A finished form's answers, or one person's, as `{ field, label, value }`. */
export const answersOf = (details, kind, t) =>
  ANSWERED.filter(field => details[field]).map(field => ({
    field,
    label: t(`fields.${field}`, { context: kind }),
    value: FORM_WORDS.choices[field]
      ? t(`choices.${field}.${details[field]}`)
      : (FORMATS[field] ?? String)(details[field]),
  }));

export const describeRoles = (person, structure, t) =>
  rolesOf(person, structure)
    .map(role => t(`roles.${role}`, { share: Number.parseFloat(person.owned_pct) }))
    .join(' · ');
