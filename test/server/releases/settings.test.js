import { once } from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import tls from 'node:tls';
import { expect, it, onTestFinished } from 'vitest';
import { freshDatabase } from '../../support/freshDatabase.js';
import { freePort } from '../../support/postgres.js';
import { eventually, startProcess } from '../../support/processes.js';
import { makeCertificate } from '../links/certificate.js';
import { messageOf } from '../links/dictionaries.js';

const DICTIONARY = `<fix major="4" minor="4">
  <header><field name="MsgType" required="Y"/></header><trailer/><messages/>
  <fields><field number="35" name="MsgType" type="STRING"/></fields>
</fix>`;

/** Every setting and link option in the manual of release 1.0.0. */
function settingsOfFirstRelease({ port, venuePort, cert, key, write }) {
  const link = (user, target, options = '') =>
    `fixs://${user}@127.0.0.1:${venuePort}?sender=BROLGA&target=${target}&ca_file=${cert}&cert_file=${cert}&key_file=${key}&${options}`;
  const dictionary = write('FIX44.xml', DICTIONARY);
  return {
    BROLGA_PUBLIC_URL: `https://localhost:${port}`,
    BROLGA_SECRET: 'Yk3n+Qm/8uX0'.repeat(4),
    BROLGA_BROKER_NAME: 'Test Broker Pty Ltd',
    BROLGA_CRYPTO_PROVIDER_NAME: 'Test Coins Pty Ltd',
    BROLGA_SMTP_URL: `smtps://user:password@127.0.0.1:${venuePort}`,
    BROLGA_SMTP_CA_FILE: cert,
    BROLGA_MAIL_FROM: 'Brolga <hello@brolga.example>',
    PORT: String(port),
    BROLGA_HOST: '127.0.0.1',
    BROLGA_TLS_CERT_FILE: cert,
    BROLGA_TLS_KEY_FILE: key,
    BROLGA_TRUSTED_PROXIES: '192.0.2.1, 198.51.100.0/24',
    BROLGA_DATABASE_CA_FILE: cert,
    BROLGA_FEES_FILE: write('fees.json', '[{ "from": "2027-07-01", "fx_pct": "0.45", "yield_aud_pct": "3.75" }]'),
    BROLGA_METRICS_TOKEN: 'metrics-token-of-some-length',
    BROLGA_SENTRY_DSN: `https://key@localhost:${port}/1`,
    BROLGA_SIMULATION_URL: `https://localhost:${port}/staging`,
    BROLGA_LOG_LEVEL: 'error',
    BROLGA_REQUESTS_PER_MINUTE: '6000',
    BROLGA_ORDERS_PER_MINUTE: '1200',
    BROLGA_SOCKETS_PER_USER: '100',

    BROLGA_BANK_ACCOUNT_NAME: 'Test Client Money',
    BROLGA_BANK_BSB: '062-000',
    BROLGA_BANK_ACCOUNT_NUMBER: '10000001',
    BROLGA_BANK_ABBREVIATION: 'CBA',
    BROLGA_BANK_USER_ID: '301500',
    BROLGA_USD_BANK_SWIFT: 'CTBAAU2S',
    BROLGA_USD_BANK_ACCOUNT_NUMBER: '10000002',
    BROLGA_CARD_PAGE_URL: `https://localhost:${port}/pay`,
    BROLGA_CARD_SECRET: 'card'.repeat(8),

    BROLGA_US_BROKER_URL: link(
      'brolga:p%40ss%23word',
      'US',
      `version=4.4&heartbeat=30&reset=17:00@America/New_York&logon_fields=8013=N|9001=Y&header_fields=50=DESK&dictionary_file=${dictionary}` +
        '&share_class=suffix&option_expiry=date&account={account}&account_tag=1&order_fields=100=XNAS&order_ids=uuid&amounts=yes' +
        '&status_requests=yes&expire_time=yes&extended_session=ALL&exercises=yes',
    ),
    BROLGA_ASX_BROKER_URL: link(
      ':secret',
      'ASX',
      'version=4.2&reset=never&symbol={ticker}.AU&option_expiry=month_day&account=OMNIBUS&account_tag=109&status_requests=no',
    ),
    BROLGA_CRYPTO_PROVIDER_URL: link(
      'key:secret',
      'COINS',
      'reset=logon&aliases=BTC-USD:XBT/USD,DOGE-USD:XDG/USD&order_ids=short&amount_places=2&price_digits=8&expire_time=no',
    ),
    BROLGA_US_FEED_URL: link('feed:secret', 'US_FEED', 'source=Consolidated%20tape&halts=yes&lists=no&share_class=/'),
    BROLGA_ASX_FEED_URL: link(':secret', 'ASX_FEED', 'version=4.2&reset=logon&halts=no'),
    BROLGA_CRYPTO_FEED_URL: link('feed:secret', 'COIN_FEED', 'lists=yes&symbol={ticker}-USD'),
    BROLGA_OPTIONS_FEED_URL: link('feed:secret', 'OPTIONS_FEED'),
    BROLGA_FX_FEED_URL: link('feed:secret', 'FX_FEED', 'aliases=AUDUSD:AUD/USD'),
  };
}

it('serves with the production settings of release 1.0.0, and logs on to each venue as it did', async () => {
  const database = await freshDatabase();
  onTestFinished(database.remove);
  function write(name, content) {
    const file = path.join(database.env.BROLGA_DATA_DIR, name);
    fs.writeFileSync(file, content);
    return file;
  }

  const { file, key, cert } = makeCertificate('IP:127.0.0.1');
  const logons = {};
  const venues = tls.createServer({ key, cert, ca: cert, requestCert: true }, socket => {
    socket.on('error', () => socket.destroy());
    socket.once('data', bytes => (logons[messageOf(bytes).get('TargetCompID')] = `${bytes}`.split('\x01')));
  });
  await once(venues.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => venues.close());

  const port = await freePort();
  const given = { port, venuePort: venues.address().port, cert: file, key: write('key.pem', key), write };
  async function isReady() {
    const [reply] = await once(https.get(`https://127.0.0.1:${port}/healthz`, { ca: cert }), 'response');
    return reply.resume().statusCode === 200;
  }
  const server = await startProcess('serve', { ...database.env, ...settingsOfFirstRelease(given) }, { isReady });
  onTestFinished(() => server.stop('SIGKILL'));

  await eventually(() => Object.keys(logons).length === 8);
  expect(logons).toMatchObject({
    US: expect.arrayContaining(['8=FIX.4.4', '50=DESK', '108=30', '553=brolga', '554=p@ss#word', '8013=N', '9001=Y']),
    ASX: expect.arrayContaining(['8=FIX.4.2', '95=6', '96=secret']),
    COINS: expect.arrayContaining(['141=Y']),
  });
  expect(server.log).toBe('');
});
