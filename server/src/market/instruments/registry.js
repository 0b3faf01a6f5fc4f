import { needsGearingWarning } from '#core/catalogue/gearing';
import { currencyOfMarket, marketOf } from '#core/instruments/symbols';
import { replacing } from './sql.js';

const differs = (row, known) => !known || Object.keys(known).some(field => field in row && row[field] !== known[field]);

function impliedBy(row) {
  const market = marketOf(row.symbol);
  return { market, currency: currencyOfMarket(market), leveraged: needsGearingWarning(row) };
}

/** Every instrument, in memory, kept the same in each server process. */
export function createRegistry({ db, bus }) {
  const { Instrument } = db.models;
  const bySymbol = new Map();
  let edition = 0;

  function remember(rows) {
    // Two processes' messages can cross, so the revision decides.
    const fresh = rows.filter(row => row.revision > (bySymbol.get(row.symbol)?.revision ?? 0));
    for (const row of fresh) bySymbol.set(row.symbol, row);
    if (fresh.some(row => row.class !== 'option')) edition += 1;
  }

  const load = async () => remember(await Instrument.findAll({ raw: true }));

  async function write(rows) {
    await db.lock('instruments');
    const table = db.table('instruments');
    const found = await Instrument.findAll({ where: { symbol: rows.map(row => row.symbol) }, raw: true });
    const stored = new Map(found.map(row => [row.symbol, row]));
    const merged = new Map();
    for (const row of rows) {
      const known = merged.get(row.symbol) ?? stored.get(row.symbol);
      const base = known ?? table.complete(impliedBy(row));
      const fields = Object.entries(base).map(([field, value]) => [
        field,
        row[field] === undefined ? value : row[field],
      ]);
      merged.set(row.symbol, { ...Object.fromEntries(fields), revision: base.revision + 1 });
    }
    const written = JSON.parse(JSON.stringify([...merged.values()]));
    await db.insertRows('instruments', written, replacing('symbol', Object.keys(written[0])));
    bus.publish('instruments_changed', written);
  }

  bus.subscribe('instruments_changed', remember);
  bus.subscribe('resync', load);

  return {
    load,
    get: symbol => bySymbol.get(symbol),
    all: () => [...bySymbol.values()],
    /** Rises whenever anything but an option contract changes, so that indexes know when they are out of date. */
    edition: () => edition,

    /** Adds instruments, or changes the given fields of known ones. `get` sees them once the transaction commits. */
    async upsert(rows) {
      const changes = rows.filter(row => differs(row, bySymbol.get(row.symbol)));
      if (changes.length > 0) await db.transaction(() => write(changes));
    },
  };
}
