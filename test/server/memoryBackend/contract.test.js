import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { appRoutesIn } from '../../backend/appRoutes.js';
import { createBackend } from '../../backend/backend.js';
import { ACCOUNT, PASSWORD, USER } from '../../backend/fixtures.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

const TO_MEND = 'If the server has changed, run `node test/backend/record.js`';

let brolga;
let document;

beforeAll(async () => {
  brolga = await startTestSandbox();
  document = accepted(await brolga.anonymous.get('/openapi.json'));
});
afterAll(() => brolga.close());

function expectToFit(schema, value, what) {
  const standalone = JSON.stringify({ ...schema, $defs: document.components.schemas });
  const { error } = z
    .fromJSONSchema(JSON.parse(standalone.replaceAll('#/components/schemas/', '#/$defs/')))
    .safeParse(value);
  expect.soft(error?.issues ?? [], what).toEqual([]);
}

const withCode = ({ state }) => ({ body: { email: USER.email, password: PASSWORD, code: state.codes[USER.email] } });

/** What the scripted routes need. A recorded reply is the same whatever is asked. */
const requestsTo = backend => ({
  'POST /auth/sign-up': withCode(backend),
  'POST /auth/reset': withCode(backend),
  'POST /auth/codes': { body: { email: USER.email } },
  'POST /auth/sign-in': { body: { email: USER.email, password: PASSWORD } },
  'POST /auth/refresh': { body: { refresh_token: backend.startSession().refresh_token } },
  'POST /auth/sign-out': { body: { refresh_token: backend.startSession().refresh_token } },
  'POST /me/device-keys': { body: { password: PASSWORD, public_key: 'AAAA' } },
  'POST /approvals/challenges': { body: { subject: 'order {}' } },
  'GET /quotes': { query: { symbols: 'VOO,AAPL' } },
  'POST /accounts/{id}/orders': { body: { symbol: 'AAPL', side: 'buy', type: 'market', qty: '2' } },
  'POST /orders/{id}/submit': { body: { approval: { method: 'password', password: PASSWORD } } },
  'POST /alerts': { body: { symbol: 'AAPL', direction: 'above', level: '100' } },
  'POST /notifications/shown': { body: { ids: [] } },
  'POST /notifications/read': { body: {} },
});

test("the in-memory backend has every one of an investor's routes, as public as the real one, and no other", () => {
  const listed = routes => routes.map(({ name, isPublic }) => `${name}${isPublic ? ', public' : ''}`).sort();
  expect(listed(createBackend().routes), TO_MEND).toEqual(listed(appRoutesIn(document)));
});

test("every route and event of the app's in-memory backend is as the real server documents it", async () => {
  const backend = createBackend();
  const token = backend.startSession().access_token;
  const heard = new Map();
  const socket = backend.stream.connect({ auth: give => queueMicrotask(() => give({ token })) });
  socket.onAny((event, payload) => heard.set(event, payload));

  async function callEveryRoute() {
    for (const { name, requestSchema, schema, fileType } of appRoutesIn(document)) {
      const request = requestsTo(backend)[name];
      if (request?.body) expectToFit(requestSchema, request.body, `the request to ${name}`);

      const [method, template] = name.split(' ');
      const id = template.startsWith('/orders') ? backend.state.orders[0].id : ACCOUNT.id;
      const path = template.replace('{id}', id).replace('{symbol}', 'VOO');
      const { status, body } = await backend.answer({ method, path, token, ...request });
      expect.soft(status, `${name}. ${TO_MEND}`).toBe(schema || fileType ? 200 : 204);
      if (schema) expectToFit(schema, body, `${name}. ${TO_MEND}`);
    }
  }

  await callEveryRoute();
  socket.emit('subscribe', ['AAPL']);
  backend.pushQuote('AAPL', '101');
  backend.furnish();
  // Again, now that the lists have something in them.
  await callEveryRoute();
  socket.disconnect();

  expect([...heard.keys()].sort()).toEqual(['alert_fired', 'heartbeat', 'notification', 'order_update', 'quote']);
  for (const [event, payload] of heard)
    expectToFit({ $ref: `#/components/schemas/${event}_event` }, { payload }, event);
});
