import { formatMoney, formatPrice, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import { EmptyState, EndlessList, formatFullMoment, InstrumentAvatar, ListRow } from '../../shared';
import { useMask } from '../accounts/masking';
import { AccountScreen } from '../reports/AccountScreen';
import { useCryptoHistory } from './queries';

function TransactionRow({
  transaction: { type, symbol, qty, price, currency, amount, amount_aud: aud, at, order_id: orderId },
}) {
  const { t } = useTranslation('crypto');
  const mask = useMask();
  return (
    <ListRow
      leading={<InstrumentAvatar symbol={symbol} />}
      title={`${type} ${mask(formatQty(dec(qty).abs()))} ${tickerOf(symbol)}`}
      subtitle={[price && t('history.at', { currency, price: formatPrice(price) }), formatFullMoment(at)]
        .filter(Boolean)
        .join('\n')}
      value={mask(formatMoney(amount, currency))}
      valueHint={mask(formatMoney(aud, 'AUD'))}
      onPress={orderId ? () => openPath(`/orders/${orderId}`) : undefined}
    />
  );
}

function History({ account, symbol }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'history' });
  return (
    <EndlessList
      query={useCryptoHistory(account, symbol)}
      renderItem={transaction => <TransactionRow transaction={transaction} />}
      empty={
        <EmptyState
          icon="history"
          title={t('empty')}
          message={t('emptyHint')}
          action={{ title: t('browse'), onPress: () => openPath('/markets?tab=crypto') }}
        />
      }
    />
  );
}

export function HistoryScreen({ route }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'history' });
  const symbol = route.params?.symbol;
  return (
    <AccountScreen title={symbol ? t('of', { ticker: tickerOf(symbol) }) : t('title')}>
      {account => <History account={account} symbol={symbol} />}
    </AccountScreen>
  );
}
