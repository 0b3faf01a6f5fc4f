import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { formatAmount, formatAveragePrice, formatMoney, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Bleed,
  momentColumn,
  NO_FIGURE,
  Panel,
  Row,
  Section,
  space,
  Stat,
  Table,
  Text,
} from '../../kit';
import { actionColumn, OpenButton, SettleOrderButton, titled } from '../../parts';
import { RestrictionButton } from './parts';

const STATE_TONES = { pending_review: 'gold', active: 'gain', restricted: 'loss' };
const FEATURES = ['options_enabled', 'crypto_enabled', 'yield_enabled'];

const POSITION_COLUMNS = [
  { key: 'symbol', flex: 3, strong: true, render: ({ symbol, name }) => `${symbol} · ${name}` },
  { key: 'qty', align: 'right', render: ({ qty }) => formatQty(qty) },
  { key: 'avg_cost', align: 'right', render: position => formatAveragePrice(position.avg_cost) },
  {
    key: 'market_value',
    align: 'right',
    render: ({ market_value: value, currency }) => (value ? formatMoney(value, currency) : NO_FIGURE),
  },
];

const sizeOf = order => (order.notional ? formatMoney(order.notional, order.currency) : formatQty(order.qty));

const orderColumns = t => [
  {
    key: 'order',
    flex: 2,
    strong: true,
    render: order => t('order', { context: order.side, size: sizeOf(order), symbol: order.symbol }),
  },
  { key: 'status', render: order => t(`orderStatuses.${order.status}`) },
  { key: 'filled_qty', render: order => formatQty(order.filled_qty) },
  momentColumn('placed', 'created_at'),
  { key: 'id', width: 300 },
  actionColumn('settle', 64, order => <SettleOrderButton orderId={order.id} />),
];

function Listing({ title, columns, rows }) {
  const { t } = useTranslation('customers');
  if (rows.length === 0) return null;
  return (
    <>
      <Text weight="semibold" heading={3} style={{ marginTop: space.sm }}>
        {title}
      </Text>
      <Bleed>
        <Table label={title} columns={titled(t, columns)} rows={rows} />
      </Bleed>
    </>
  );
}

export function AccountSection({ account }) {
  const { t } = useTranslation('customers');
  const features = FEATURES.filter(name => account[name]).map(name => t(`feature.${name}`));
  return (
    <Section
      title={account.name}
      trailing={
        <>
          <Badge title={t(`states.${account.state}`)} tone={STATE_TONES[account.state]} />
          <OpenButton title={t('log')} path={`/log?q=${account.id}`} />
          <RestrictionButton accountId={account.id} state={account.state} />
        </>
      }
    >
      {Boolean(account.state_reason) && <Banner tone="warning" message={account.state_reason} />}
      <Panel>
        <Row wrap gap={space.xl} align="flex-start" justify="space-between">
          <Stat label={t('columns.type')} value={ACCOUNT_TYPE_NAMES[account.type]} hint={account.entity_reg_no} />
          <Stat label={t('total')} value={formatMoney(account.total_value, 'AUD')} />
          {account.cash.map(({ currency, available, held }) => (
            <Stat
              key={currency}
              label={t('available', { currency })}
              value={formatAmount(available)}
              hint={t('held', { amount: formatAmount(held) })}
            />
          ))}
          <Stat label={t('features')} value={features.join(', ') || NO_FIGURE} />
          <Stat label={t('accountId')} value={account.id} />
        </Row>
      </Panel>
      <Listing title={t('positions')} columns={POSITION_COLUMNS} rows={account.positions} />
      <Listing title={t('orders')} columns={orderColumns(t)} rows={account.orders} />
    </Section>
  );
}
