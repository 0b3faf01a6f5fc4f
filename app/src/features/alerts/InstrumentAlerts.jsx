import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListSkeleton, QueryView, Section, Stack, Text } from '../../shared';
import { titleOf } from '../instrument';
import { AlertForm } from './AlertForm';
import { AlertRow } from './AlertRow';
import { useAlerts } from './queries';

/** The form for a new alert, over the instrument's existing ones. */
export function InstrumentAlerts({ instrument, onCreated }) {
  const { t } = useTranslation('alerts');
  const query = useAlerts();
  const alerts = query.data?.items.filter(({ symbol }) => symbol === instrument.symbol);
  return (
    <Stack>
      <AlertForm key={instrument.symbol} instrument={instrument} onCreated={onCreated} />
      <Text variant="small" tone="muted">
        {t('how')}
      </Text>
      <QueryView query={query} skeleton={<ListSkeleton rows={1} avatar={false} padded={false} />}>
        {() =>
          alerts.length > 0 && (
            <Section title={t('existing', { name: titleOf(instrument) })}>
              <View>
                {alerts.map(alert => (
                  <AlertRow key={alert.id} alert={alert} />
                ))}
              </View>
            </Section>
          )
        }
      </QueryView>
    </Stack>
  );
}
