import { useTranslation } from 'react-i18next';
import { Banner, formatMoment } from '../../shared';
import { useRecoveries, useStopRecovery } from './queries';

export function RecoveryWarning() {
  const { t } = useTranslation('settings', { keyPrefix: 'recovery' });
  const recovery = useRecoveries().data?.items[0];
  const stop = useStopRecovery();
  if (!recovery) return null;
  return (
    <Banner
      tone="error"
      title={t('title')}
      message={t('message', { time: formatMoment(recovery.ready_at) })}
      action={recovery.can_cancel && { title: t('stop'), disabled: stop.isPending, onPress: stop.mutate }}
    />
  );
}
