import { tickerOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { EmptyState, EndlessList } from '../../shared';
import { useIsDesktop } from '../../theme';
import { AccountScreen } from '../accounts';
import { TransactionRow, TransactionTable } from '../holdings';
import { useCryptoHistory } from './queries';

function History({ account, symbol }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'history' });
  const query = useCryptoHistory(account, symbol);
  const empty = (
    <EmptyState
      icon="history"
      title={t('empty')}
      message={t('emptyHint')}
      action={{ title: t('browse'), onPress: () => openPath(pathTo.markets({ tab: 'crypto' })) }}
    />
  );
  return useIsDesktop() ? (
    <TransactionTable label={t('title')} query={query} empty={empty} />
  ) : (
    <EndlessList query={query} renderItem={transaction => <TransactionRow transaction={transaction} />} empty={empty} />
  );
}

export function CryptoHistoryScreen({ route }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'history' });
  const symbol = route.params?.symbol;
  return (
    <AccountScreen title={symbol ? t('of', { ticker: tickerOf(symbol) }) : t('title')} width="wide">
      {account => <History account={account} symbol={symbol} />}
    </AccountScreen>
  );
}
