import { instrumentLabel } from '@brolga/core/orders/progress';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { momentColumn, Stack, Table, Text, useMeasuredWidth } from '../../shared';
import { CancelButton } from './CancelButton';
import { filledText, leadingPrice } from './figures';
import { OrderBadge } from './OrderBadge';
import { SIDE_TONES } from './OrderCard';

const columnsFor = t => [
  { key: 'instrument', flex: 1.3, strong: true, render: instrumentLabel },
  { ...momentColumn('placed', 'created_at'), from: 820 },
  {
    key: 'side',
    width: 32,
    render: order => (
      <Text variant="label" weight="semibold" tone={SIDE_TONES[order.side]}>
        {t(`sides.${order.side}`)}
      </Text>
    ),
  },
  { key: 'type', width: 84, from: 660, render: order => `${t(`types.${order.type}`)} · ${t(`tifs.${order.tif}`)}` },
  { key: 'filled', flex: 0.9, align: 'right', render: filledText },
  { key: 'price', flex: 1.2, align: 'right', render: order => leadingPrice(order).text },
  { key: 'status', width: 92, align: 'right', render: order => <OrderBadge order={order} /> },
];

const CANCEL_COLUMN = {
  key: 'cancel',
  width: 72,
  align: 'right',
  action: true,
  render: order => <CancelButton key={order.id} order={order} />,
};

/** Orders on desktop. A column with `from` shows only in a table at least that wide. */
export function OrderTable({ tab, ...table }) {
  const { t } = useTranslation('orders');
  const [width, onLayout] = useMeasuredWidth();
  const columns = columnsFor(t)
    .filter(({ from = 0 }) => width >= from)
    .map(column => ({ ...column, title: t(`fields.${column.key}`) }));
  return (
    <Stack grow={Boolean(table.query)} onLayout={onLayout}>
      <Table
        label={t('title')}
        columns={tab === 'open' ? [...columns, CANCEL_COLUMN] : columns}
        onRowPress={order => openPath(pathTo.order(order.id))}
        {...table}
      />
    </Stack>
  );
}
