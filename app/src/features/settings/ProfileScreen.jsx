import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath, pathTo, Slot } from '../../navigation';
import { Button, formatDay, Panel, QueryView, Screen, Stat } from '../../shared';
import { space } from '../../theme';

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const query = useMe();
  return (
    <Screen title={t('profile.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {user => (
          <>
            <Panel gap={space.md}>
              <Stat label={t('profile.email')} value={user.email} />
              <Stat label={t('profile.status')} value={t(`statuses.${user.status}`)} />
              <Stat label={t('profile.since')} value={formatDay(user.created_at)} />
              <Stat label={t('profile.id')} value={user.id} />
              <Button
                title={t('auth:changeEmail.title')}
                variant="outline"
                size="medium"
                onPress={() => openPath(pathTo.changeEmail())}
              />
            </Panel>
            <Slot name="settings.profile" user={user} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
