import { formatDate } from '../calendar/dates.js';
import { formatAddress } from './fields.js';
import { formatIdentifier } from './identifiers.js';
import { rolesOf } from './kinds.js';
import { FORM_WORDS } from './words.js';

// `t` looks words up in FORM_WORDS.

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
  // A form that was sent back can hold a date as it is being retyped.
  dob: dob => (/^\d{4}-\d\d-\d\d$/.test(dob) ? formatDate(dob) : dob),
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
    .map(role => t(`roles.${role}`, { share: person.owned_pct?.replace('%', '') }))
    .join(' · ');
