import { sum } from '@brolga/core/money';
import { percent } from '@brolga/core/valuation';

const GROUPS = ['etf', 'ASX', 'US', 'option', 'crypto'];

const groupOf = position => (position.class === 'share' ? position.market : position.class);
const valueOf = positions => sum(positions.map(position => position.market_value_aud ?? 0));

/** Positions by asset class. A class has its value in AUD and, like each position, its weight among the holdings. */
export function groupsOf(positions) {
  const whole = valueOf(positions);
  return GROUPS.map(key => {
    const members = positions.filter(position => groupOf(position) === key);
    const value = valueOf(members);
    return { key, members, value, weight_pct: percent(value, whole) };
  }).filter(group => group.members.length > 0);
}
