import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { FUZZ_TEST, fuzzOptions } from '../../support/fuzz.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { spoilersOf, withValue } from './spoil.js';
import { asJson, operationsOf, routesOf } from './targets.js';
import { prepareValidRequests } from './validRequests.js';

// These close the market, hold orders or break a link, so they come after the operations that need trades.
const STOPS_TRADING = [
  'settle-option',
  'mark-sent',
  'mark-paid',
  'record-payment',
  'record-debit',
  'mark-run',
  'mark-fired',
  'remove-member',
  'move-login',
  'close-account',
  'hold-after-restore',
  'restore-checklist',
  'release-hold',
  'set-link-sequence',
];

// Each test is hundreds of requests, and each request has a time limit of its own.
const LONG_TEST = { timeout: 600_000, ...FUZZ_TEST };

let brolga, validRequestTo;
beforeAll(async () => {
  // Past a rate limit, requests would be refused before they reach what they are meant to try.
  for (const { prototype } of [RateLimiterMemory, RateLimiterPostgres])
    vi.spyOn(prototype, 'consume').mockResolvedValue();
  brolga = await startTestSandbox();
  validRequestTo = await prepareValidRequests(brolga);
});
afterAll(async () => {
  vi.restoreAllMocks();
  await brolga.close();
});

/** Sends each target a valid request, then that request with one field spoiled at a time. */
async function fuzz(targets) {
  const { seed, numRuns } = fuzzOptions(500);
  const failures = [];
  for (const [place, target] of targets.entries()) {
    let request = await validRequestTo(target);
    const valid = await target.send(request);
    if (valid.status >= 400) failures.push(`${target.name} needs an example or a recipe: ${valid.text}`);

    let isUsedUp = true;
    for (const { path, value } of spoilersOf(target.schema, request, { seed: seed * 1000 + place, numRuns })) {
      if (isUsedUp) request = await validRequestTo(target);
      const { status, text } = await target
        .send(withValue(request, path, value))
        .catch(error => ({ status: 'no answer', text: error.message }));
      if (!(status < 500))
        failures.push(`${target.name} ${path.join('.')} = ${asJson(value)?.slice(0, 80)}: ${status} ${text}`);
      isUsedUp = status < 400 || text.includes('approval_failed');
    }
  }
  return failures;
}

it('answers every route without failing, whatever one field holds', LONG_TEST, async () => {
  const document = accepted(await brolga.anonymous.get('/openapi.json'));
  expect(await fuzz(routesOf(brolga, document))).toEqual([]);
});

it('runs or refuses every operation, whatever one field holds', LONG_TEST, async () => {
  const lateness = ({ name }) => STOPS_TRADING.indexOf(name);
  const suitsDatabase = ({ name }) => name !== 'backup' || brolga.ctx.db.embedded;
  const operations = operationsOf(brolga)
    .filter(suitsDatabase)
    .sort((a, b) => lateness(a) - lateness(b));
  expect(await fuzz(operations)).toEqual([]);
});

it('leaves the books whole', FUZZ_TEST, async () => {
  const { ok, message } = await brolga.ctx.operations.run('audit', {}, { actor: 'command' });
  expect(ok, message).toBe(true);
});
