import { inAud, worth } from '#core/valuation';
import { readEvidence } from './evidence.js';
import { cutOff } from './period.js';

/** What the holder declared that it had outside Brolga, with its coins at the prices of the `closing` valuation. */
export async function readElsewhere(job, { date, is_final: isFinal, fx_rate: rate }) {
  const { elsewhere } = job.subject;
  if (!elsewhere) return null;
  const evidence = await readEvidence(job, elsewhere.coins, { date, until: cutOff(job, date), isFinal });
  const coins = elsewhere.coins.map(coin => {
    const priced = evidence.get(coin.symbol);
    return {
      ...priced,
      ...coin,
      value_aud: priced.price && inAud(worth(coin.qty, 1, priced.price), 'USD', rate.price),
    };
  });
  return { ...elsewhere, coins };
}
