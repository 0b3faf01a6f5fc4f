import { z } from 'zod';

export { default as isSameAnswer } from 'fast-deep-equal';

export const MAX_TEXT = 200;
export const MAX_LONG_TEXT = 2000;
export const MAX_PEOPLE = 20;

const text = z.string().max(MAX_TEXT).default('');
const flag = start => z.boolean().default(start);

const address = z
  .object({ country: z.string().max(2).default('AU'), street: text, suburb: text, state: text, postcode: text })
  .prefault({});
const stake = { is_member: flag(true), owned_pct: text };

export const draftPersonSchema = z.object({
  legal_name: text,
  dob: text,
  address,
  email: text,
  document: text,
  is_officer: flag(true),
  ...stake,
});

/** Every field of every kind of application, as far as it has been typed. `steps.js` says what a finished one needs. */
export const draftSchema = z.object({
  legal_name: text,
  dob: text,
  id_type: text,
  entity_name: text,
  entity_reg_no: text,
  address,
  tax_status: text,
  tfn: text,
  trust_kind: text,
  settlor: text,
  appointor: text,
  beneficiaries: z.string().max(MAX_LONG_TEXT).default(''),
  trustee_kind: text,
  trustee_name: text,
  trustee_acn: text,
  applicant: z.object(stake).prefault({}),
  people: z.array(draftPersonSchema).max(MAX_PEOPLE).default([]),
  document: text,
  document_back: text,
  evidence: z.string().max(MAX_TEXT).optional().describe('In a change, the document that shows it'),
  declares_authority: flag(false),
  declares_us_tax: flag(false),
  signature: text,
});
