import { formatMoney } from '@brolga/core/format';
import { useMask } from '../accounts/masking';

/** `formatMoney`, hidden along with the user's balances. */
export function useMoney() {
  const mask = useMask();
  return (amount, currency) => mask(formatMoney(amount, currency));
}
