import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Icon, ListRow } from '../../shared';
import { DISCLOSURE_KINDS } from './queries';
import { useStanding } from './standing';

function DisclosureRow({ kind }) {
  const { t } = useTranslation('disclosures');
  return (
    <ListRow
      leading={<Icon name="file-document-outline" />}
      title={t(`names.${kind}`)}
      subtitle={useStanding(kind)}
      chevron
      onPress={() => openPath(pathTo.disclosure(kind))}
    />
  );
}

export const DisclosureRows = () => DISCLOSURE_KINDS.map(kind => <DisclosureRow key={kind} kind={kind} />);
