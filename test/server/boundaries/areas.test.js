import { expect, test } from 'vitest';
import { createHooks, declaredTopic } from '#platform/runtime';
import { setUpAreas } from '../../../server/src/setUpAreas.js';

const area = (name, needs, more) => ({ name, needs, setup: ctx => ({ ctx }), ...more });
const start = (...areas) => setUpAreas(areas, { hooks: createHooks() });

test('an area is given what it needs, with their models, and no more', async () => {
  const db = area('db', [], { setup: () => ({ models: { User: 'users', Order: 'orders', Plan: 'plans' } }) });
  const server = await start(
    db,
    area('auth', ['db'], { models: { User: {} } }),
    area('orders', ['db', 'auth'], { models: { Order: {} } }),
    area('plans', ['db', 'orders'], { models: { Plan: {} } }),
  );
  const { ctx } = server.plans;
  expect(Object.keys(ctx).sort()).toEqual(['clock', 'db', 'hooks', 'log', 'orders', 'plans', 'settings']);
  expect(ctx.orders).toBe(server.orders);
  expect(ctx.db.models).toEqual({ Order: 'orders', Plan: 'plans' });
});

test('start-up refuses an unknown need', async () => {
  await expect(start(area('orders', []), area('plans', ['odrers']))).rejects.toThrow(
    'plans needs odrers, which is unknown',
  );
});

test('start-up refuses a cycle', async () => {
  await expect(start(area('orders', ['plans']), area('plans', ['orders']))).rejects.toThrow(
    'orders needs plans, which does not come before it',
  );
});

test('start-up refuses a misspelt hook or topic', async () => {
  const setup = ctx => ctx.hooks.on({ erazeUser() {} });
  await expect(start(area('plans', [], { setup }))).rejects.toThrow('no hook named erazeUser');
  expect(() => declaredTopic('qoutes')).toThrow('no topic named qoutes');
});
