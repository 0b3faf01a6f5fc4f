import { createServer } from '../server/src/createServer.js';
import { createLinks } from '../server/src/platform/links/index.js';
import { createApiClient, createInvestorClient } from './apiClient.js';
import { openBank } from './bank/bank.js';
import { sandboxClockOf } from './clock.js';
import { addMarketControls } from './controls/market.js';
import { addOrderControls } from './controls/orders.js';
import { addPeopleControls } from './controls/people.js';
import { createControls } from './controls/registry.js';
import { startExchange } from './exchange/exchange.js';
import { findParts } from './findParts.js';
import { followServer } from './followServer.js';
import { createInvestor, payIn } from './investors.js';
import { startMailCatcher } from './mail/catcher.js';
import { addControlPage } from './page/routes.js';
import { addSimulatedCandles } from './pastPrices.js';
import { sandboxSettings } from './settings.js';
import { createSettler } from './settle.js';

const FROM_THIS_PROCESS = { incoming: { socket: { remoteAddress: '127.0.0.1' }, headers: { host: 'localhost' } } };

/** Opens the simulated outside world, and a server whose production links lead to it. `onClose` collects what must be closed. */
export async function assemble({ env, dataDir, url, booksOptions, embeddedOptions, validatorOf }, onClose) {
  const clock = sandboxClockOf(dataDir);
  const parts = await findParts();
  const sandbox = { url, env, dataDir, clock, parts };
  const mailbox = await startMailCatcher({ dataDir, clock });
  onClose(mailbox.close);
  const findInstrument = symbol => sandbox.ctx?.instruments.get(symbol);
  const exchange = await startExchange({ dataDir, clock, findInstrument, validatorOf });
  onClose(exchange.close);

  const links = { BROLGA_SMTP_URL: mailbox.url, ...exchange.linkSettings() };
  const settings = sandboxSettings({ env, dataDir, origin: url, parts, links });
  const ctx = await createServer({ settings, clock, createLinks, booksOptions, embeddedOptions });
  onClose(ctx.close);
  addSimulatedCandles(ctx.prices, exchange.market);
  const stopsBefore = async instant =>
    (await Promise.all(parts.map(part => part.stopsBefore?.(sandbox, instant) ?? []))).flat();
  return Object.assign(sandbox, { ctx, mailbox, exchange }, createSettler({ ctx, clock, exchange, stopsBefore }));
}

/** Adds what parts work with, then the controls, then each part. */
export async function furnish(sandbox) {
  const { ctx } = sandbox;
  const send = (path, init) => ctx.http.app.request(path, init, FROM_THIS_PROCESS);
  Object.assign(sandbox, {
    panels: [],
    control: createControls(sandbox),
    client: accessToken => createApiClient(send, accessToken),
    investor: async (request = {}) => createInvestorClient(send, await createInvestor(sandbox, request)),
    bank: openBank(sandbox.exchange),
    deposit: (account, cash) => payIn(sandbox, account, cash),
  });
  for (const add of [addMarketControls, addOrderControls, addPeopleControls, addControlPage]) add(sandbox);
  for (const part of sandbox.parts) await part.setup?.(sandbox);
  await followServer(ctx, sandbox.exchange);
}
