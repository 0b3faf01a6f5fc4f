import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createCalendar } from '#core/calendar/calendar';
import { addDays } from '#core/calendar/dates';
import { bankingDay } from '#core/debits/timing';
import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { assertBooksWhole, everyItemOf, everyOrderOf, keepOrdering, trade, within } from '../faults/orderLoad.js';
import { armStops, assertFiredOnce, STOP_PRICES, STOPPED_COIN } from '../faults/stopLoad.js';
import { DEBIT_SETTINGS } from '../server/plans/simulatedDebits.js';
import { join } from '../support/members.js';
import { freePort, startPostgres } from '../support/postgres.js';
import { eventually, runCommand, startProcess } from '../support/processes.js';
import { prepareProduction } from '../support/productionStage.js';
import { connectSocket } from '../support/sockets.js';

const ORDER = { symbol: 'BTC-USD', notional: '25' };
const RESUMES_WITHIN_MS = 10_000;
const servers = [];
let postgres, stage;

const investorOn = (server, login = stage.logins[0]) => createInvestorClient(server.send, login);

beforeAll(async () => {
  postgres = await startPostgres();
  stage = await prepareProduction({ investors: 5, postgresUrl: postgres.url });
  Object.assign(stage.env, DEBIT_SETTINGS);
  stage.exchange.pin('BTC-USD', { bid: '100000', ask: '100000', last: '100000' });
  // One after another, so that the first holds every link.
  while (servers.length < 3)
    servers.push(await startProcess('serve', { ...stage.env, PORT: String(await freePort()) }));
}, 300_000);

afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await stage.remove();
  postgres.remove();
});

it('brings events to a user on any process', async () => {
  const socket = await connectSocket(servers[2].url, stage.logins[0].access_token);
  socket.emit('subscribe', ['ETH-USD']);
  const { id } = await eventually(() => investorOn(servers[1]).order(ORDER));
  await expect
    .poll(() => socket.heard('order_update'), { timeout: 20_000 })
    .toContainEqual(expect.objectContaining({ id, status: 'filled' }));
  await expect.poll(() => socket.heard('quote')[0]?.symbol, { timeout: 20_000 }).toBe('ETH-USD');
  socket.close();
});

it("ends a removed member's access at once, on every process and socket", async () => {
  const [ownerLogin, viewerLogin] = stage.logins;
  const [owner, viewer] = [investorOn(servers[1], ownerLogin), investorOn(servers[2], viewerLogin)];
  const account = `/accounts/${owner.account_id}`;
  const statuses = () =>
    Promise.all(servers.map(async server => (await investorOn(server, viewerLogin).get(account)).status));
  const sockets = await Promise.all(servers.map(server => connectSocket(server.url, viewerLogin.access_token)));
  async function fillHeardBy(listeners, investor) {
    const { id } = await eventually(() => investor.order(ORDER));
    const hasHeard = socket => socket.heard('order_update').some(order => order.id === id && order.status === 'filled');
    await eventually(() => listeners.every(hasHeard));
    return id;
  }

  await join(owner, viewer, 'view');
  expect(await statuses()).toEqual([200, 200, 200]);
  await fillHeardBy(sockets, owner);

  accepted(await owner.delete(`${account}/members/${viewer.user_id}`));
  expect(await statuses()).toEqual([404, 404, 404]);
  const ownSocket = await connectSocket(servers[2].url, ownerLogin.access_token);
  const hidden = await fillHeardBy([ownSocket], owner);
  // Events keep their order, so the hidden one would have come before this.
  await fillHeardBy(sockets, viewer);
  expect(sockets.flatMap(socket => socket.heard('order_update')).map(({ id }) => id)).not.toContain(hidden);
  for (const socket of [...sockets, ownSocket]) socket.close();
});

it('holds halts and imports across processes', async () => {
  const onEach = read => Promise.all(servers.map(server => read(investorOn(server))));
  const refusals = () => onEach(async investor => (await investor.draft(ORDER)).body.code);
  await runCommand(['halt', '--market', 'crypto'], stage.env);
  await expect.poll(refusals, { timeout: 5000 }).toEqual(['halted', 'halted', 'halted']);
  await runCommand(['resume', '--market', 'crypto'], stage.env);
  await expect.poll(refusals, { timeout: 5000 }).toEqual([undefined, undefined, undefined]);

  const file = path.join(stage.env.BROLGA_DATA_DIR, 'funds.csv');
  fs.writeFileSync(file, 'symbol,name,class\nZZZZ.AX,Imported Fund,etf\n');
  await runCommand(['import', file], stage.env);
  await expect
    .poll(() => onEach(async investor => (await investor.get('/instruments/ZZZZ.AX')).status), { timeout: 5000 })
    .toEqual([200, 200, 200]);
});

it('makes one debit for a run and puts it in one batch, whichever processes are asked', async () => {
  const investor = investorOn(servers[0]);
  const { approval } = investor;
  const make = async (things, body) =>
    accepted(await investor.post(`/accounts/${investor.account_id}/${things}`, { ...body, approval }));
  const bank = await make('bank-accounts', {
    currency: 'AUD',
    holder_name: 'Ann Lee',
    bank_code: '062-692',
    number: '4321432',
  });
  await runCommand(['verify-bank-account', bank.id], stage.env);
  const terms = { amount: '100', frequency: 'weekly' };
  const start_date = addDays(bankingDay(new Date(), createCalendar()), 1);
  const plan = await make('plans', { ...terms, legs: [{ symbol: 'VAS.AX', pct: '100' }], currency: 'AUD', start_date });

  const request = { ...terms, bank_account_id: bank.id, approval };
  await Promise.all(servers.map(server => investorOn(server).put(`/plans/${plan.id}/debit`, request).then(accepted)));
  const batchings = await Promise.all([1, 2].map(() => runCommand(['batch-debits'], stage.env)));
  expect(batchings.map(({ output }) => output).sort()).toEqual([
    expect.stringMatching(/^Debit batch .* draws AUD.100\.00/),
    expect.stringMatching(/^No direct debits are waiting/),
  ]);
  expect((await runCommand(['list-debits'], stage.env)).output.match(/BRDD/g)).toHaveLength(1);
});

it('holds sign-outs and guessing limits across processes', async () => {
  const login = stage.logins.pop();
  const socket = await connectSocket(servers[2].url, login.access_token);
  accepted(await investorOn(servers[1], login).post('/auth/sign-out'));
  await socket.ended;
  expect((await investorOn(servers[2], login).get('/me')).status).toBe(401);

  const guess = async server =>
    (await createApiClient(server.send).post('/auth/sign-in', { email: login.email, password: 'a-wrong-guess' }))
      .status;
  await eventually(async () => (await guess(servers[0])) === 429);
  expect(await guess(servers[1])).toBe(429);
});

it("resumes trading after the links' holder is killed and the database restarts, with nothing lost or doubled", async () => {
  let turn = 0;
  const inTurn = (route, init) => servers[(turn += 1) % servers.length].send(route, init);
  const investors = stage.logins.map(login => createInvestorClient(inTurn, login));
  const [probe, ...busy] = investors;

  const expectTradingToResume = () => within(RESUMES_WITHIN_MS, trade(probe, ORDER));

  const moveCoin = last => stage.exchange.pin(STOPPED_COIN, { bid: last, ask: last, last });
  const readStops = () => everyItemOf([probe], 'stops');
  const untilTrails = isSo => eventually(async () => (await readStops()).filter(stop => stop.trail_pct).every(isSo));

  moveCoin(STOP_PRICES.start);
  await trade(probe, ORDER);
  const stops = await armStops(probe, 12);
  moveCoin(STOP_PRICES.high);
  await untilTrails(stop => stop.high_price === STOP_PRICES.high);

  const load = keepOrdering(busy, [ORDER]);
  try {
    await eventually(() => load.acknowledged.size > 20);
    await servers.shift().stop('SIGKILL');
    // Only the high that the dead process stored puts this under the trails.
    moveCoin(STOP_PRICES.underTrails);
    await expectTradingToResume();
    postgres.crash();
    postgres.start();
    await expectTradingToResume();
  } finally {
    await load.stop();
  }

  await untilTrails(stop => stop.state === 'triggered');
  moveCoin(STOP_PRICES.low);
  const answers = await Promise.all(stops.map(async ({ id }) => accepted(await probe.post(`/stops/${id}/cancel`))));
  const cancelled = answers.filter(stop => stop.state === 'cancelled').map(stop => stop.id);

  await assertBooksWhole(stage, investors, load.acknowledged);
  assertFiredOnce({ stops: await readStops(), orders: await everyOrderOf([probe]), cancelled });
});
