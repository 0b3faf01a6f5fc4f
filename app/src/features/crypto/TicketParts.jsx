import { cryptoShare, formatShare, isPastLimit } from '@brolga/core/crypto/strategyLimit';
import { inAud } from '@brolga/core/valuation';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, Button, Stack, Text } from '../../shared';
import { space } from '../../theme';
import { IfCan, useFxRate, useValuation } from '../accounts';
import { useEntitiesStatement } from '../disclosures';
import { NewWarningBanner } from './notices';
import { useAccountCrypto } from './queries';

const openDeclaration = () => openPath(pathTo.cryptoDeclaration());

/** An early word. The server's own warning, which also counts open orders, must still be acknowledged. */
function LimitWarning({ account, limit, cost }) {
  const { t } = useTranslation('crypto');
  const share = cryptoShare(useValuation(account), inAud(cost, 'USD', useFxRate() ?? account.fx_rate) ?? 0);
  if (!isPastLimit({ share, limit }) || share.gt(100)) return null;
  return (
    <Banner tone="warning" message={t('limit.wouldPass', { share: formatShare(share), limit: formatShare(limit) })} />
  );
}

function BuyNotices({ account, estimate }) {
  const limit = useAccountCrypto(account).data?.strategy_limit_pct;
  return (
    <>
      <NewWarningBanner />
      {Boolean(limit && estimate) && <LimitWarning account={account} limit={limit} cost={estimate.cost} />}
    </>
  );
}

export function TicketPanel({ account, order, estimate }) {
  const { t } = useTranslation('crypto');
  const entities = useEntitiesStatement();
  return (
    <>
      {order.side === 'buy' && account.crypto_enabled && <BuyNotices account={account} estimate={estimate} />}
      <Text variant="caption" tone="muted">
        {entities} {t('risk.title')}
      </Text>
    </>
  );
}

export function TicketGate({ account }) {
  const { t } = useTranslation('crypto');
  return (
    <Stack gap={space.sm}>
      <Text variant="small" tone="muted" align="center">
        {t('off.title')}
      </Text>
      <IfCan account={account} action="manage">
        <Button title={t('turnOn')} onPress={openDeclaration} />
      </IfCan>
    </Stack>
  );
}
