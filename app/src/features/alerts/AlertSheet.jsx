import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '../../shared';
import { titleOf } from '../instrument';
import { InstrumentAlerts } from './InstrumentAlerts';

export function AlertSheet({ instrument, onClose }) {
  const { t } = useTranslation('alerts');
  return (
    <Sheet title={t('sheetTitle', { name: titleOf(instrument) })} onClose={onClose}>
      <InstrumentAlerts instrument={instrument} onCreated={onClose} />
    </Sheet>
  );
}

export function AlertButton({ instrument }) {
  const { t } = useTranslation('alerts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="bell-plus-outline" label={t('open')} onPress={() => setIsOpen(true)} />
      {isOpen && <AlertSheet instrument={instrument} onClose={() => setIsOpen(false)} />}
    </>
  );
}
