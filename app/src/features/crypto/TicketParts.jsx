import { inAud } from '@brolga/core/valuation';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, Button, Stack, Text } from '../../shared';
import { space } from '../../theme';
import { IfCan, useFxRate, useValuation } from '../accounts';
import { useEntitiesStatement } from '../disclosures';
import { NewWarningBanner } from './notices';
import { useAccountCrypto } from './queries';
import { standingOf } from './standing';

const openDeclaration = () => openPath(pathTo.cryptoDeclaration());

/** An early word. The server's own warning, which also counts open orders, must still be acknowledged. */
function LimitWarning({ account, crypto, cost }) {
  const { t } = useTranslation('crypto');
  const addedAud = inAud(cost, 'USD', useFxRate() ?? account.fx_rate) ?? 0;
  const { share, isPast, words } = standingOf(useValuation(account), crypto, addedAud);
  if (!isPast || share.gt(100)) return null;
  return <Banner tone="warning" message={t('limit.wouldPass', words)} />;
}

function BuyNotices({ account, estimate }) {
  const crypto = useAccountCrypto(account).data;
  return (
    <>
      <NewWarningBanner />
      {Boolean(crypto?.strategy_limit_pct && estimate) && (
        <LimitWarning account={account} crypto={crypto} cost={estimate.cost} />
      )}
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
