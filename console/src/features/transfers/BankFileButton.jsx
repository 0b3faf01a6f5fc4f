import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, showToast } from '../../kit';
import { download } from '../../parts';

export function BankFileButton({ currency, path, filename }) {
  const { t } = useTranslation('transfers');
  const saving = useMutation({
    mutationFn: () => download(path, filename),
    onError: error => showToast(error.message),
  });
  return (
    <Button
      title={t(`batches.download.${currency}`)}
      icon="tray-arrow-down"
      size="medium"
      loading={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
}
