import { REQUEST_ENDINGS } from '@brolga/core/debits/terms';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared';
import { useMoney } from '../accounts';
import { dayOf } from './DebitSteps';

/** Why a request draws nothing, if it does not. */
export function RequestBanner({ request }) {
  const { t } = useTranslation('debits');
  const money = useMoney();
  if (!request || request.state === 'active') return null;
  const facts = {
    amount: money(request.amount, 'AUD'),
    every: t(`plans:every.${request.frequency}`),
    date: request.ended_at && dayOf(request.ended_at),
    why: REQUEST_ENDINGS[request.end_reason],
  };
  return (
    <Banner
      tone={request.end_reason === 'cancelled' ? 'neutral' : 'warning'}
      title={t(`${request.state}.title`, facts)}
      message={t(`${request.state}.message`, facts)}
    />
  );
}
