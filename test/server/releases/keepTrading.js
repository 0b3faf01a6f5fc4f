import fs from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { accepted } from '../../../dev/apiClient.js';
import { sandboxFile } from '../../../dev/store/files.js';
import { keptFile } from './keptFiles.js';
import { readRows, withConnection } from './rows.js';
import { FIRST_DAY, tradeForYears } from './tradeForYears.js';

const READ = [
  ...['cash', 'positions', 'orders', 'plans', 'runs', 'transfers', 'parcels/VAS.AX', 'parcels/AAPL'],
  ...[2025, 2026].flatMap(year => [`reports/capital-gains?year=${year}`, `reports/valuation?date=${year}-06-30`]),
];

/** Saves a release's database and exchange as they stand when it is stopped for an upgrade, and its last answers. */
export async function keepTrading(startTestSandbox) {
  const brolga = await startTestSandbox({ now: FIRST_DAY });
  const { version, settings, clock } = brolga.ctx;
  const { investor, ...left } = await tradeForYears(brolga);
  const { account_id, password } = investor;
  const answers = {};
  for (const path of READ) answers[path] = accepted(await investor.get(`/accounts/${account_id}/${path}`));
  await brolga.sandbox.close();

  const kept = {
    ...left,
    account_id,
    password,
    answers,
    now: clock.now(),
    savedAt: new Date(),
    secret: settings.BROLGA_SECRET,
    exchange: fs.readFileSync(sandboxFile(settings.BROLGA_DATA_DIR, 'exchange.journal'), 'utf8'),
    rows: await withConnection(settings, readRows),
  };
  fs.writeFileSync(keptFile(version, 'trading.br'), brotliCompressSync(JSON.stringify(kept)));
  await brolga.close();
}
