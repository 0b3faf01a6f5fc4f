import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Badge, formatMoment, ListRow } from '../../shared';
import { useMaskWithin } from '../accounts';

const TONES = { waiting: 'gold', answered: 'gain' };

export function CaseBadge({ status }) {
  const { t } = useTranslation('help');
  return <Badge title={t(`statuses.${status}`)} tone={TONES[status]} />;
}

export function CaseRow({ supportCase, title = supportCase.title }) {
  const maskWithin = useMaskWithin();
  return (
    <ListRow
      icon="message-text-outline"
      title={maskWithin(title)}
      subtitle={`${supportCase.reference} · ${formatMoment(supportCase.status_since)}`}
      status={<CaseBadge status={supportCase.status} />}
      chevron
      onPress={() => openPath(pathTo.supportCase(supportCase.id))}
    />
  );
}
