import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks';
import {
  Badge,
  EmptyState,
  EndlessList,
  formatMoment,
  IconButton,
  HelpLink,
  ListRow,
  Screen,
  showFailure,
  Stack,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { useCurrentAccount, useMaskWithin } from '../accounts';
import { openNotification } from './delivery';
import { NotificationHint } from './NotificationHint';
import { markRead, useNotifications } from './queries';

// The first pattern that fits the kind wins.
const ICONS = [
  [/reject|fail|skip|missed|restrict|bust/, 'alert-circle-outline'],
  [/^alert/, 'bell-ring-outline'],
  [/^stop/, 'shield-outline'],
  [/^plan/, 'calendar-sync'],
  [/order|fill|option/, 'swap-horizontal'],
  [/deposit|withdraw|transfer|yield|bank|dividend/, 'bank-outline'],
  [/account|identity|application/, 'shield-check-outline'],
];
const iconOf = kind => ICONS.find(([pattern]) => pattern.test(kind))?.[1] ?? 'information-outline';

function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const { kind, title, body, link, created_at, read_at } = notification;
  const maskWithin = useMaskWithin();
  const worded = text => (notification.account_id ? maskWithin(text) : text);
  const account = useCurrentAccount().accounts.find(({ id }) => id === notification.account_id);
  return (
    <>
      <ListRow
        icon={iconOf(kind)}
        title={worded(title)}
        badge={!read_at && <Badge title={t('unread')} tone="gold" />}
        subtitle={
          <Stack gap={2}>
            <Text variant="label">{worded(body)}</Text>
            <Text variant="caption" tone="muted">
              {[formatMoment(created_at), account && !title.includes(account.name) && account.name]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Stack>
        }
        chevron={Boolean(link)}
        onPress={link || !read_at ? () => openNotification(notification) : undefined}
        style={styles.row}
      />
      <HelpLink after={body} style={styles.help} />
    </>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const isOffline = useIsOffline();
  const readAll = useMutation({ mutationFn: markRead, onError: showFailure });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        query.data?.unread_count > 0 && (
          <IconButton
            icon="check-all"
            label={t('readAll')}
            disabled={isOffline || readAll.isPending}
            onPress={readAll.mutate}
          />
        )
      }
    >
      <EndlessList
        query={query}
        header={<NotificationHint style={styles.hint} />}
        renderItem={notification => <NotificationRow notification={notification} />}
        empty={<EmptyState icon="bell-outline" title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { alignSelf: 'flex-start', marginLeft: 62 },
  row: { paddingVertical: space.md },
  hint: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
