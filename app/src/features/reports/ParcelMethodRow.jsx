import { PARCEL_METHODS } from '@brolga/core/parcels/holding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, showFailure, Text } from '../../shared';
import { can } from '../accounts';
import { saveParcelMethod } from './queries';

export function ParcelMethodRow({ account }) {
  const { t } = useTranslation('reports', { keyPrefix: 'method' });
  const [isOpen, setIsOpen] = useState(false);
  const choose = method => saveParcelMethod(account, method).catch(showFailure);
  return (
    <>
      <ListRow
        icon="sort"
        title={t('title')}
        subtitle={t(`${account.parcel_method}.name`)}
        {...(can(account, 'manage') && { chevron: true, onPress: () => setIsOpen(true) })}
      />
      <OptionSheet
        visible={isOpen}
        title={t('title')}
        value={account.parcel_method}
        options={PARCEL_METHODS.map(value => ({ value, label: t(`${value}.name`), hint: t(`${value}.hint`) }))}
        onChange={choose}
        onClose={() => setIsOpen(false)}
        footer={
          <Text variant="small" tone="muted">
            {t('about')}
          </Text>
        }
      />
    </>
  );
}
