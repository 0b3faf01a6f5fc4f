import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openPath, pathTo, Slot, slotEntries } from '../../navigation';
import {
  AdviceNotice,
  Bleed,
  Bone,
  Divider,
  Logo,
  Row,
  Screen,
  ScrollBody,
  SearchButton,
  Shortcut,
  ShortcutRow,
  Skeleton,
  Stack,
  Tabs,
  usePullToRefresh,
} from '../../shared';
import { sizes, space, useIsDesktop } from '../../theme';
import { useCurrentAccount, WithAccount } from '../accounts';
import { MarketStatus } from '../instrument';
import { RecentOrders } from '../orders';
import { InstrumentList } from '../watchlist';
import { AccountCards } from './AccountCards';
import { Balance } from './Balance';
import { ProfileButton } from './buttons';
import { LargestHoldings } from './LargestHoldings';
import { PaperNotice, SimulationNotice } from './notices';

const LISTS = ['watchlist', 'holdings', 'US', 'ASX'];

const balanceSkeleton = (
  <Skeleton>
    <Bone width="35%" />
    <Bone width="55%" height={32} />
    <Bone width="40%" />
    <Bone width="70%" />
  </Skeleton>
);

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

function PriceLists({ account, children }) {
  const { t } = useTranslation('watchlist');
  const client = useQueryClient();
  const [list, setList] = useState('watchlist');
  const pull = usePullToRefresh(() => client.refetchQueries({ type: 'active' }));
  const options = LISTS.map(value => ({ value, label: t(`lists.names.${value}`) }));
  return (
    <InstrumentList
      list={list}
      account={account}
      header={
        <>
          {children}
          <Tabs label={t('lists.label')} options={options} value={list} onChange={setList} />
        </>
      }
      footer={<AdviceNotice />}
      {...pull}
    />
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
  if (useIsDesktop()) {
    return (
      <Screen inTab scroll={false} width="full">
        <Row grow gap={0} align="stretch">
          <ScrollBody width="wide" gap={space.xl} style={styles.desktopBody}>
            <Overview account={account} />
            <AccountCards />
            {account && <LargestHoldings account={account} />}
            <Bleed>{account && <RecentOrders account={account} />}</Bleed>
          </ScrollBody>
          <Divider vertical />
          <Stack style={styles.desktopLists}>
            <PriceLists account={account} />
          </Stack>
        </Row>
      </Screen>
    );
  }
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
  desktopBody: { flex: 1, paddingTop: space.lg, paddingHorizontal: space.sm },
  desktopLists: { width: '32%', minWidth: 340, maxWidth: 460 },
});
