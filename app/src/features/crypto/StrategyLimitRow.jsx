import { formatShare, isPastLimit, limitSchema } from '@brolga/core/crypto/strategyLimit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../shared';
import { can } from '../accounts';
import { NumberSheet } from '../reports';
import { saveStrategyLimit } from './queries';

export function StrategyLimitRow({ account, share, limit }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'limit' });
  const [isOpen, setIsOpen] = useState(false);
  const isPast = Boolean(limit) && isPastLimit({ share, limit });
  if (!limit && !can(account, 'manage')) return null;
  return (
    <>
      <ListRow
        icon="gauge"
        title={limit ? t('titleOf', { limit: formatShare(limit) }) : t('set')}
        badge={limit && <Badge title={t(isPast ? 'past' : 'within')} tone={isPast ? 'loss' : 'gain'} />}
        subtitle={t('share', { share: formatShare(share) })}
        {...(can(account, 'manage') && { chevron: true, onPress: () => setIsOpen(true) })}
      />
      {isOpen && (
        <NumberSheet
          title={t('title')}
          message={t('about')}
          label={t('label')}
          hint={t('hint')}
          suffix="%"
          value={limit}
          schema={limitSchema}
          onSave={pct => saveStrategyLimit(account, pct)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
