import { answersOf, describeRoles } from './answers.js';
import { isSamePerson } from './fields.js';
import { isEntity, structureOf } from './kinds.js';

/** An entity's form lists everyone but its applicant. This is the same form as `to` would have filled it in. */
export function withApplicant(details, { from, to }) {
  const { applicant, people } = details;
  if (isSamePerson(from, to)) return details;
  const listed = people.find(person => isSamePerson(person, to)) ?? to;
  return {
    ...details,
    applicant: { is_member: listed.is_member, owned_pct: listed.owned_pct },
    people: [{ ...from, ...applicant }, ...people.filter(person => person !== listed)],
  };
}

/** Everything that a form says and a change can alter, by a key that is the same before and after. */
function statementsOf(details, { kind, holder }, t) {
  const statements = new Map(
    answersOf({ ...details, id_type: '' }, kind, t).map(({ field, ...answer }) => [field, answer]),
  );
  if (!isEntity(kind)) return statements;
  const everyone = [{ legal_name: holder.legal_name, ...details.applicant }, ...details.people];
  for (const { legal_name: name, dob, ...person } of everyone) {
    const facts = answersOf({ dob, ...person }, undefined, t).map(answer => answer.value);
    const value = [describeRoles(person, structureOf(kind, details), t), ...facts].join(' · ');
    statements.set(`${name} ${dob}`, { label: name, value });
  }
  return statements;
}

/** What a change alters, as `{ key, label, before, after }`. Something added has no `before`, and something removed no `after`. */
export function differencesOf({ held, details, ...change }, t) {
  const [before, after] = [held, details].map(form => statementsOf(form, change, t));
  return [...new Map([...before, ...after])]
    .map(([key, { label }]) => ({ key, label, before: before.get(key)?.value, after: after.get(key)?.value }))
    .filter(difference => difference.before !== difference.after);
}
