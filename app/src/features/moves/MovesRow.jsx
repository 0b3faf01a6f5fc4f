import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Bleed, ListRow } from '../../shared';

export function MovesRow() {
  const { t } = useTranslation('moves');
  return (
    <Bleed>
      <ListRow
        icon="swap-horizontal"
        title={t('title')}
        subtitle={t('about')}
        chevron
        onPress={() => openPath(pathTo.moves())}
      />
    </Bleed>
  );
}
