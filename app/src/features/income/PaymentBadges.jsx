import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../shared';
import { space } from '../../theme';

const STATE_TONES = { announced: 'neutral', entitled: 'gold', paid: 'gain' };

export function PaymentBadges({ payment }) {
  const { t } = useTranslation('income');
  const context = payment.use?.is_carried ? 'carried' : payment.use?.state;
  return (
    <Row gap={space.xs} wrap style={{ flexShrink: 1 }}>
      <Badge title={t(`states.${payment.state}`, { context })} tone={STATE_TONES[payment.state]} />
      {payment.is_special && <Badge title={t('special')} />}
      {payment.label === 'simulated' && <Badge title={t('simulated')} />}
    </Row>
  );
}
