import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { formatAmount, formatAveragePrice, formatMoney, formatPrice, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, momentColumn, NO_FIGURE, Panel, Row, space, Stat } from '../../kit';
import { actionColumn, OpenButton, SettleOrderButton, useOpen } from '../../parts';
import { Listing } from './Listing';
import { GoodwillButton, RestrictionButton, wasAtVenue } from './parts';

const STATE_TONES = { pending_review: 'gold', active: 'gain', restricted: 'loss' };
const FEATURES = ['options_enabled', 'crypto_enabled', 'yield_enabled'];

const POSITION_COLUMNS = [
  { key: 'symbol', flex: 3, strong: true, render: ({ symbol, name }) => `${symbol} · ${name}` },
  { key: 'qty', align: 'right', render: ({ qty }) => formatQty(qty) },
  { key: 'avg_cost', align: 'right', render: ({ avg_cost: cost }) => (cost ? formatAveragePrice(cost) : NO_FIGURE) },
  { key: 'last', align: 'right', render: ({ last }) => (last ? formatPrice(last) : NO_FIGURE) },
  {
    key: 'market_value',
    align: 'right',
    render: ({ market_value: value, currency }) => (value ? formatMoney(value, currency) : NO_FIGURE),
  },
];

const memberColumns = t => [
  { key: 'legal_name', flex: 2, strong: true, render: ({ name }) => name ?? t('unverified') },
  { key: 'email', flex: 3 },
  { key: 'role', render: ({ role }) => t(`roles.${role}`) },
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
  { key: 'limit_price', render: order => (order.limit_price ? formatPrice(order.limit_price) : t('market')) },
  { key: 'avg_price', render: order => (order.avg_price ? formatAveragePrice(order.avg_price) : NO_FIGURE) },
  momentColumn('placed', 'created_at'),
  actionColumn('settle', 64, order => wasAtVenue(order) && !order.ended_at && <SettleOrderButton orderId={order.id} />),
];

export function AccountSection({ account }) {
  const { t } = useTranslation('customers');
  const open = useOpen();
  const features = FEATURES.filter(name => account[name]).map(name => t(`feature.${name}`));
  return (
    <>
      <Row wrap>
        <Badge title={t(`states.${account.state}`)} tone={STATE_TONES[account.state]} />
        <OpenButton title={t('ledger.title')} path={`/accounts/${account.id}/ledger`} />
        <OpenButton title={t('accountLog')} path={`/log?q=${account.id}`} />
        <GoodwillButton account={account} />
        <RestrictionButton accountId={account.id} state={account.state} />
      </Row>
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
        </Row>
      </Panel>
      {account.members.length > 1 && (
        <Listing
          title={t('members')}
          columns={memberColumns(t)}
          rows={account.members.map(member => ({ ...member, id: member.user_id }))}
          onRowPress={({ id }) => open(`/customers/${id}`)}
        />
      )}
      <Listing title={t('positions')} columns={POSITION_COLUMNS} rows={account.positions} />
      <Listing
        title={t('orders')}
        columns={orderColumns(t)}
        rows={account.orders}
        onRowPress={order => open(`/orders/${order.id}`)}
      />
    </>
  );
}
