import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LazyBoundary, Slot } from '../../navigation';
import { Bleed, Change, Divider, Panel, Row, Screen, ScrollBody, Stack, Text, ValueRow } from '../../shared';
import { space } from '../../theme';
import { AccountBadge, AccountTotal, MaskButton, useMask, useMoney, useValuation, WithAccount } from '../accounts';
import { RecentOrders } from '../orders';
import { ValueHistory } from '../portfolio';
import { OtherAccounts } from './AccountCards';
import { balanceSkeleton } from './Balance';
import { LargestHoldings } from './LargestHoldings';
import { PaperNotice } from './notices';
import { PriceLists } from './PriceLists';

function Total({ account }) {
  return (
    <Stack gap={0}>
      <Row gap={space.xs} style={styles.name}>
        <Text tone="muted">{account.name}</Text>
        {account.state !== 'active' && <AccountBadge account={account} />}
        <MaskButton />
      </Row>
      <Row>
        <AccountTotal valuation={useValuation(account)} />
      </Row>
    </Stack>
  );
}

function Parts({ account }) {
  const { t } = useTranslation('home');
  const mask = useMask();
  const money = useMoney();
  const valuation = useValuation(account);
  return (
    <Panel gap={space.md}>
      <ValueRow label={t('holdings')} value={money(valuation.holdings_value, 'AUD')} />
      <ValueRow label={t('cash')} value={money(valuation.cash_value, 'AUD')} />
      <Divider />
      <ValueRow
        label={t('unrealised')}
        value={mask(<Change amount={valuation.unrealised_pl} variant="label" weight="semibold" />)}
      />
      <ValueRow label={t('yield')} value={money(valuation.yield_earned, 'AUD')} />
    </Panel>
  );
}

/** The rail and the top bar already hold the shortcuts, the account switcher and Deposit. */
export function DesktopHome({ account }) {
  return (
    <Screen inTab scroll={false} width="full">
      <Row grow gap={0} align="stretch">
        <ScrollBody width="wide" gap={space.xl} style={styles.body}>
          <PaperNotice realAccount={account} />
          <Slot name="home.prompts" account={account} />
          <WithAccount realOnly quiet={false} skeleton={balanceSkeleton}>
            {() => (
              <Row gap={space.xl} align="flex-start" wrap>
                <Stack gap={space.lg} style={styles.value}>
                  <Total account={account} />
                  <LazyBoundary>{Number(account.total_value) !== 0 && <ValueHistory account={account} />}</LazyBoundary>
                </Stack>
                <Stack gap={space.lg} style={styles.aside}>
                  <Parts account={account} />
                  <OtherAccounts />
                </Stack>
              </Row>
            )}
          </WithAccount>
          {account && <LargestHoldings account={account} />}
          <Bleed>{account && <RecentOrders key={account.id} account={account} />}</Bleed>
        </ScrollBody>
        <Divider vertical />
        <Stack style={styles.lists}>
          <PriceLists account={account} />
        </Stack>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: space.lg, paddingHorizontal: space.sm },
  name: { marginVertical: -space.sm },
  value: { flexGrow: 100, flexBasis: 400 },
  aside: { flexGrow: 1, flexBasis: 290 },
  lists: { width: '28%', minWidth: 340, maxWidth: 460 },
});
