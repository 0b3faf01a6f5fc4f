import { formatQty } from '@brolga/core/format';
import { sumIfKnown } from '@brolga/core/money';
import { isOfCoins, nameOf, unitsOf } from '@brolga/core/moves/requests';
import { useTranslation } from 'react-i18next';
import { Badge, InstrumentAvatar, ListRow } from '../../shared';
import { useMask, useMoney } from '../accounts';

const TONES = { done: 'gain', failed: 'neutral' };

export function StageBadge({ stage }) {
  const { t } = useTranslation('moves');
  return <Badge title={t(`stages.${stage}`)} tone={TONES[stage] ?? 'gold'} />;
}

const WITH_PROVIDER = { in: 'ready', out: 'sending' };
export const stageShown = ({ stage, direction, counterparty }) =>
  stage === 'lodged' && counterparty.wallet ? WITH_PROVIDER[direction] : stage;

export const moveTitle = (t, { direction, counterparty }) => t(`${direction}.with`, { firm: counterparty.name });

export const symbolsText = (t, holdings) =>
  holdings.length > 3 ? t('holdings', { count: holdings.length }) : holdings.map(nameOf).join(', ');

/** A holding's units and, where it has parcels, what they cost. */
export function HoldingRow({ holding, ...row }) {
  const { symbol, qty, parcels } = holding;
  const { t } = useTranslation('moves');
  const [mask, money] = [useMask(), useMoney()];
  const facts = [
    isOfCoins(holding) ? mask(unitsOf(holding)) : t('units', { count: Number(qty), qty: mask(formatQty(qty)) }),
  ];
  if (parcels?.length > 0) {
    const cost = sumIfKnown(parcels.map(parcel => parcel.cost_aud));
    facts.push(cost ? t('holding.cost', { cost: money(cost, 'AUD') }) : t('holding.unknown'));
  }
  return (
    <ListRow
      padded={false}
      leading={<InstrumentAvatar symbol={symbol} />}
      title={nameOf(holding)}
      subtitle={facts.join(' · ')}
      {...row}
    />
  );
}
