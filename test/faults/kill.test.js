import { expect, it } from 'vitest';
import { killUnderLoad } from './killUnderLoad.js';

it('loses and doubles no order when killed under load', async () => {
  const { acknowledged, audit } = await killUnderLoad(3);
  expect(acknowledged).toBeGreaterThan(17);
  expect(audit).toContain('The books balance');
}, 300_000);
