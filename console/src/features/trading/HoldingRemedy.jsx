import { useTranslation } from 'react-i18next';
import { OpenButton } from '../../parts';

/** Leads to what mends the likeliest cause of a difference in a holding, where that is not an order. */
export function HoldingRemedy({ detail }) {
  const { t } = useTranslation('reconcile');
  if (detail.move_id) return <OpenButton title={t('remedies.transfer')} path={`/moves/${detail.move_id}`} />;
  if (detail.is_like_action) return <OpenButton title={t('remedies.action')} path="/corporate-actions" />;
  return <OpenButton title={t('remedies.trades')} path={`/today?date=${detail.date}`} />;
}
