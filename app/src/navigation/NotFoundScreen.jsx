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
        action={{ title: t('notFound.action'), onPress: () => openPath('/') }}
      />
    </Screen>
  );
}

export const notFound = {
  screens: [{ name: 'NotFound', path: '/not-found', title: 'notFound.title', component: NotFoundScreen }],
};
