import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Banner } from '../../shared';

export function DeletionPrompt() {
  const { t } = useTranslation('privacy', { keyPrefix: 'requested' });
  if (useMe().data?.status !== 'deletion_requested') return null;
  return (
    <Banner
      tone="warning"
      title={t('title')}
      action={{ title: t('review'), onPress: () => openPath(pathTo.deletion()) }}
    />
  );
}
