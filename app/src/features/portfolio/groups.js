import { sum } from '@brolga/core/money';
import { byValue } from '../accounts';

const GROUPS = ['etf', 'ASX', 'US', 'option', 'crypto'];

const groupOf = position => (position.class === 'share' ? position.market : position.class);

/** Positions by asset class, largest first, with each class's value in AUD. */
export const groupsOf = positions =>
  GROUPS.map(key => {
    const members = positions.filter(position => groupOf(position) === key).sort(byValue);
    return { key, members, value: sum(members.map(position => position.market_value_aud ?? 0)) };
  }).filter(group => group.members.length > 0);
