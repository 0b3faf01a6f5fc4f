import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner, Row, Text, TextLink, useKit } from '../../shared';
import { isPaper, useCurrentAccount } from '../accounts';

export const SimulationLink = ({ title, url }) => (
  <TextLink title={title} variant="small" icon="open-in-new" onPress={() => Linking.openURL(url)} />
);

export function SimulationNotice() {
  const { t } = useTranslation('home');
  const { simulationUrl } = useKit();
  if (!simulationUrl) return null;
  return (
    <Row justify="space-between" style={{ marginVertical: -14 }}>
      <Text variant="small" tone="muted" grow>
        {t('simulated.title')}
      </Text>
      <SimulationLink title={t('simulated.action')} url={simulationUrl} />
    </Row>
  );
}

/** Home shows only real money, so it says when the rest of the app is on paper. */
export function PaperNotice({ realAccount }) {
  const { t } = useTranslation('home');
  const { account, select } = useCurrentAccount();
  if (!isPaper(account) || !realAccount) return null;
  const action = { title: t('onPaper.action', { name: realAccount.name }), onPress: () => select(realAccount.id) };
  return <Banner icon="school-outline" title={t('onPaper.title')} action={action} />;
}
