import assert from 'node:assert/strict';
import { createCalendar } from '#core/calendar/calendar';
import { HOUR_MS } from '#core/calendar/dates';
import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { runCommand } from '../support/processes.js';
import { prepareProduction } from '../support/productionStage.js';
import { startExample } from './quickfix.js';
import { startRelay } from './relay.js';

/** Zero, unless US funds are closed now or their day ends within the hour. */
function msUntilOpen() {
  const { opensAt } = createCalendar().sessionFor({ market: 'US', class: 'etf' }, new Date(Date.now() + HOUR_MS));
  return Math.max(0, opensAt - Date.now());
}

/** What `brolga serve` needs to trade with a QuickFIX example, through a relay, on the links that `versions` names. */
export async function stageAgainst(example, { versions, otherSessions, options = '', investors }) {
  const shift = msUntilOpen();
  const stage = await prepareProduction({ investors, clock: { now: () => new Date(Date.now() + shift) } });
  const venue = await startExample(example, { ...versions, ...otherSessions });
  const relay = await startRelay(venue.port, shift);
  const env = { ...stage.env, MS_UNTIL_OPEN: String(shift) };
  if (shift > 0) env.NODE_OPTIONS = `--import=${new URL('openMarket.js', import.meta.url)}`;
  for (const [name, version] of Object.entries(versions)) {
    env[`BROLGA_${name}_URL`] =
      `fix://127.0.0.1:${relay.port}?sender=BROLGA&target=${name}&version=${version}&${options}`;
  }
  const send = (path, init) => fetch(env.BROLGA_PUBLIC_URL + path, init);
  const signIn = async ({ email, password, account_id }) =>
    createInvestorClient(send, {
      password,
      account_id,
      ...accepted(await createApiClient(send).post('/auth/sign-in', { email, password })),
    });

  return {
    env,
    venue,
    relay,
    signIn,
    logins: stage.logins,
    async assertBooksInOrder() {
      assert.equal((await runCommand(['exceptions'], env)).output.trim(), 'No open exceptions.');
      const audit = await runCommand(['audit'], env);
      assert.equal(audit.code, 0, audit.output);
    },
    async remove() {
      relay.close();
      await venue.stop();
      await stage.remove();
    },
  };
}
