import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { Refusal } from '#core/refusal';
import { acquireBelongings, requestsFor } from '../../support/belongings.js';
import { itemsAt, join, otherOfficer } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

const ALLOWED = { view: ['view'], trade: ['view', 'trade'], admin: ['view', 'trade', 'move', 'manage'] };
const LEAVE = 'DELETE /v1/accounts/{id}/membership';

let brolga, document, owner, ids;
const actions = new Map();

// What deletes a thing comes after all that needs it, the deletion of its parts included.
const lateness = ({ route }) =>
  [route.startsWith('DELETE'), /^DELETE.*\{id\}$/.test(route), route === LEAVE].lastIndexOf(true);
const requestsBy = ({ approval }) =>
  requestsFor(document, ids, approval, { user_id: owner.user_id, email: 'another@example.com' })
    .filter(({ access, route }) => access === 'investor' && route.includes('{id}'))
    .sort((a, b) => lateness(a) - lateness(b));

/** A fund with one of everything, its own application and deed included. */
async function furnishFund() {
  owner = await brolga.investor({
    account_type: 'smsf',
    cash: { AUD: '9000', USD: '9000' },
    crypto: true,
    options: true,
  });
  ids = await acquireBelongings(brolga, owner);
  const { Application, Document } = brolga.ctx.db.models;
  const application = await Application.findOne({ where: { account_id: owner.account_id } });
  await application.update({ details: { ...application.details, document: ids.documents } });
  await Document.update({ application_id: application.id }, { where: { id: ids.documents } });
  ids.applications = application.id;
}

beforeAll(async () => {
  brolga = await startTestSandbox();
  document = accepted(await brolga.anonymous.get('/openapi.json'));
  await furnishFund();
  // access.test.js holds each route to its action, and fails for a route that it does not list.
  const door = vi.spyOn(brolga.ctx.access, 'authorize').mockImplementation(async (user, account, action) => {
    throw new Refusal('barred', 'Barred', { action });
  });
  const nobody = await brolga.investor();
  for (const { route, sendAs } of requestsBy(nobody)) actions.set(route, (await sendAs(nobody)).body.action);
  door.mockRestore();
});
afterAll(() => brolga.close());

function outcomeOf({ status, body }) {
  // The example names no option, which only someone who was let in can be told.
  if (status === 404 && body.message !== 'Option position not found') return 'hidden';
  if (status === 403 && body.code === 'not_permitted') return 'refused';
  return status < 500 && status !== 401 ? 'let in' : `failed with ${status}`;
}

it.each(['stranger', 'view', 'trade', 'admin'])('answers every route rightly to: %s', async role => {
  // The trader has deleted some things.
  if (role === 'admin') await furnishFund();
  const person = await otherOfficer(brolga, { crypto: true, options: true });
  if (ALLOWED[role]) await join(owner, person, role);

  for (const { route, sendAs } of requestsBy(person)) {
    // A route with no action is about a person, such as their keys or alerts, and never about an account.
    const action = actions.get(route);
    const ofMember = ALLOWED[role]?.includes(action) ? 'let in' : 'refused';
    const reply = await sendAs(person);
    expect
      .soft(outcomeOf(reply), `${route}: ${reply.body.message}`)
      .toBe(action && ALLOWED[role] ? ofMember : 'hidden');
    if (action === 'view' && ALLOWED[role]) expect.soft(reply.status, route).toBeLessThan(300);
  }
  expect(actions.size).toBeGreaterThan(80);
});

it('lets a viewer do nothing but read, ask us for help and leave', () => {
  const open = [...actions].filter(([route, action]) => action === 'view' && !route.startsWith('GET'));
  expect(open.map(([route]) => route).filter(route => !route.endsWith('/support-cases'))).toEqual([LEAVE]);
});

it("shows a person's ID only to admins", async () => {
  await furnishFund();
  const viewer = await join(owner, await brolga.investor(), 'view');
  const application = await brolga.ctx.db.models.Application.findByPk(ids.applications);
  await application.update({ details: { ...application.details, document: '' } });
  expect((await viewer.get(`/documents/${ids.documents}`)).body.code).toBe('not_permitted');
  expect((await owner.get(`/documents/${ids.documents}`)).status).toBe(200);
  expect((await itemsAt(viewer, '/applications')).map(({ id }) => id)).not.toContain(ids.applications);
});
