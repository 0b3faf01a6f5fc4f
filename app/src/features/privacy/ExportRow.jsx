import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../shared';
import { useDownload } from '../reports';
import { EXPORT_FILE } from './queries';

export function ExportRow() {
  const { t } = useTranslation('privacy', { keyPrefix: 'export' });
  const download = useDownload();
  return (
    <ListRow
      leading={<Icon name="tray-arrow-down" />}
      title={t('title')}
      subtitle={t(download.isPending ? 'preparing' : 'hint')}
      disabled={download.isPending}
      onPress={() => download.mutate(EXPORT_FILE)}
    />
  );
}
