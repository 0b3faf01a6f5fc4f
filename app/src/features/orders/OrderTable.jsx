import { describeOrder, instrumentLabel } from '@brolga/core/orders/progress';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Button, IconButton, momentColumn, Row, Stack, Table, Text, useMeasuredWidth } from '../../shared';
import { space } from '../../theme';
import { can, useAccountOf } from '../accounts';
import { CancelButton } from './CancelButton';
import { canChange, filledText, leadingPrice, sourceText } from './figures';
import { OrderBadge } from './OrderBadge';
import { SIDE_TONES } from './OrderCard';

const ROOMY_WIDTH = 660;

function Naming({ order }) {
  const { t } = useTranslation('orders');
  const source = (!order.purpose && order.source_name) || sourceText(order, t);
  return (
    <Stack gap={0} grow>
      <Text variant="label" weight="semibold" numberOfLines={2}>
        {instrumentLabel(order)}
      </Text>
      {source && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {source}
        </Text>
      )}
    </Stack>
  );
}

// An open order's buttons take the room that its date has in the history.
const columnsFor = (t, isOpenTab) => [
  { key: 'instrument', flex: 1.3, render: order => <Naming order={order} /> },
  { ...momentColumn('placed', 'created_at'), from: isOpenTab ? 900 : 0 },
  {
    key: 'side',
    width: 32,
    render: order => (
      <Text variant="label" weight="semibold" tone={SIDE_TONES[order.side]}>
        {t(`sides.${order.side}`)}
      </Text>
    ),
  },
  {
    key: 'type',
    width: 84,
    from: isOpenTab ? ROOMY_WIDTH : 820,
    render: order => `${t(`types.${order.type}`)} · ${t(`tifs.${order.tif}`)}`,
  },
  { key: 'filled', flex: 1, align: 'right', render: filledText },
  { key: 'price', flex: 1.2, align: 'right', render: order => leadingPrice(order).text },
  { key: 'status', width: 92, align: 'right', render: order => <OrderBadge order={order} /> },
];

function ChangeButton({ order, isRoomy }) {
  const { t } = useTranslation('orders', { keyPrefix: 'change' });
  const isOffline = useIsOffline();
  const account = useAccountOf(order);
  if (!canChange(order) || !can(account, 'trade')) return null;
  const button = {
    label: t('named', { order: describeOrder(order, order) }),
    disabled: isOffline,
    onPress: () => openPath(pathTo.changeOrder(order.id)),
  };
  return isRoomy ? (
    <Button title={t('short')} variant="outline" size="small" {...button} />
  ) : (
    <IconButton icon="pencil-outline" size={18} {...button} />
  );
}

const actionsColumn = isRoomy => ({
  key: 'actions',
  width: isRoomy ? 148 : 112,
  align: 'right',
  action: true,
  render: order => (
    <Row key={order.id} gap={isRoomy ? space.sm : 0}>
      <ChangeButton order={order} isRoomy={isRoomy} />
      <CancelButton order={order} />
    </Row>
  ),
});

/** Orders on desktop. A column with `from` shows only in a table at least that wide. */
export function OrderTable({ tab, ...table }) {
  const { t } = useTranslation('orders');
  const [width, onLayout] = useMeasuredWidth();
  const columns = columnsFor(t, tab === 'open')
    .filter(({ from = 0 }) => width >= from)
    .map(column => ({ ...column, title: t(`fields.${column.key}`) }));
  return (
    <Stack grow={Boolean(table.query)} onLayout={onLayout}>
      <Table
        label={t('title')}
        columns={tab === 'open' ? [...columns, actionsColumn(width >= ROOMY_WIDTH)] : columns}
        onRowPress={order => openPath(pathTo.order(order.id))}
        {...table}
      />
    </Stack>
  );
}
