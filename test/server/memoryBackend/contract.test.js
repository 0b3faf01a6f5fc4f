import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createBackend } from '../../backend/backend.js';
import { ACCOUNT, PASSWORD, USER } from '../../backend/fixtures.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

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

const schemaIn = part => part?.content?.['application/json'].schema;

const requestsTo = backend => ({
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

test("every route and event of the app's in-memory backend is as the real server documents it", async () => {
  const backend = createBackend();
  const token = backend.startSession().access_token;
  const heard = new Map();
  const socket = backend.stream.connect({ auth: give => queueMicrotask(() => give({ token })) });
  socket.onAny((event, payload) => heard.set(event, payload));

  async function callEveryRoute() {
    const requests = requestsTo(backend);
    for (const { name, isPublic } of backend.routes) {
      const [method, template] = name.split(' ');
      const real = document.paths[`/v1${template}`]?.[method.toLowerCase()];
      expect(real, `${name} on the real server`).toBeDefined();
      expect(real.security.length === 0, `${name} is public`).toBe(isPublic);
      if (real.requestBody) expectToFit(schemaIn(real.requestBody), requests[name]?.body, `the request to ${name}`);

      const id = template.startsWith('/orders') ? backend.state.orders[0].id : ACCOUNT.id;
      const path = template.replace('{id}', id).replace('{symbol}', 'VOO');
      const { status, body } = await backend.answer({ method, path, token, ...requests[name] });
      const promised = schemaIn(real.responses[200] ?? real.responses[201]);
      expect(status, name).toBe(promised ? 200 : 204);
      if (promised) expectToFit(promised, body, name);
    }
  }

  await callEveryRoute();
  socket.emit('subscribe', ['AAPL']);
  backend.pushQuote('AAPL', '101');
  // Again, now that the lists have something in them.
  await callEveryRoute();
  socket.disconnect();

  expect([...heard.keys()].sort()).toEqual(['alert_fired', 'heartbeat', 'notification', 'order_update', 'quote']);
  for (const [event, payload] of heard)
    expectToFit({ $ref: `#/components/schemas/${event}_event` }, { payload }, event);
});
