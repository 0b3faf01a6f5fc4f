import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Banner, Bleed, formatMoment, ListRow, ListSkeleton, QueryView, Screen } from '../../shared';
import { space } from '../../theme';
import { DeviceList } from './DeviceList';
import { KeyList } from './KeyList';
import { refreshSecurity, useKeys, useSessions } from './queries';

const skeleton = (
  <Bleed>
    <ListSkeleton rows={2} />
  </Bleed>
);

export function SecurityScreen() {
  const { t } = useTranslation('settings');
  const coolingOffUntil = useMe().data?.cooling_off_until;
  return (
    <Screen title={t('security.title')} gap={space.xl} onRefresh={refreshSecurity}>
      {coolingOffUntil && <Banner message={t('security.coolingOff', { time: formatMoment(coolingOffUntil) })} />}
      <Bleed>
        <ListRow
          icon="lock-outline"
          title={t('password.title')}
          subtitle={t('password.hint')}
          chevron
          onPress={() => openPath(pathTo.password())}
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
