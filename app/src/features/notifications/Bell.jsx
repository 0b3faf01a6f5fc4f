import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { IconButton } from '../../shared';
import { useNotifications } from './queries';

export function Bell() {
  const { t } = useTranslation('notifications');
  const count = useNotifications().data?.unread_count ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={t('bell', { count })}
      count={count}
      onPress={() => openPath(pathTo.notifications())}
    />
  );
}
