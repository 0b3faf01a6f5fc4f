import { STATUS_TONES } from '@brolga/core/onboarding/words';
import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';

export function CaseStatus({ status, revision }) {
  const { t } = useTranslation('cases');
  const isResubmitted = status === 'pending' && revision > 1;
  return <Badge title={t(isResubmitted ? 'resubmitted' : `statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
