import { z } from 'zod';
import { emailSchema } from '../auth/schemas.js';
import { dec } from '../money.js';
import { readTypedNumber } from '../typedNumber.js';
import { address, dateOfBirth, folded, isSamePerson, line } from './fields.js';
import { structureOf } from './kinds.js';

const LEAST_OWNED_PCT = 25;

const isOwnersShare = text =>
  /^\d{1,3}(\.\d{1,2})?$/.test(text) && dec(text).gte(LEAST_OWNED_PCT) && dec(text).lte(100);

function stakeFields({ hasMembers, hasOwners }, isOfficer) {
  const message = isOfficer
    ? `Enter ${LEAST_OWNED_PCT} to 100, or leave it empty for a smaller share`
    : `Enter ${LEAST_OWNED_PCT} to 100. Smaller owners need not be listed.`;
  const share = z
    .string()
    // A share never reaches a thousand, so a comma in it is a decimal mark on any keypad.
    .overwrite(text => readTypedNumber(text, { unit: '%', decimalMark: ',' }).value ?? text.trim())
    .refine(text => isOwnersShare(text) || (isOfficer && !text), { error: message, abort: true });
  return { ...(hasMembers && { is_member: z.boolean() }), ...(hasOwners && { owned_pct: share }) };
}

/** Someone who was identified before a change need not be again. */
export const isOnRecord = (person, held) => Boolean(held?.people.some(other => isSamePerson(other, person)));

/** A trustee, director or owner other than the applicant, who is one of `people`. */
export function personSchema(person, people, structure, { today, holder, held }) {
  const holdsOffice = other => other.is_officer || !structure.hasOwners;
  const isOfficer = holdsOffice(person);
  const earlierOfficers = people.slice(0, people.indexOf(person)).filter(holdsOffice);
  const userOf = given => earlierOfficers.find(other => emailSchema.safeParse(other.email).data === given);
  // Their mail is a check on the other officers, so it must not go to one of them.
  const email = emailSchema
    .refine(given => given !== holder.email, 'Enter their own e-mail address, not yours')
    .refine(given => !userOf(given), {
      error: ({ input }) => `${userOf(input).legal_name} has this e-mail address. Each person needs their own.`,
    });
  return z.object({
    legal_name: line('Enter their full legal name'),
    dob: dateOfBirth(today, { mustBeAdult: isOfficer }),
    is_officer: z.boolean().transform(() => isOfficer),
    ...stakeFields(structure, isOfficer),
    ...(isOfficer && { email }),
    address: address(person.address),
    ...(!isOnRecord(person, held) && { document: z.guid('Add a photo of their ID') }),
  });
}

function fundProblem(everyone, { officer }) {
  const members = everyone.filter(person => person.is_member).length;
  if (members === 0) return 'An SMSF needs at least one member';
  if (officer === 'trustee' && everyone.length < 2)
    return 'An SMSF with individual trustees has at least two. Add the other trustee.';
  if (members === 1 && everyone.length > 2) return `An SMSF with one member has at most two ${officer}s`;
  const outsider = members > 1 && everyone.find(person => !person.is_member);
  if (outsider) return `With two or more members, every ${officer} must be a member. ${outsider.legal_name} is not.`;
  return undefined;
}

function groupProblem({ applicant, people }, structure, holder) {
  const everyone = [{ ...holder, ...applicant }, ...people];
  if (everyone.length > structure.mostPeople) return `List at most ${structure.mostPeople} people, including you`;
  const keys = everyone.map(person => `${folded(person.legal_name)} ${person.dob}`);
  const repeated = everyone.find((person, index) => keys.indexOf(keys[index]) < index);
  if (repeated) return `${repeated.legal_name} is listed twice`;
  const owned = everyone.reduce((total, person) => total.plus(person.owned_pct || 0), dec(0));
  if (owned.gt(100)) return `The owners' shares add up to ${owned}%, which is more than the whole company`;
  return structure.hasMembers ? fundProblem(everyone, structure) : undefined;
}

export function peopleStep(details, context) {
  const structure = structureOf(context.kind, details);
  return z
    .object({
      applicant: z.object(stakeFields(structure, true)),
      people: z.tuple(details.people.map(person => personSchema(person, details.people, structure, context))),
    })
    .superRefine((group, check) => {
      const message = groupProblem(group, structure, context.holder);
      if (message) check.addIssue({ code: 'custom', path: ['group'], message });
    });
}
