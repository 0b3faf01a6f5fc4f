import { checklistOf } from '#core/onboarding/review';
import { createApplicant } from '../../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, reviewer } from '../bank/backOffice.js';

export const newApplicant = changes => createApplicant(brolga, { ...PEOPLE.mai, ...changes });
export const decide = ({ id, revision, ...rest }, outcome, fields, by = reviewer) =>
  by.post(`/console/cases/${id}/decision`, { outcome, revision, checked: checklistOf(rest), ...fields });
export const read = async (client, path) => accepted(await client.get(path));
export const stateOf = async (applicant, { account_id: id }) => (await read(applicant, `/accounts/${id}`)).state;
export const logOf = async applicant => (await read(reviewer, `/console/log?q=${applicant.user_id}`)).items;

export async function verifiedApplicant(changes) {
  const applicant = await newApplicant(changes);
  accepted(await decide(await applicant.apply('identity'), 'approved'));
  return applicant;
}
