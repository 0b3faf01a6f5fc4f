import assert from 'node:assert/strict';
import { dec, sum } from '#core/money';

// All that a customer's own trades and conversions moved. The house covers an older order only after the rate has moved.
const OWN_DOING = `
  SELECT entries.account_id, asset, sum(entries.amount) AS amount FROM ledger_entries entries
    LEFT JOIN orders ON orders.id = ref_id LEFT JOIN transfers ON transfers.id = ref_id
  WHERE at >= $1 AND (transfers.kind = 'fx' OR orders.id IS NOT NULL AND (contra <> 'write_offs' OR submitted_at >= $1))
  GROUP BY 1, 2`;

/** Prices have stood still `since` then, and a skimmer's trades are reported at once, so none of them can be richer. */
export async function checkNoGain(world, since) {
  const moved = await world.ctx().db.query(OWN_DOING, [since]);
  const cashInUsd = { USD: dec(1), AUD: world.fxRateAt(since) };
  const inUsd = asset =>
    cashInUsd[asset] ?? cashInUsd[world.instrument(asset).currency].times(world.quotes.get(asset).bid);
  for (const investor of world.investors.filter(each => each.isSkimmer)) {
    const own = moved.filter(row => row.account_id === investor.account.id);
    const gain = sum(own.map(({ asset, amount }) => inUsd(asset).times(amount)));
    assert(gain.lte(0), `${investor.name} made USD ${gain} from nothing: ${JSON.stringify(own)}`);
    if (own.length > 0) world.count('checked for gain');
  }
}
