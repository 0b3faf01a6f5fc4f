import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Bleed, itemsOf, Section, TextLink } from '../../shared';
import { TransactionTable } from '../holdings';
import { useCryptoHistory } from './queries';

const RECENT = 5;

export function RecentTransactions({ account }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'history' });
  const transactions = itemsOf(useCryptoHistory(account).data);
  if (transactions.length === 0) return null;
  return (
    <Section
      title={t('recent')}
      trailing={<TextLink title={t('all')} icon="arrow-right" onPress={() => openPath(pathTo.cryptoHistory())} />}
      gap={0}
    >
      <Bleed>
        <TransactionTable label={t('title')} without={['price', 'aud']} rows={transactions.slice(0, RECENT)} />
      </Bleed>
    </Section>
  );
}
