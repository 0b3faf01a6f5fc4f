import { useTranslation } from 'react-i18next';
import { goBack } from '../../navigation';
import { Screen } from '../../shared';
import { DisclosureGate } from './DisclosureGate';
import { DisclosureScreen } from './DisclosureScreen';
import { DISCLOSURE_KINDS, useDisclosure } from './queries';

/** Has a document read and accepted, then returns to whatever needed it. */
export function AcceptDisclosureScreen({ route }) {
  const { t } = useTranslation('disclosures');
  const { kind } = route.params;
  const isAccepted = useDisclosure(kind).data?.accepted;
  if (isAccepted || !DISCLOSURE_KINDS.includes(kind)) return <DisclosureScreen route={route} />;
  return (
    <Screen title={t('title')} scroll={false}>
      <DisclosureGate kind={kind} onAccepted={() => goBack()} />
    </Screen>
  );
}
