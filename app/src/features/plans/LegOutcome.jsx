import { formatAmount, formatAveragePrice, formatMoney } from '@brolga/core/format';
import { currencyOfMarket, marketOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { InstrumentAvatar, ListRow } from '../../shared';

export const describePurchase = (symbol, units, price) =>
  `${units} × ${currencyOfMarket(marketOf(symbol))} ${formatAveragePrice(price)}`;

/** One leg of a run or a preview: what it buys, and its fees. A preview has no `mask`, as it is about to be approved. */
export function LegOutcome({ leg, currency, mask = String, ...row }) {
  const { t } = useTranslation('plans');
  const [fees, share] = [leg.fees, leg.share].map(amount => mask(formatAmount(amount)));
  return (
    <ListRow
      padded={false}
      leading={<InstrumentAvatar symbol={leg.symbol} />}
      title={leg.symbol}
      value={mask(formatMoney(leg.spent, currency))}
      valueHint={t(dec(leg.fees).gt(0) ? 'run.plusFees' : 'run.share', { fees, share })}
      {...row}
    />
  );
}
