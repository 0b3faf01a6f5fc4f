import { PATHS, pathTo } from '@brolga/core/paths';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../shared';
import { openPath } from './navigate';

function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ title: t('notFound.action'), onPress: () => openPath(pathTo.home()) }}
      />
    </Screen>
  );
}

export const notFound = {
  screens: [{ name: 'notFound', path: PATHS.notFound, title: 'notFound.title', component: NotFoundScreen }],
};
