import { formatMoney, formatQty } from '#core/format';
import { dec } from '#core/money';
import { pathTo } from '#core/paths';
import { describeFailure } from '../runs/notices.js';

export const STOPPED_BECAUSE = {
  by_request: 'You stopped it',
  plan_paused: 'Its plan was paused',
  source_deleted: 'Its plan or basket was deleted',
  approver_left: 'Whoever approved it can no longer trade in this account',
  account_restricted: 'The account is restricted',
  no_rate: 'There was no exchange rate for a day',
  restored: 'We had to restore our records while it was under way',
};

export const stoppedNotice = ({ id, reason }) => ({
  kind: 'rebalance_stopped',
  title: 'Your rebalance was stopped',
  body: `${STOPPED_BECAUSE[reason]}. It places no more orders, and what its sales have left is in your cash.`,
  link: pathTo.rebalance(id),
});

function describeTrades(verb, trades) {
  const traded = trades.filter(({ qty }) => dec(qty).gt(0)).map(({ symbol, qty }) => `${formatQty(qty)} ${symbol}`);
  return `${verb} ${traded.join(', ') || 'nothing'}.`;
}

/** `rebalance` comes from `presentRebalance`. */
export function finishedNotice({ id, name, sales, buys, sums }) {
  const failures = [...sales, ...buys].map(describeFailure).filter(Boolean);
  const isWhole = failures.length === 0 && buys.some(buy => buy.order);
  const left = sums.filter(({ returned }) => returned.gt(0)).map(each => formatMoney(each.returned, each.currency));
  return {
    kind: 'rebalance_finished',
    title: `${name || 'Your plan'} was ${isWhole ? 'rebalanced' : 'not fully rebalanced'}`,
    body: [
      describeTrades('Sold', sales),
      describeTrades('Bought', buys),
      ...failures,
      ...(left.length > 0 ? [`Left in your cash: ${left.join(' and ')}.`] : []),
    ].join(' '),
    link: pathTo.rebalance(id),
  };
}
