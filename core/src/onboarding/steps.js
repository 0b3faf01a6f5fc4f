import { z } from 'zod';
import { approvalSubject } from '../approvalSubject.js';
import { isSignedBy } from './declarations.js';
import { address, dateOfBirth, identifier, line } from './fields.js';
import { ID_TYPES, numberNameOf, taxStatusesOf, TRUST_KINDS, TRUSTEE_KINDS } from './kinds.js';
import { peopleStep } from './people.js';

const STEPS = {
  identity: ['about', 'home', 'tax', 'photo'],
  individual: ['declarations'],
  smsf: ['entity', 'trustee', 'people', 'tax', 'evidence', 'declarations'],
  trust: ['entity', 'parties', 'trustee', 'people', 'tax', 'evidence', 'declarations'],
  company: ['entity', 'people', 'tax', 'evidence', 'declarations'],
};

const CHANGE_STEPS = {
  name: ['name', 'photo', 'proof', 'declarations'],
  smsf: ['entity', 'trustee', 'people', 'proof', 'declarations'],
  trust: ['entity', 'parties', 'trustee', 'people', 'proof', 'declarations'],
  company: ['entity', 'people', 'proof', 'declarations'],
};

/** The form shows these one at a time, and the server checks them all. */
export const stepsOf = ({ kind, held }) => (held ? CHANGE_STEPS : STEPS)[kind];

/** Who signs a form's declarations. A change of name is signed in the new one. */
export const signerOf = (details, { kind, holder }) => (kind === 'name' ? details : holder);

/** The steps that a holder can answer again after approval, with no new review. */
export const UPDATABLE_STEPS = {
  identity: ['home', 'tax'],
  individual: ['us_tax'],
  smsf: ['tax', 'us_tax'],
  trust: ['tax', 'us_tax'],
  company: ['tax', 'us_tax'],
};

export const updateSubject = ({ id }, changes) => approvalSubject('update_details', { id, ...changes });

const NOT_IN_THE_US = [country => country !== 'US', 'Brolga cannot offer accounts to US residents'];
const COUNTRY_RULES = {
  identity: NOT_IN_THE_US,
  trust: NOT_IN_THE_US,
  smsf: [country => country === 'AU', 'An SMSF must be based in Australia'],
  company: [country => country === 'AU', "An Australian company's registered office must be in Australia"],
};

function ownAddress(details, kind) {
  const [isAllowed, error] = COUNTRY_RULES[kind];
  const schema = address(details.address);
  return schema.extend({ country: schema.shape.country.refine(isAllowed, error) });
}

const ticked = z.literal(true, 'Tick this to continue');
const signatureOf = holder =>
  line('Type your name to sign').refine(name => isSignedBy(name, holder), `Sign as ${holder.legal_name}`);

/** The US tax declaration names the country where its signer lives, so it is made again on moving to another. */
export const isMovingCountry = (details, held) => Boolean(held) && details.address.country !== held.address.country;

// Each schema depends on the answers so far, and drops the fields that they make irrelevant.
const SCHEMAS = {
  about: (details, { today }) => z.object({ legal_name: line('Enter your full legal name'), dob: dateOfBirth(today) }),

  name: (details, { held }) =>
    z.object({
      legal_name: line('Enter your full legal name').refine(name => name !== held.legal_name, 'Enter your new name'),
    }),

  home: (details, { kind, held }) =>
    z.object({
      address: ownAddress(details, kind),
      ...(isMovingCountry(details, held) && { declares_us_tax: ticked, signature: signatureOf(held) }),
    }),

  tax: (details, { kind, held }) =>
    z.object({
      tax_status: z.enum(taxStatusesOf(kind), 'Choose one of these'),
      ...(details.tax_status === 'tfn' &&
        (details.tfn.trim() || held?.tax_status !== 'tfn') && { tfn: identifier('TFN') }),
    }),

  photo: details =>
    z.object({
      id_type: z.enum(ID_TYPES, 'Choose the kind of ID'),
      document: z.guid('Add a photo of your ID'),
      ...(details.id_type !== 'passport' && details.document_back && { document_back: z.guid('Add this photo again') }),
    }),

  entity: (details, { kind, held }) =>
    z.object({
      entity_name: line('Enter the full name'),
      entity_reg_no: held
        ? z.literal(held.entity_reg_no, `Another ${numberNameOf(kind)} is another entity, which needs its own account`)
        : identifier(numberNameOf(kind)),
      address: ownAddress(details, kind),
    }),

  parties: () =>
    z.object({
      trust_kind: z.enum(TRUST_KINDS, 'Choose the kind of trust'),
      settlor: line('Enter the settlor named in the deed'),
      appointor: line('Enter the appointor, or "None"'),
      beneficiaries: z.string().trim().min(1, 'Name the beneficiaries or their classes'),
    }),

  trustee: details =>
    z.object({
      trustee_kind: z.enum(TRUSTEE_KINDS, 'Choose one of these'),
      ...(details.trustee_kind === 'corporate' && {
        trustee_name: line("Enter the company's name"),
        trustee_acn: identifier('ACN'),
      }),
    }),

  people: peopleStep,

  evidence: (details, { kind }) =>
    z.object({ document: z.guid(kind === 'company' ? 'Add the company extract' : 'Add the trust deed') }),

  proof: () => z.object({ evidence: z.guid('Add the document that shows this change') }),

  us_tax: (details, { holder }) => z.object({ declares_us_tax: ticked, signature: signatureOf(holder) }),

  declarations: (details, context) =>
    z.object({
      declares_authority: ticked,
      declares_us_tax: ticked,
      signature: signatureOf(signerOf(details, context)),
    }),
};

/**
 * Gives a step's `cleaned` values, or its `problems`: the first message for each dotted field path.
 * `details` is a draft, and `context` is `{ kind, today, holder: { legal_name, dob, email } }`.
 * In an update or a change, `context.held` is the approved form: a TFN that it quotes can be left empty, to keep it.
 */
export function checkStep(step, details, context) {
  const { data, error } = SCHEMAS[step](details, context).safeParse(details);
  const problems = {};
  for (const { path, message } of error?.issues ?? []) problems[path.join('.')] ??= message;
  return { cleaned: data, problems };
}

export function checkApplication(details, context) {
  const checks = stepsOf(context).map(step => checkStep(step, details, context));
  return {
    cleaned: Object.assign({}, ...checks.map(check => check.cleaned)),
    problems: Object.assign({}, ...checks.map(check => check.problems)),
  };
}
