import { useTranslation } from 'react-i18next';
import { formatDay } from '../../shared';
import { useDisclosure } from './queries';

/** Says which version of a document the user accepted, and when. */
export function useStanding(kind) {
  const { t } = useTranslation('disclosures');
  const { data } = useDisclosure(kind);
  if (!data) return undefined;
  const { version, accepted_version, accepted_at: at } = data;
  if (!at) return t('standing.unread', { version });
  return t(data.accepted ? 'standing.accepted' : 'standing.outdated', {
    version,
    accepted_version,
    date: formatDay(at),
  });
}
