import { formatMoney } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openPath, pathTo, slotEntries, useIsInFront } from '../../navigation';
import { Change, IconButton, Row, SearchButton, Stat, useKit } from '../../shared';
import { Greyed, makeStyles, sizes, space } from '../../theme';
import { AccountSwitcher, isPaper, useCurrentAccount, useIsMasked, useValuation } from '../accounts';
import { InstrumentPicker, MarketStatus } from '../instrument';
import { DepositButton, ProfileButton } from './buttons';
import { SimulationLink } from './notices';
import { useSearchKey } from './useSearchKey';

const WIDTH_FOR_SEARCH = 1200;
const WIDTH_FOR_TOTALS = 1400;

function Totals({ account }) {
  const { t } = useTranslation('home');
  const valuation = useValuation(account);
  return (
    <>
      <Stat label={t('accountValue')} align="right" value={formatMoney(valuation.total_value, 'AUD')} />
      <Stat
        label={t('today')}
        align="right"
        value={<Change amount={valuation.day_change} variant="body" weight="semibold" />}
      />
    </>
  );
}

/** The bar above every desktop screen. */
export function TopBar() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { isOffline, simulationUrl } = useKit();
  const { account } = useCurrentAccount();
  const [isSearching, setIsSearching] = useState(false);
  useSearchKey(setIsSearching);
  const { width } = useWindowDimensions();
  const isOnHome = useIsInFront('home');
  const showsTotals = !useIsMasked() && !isOnHome && width >= WIDTH_FOR_TOTALS && account && !isPaper(account);
  // Settings is already on the rail.
  const actions = slotEntries('home.actions').filter(({ key }) => key !== 'settings');

  return (
    <Row role="banner" gap={space.md} padded style={styles.bar}>
      {width >= WIDTH_FOR_SEARCH ? (
        <SearchButton placeholder={t('quickSearch')} onPress={() => setIsSearching(true)} style={styles.search} />
      ) : (
        <IconButton icon="magnify" label={t('quickSearch')} onPress={() => setIsSearching(true)} />
      )}
      <MarketStatus />
      {Boolean(simulationUrl) && <SimulationLink title={t('simulated.short')} url={simulationUrl} />}
      <Row gap={space.md} justify="flex-end" style={styles.end}>
        <Greyed when={isOffline}>{showsTotals && <Totals account={account} />}</Greyed>
        <AccountSwitcher variant="pill" />
        {account && <DepositButton account={account} />}
        <Row gap={0}>
          {actions.map(({ key, component: Action }) => (
            <Action key={key} />
          ))}
          <ProfileButton />
        </Row>
      </Row>
      <InstrumentPicker
        visible={isSearching}
        title={t('kit:search')}
        onPick={({ symbol }) => openPath(pathTo.trade(symbol))}
        onClose={() => setIsSearching(false)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { minHeight: 64, borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.page },
  search: { width: sizes.watchlist - 2 * space.gutter, minWidth: sizes.touch, flexShrink: 1 },
  end: { flexGrow: 1 },
}));
