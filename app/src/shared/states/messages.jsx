import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Button, TextLink } from '../buttons/Button';
import { HelpLink } from '../content/HelpLink';
import { IconCircle } from '../graphics/avatars';
import { useKit } from '../kitContext';
import { formatMoment } from '../times';
import { useAnnouncement } from '../useAnnouncement';

/** `action` is the props of a Button that says what to do next. */
export function EmptyState({ icon = 'tray', title, message, action, role, style, children }) {
  useAnnouncement(role ? [title, message] : []);
  return (
    <Stack role={role} gap={space.sm} align="center" style={[styles.state, style]}>
      <IconCircle icon={icon} tone="muted" size={56} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="label" tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button size="medium" {...action} />}
      <HelpLink after={message} />
      {children}
    </Stack>
  );
}

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation('kit');
  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      title={title ?? t('errorTitle')}
      message={error?.message ?? t('errorMessage')}
      action={onRetry && { title: t('retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState({ onRetry }) {
  const { t } = useTranslation('kit');
  return (
    <EmptyState
      role="status"
      icon="cloud-off-outline"
      title={t('offlineTitle')}
      message={t('offlineMessage')}
      action={onRetry && { title: t('retry'), onPress: onRetry }}
    />
  );
}

/** One line above saved data that says how old it is. */
export function StaleNotice({ at, onRetry }) {
  const { t } = useTranslation('kit');
  const { isOffline } = useKit();
  return (
    <Row role="status" gap={6} justify="center" wrap style={styles.stale}>
      <Icon name="cloud-off-outline" size={14} tone="muted" />
      <Text variant="small" tone="muted">
        {t(isOffline ? 'offlineSince' : 'staleSince', { time: formatMoment(at) })}
      </Text>
      {onRetry && !isOffline && <TextLink title={t('retry')} variant="small" onPress={onRetry} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.xl, paddingVertical: space.xxl },
  message: { maxWidth: 360 },
  stale: { minHeight: 28 },
});
