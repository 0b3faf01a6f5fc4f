import { STATUS_TONES } from '@brolga/core/onboarding/words';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';

export function caseKind({ kind, amends_id: amended }) {
  const name = i18next.t(`cases:kinds.${kind}`);
  return amended ? i18next.t('cases:change.kind', { kind: name }) : name;
}

export function CaseStatus({ status, revision }) {
  const { t } = useTranslation('cases');
  const isResubmitted = status === 'pending' && revision > 1;
  return <Badge title={t(isResubmitted ? 'resubmitted' : `statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
