import { formatAveragePrice, formatMoney, formatPercent, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Change, EmptyState, ListSkeleton, QueryView, Stack, TextLink, ValueRow } from '../../shared';
import { AccountSwitcher, useIsMasked, useLivePosition, useMask, usePositions, WithAccount } from '../accounts';
import { shown, shownCost, titleOf } from './figures';

const skeleton = <ListSkeleton rows={3} avatar={false} padded={false} />;

function Figures({ held }) {
  const { t } = useTranslation('instrument', { keyPrefix: 'position' });
  const position = useLivePosition(held);
  const mask = useMask();
  const isMasked = useIsMasked();
  const money = amount => mask(formatMoney(amount, position.currency));
  const change = (amount, percent) => <Change amount={amount} percent={percent} variant="label" weight="semibold" />;
  return (
    <Stack>
      <ValueRow
        label={t('qty')}
        value={mask(formatQty(position.qty))}
        valueHint={Number(position.held_qty) > 0 && t('offered', { qty: mask(formatQty(position.held_qty)) })}
      />
      <ValueRow
        label={t('averageCost')}
        hint={t('withFees')}
        value={shownCost(position.avg_cost, cost => `${position.currency} ${formatAveragePrice(cost)}`)}
      />
      <ValueRow label={t('cost')} value={shownCost(position.cost, money)} />
      <ValueRow label={t('value')} value={shown(position.market_value, money)} />
      <ValueRow
        label={t('unrealised')}
        value={shownCost(position.cost, () =>
          change(isMasked ? null : position.unrealised_pl, position.unrealised_pl_pct),
        )}
      />
      <ValueRow label={t('today')} value={mask(change(position.day_change))} />
      <ValueRow label={t('weight')} value={shown(position.weight_pct, formatPercent)} />
    </Stack>
  );
}

function PositionIn({ account, instrument }) {
  const { t } = useTranslation('instrument');
  const findHeld = ({ items }) => items.find(position => position.symbol === instrument.symbol);
  return (
    <Stack gap={0}>
      <AccountSwitcher variant="caption" />
      <QueryView
        query={usePositions(account.id)}
        skeleton={skeleton}
        isEmpty={data => !findHeld(data)}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t('position.none', { name: titleOf(instrument) })}
            message={t('position.noneHint')}
          />
        }
      >
        {data => <Figures held={findHeld(data)} />}
      </QueryView>
      <TextLink
        title={t('position.holding')}
        icon="arrow-right"
        onPress={() => openPath(pathTo.holding(instrument.symbol))}
      />
    </Stack>
  );
}

export function MyPosition({ instrument }) {
  return (
    <WithAccount skeleton={skeleton}>{account => <PositionIn account={account} instrument={instrument} />}</WithAccount>
  );
}
