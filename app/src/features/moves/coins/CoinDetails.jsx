import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { NETWORKS } from '@brolga/core/moves/networks';
import { unitsOf } from '@brolga/core/moves/requests';
import { useTranslation } from 'react-i18next';
import { Banner, Panel, QrCode, Row, ValueRow } from '../../../shared';
import { space } from '../../../theme';
import { useMask } from '../../accounts';
import { CopyRow } from '../../cash';

/** Where to send coins that are expected, once that is known. */
export function DepositAddress({ move }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const mask = useMask();
  const { send_to: sendTo, counterparty, holdings } = move;
  if (move.direction === 'out' || move.ended_at) return null;
  if (!sendTo) return <Banner icon="clock-outline" message={t('move.notYet')} />;
  const { name: network, memo } = NETWORKS[counterparty.wallet.network];
  const terms = { ticker: tickerOf(holdings[0].symbol), network, wallet: counterparty.name };
  return (
    <>
      <Panel title={t('move.sendTo', { units: mask(unitsOf(holdings[0])) })} gap={space.md}>
        <Row justify="center">
          <QrCode text={sendTo.address} label={t('move.picture')} />
        </Row>
        <CopyRow label={t('move.depositAddress', { network })} value={sendTo.address} />
        {Boolean(sendTo.memo) && <CopyRow label={memo.name} value={sendTo.memo} />}
      </Panel>
      <Banner
        tone="warning"
        message={t(sendTo.memo ? 'move.onlyWithMemo' : 'move.only', { ...terms, memo: memo?.name.toLowerCase() })}
      />
    </>
  );
}

export function CoinFacts({ move }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const mask = useMask();
  const { network, address, memo, exchange } = move.counterparty.wallet;
  const [{ symbol, qty, requested_qty: asked, network_fee: fee, tx_hash: hash }] = move.holdings;
  const units = amount => mask(unitsOf({ symbol, qty: amount }));
  return (
    <>
      <CopyRow variant="body" label={t('move.ownAddress', { network: NETWORKS[network].name })} value={address} />
      {Boolean(memo) && <ValueRow label={NETWORKS[network].memo.name} value={memo} />}
      <ValueRow label={t('move.keys')} value={exchange ?? t('move.selfHosted')} />
      {Boolean(asked) && !dec(asked).eq(qty) && <ValueRow label={t('move.asked')} value={units(asked)} />}
      {dec(fee ?? 0).gt(0) && <ValueRow label={t('move.fee')} hint={t('move.feeHint')} value={units(fee)} />}
      {Boolean(hash) && <CopyRow variant="body" label={t('move.transaction')} value={hash} />}
    </>
  );
}
