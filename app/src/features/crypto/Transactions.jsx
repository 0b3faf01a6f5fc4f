import { formatMoney, formatPrice, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  Bleed,
  formatFullMoment,
  InstrumentAvatar,
  itemsOf,
  ListRow,
  momentColumn,
  Section,
  Stack,
  Table,
  Tappable,
  Text,
  TextLink,
} from '../../shared';
import { space } from '../../theme';
import { useMask } from '../accounts';
import { shown } from '../instrument';
import { useCryptoHistory } from './queries';

const RECENT = 5;
const DETAILS = ['price', 'aud'];
const UNDER_TITLE = { paddingLeft: 46, marginTop: -space.sm, paddingBottom: space.sm };

const titleOf = ({ type, symbol }) => `${type} ${tickerOf(symbol)}`;
const unitsOf = ({ qty }) => formatQty(dec(qty).abs());
const openOrder = transaction => openPath(pathTo.order(transaction.order_id));

/** Units and price have a line to themselves, since each can run to eight decimals. */
export function TransactionRow({ transaction }) {
  const { t } = useTranslation('crypto');
  const mask = useMask();
  const { symbol, price, currency, amount, amount_aud: aud, at, order_id: orderId } = transaction;
  const qty = mask(unitsOf(transaction));
  const Frame = orderId ? Tappable : Stack;
  return (
    <Frame
      {...(orderId && { highlight: true, onPress: () => openOrder(transaction) })}
      style={{ paddingHorizontal: space.gutter }}
    >
      <ListRow
        padded={false}
        leading={<InstrumentAvatar symbol={symbol} />}
        title={titleOf(transaction)}
        subtitle={formatFullMoment(at)}
        value={mask(formatMoney(amount, currency))}
        valueHint={mask(formatMoney(aud, 'AUD'))}
      />
      <Text variant="small" tone="muted" style={UNDER_TITLE}>
        {price ? t('history.at', { qty, currency, price: formatPrice(price) }) : qty}
      </Text>
    </Frame>
  );
}

/** Takes a Table's `rows` or `query`. `brief` is for a narrow column. */
export function TransactionTable({ brief, ...table }) {
  const { t } = useTranslation('crypto');
  const mask = useMask();
  const columns = [
    { key: 'transaction', flex: 0.9, align: 'left', strong: true, render: titleOf },
    { ...momentColumn('time', 'at'), align: 'left' },
    { key: 'qty', flex: 1.2, render: row => mask(unitsOf(row)) },
    { key: 'price', flex: 1.2, render: row => shown(row.price) },
    { key: 'amount', flex: 1.1, render: row => mask(formatMoney(row.amount, row.currency)) },
    { key: 'aud', flex: 1.1, render: row => mask(formatMoney(row.amount_aud, 'AUD')) },
  ]
    .filter(({ key }) => !brief || !DETAILS.includes(key))
    .map(column => ({ align: 'right', ...column, title: t(`columns.${column.key}`) }));
  return (
    <Table
      label={t('history.title')}
      columns={columns}
      canPress={row => Boolean(row.order_id)}
      onRowPress={openOrder}
      {...table}
    />
  );
}

export function RecentTransactions({ account }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'history' });
  const transactions = itemsOf(useCryptoHistory(account).data);
  if (transactions.length === 0) return null;
  return (
    <Section
      title={t('recent')}
      trailing={<TextLink title={t('all')} icon="arrow-right" onPress={() => openPath(pathTo.cryptoHistory())} />}
      gap={0}
    >
      <Bleed>
        <TransactionTable brief rows={transactions.slice(0, RECENT)} />
      </Bleed>
    </Section>
  );
}
