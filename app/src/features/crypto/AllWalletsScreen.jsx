import { formatShare } from '@brolga/core/crypto/strategyLimit';
import { walletOf } from '@brolga/core/crypto/wallet';
import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import {
  AdviceNotice,
  Bleed,
  EmptyState,
  ListSkeleton,
  Panel,
  QueryView,
  Screen,
  Stack,
  Stat,
  StatRow,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { AccountBadge } from '../accounts/AccountBadge';
import { useMask } from '../accounts/masking';
import { useCurrentAccount, usePositions } from '../accounts/queries';
import { useValuation } from '../accounts/useValuation';
import { CoinRow } from './CoinRow';
import { ProviderBanner } from './notices';

function AccountCoins({ account }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'all' });
  const mask = useMask();
  const wallet = walletOf(useValuation(account));
  return (
    <QueryView query={usePositions(account.id)} skeleton={<ListSkeleton rows={2} />} quiet>
      {() => (
        <Stack role="group" aria-label={account.name} gap={space.xs}>
          <Panel
            title={account.name}
            trailing={<AccountBadge account={account} />}
            onPress={() => openPath(`/crypto?account=${account.id}`)}
          >
            <StatRow>
              <Stat label={t('value')} value={mask(formatMoney(wallet.value_usd, 'USD'))} />
              <Stat label={t('inAud')} value={mask(formatMoney(wallet.value_aud, 'AUD'))} />
              <Stat label={t('share')} value={formatShare(wallet.share_pct)} />
            </StatRow>
          </Panel>
          <Bleed>
            {wallet.coins.map(coin => (
              <CoinRow key={coin.symbol} coin={coin} />
            ))}
          </Bleed>
        </Stack>
      )}
    </QueryView>
  );
}

/** There is no grand total, since a fund's assets are never counted with personal ones. */
export function AllWalletsScreen() {
  const { t } = useTranslation('crypto');
  const { accounts, query } = useCurrentAccount({ realOnly: true });
  const enabled = accounts.filter(account => account.crypto_enabled);
  const empty = (
    <EmptyState
      icon="bitcoin"
      title={t('all.empty')}
      action={{ title: t('title'), onPress: () => openPath('/crypto') }}
    />
  );
  return (
    <Screen title={t('all.title')}>
      <Text tone="muted">{t('all.about')}</Text>
      <QueryView query={query} isEmpty={() => enabled.length === 0} empty={empty}>
        {() => enabled.map(account => <AccountCoins key={account.id} account={account} />)}
      </QueryView>
      <ProviderBanner />
      <AdviceNotice />
    </Screen>
  );
}
