import { PEOPLE } from '../../dev/onboarding/forms.js';
import { accepted } from './sandbox.js';

export const invite = (admin, { email }, role, accountId = admin.account_id) =>
  admin.post(`/accounts/${accountId}/members`, { email, role, approval: admin.approval });

/** Makes `person` a member of `admin`'s account, and gives them. */
export async function join(admin, person, role, accountId) {
  const { id } = accepted(await invite(admin, person, role, accountId));
  accepted(await person.post(`/invitations/${id}/accept`));
  return person;
}

/** A new login for the person whom every sandbox entity has on record as its other trustee or director. */
export const otherOfficer = (brolga, request) =>
  brolga.sandbox.investor({ ...request, name: PEOPLE.daniel.legal_name });

/** A super fund with two admins. `path` is its address in the API. */
export async function sharedFund(brolga, request) {
  const owner = await brolga.investor({ account_type: 'smsf', cash: { AUD: '5000', USD: '5000' }, ...request });
  const trustee = await join(owner, await otherOfficer(brolga), 'admin');
  return { owner, trustee, id: owner.account_id, path: `/accounts/${owner.account_id}` };
}

export const codeOf = async reply => (await reply).body.code;
export const itemsAt = async (person, path) => accepted(await person.get(path)).items;
