import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createInvestorClient } from '../../dev/apiClient.js';
import { assertBooksWhole, keepOrdering, trade, within } from '../faults/orderLoad.js';
import { freePort } from '../support/postgres.js';
import { eventually, startProcess } from '../support/processes.js';
import { prepareProduction } from '../support/productionStage.js';

const ORDER = { symbol: 'BTC-USD', notional: '25' };
const RESUMES_WITHIN_MS = 30_000;
const BLOCKED_BY_ME = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
let stage, holder, other, obstacle;

const investorsOn = server => stage.logins.map(login => createInvestorClient(server.send, login));
const everyoneTradesOn = server => Promise.all(investorsOn(server).map(investor => trade(investor, ORDER)));

beforeAll(async () => {
  stage = await prepareProduction({ investors: 3 });
  stage.exchange.pin('BTC-USD', { bid: '100000', ask: '100000', last: '100000' });
  holder = await startProcess('serve', stage.env);
  other = await startProcess('serve', { ...stage.env, PORT: String(await freePort()) });
  obstacle = new pg.Client(stage.env.DATABASE_URL);
  await obstacle.connect();
}, 300_000);

afterAll(async () => {
  await Promise.all([holder.stop('SIGKILL'), other.stop('SIGKILL'), obstacle.end()]);
  await stage.remove();
});

/** Catches the holder in the middle of writing the books, when it has its customers locked. */
async function freezeWhileBooking() {
  await obstacle.query('BEGIN; LOCK TABLE cash_balances IN SHARE MODE');
  await eventually(async () => (await obstacle.query(BLOCKED_BY_ME)).rowCount > 0);
  holder.child.kill('SIGSTOP');
  await obstacle.query('COMMIT');
}

it("resumes trading while the links' holder is frozen, and nothing is doubled when it thaws", async () => {
  const loads = [keepOrdering(investorsOn(holder), [ORDER])];
  try {
    await eventually(() => loads[0].acknowledged.size > 10);
    await freezeWhileBooking();
    loads.push(keepOrdering(investorsOn(other).slice(-1), [ORDER]));
    await within(RESUMES_WITHIN_MS, everyoneTradesOn(other));
  } finally {
    holder.child.kill('SIGCONT');
    await everyoneTradesOn(holder).finally(() => Promise.all(loads.map(load => load.stop())));
  }

  expect((await holder.send('/healthz')).status).toBe(200);
  const acknowledged = loads.flatMap(load => [...load.acknowledged]);
  await assertBooksWhole(stage, investorsOn(other), acknowledged);
});
