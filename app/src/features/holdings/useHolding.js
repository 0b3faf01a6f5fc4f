import { valuePosition } from '@brolga/core/valuation';
import { useQuote } from '../../hooks';
import { useFxRate, usePositions } from '../accounts';

/** The account's position in a symbol at the live price and exchange rate. There is none once it is sold. */
export function useHolding(account, symbol) {
  const held = usePositions(account.id).data?.items.find(position => position.symbol === symbol);
  const quote = useQuote(symbol);
  const fxRate = useFxRate() ?? account.fx_rate;
  return held && quote ? valuePosition(held, quote, fxRate) : held;
}
