import { formatDate } from '@brolga/core/calendar/dates';
import { walletOf } from '@brolga/core/crypto/wallet';
import { formatAmount, formatDecimal } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec, sumOf } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { refreshAccount } from '../../services/cache/queryClient';
import {
  AdviceNotice,
  AllocationBar,
  Banner,
  Bleed,
  Change,
  Columns,
  EmptyState,
  ListRow,
  ListSkeleton,
  Panel,
  QueryView,
  ScrollBody,
  Stat,
  StatRow,
  Text,
} from '../../shared';
import { useIsDesktop } from '../../theme';
import { can, useCurrentAccount, useMask, usePositions, useValuation } from '../accounts';
import { HoldingValue } from '../holdings';
import { shownCost } from '../instrument';
import { ReportsRow } from '../reports';
import { Holdings } from './Holdings';
import { ProviderBanner, RiskBanner } from './notices';
import { useAccountCrypto } from './queries';
import { standingOf } from './standing';
import { StrategyLimitRow } from './StrategyLimitRow';
import { RecentTransactions } from './RecentTransactions';
import { WalletActions } from './WalletActions';

const NAMED_IN_ALLOCATION = 5;

function Allocation({ wallet }) {
  const { t } = useTranslation('crypto');
  const priced = wallet.coins.filter(coin => coin.market_value_aud !== null);
  const rest = priced.slice(NAMED_IN_ALLOCATION);
  const partOf = (label, value) => ({
    label,
    value,
    note: `${formatDecimal(dec(value).times(100).div(wallet.value_usd), 1)}%`,
  });
  const named = priced.slice(0, NAMED_IN_ALLOCATION).map(coin => partOf(tickerOf(coin.symbol), coin.market_value));
  return (
    <AllocationBar parts={rest.length > 0 ? [...named, partOf(t('otherCoins'), sumOf(rest, 'market_value'))] : named} />
  );
}

function Results({ wallet, crypto }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'results' });
  const mask = useMask();
  const signed = amount => mask(<Change amount={amount} variant="body" weight="semibold" />);
  return (
    <Panel title={t('title')}>
      <StatRow>
        <Stat label={t('cost')} value={mask(shownCost(crypto.cost_aud, formatAmount))} />
        <Stat
          label={t('unrealised')}
          value={signed(wallet.is_partial || crypto.cost_aud === null ? null : wallet.value_aud.minus(crypto.cost_aud))}
        />
        <Stat label={t('realised')} value={signed(crypto.realised_aud)} />
      </StatRow>
      <Text variant="caption" tone="muted">
        {t('about')}
      </Text>
    </Panel>
  );
}

function AllAccountsRow({ account }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'all' });
  const { accounts } = useCurrentAccount({ realOnly: true });
  if (!accounts.some(other => other.crypto_enabled && other.id !== account.id)) return null;
  return (
    <ListRow
      icon="layers-outline"
      title={t('title')}
      subtitle={t('hint')}
      chevron
      onPress={() => openPath(pathTo.allWallets())}
    />
  );
}

function ElsewhereRow({ declared }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'elsewhere' });
  const subtitle = declared ? t('asAt', { date: formatDate(declared.as_at) }) : t('none');
  return (
    <ListRow
      icon="safe"
      title={t('title')}
      subtitle={subtitle}
      chevron
      onPress={() => openPath(pathTo.heldElsewhere())}
    />
  );
}

function Records({ account, wallet, crypto, standing }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'declaration' });
  const declared = crypto.declaration ? t('madeOn', { date: formatDate(crypto.declaration.date) }) : t('none');
  return (
    <>
      <Results wallet={wallet} crypto={crypto} />
      <Bleed>
        <StrategyLimitRow account={account} standing={standing} />
        {Boolean(account.entity_name) && <ElsewhereRow declared={crypto.held_elsewhere} />}
        <ListRow
          icon="file-sign"
          title={t('title')}
          subtitle={declared}
          chevron
          onPress={() => openPath(pathTo.cryptoDeclaration())}
        />
        <ReportsRow />
        <AllAccountsRow account={account} />
      </Bleed>
    </>
  );
}

function OpenWallet({ account }) {
  const { t } = useTranslation('crypto');
  const isDesktop = useIsDesktop();
  const valued = useValuation(account);
  const wallet = walletOf(valued);
  const crypto = useAccountCrypto(account);
  const standing = standingOf(valued, crypto.data);
  return (
    <Columns aside>
      <>
        <HoldingValue
          label={t('value')}
          currency="USD"
          value={wallet.value_usd}
          aud={wallet.value_aud}
          gain={wallet.unrealised_pl}
          gainPct={wallet.unrealised_pl_pct}
        />
        {wallet.is_partial && <Banner tone="warning" message={t('partial')} />}
        {wallet.value_usd.gt(0) && <Allocation wallet={wallet} />}
        {standing.isPast && <Banner tone="warning" message={t('limit.isPast', standing.words)} />}
        <WalletActions account={account} coins={wallet.coins} />
        {wallet.coins.length === 0 ? (
          <EmptyState icon="bitcoin" title={t('empty.title')} message={t('empty.message')} />
        ) : (
          <Holdings coins={wallet.coins} />
        )}
        {isDesktop && <RecentTransactions account={account} />}
      </>
      <>
        {isDesktop && <ProviderBanner />}
        <RiskBanner />
        <QueryView query={crypto} skeleton={<ListSkeleton rows={3} />} quiet>
          {data => <Records account={account} wallet={wallet} crypto={data} standing={standing} />}
        </QueryView>
        <AdviceNotice />
      </>
    </Columns>
  );
}

function ClosedWallet({ account }) {
  const { t } = useTranslation('crypto');
  const isActive = account.state === 'active';
  return (
    <>
      <EmptyState
        icon="bitcoin"
        title={t('off.title')}
        message={isActive ? t(`off.${account.type}`) : t(`off.${account.state}`)}
        action={
          isActive && can(account, 'manage')
            ? { title: t('turnOn'), onPress: () => openPath(pathTo.cryptoDeclaration()) }
            : undefined
        }
      />
      <RiskBanner />
      <Bleed>
        <AllAccountsRow account={account} />
      </Bleed>
    </>
  );
}

export function Wallet({ account }) {
  const isDesktop = useIsDesktop();
  const positions = usePositions(account.id);
  return (
    <ScrollBody onRefresh={() => refreshAccount(account.id)}>
      {!(isDesktop && account.crypto_enabled) && <ProviderBanner />}
      {account.crypto_enabled ? (
        <QueryView query={positions}>{() => <OpenWallet account={account} />}</QueryView>
      ) : (
        <ClosedWallet account={account} />
      )}
    </ScrollBody>
  );
}
