import { formatMoney, formatPrice, formatQty, formatSigned } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  formatFullMoment,
  InstrumentAvatar,
  ListRow,
  momentColumn,
  NO_FIGURE,
  Stack,
  Table,
  Tappable,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { useMask } from '../accounts';
import { shown } from '../instrument';

const AVATAR_INDENT = 46;
const UNDER_TITLE = { marginTop: -space.sm, paddingBottom: space.sm };

const titleOf = ({ type, symbol }, ofOneHolding) => (ofOneHolding ? type : `${type} ${tickerOf(symbol)}`);
// "Buy" and "Sell" say which way the units went, but "Split" does not.
const unitsOf = ({ qty, order_id: orderId }) => (orderId ? formatQty(dec(qty).abs()) : formatSigned(qty, formatQty));
const moneyOf = (amount, currency) => (dec(amount).eq(0) ? NO_FIGURE : formatMoney(amount, currency));
const openOrder = transaction => openPath(pathTo.order(transaction.order_id));

/** Units and price have a line to themselves, since each can run to eight decimals. */
export function TransactionRow({ transaction, ofOneHolding }) {
  const { t } = useTranslation('holdings');
  const mask = useMask();
  const { symbol, price, currency, amount, amount_aud: aud, at, order_id: orderId } = transaction;
  const qty = mask(unitsOf(transaction));
  const Frame = orderId ? Tappable : Stack;
  return (
    <Frame
      {...(orderId ? { highlight: true, onPress: () => openOrder(transaction) } : { gap: 0 })}
      style={{ paddingHorizontal: space.gutter }}
    >
      <ListRow
        padded={false}
        leading={!ofOneHolding && <InstrumentAvatar symbol={symbol} />}
        title={titleOf(transaction, ofOneHolding)}
        subtitle={formatFullMoment(at)}
        value={mask(moneyOf(amount, currency))}
        valueHint={currency !== 'AUD' && !dec(aud).eq(0) && mask(formatMoney(aud, 'AUD'))}
      />
      <Text variant="small" tone="muted" style={[UNDER_TITLE, !ofOneHolding && { paddingLeft: AVATAR_INDENT }]}>
        {price ? t('trades.at', { qty, currency, price: formatPrice(price) }) : qty}
      </Text>
    </Frame>
  );
}

/** Takes a Table's `label`, and its `rows` or `query`. `without` names columns to leave out. */
export function TransactionTable({ without = [], ofOneHolding, ...table }) {
  const { t } = useTranslation('holdings');
  const mask = useMask();
  const columns = [
    { key: 'transaction', flex: 0.9, align: 'left', strong: true, render: row => titleOf(row, ofOneHolding) },
    { ...momentColumn('time', 'at'), align: 'left' },
    { key: 'qty', flex: 1.2, render: row => mask(unitsOf(row)) },
    { key: 'price', flex: 1.2, render: row => shown(row.price, price => `${row.currency} ${formatPrice(price)}`) },
    { key: 'amount', flex: 1.1, render: row => mask(moneyOf(row.amount, row.currency)) },
    { key: 'aud', flex: 1.1, render: row => mask(moneyOf(row.amount_aud, 'AUD')) },
  ]
    .filter(({ key }) => !without.includes(key))
    .map(column => ({ align: 'right', ...column, title: t(`trades.columns.${column.key}`) }));
  return <Table columns={columns} canPress={row => Boolean(row.order_id)} onRowPress={openOrder} {...table} />;
}
