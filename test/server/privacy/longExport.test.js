import { afterAll, beforeAll, expect, it } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

// Two full pages, which another thread writes, and a short one.
const COUNT = 2010;
const AWKWARD = 'Say "so", \\ then\na new line, and 日本語';

let brolga;
beforeAll(async () => (brolga = await startTestSandbox()));
afterAll(() => brolga.close());

it('an export of several pages holds every row once, as it is stored', async () => {
  const ann = await brolga.investor();
  const rows = Array.from({ length: COUNT }, (_, place) => ({
    user_id: ann.user_id,
    kind: 'alert_fired',
    title: `Notice ${place}`,
    body: AWKWARD,
    link: place % 2 === 0 ? '/alerts' : null,
    created_at: new Date('2027-03-01T01:02:03.456Z'),
  }));
  await brolga.ctx.db.insertRows('notifications', rows);

  const exported = accepted(await ann.get('/me/export'))
    .notifications.filter(({ kind }) => kind === 'alert_fired')
    .sort((a, b) => a.seq - b.seq);
  expect(exported.map(row => ({ ...row, created_at: new Date(row.created_at) }))).toMatchObject(rows);
});
