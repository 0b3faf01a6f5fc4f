import { randomBytes } from 'node:crypto';
import { openBank } from '../../dev/bank/bank.js';
import { startExchange } from '../../dev/exchange/exchange.js';
import { findParts } from '../../dev/findParts.js';
import { createInvestor } from '../../dev/investors.js';
import { startMailCatcher } from '../../dev/mail/catcher.js';
import { payByBank } from '../../dev/parts/transfers.js';
import { STARTER_INSTRUMENTS } from '../../dev/starter/index.js';
import { SETTINGS } from '../../server/src/areas.js';
import { createServer } from '../../server/src/createServer.js';
import { readSettings } from '../../server/src/platform/runtime/settings.js';
import { freshDatabase } from './freshDatabase.js';
import { freePort } from './postgres.js';

/** What `brolga serve` needs around it: its settings, a database with funded investors, an exchange and a mail server. */
export async function prepareProduction({ investors, postgresUrl, clock = { now: () => new Date() } }) {
  const database = await freshDatabase(postgresUrl);
  const dataDir = database.env.BROLGA_DATA_DIR;
  const exchange = await startExchange({ dataDir, clock });
  const mailbox = await startMailCatcher({ dataDir, clock });
  const port = await freePort();
  const env = {
    ...database.env,
    ...exchange.linkSettings(),
    PORT: String(port),
    BROLGA_PUBLIC_URL: `http://localhost:${port}`,
    BROLGA_SECRET: randomBytes(32).toString('hex'),
    BROLGA_BROKER_NAME: 'Test Broker Pty Ltd',
    BROLGA_CRYPTO_PROVIDER_NAME: 'Test Coins Pty Ltd',
    BROLGA_SMTP_URL: mailbox.url,
    BROLGA_MAIL_FROM: 'brolga@example.com',
    BROLGA_LOG_LEVEL: 'error',
  };

  const ctx = await createServer({ settings: readSettings(SETTINGS, env), clock });
  await ctx.system.claimDatabase('production');
  await ctx.instruments.upsert(STARTER_INSTRUMENTS);
  const world = { ctx, clock, bank: openBank(exchange), parts: await findParts() };
  const logins = [];
  while (logins.length < investors) {
    const login = await createInvestor(world, { crypto: true });
    // In a production database, the audit wants a bank statement behind every deposit.
    for (const currency of ['AUD', 'USD']) await payByBank(world, { ...login, currency, amount: '9000000' });
    logins.push(login);
  }
  await ctx.close();

  return {
    env,
    exchange,
    logins,
    async remove() {
      await Promise.all([exchange.close(), mailbox.close()]);
      await database.remove();
    },
  };
}
