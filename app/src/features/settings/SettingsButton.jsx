import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { IconButton } from '../../shared';
import { useIsDesktop } from '../../theme';

export function SettingsButton() {
  const { t } = useTranslation('settings');
  // On desktop, the rail has it.
  if (useIsDesktop()) return null;
  return <IconButton icon="cog-outline" label={t('title')} onPress={() => openPath(pathTo.settings())} />;
}
