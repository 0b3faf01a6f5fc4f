import { formatShare } from '@brolga/core/crypto/strategyLimit';
import { walletOf } from '@brolga/core/crypto/wallet';
import { formatAmount } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  AdviceNotice,
  Bleed,
  EmptyState,
  ListSkeleton,
  Panel,
  QueryView,
  Row,
  Screen,
  Stack,
  Stat,
  StatRow,
  Text,
} from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { AccountBadge, useCurrentAccount, useMask, usePositions, useValuation } from '../accounts';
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
            onPress={() => openPath(pathTo.crypto({ account: account.id }))}
          >
            <StatRow>
              <Stat label={t('value')} value={mask(formatAmount(wallet.value_usd))} />
              <Stat label={t('inAud')} value={mask(formatAmount(wallet.value_aud))} />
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
  const isDesktop = useIsDesktop();
  const enabled = accounts.filter(account => account.crypto_enabled);
  const empty = (
    <EmptyState
      icon="bitcoin"
      title={t('all.empty')}
      action={{ title: t('title'), onPress: () => openPath(pathTo.crypto()) }}
    />
  );
  return (
    <Screen title={t('all.title')} width="wide">
      <Text tone="muted">{t('all.about')}</Text>
      <QueryView query={query} isEmpty={() => enabled.length === 0} empty={empty}>
        {() => (
          <Row wrap align="flex-start" justify="space-between" gap={space.lg}>
            {enabled.map(account => (
              <Stack key={account.id} style={{ width: isDesktop ? '48.5%' : '100%' }}>
                <AccountCoins account={account} />
              </Stack>
            ))}
          </Row>
        )}
      </QueryView>
      <ProviderBanner />
      <AdviceNotice />
    </Screen>
  );
}
