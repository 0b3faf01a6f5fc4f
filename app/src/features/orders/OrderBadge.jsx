import { isOpen } from '@brolga/core/orders/states';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../shared';

const TONES = { working: 'gold', cancelling: 'gold', partially_filled: 'gain', filled: 'gain', rejected: 'loss' };

export function OrderBadge({ order }) {
  const { t } = useTranslation('orders');
  const state = isOpen(order) && order.cancel_requested_at ? 'cancelling' : order.status;
  return <Badge title={t(`states.${state}`)} tone={TONES[state]} />;
}
