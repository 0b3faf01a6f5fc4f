import { formatAveragePrice, formatQty } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { instrumentLabel } from '@brolga/core/orders/progress';
import { canHaveStop } from '@brolga/core/stops/terms';
import { dayChangePercent } from '@brolga/core/valuation';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { openPath, pathTo } from '../../navigation';
import {
  Button,
  Change,
  EmptyState,
  itemsOf,
  ListSkeleton,
  Row,
  Stack,
  Table,
  Text,
  useMeasuredWidth,
} from '../../shared';
import { space } from '../../theme';
import { byValue, can, useIsMasked, useLivePosition, useMask, usePositions } from '../accounts';
import { shownCost } from '../instrument';
import { useRealised } from './queries';
import { saleValues } from './readTicket';
import { ticketFilledIn } from './slice';

const WIDTH_FOR_COST = 680;

function Figure({ hint, children }) {
  const mask = useMask();
  return (
    <Stack gap={0} align="flex-end">
      <Text variant="label" numeric>
        {mask(children)}
      </Text>
      {Boolean(hint) && (
        <Text variant="caption" tone="muted" numeric>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

function Quantity({ position: { qty, held_qty: held } }) {
  const { t } = useTranslation('ticket');
  const showsHeld = !useIsMasked() && Number(held) > 0;
  return <Figure hint={showsHeld && t('positions.setAside', { qty: formatQty(held) })}>{formatQty(qty)}</Figure>;
}

function Result({ position, field }) {
  const live = useLivePosition(position);
  const percent =
    field === 'day_change' ? dayChangePercent(live.day_change, live.market_value) : live.unrealised_pl_pct;
  return (
    <Figure hint={percent && <Change percent={percent} variant="caption" />}>
      <Change amount={live[field]} variant="label" />
    </Figure>
  );
}

function Actions({ account, position }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'positions' });
  const dispatch = useDispatch();
  const { symbol } = position;
  const free = dec(position.qty).minus(position.held_qty);
  const named = action => ({
    title: t(action),
    label: `${t(action)} ${instrumentLabel(position)}`,
    disabled: free.lte(0),
  });

  function sell() {
    dispatch(ticketFilledIn({ accountId: account.id, symbol, values: saleValues(position, free) }));
    openPath(pathTo.trade(symbol, { side: 'sell' }));
  }

  return (
    <Row gap={space.sm}>
      {canHaveStop(position) && (
        <Button {...named('protect')} size="small" variant="outline" onPress={() => openPath(pathTo.newStop(symbol))} />
      )}
      <Button {...named('sell')} size="small" variant="danger" onPress={sell} />
    </Row>
  );
}

const columnsFor = (t, realisedOn) =>
  [
    {
      key: 'instrument',
      flex: 1.2,
      align: 'left',
      render: row => (
        <Stack gap={0} grow>
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {instrumentLabel(row)}
          </Text>
          <Text variant="caption" tone="muted">
            {row.currency}
          </Text>
        </Stack>
      ),
    },
    { key: 'qty', flex: 1.15, render: row => <Quantity position={row} /> },
    { key: 'cost', from: WIDTH_FOR_COST, flex: 1.25, render: row => shownCost(row.avg_cost, formatAveragePrice) },
    { key: 'today', render: row => <Result position={row} field="day_change" /> },
    { key: 'unrealised', render: row => <Result position={row} field="unrealised_pl" /> },
    {
      key: 'realised',
      render: row => (
        <Figure hint="AUD">
          <Change amount={realisedOn(row.symbol)} variant="label" />
        </Figure>
      ),
    },
  ].map(column => ({ align: 'right', ...column, title: t(`columns.${column.key}`) }));

/** The workspace's tab of what the account holds, with each holding's results. */
export function Positions({ account }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'positions' });
  const query = usePositions(account.id);
  const realised = useRealised(account.id).data?.items;
  const [width, onLayout] = useMeasuredWidth();
  const realisedOn = symbol =>
    realised && (realised.find(row => row.symbol === symbol) ?? { realised_aud: 0 }).realised_aud;
  const actions = {
    key: 'actions',
    width: 128,
    align: 'right',
    action: true,
    render: row => <Actions account={account} position={row} />,
  };
  const columns = columnsFor(t, realisedOn).filter(({ from = 0 }) => width >= from);
  return (
    <Stack grow onLayout={onLayout}>
      <Table
        label={t('title')}
        columns={can(account, 'trade') ? [...columns, actions] : columns}
        query={query}
        items={[...itemsOf(query.data)].sort(byValue)}
        skeleton={<ListSkeleton rows={3} avatar={false} />}
        empty={<EmptyState icon="wallet-outline" title={t('empty')} message={t('emptyHint')} />}
        onRowPress={({ symbol }) => openPath(pathTo.trade(symbol))}
      />
    </Stack>
  );
}
