import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Badge, Banner, Bleed, formatMoment, ListRow, ListSkeleton, QueryView, Screen } from '../../shared';
import { space } from '../../theme';
import { useAuthenticator } from '../auth';
import { DeviceList } from './DeviceList';
import { KeyList } from './KeyList';
import { refreshSecurity, useKeys, useSessions } from './queries';
import { RecoveryWarning } from './RecoveryWarning';

const skeleton = (
  <Bleed>
    <ListSkeleton rows={2} />
  </Bleed>
);

export function SecurityScreen() {
  const { t } = useTranslation('settings');
  const { email, cooling_off_until: coolingOffUntil } = useMe().data ?? {};
  const hasAuthenticator = Boolean(useAuthenticator().data?.added_at);
  return (
    <Screen title={t('security.title')} gap={space.xl} onRefresh={refreshSecurity}>
      <RecoveryWarning />
      {coolingOffUntil && <Banner message={t('security.coolingOff', { time: formatMoment(coolingOffUntil) })} />}
      <Bleed>
        <ListRow
          icon="lock-outline"
          title={t('password.title')}
          subtitle={t('password.hint')}
          chevron
          onPress={() => openPath(pathTo.password())}
        />
        <ListRow
          icon="email-outline"
          title={t('auth:changeEmail.title')}
          subtitle={email}
          chevron
          onPress={() => openPath(pathTo.changeEmail())}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('auth:authenticator.title')}
          badge={hasAuthenticator && <Badge title={t('security.on')} tone="gain" />}
          subtitle={t('security.authenticatorHint')}
          chevron
          onPress={() => openPath(pathTo.authenticator())}
        />
      </Bleed>
      <QueryView query={useKeys()} skeleton={skeleton}>
        {({ items }) => <KeyList keys={items} />}
      </QueryView>
      <QueryView query={useSessions()} skeleton={skeleton} quiet>
        {({ items }) => <DeviceList sessions={items} />}
      </QueryView>
    </Screen>
  );
}
