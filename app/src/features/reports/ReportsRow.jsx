import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Bleed, ListRow } from '../../shared';

export function ReportsRow() {
  const { t } = useTranslation('reports');
  return (
    <ListRow
      icon="file-chart-outline"
      title={t('title')}
      subtitle={t('hint')}
      chevron
      onPress={() => openPath(pathTo.reports())}
    />
  );
}

export const ReportsSection = () => (
  <Bleed>
    <ReportsRow />
  </Bleed>
);
