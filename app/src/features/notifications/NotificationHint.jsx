import { useTranslation } from 'react-i18next';
import { notifier } from '../../services/device/notifier';
import { Banner } from '../../shared';
import { askToNotify, usePermission } from './permission';

/** Says that notifications are off and how to turn them on. Nothing shows while they are allowed. */
export function NotificationHint({ style }) {
  const { t } = useTranslation('notifications');
  const permission = usePermission();
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'default'
      ? { title: t('hint.turnOn'), onPress: askToNotify }
      : notifier.openSettings && { title: t('hint.openSettings'), onPress: notifier.openSettings };
  return (
    <Banner
      icon="bell-off-outline"
      title={t('hint.title')}
      message={action ? t('hint.message') : `${t('hint.message')} ${t('hint.inBrowser')}`}
      action={action}
      style={style}
    />
  );
}
