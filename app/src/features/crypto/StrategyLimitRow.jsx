import { limitSchema } from '@brolga/core/crypto/strategyLimit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../shared';
import { can } from '../accounts';
import { NumberSheet } from '../reports';
import { saveStrategyLimit } from './queries';

export function StrategyLimitRow({ account, standing: { limit, isPast, words } }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'limit' });
  const [isOpen, setIsOpen] = useState(false);
  if (!limit && !can(account, 'manage')) return null;
  return (
    <>
      <ListRow
        icon="gauge"
        title={limit ? t('titleOf', words) : t('set')}
        badge={limit && <Badge title={t(isPast ? 'past' : 'within')} tone={isPast ? 'loss' : 'gain'} />}
        subtitle={t('share', words)}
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
