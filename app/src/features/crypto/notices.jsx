import { formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner } from '../../shared';
import { useDisclosure, useEntities } from '../disclosures';
import { useTradingRules } from '../instrument';

export function ProviderBanner() {
  const { t } = useTranslation('crypto', { keyPrefix: 'provider' });
  const entities = useEntities();
  if (!entities) return null;
  return (
    <Banner
      icon="domain"
      title={t('title', entities)}
      message={t('message', entities)}
      action={{ title: t('read'), onPress: () => openPath(pathTo.disclosure('crypto')) }}
    />
  );
}

export function RiskBanner() {
  const { t } = useTranslation('crypto', { keyPrefix: 'risk' });
  const minimum = useTradingRules().data?.rates.crypto_min;
  return (
    <Banner
      tone="risk"
      title={t('title')}
      message={minimum ? t('withMinimum', { minimum: formatQty(minimum) }) : t('message')}
    />
  );
}

export function NewWarningBanner() {
  const { t } = useTranslation('crypto', { keyPrefix: 'risk' });
  if (useDisclosure('crypto').data?.accepted !== false) return null;
  const read = { title: t('read'), onPress: () => openPath(pathTo.cryptoDeclaration()) };
  return <Banner tone="warning" message={t('changed')} action={read} />;
}

/** For a plan or basket that has coins in it. */
export function CoinNotices() {
  const { t } = useTranslation('crypto');
  const entities = useEntities();
  return (
    <>
      <NewWarningBanner />
      <Banner
        tone="risk"
        title={t('risk.title')}
        message={[t('risk.message'), entities && t('provider.ofCoins', entities)].filter(Boolean).join(' ')}
        action={{ title: t('provider.read'), onPress: () => openPath(pathTo.disclosure('crypto')) }}
      />
    </>
  );
}
