import { dec, percentOf } from '#core/money';
import { eachComponent } from '#core/tax/components';

/** The provenance of a made-up fact. Every file was saved later than this, so any import replaces it. */
export const SIMULATED = { source: 'Simulated', saved_at: 0 };

const GAIN_PCT = 8;
const DEFERRED_PCT = 2;

/** Made-up components of one unit's distribution, which add up to its cash. A fund that franks nothing invests abroad. */
export function simulatedComponents({ amount, franked_pct: frankedPct }) {
  const franked = percentOf(amount, frankedPct ?? 0);
  const unfranked = dec(amount).minus(franked);
  const [gain, deferred] = [percentOf(unfranked, GAIN_PCT), percentOf(unfranked, DEFERRED_PCT)];
  const income = unfranked.minus(gain).minus(deferred);
  const [credit, foreignTax] = [franked.times(30).div(70), income.times(15).div(85)];
  const parts = {
    ...(franked.gt(0)
      ? { australian_income: income, franked_income: franked.plus(credit), franking_credit: credit }
      : { foreign_income: income.plus(foreignTax), foreign_tax: foreignTax }),
    discounted_gain: gain.div(2),
    cost_base_change: deferred.neg(),
  };
  return eachComponent(name => dec(parts[name] ?? 0).toFixed(6));
}
