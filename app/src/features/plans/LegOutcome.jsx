import { formatAmount, formatAveragePrice, formatMoney, formatQty } from '@brolga/core/format';
import { currencyOfMarket, marketOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { InstrumentAvatar, ListRow } from '../../shared';

export const describePurchase = (symbol, qty, price) =>
  `${formatQty(qty)} × ${currencyOfMarket(marketOf(symbol))} ${formatAveragePrice(price)}`;

/** One leg of a run or a preview: what it buys, and its fees. */
export function LegOutcome({ leg, currency, ...row }) {
  const { t } = useTranslation('plans');
  return (
    <ListRow
      padded={false}
      leading={<InstrumentAvatar symbol={leg.symbol} />}
      title={leg.symbol}
      value={formatMoney(leg.spent, currency)}
      valueHint={
        dec(leg.fees).gt(0)
          ? t('run.plusFees', { fees: formatAmount(leg.fees), share: formatAmount(leg.share) })
          : t('run.share', { share: formatAmount(leg.share) })
      }
      {...row}
    />
  );
}
