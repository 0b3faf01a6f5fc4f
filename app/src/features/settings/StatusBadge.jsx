import { useTranslation } from 'react-i18next';
import { Badge } from '../../shared';

const TONES = { verified: 'gain', rejected: 'loss', deletion_requested: 'loss' };

export function StatusBadge({ status }) {
  const { t } = useTranslation('settings');
  return <Badge title={t(`statuses.${status}`)} tone={TONES[status] ?? 'gold'} />;
}
