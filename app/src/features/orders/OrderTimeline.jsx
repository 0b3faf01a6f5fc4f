import { useTranslation } from 'react-i18next';
import { formatExactMoment, Section, Timeline } from '../../shared';

const waiting = { icon: 'clock-outline', tone: 'gold' };
const amended = { icon: 'alert-outline', tone: 'gold' };
const MARKS = {
  queued: waiting,
  resting: waiting,
  cancel_requested: waiting,
  sent: { icon: 'arrow-top-right' },
  fill: { icon: 'swap-horizontal' },
  filled: { icon: 'check-all' },
  cancelled: { icon: 'close', tone: 'muted' },
  rejected: { icon: 'close', tone: 'danger' },
  cancel_refused: amended,
  late_fill: amended,
  bust: amended,
  correction: amended,
};

export function OrderTimeline({ order }) {
  const { t } = useTranslation('orders');
  if (order.events.length === 0) return null;
  const steps = order.events.map(({ kind, message, at }) => {
    const title = t([`events.${kind}`, 'events.other']);
    return { ...MARKS[kind], title, detail: message.replace(`${title}. `, ''), time: formatExactMoment(at) };
  });
  return (
    <Section title={t('status.timeline')}>
      <Timeline label={t('status.timeline')} steps={steps} />
    </Section>
  );
}
