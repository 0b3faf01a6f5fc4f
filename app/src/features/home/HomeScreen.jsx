import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openPath, pathTo, Slot, slotEntries } from '../../navigation';
import { Logo, Row, Screen, SearchButton, Shortcut, ShortcutRow, Stack } from '../../shared';
import { sizes, space, useIsDesktop } from '../../theme';
import { useCurrentAccount, WithAccount } from '../accounts';
import { MarketStatus } from '../instrument';
import { AccountCards } from './AccountCards';
import { Balance, balanceSkeleton } from './Balance';
import { ProfileButton } from './buttons';
import { DesktopHome } from './DesktopHome';
import { PaperNotice, SimulationNotice } from './notices';
import { PriceLists } from './PriceLists';

function Overview({ account }) {
  const { t } = useTranslation();
  return (
    <>
      <WithAccount realOnly quiet={false} skeleton={balanceSkeleton}>
        {() => <Balance account={account} />}
      </WithAccount>
      <PaperNotice realAccount={account} />
      <Slot name="home.prompts" account={account} />
      <ShortcutRow>
        {slotEntries('home.shortcuts').map(({ key, icon, title, path }) => (
          <Shortcut key={key} icon={icon} title={t(title)} onPress={() => openPath(path)} />
        ))}
      </ShortcutRow>
    </>
  );
}

function PhoneHeader() {
  const { t } = useTranslation('home');
  return (
    <>
      <Row gap={0} style={styles.bar}>
        <Row grow>
          <ProfileButton />
        </Row>
        <Logo />
        <Row grow gap={0} justify="flex-end">
          <Slot name="home.actions" />
        </Row>
      </Row>
      <SearchButton
        placeholder={t('search')}
        onPress={() => openPath(pathTo.markets({ tab: 'all', focus: 'search' }))}
        style={styles.search}
      />
    </>
  );
}

export function HomeScreen() {
  const { account } = useCurrentAccount({ realOnly: true });
  if (useIsDesktop()) return <DesktopHome account={account} />;
  return (
    <Screen inTab scroll={false} header={<PhoneHeader />}>
      <PriceLists account={account}>
        <Stack gap={space.lg} padded style={styles.phoneBody}>
          <Overview account={account} />
          <MarketStatus />
          <SimulationNotice />
          <AccountCards />
        </Stack>
      </PriceLists>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.toolbar, paddingLeft: 11, paddingRight: 6 },
  search: { marginHorizontal: space.gutter, marginBottom: space.xs },
  phoneBody: { paddingVertical: space.sm },
});
