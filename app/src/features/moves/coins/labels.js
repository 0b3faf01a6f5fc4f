import { NETWORKS } from '@brolga/core/moves/networks';
import { formatFullMoment } from '../../../shared';

/** The whole address is always shown: a forged one is made to match at its ends. */
export function describeWallet(t, { network, exchange, address, memo, ...wallet }, { withWait = true } = {}) {
  const { name, memo: rule } = NETWORKS[network];
  return [
    [name, exchange].filter(Boolean).join(' · '),
    address,
    memo && `${rule.name} ${memo}`,
    withWait && wallet.is_waiting && t('addresses.usable', { time: formatFullMoment(wallet.usable_at) }),
  ]
    .filter(Boolean)
    .join('\n');
}
