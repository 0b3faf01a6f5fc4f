import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Badge, Button, formatDay, formatMoment, ListRow, Section, useConfirmDestructive } from '../../shared';
import { space } from '../../theme';
import { useEndSession } from './queries';

const ICONS = { ios: 'cellphone', android: 'cellphone', web: 'laptop' };

function SignOutButton({ name, sessionId, ...button }) {
  const { t } = useTranslation('settings');
  const confirm = useConfirmDestructive();
  const revoke = useEndSession(sessionId);
  const label = t('devices.signOutNamed', { name });

  async function signOut() {
    if (await confirm(t('devices.signOutTitle', { name }), t('devices.signOutMessage'), t('signOut.action')))
      revoke.mutate();
  }

  return (
    <Button
      title={label}
      label={label}
      disabled={useIsOffline()}
      loading={revoke.isPending}
      onPress={signOut}
      {...button}
    />
  );
}

export function DeviceList({ sessions }) {
  const { t } = useTranslation('settings');
  const thisOneFirst = [...sessions].sort((a, b) => b.is_current - a.is_current);
  return (
    <Section title={t('devices.title')} gap={space.xs}>
      {thisOneFirst.map(({ id, name, platform, created_at, last_seen_at, is_current }) => (
        <ListRow
          key={id}
          padded={false}
          icon={ICONS[platform] ?? 'devices'}
          title={name}
          subtitle={
            is_current
              ? t('devices.signedIn', { date: formatDay(created_at) })
              : t('devices.lastSeen', { time: formatMoment(last_seen_at) })
          }
          action={
            is_current ? (
              <Badge title={t('devices.current')} tone="gain" />
            ) : (
              <SignOutButton name={name} sessionId={id} title={t('signOut.action')} variant="danger" size="small" />
            )
          }
        />
      ))}
      {sessions.length > 2 && <SignOutButton name={t('devices.others')} variant="secondary" size="medium" />}
    </Section>
  );
}
