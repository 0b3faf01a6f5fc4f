import { fundDirectory } from '#core/catalogue/fundDirectory';
import { isCompany } from '#core/catalogue/holdings';
import { inBatches } from '#platform/runtime';
import { createOpenedFunds } from './openFunds.js';
import { readFunds } from './readFunds.js';
import { createFundSearch } from './searchFunds.js';
import { createFundListWriter, writeRow } from './writeFundList.js';

const FUNDS_AT_ONCE = 250;
const LEAST_FINDABLE_PCT = 0.01;
// Long enough not to compete with the rest of start-up.
const WARM_UP_DELAY_MS = 6000;

const byProminence = ({ fund: a }, { fund: b }) =>
  a.sample - b.sample ||
  b.popularity - a.popularity ||
  Number(b.net_assets) - Number(a.net_assets) ||
  (a.symbol < b.symbol ? -1 : 1);

async function build(ctx) {
  const symbols = ctx.instruments
    .all()
    .filter(({ class: kind, state }) => kind === 'etf' && state === 'active')
    .map(({ symbol }) => symbol);
  const entries = [];
  const sectorsOfShares = new Map();
  const countriesOfShares = new Map();
  const completeLengths = new Map();
  for await (const batch of inBatches(symbols, FUNDS_AT_ONCE)) {
    for (const { fund, lists } of await readFunds(ctx, batch)) {
      const companies =
        (lists.complete ?? lists.largest)?.value.filter(holding => isCompany(holding, fund.asset_class)) ?? [];
      for (const { symbol, sector } of companies) if (symbol && sector) sectorsOfShares.set(symbol, sector);
      for (const { symbol, country } of companies) if (symbol && country) countriesOfShares.set(symbol, country);
      if (lists.complete) completeLengths.set(fund.symbol, lists.complete.value.length);
      entries.push({
        fund,
        row: writeRow(fund),
        companies: companies.filter(({ weight_pct }) => Number(weight_pct) >= LEAST_FINDABLE_PCT),
      });
    }
  }
  const funds = entries.sort(byProminence).map(({ fund }) => fund);
  return {
    funds,
    sectorsOfShares,
    countriesOfShares,
    completeLengths,
    directory: fundDirectory(funds),
    opened: createOpenedFunds(),
    search: createFundSearch(
      funds,
      entries.map(({ companies }) => companies),
    ),
    writeList: createFundListWriter(
      funds,
      entries.map(({ row }) => row),
    ),
  };
}

/** The whole catalogue, indexed in memory. It is built after start-up, and again when first needed after a change. */
export function createSnapshots(ctx) {
  let changes = 0;
  let latest;
  let building;
  let warmUp;
  const version = () => changes + ctx.instruments.edition();
  for (const topic of ['reference_changed', 'resync']) ctx.bus.subscribe(topic, () => (changes += 1));

  async function rebuild() {
    const started = version();
    latest = { ...(await build(ctx)), version: started };
  }

  async function current() {
    const wanted = version();
    while (!(latest?.version >= wanted)) await (building ??= rebuild().finally(() => (building = undefined)));
    return latest;
  }

  const logFailure = error => ctx.log.error({ err: error }, 'the catalogue could not be indexed');
  return {
    current,
    start() {
      warmUp = setTimeout(() => current().catch(logFailure), WARM_UP_DELAY_MS);
    },
    async stop() {
      clearTimeout(warmUp);
      await building?.catch(logFailure);
    },
  };
}
