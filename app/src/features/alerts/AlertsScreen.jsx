import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceNotice, Button, EmptyState, EndlessList, Screen, Stack } from '../../shared';
import { InstrumentPicker } from '../instrument';
import { NotificationHint } from '../notifications';
import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';
import { useAlerts } from './queries';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const query = useAlerts();
  const [isPicking, setIsPicking] = useState(false);
  const [instrument, setInstrument] = useState(null);
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button title={t('new')} icon="plus" onPress={() => setIsPicking(true)} />}
    >
      <EndlessList
        query={query}
        renderItem={alert => <AlertRow alert={alert} namesInstrument />}
        header={
          <Stack padded>
            <NotificationHint />
          </Stack>
        }
        footer={<AdviceNotice />}
        empty={<EmptyState icon="bell-ring-outline" title={t('empty.title')} message={t('empty.message')} />}
      />
      <InstrumentPicker
        visible={isPicking}
        title={t('pick')}
        onPick={setInstrument}
        onClose={() => setIsPicking(false)}
      />
      {instrument && <AlertSheet instrument={instrument} onClose={() => setInstrument(null)} />}
    </Screen>
  );
}
