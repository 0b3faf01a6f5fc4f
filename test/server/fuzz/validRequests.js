import { createApplicant } from '../../../dev/onboarding/applicant.js';
import { PEOPLE } from '../../../dev/onboarding/forms.js';
import { acquireBelongings, documentForm, EXAMPLES } from '../../support/belongings.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted } from '../../support/sandbox.js';
import { makersOf } from './makers.js';
import { operationRecipes } from './operationRecipes.js';
import { routeRecipes } from './routeRecipes.js';

export const WELL_OFF = { cash: { AUD: '9000000', USD: '9000000' }, crypto: true, options: true };

/** What a schema requires, with each field's value taken from `examples` by its name. */
function exampleOf(schema, examples, name) {
  const [branch] = schema.anyOf ?? schema.oneOf ?? [];
  if (schema.enum) return schema.enum.includes(examples[name]) ? examples[name] : schema.enum[0];
  if (name in examples) return examples[name];
  if (schema.type === 'boolean') return true;
  if (branch) return exampleOf(branch, examples, name);
  const fields = Object.entries(schema.properties ?? {}).filter(([field]) => schema.required?.includes(field));
  return Object.fromEntries(fields.map(([field, part]) => [field, exampleOf(part, examples, field)]));
}

/**
 * Gives a function from a route or operation to a request that it accepts. Most follow from their schemas and one
 * investor's belongings. A recipe adds what a schema cannot say, and makes anew what a request uses up.
 */
export async function prepareValidRequests(brolga, { investor: given, moreRecipes } = {}) {
  const investor = given ?? (await brolga.investor(WELL_OFF));
  const reviewer = await signedInReviewer(brolga);
  const ids = await acquireBelongings(brolga, investor);
  accepted(await reviewer.run('verify-bank-account', { id: ids['bank-accounts'] }));
  const applicant = () => createApplicant(brolga, Object.values(PEOPLE)[0]);
  const world = { brolga, investor, reviewer, ids, applicant };
  world.make = makersOf(world);

  const { approval, password, email, account_id, user_id } = investor;
  const link = accepted(await investor.post(`/accounts/${account_id}/report-links`, { ...EXAMPLES, approval }));
  Object.assign(ids, {
    customers: user_id,
    cases: (await (await applicant()).apply('identity')).id,
    'payment-batches': (await world.make.batch()).id,
    'card-returns': await world.make.cardDeposit(),
  });
  const examples = {
    ...EXAMPLES,
    ...{ approval, password, email, account_id, account: account_id },
    token: link.url.split('/').at(-1),
    file: documentForm().get('file'),
    reason: 'A reason',
    note: 'A note',
  };
  const recipes = { ...routeRecipes(world), ...operationRecipes(world), ...moreRecipes?.(world) };

  return async ({ name, access, schema }) => {
    const id = ids[name.match(/([\w-]+)\/\{id\}/)?.[1]];
    const request = exampleOf(schema, { ...examples, id });
    const { as = world[access], ...parts } = (await recipes[name]?.()) ?? {};
    for (const [part, fields] of Object.entries(parts)) request[part] = { ...request[part], ...fields };
    return { ...request, as };
  };
}
