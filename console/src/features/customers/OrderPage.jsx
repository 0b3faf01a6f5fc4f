import { formatAveragePrice, formatMoney, formatPrice, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Banner, Columns, formatDay, formatExactMoment, Panel, QueryView, Section, Text, Timeline } from '../../kit';
import { Facts, OpenButton, Page, SettleOrderButton, useData, useOpen } from '../../parts';
import { inWords } from '../../parts/fields';
import { Confirmations } from './Confirmations';
import { Listing } from './Listing';
import { CancelOrderButton, wasAtVenue } from './parts';

const exactTime = key => ({ key, width: 170, render: row => formatExactMoment(row[key]) });

function FactPanel({ name, facts, children }) {
  const { t } = useTranslation('customers');
  return (
    <Section title={t(`orderPage.${name}`)}>
      <Panel>
        <Facts facts={facts} labelOf={fact => t(`orderPage.facts.${fact}`)} />
        {children}
      </Panel>
    </Section>
  );
}

function Approval({ order }) {
  const { t } = useTranslation('customers');
  const { approval, at_approval: terms } = order;
  const quote = terms?.quote;
  const origin = order.source === 'manual' && order.source_id ? 'stop' : order.source;
  const facts = {
    by: approval.email ?? t('orderPage.unnamed'),
    how: t([`orderPage.methods.${approval.method ?? origin}`, 'orderPage.unnamed']),
    at: formatExactMoment(approval.at),
    ...(quote && {
      bid: formatPrice(quote.bid),
      ask: formatPrice(quote.ask),
      last: formatPrice(quote.last),
      quoted: formatExactMoment(quote.ts),
    }),
  };
  return (
    <FactPanel name="approval" facts={facts}>
      {!quote && (
        <Text variant="small" tone="muted">
          {t('orderPage.noQuote')}
        </Text>
      )}
    </FactPanel>
  );
}

function Terms({ order }) {
  const { t } = useTranslation('customers');
  const terms = order.at_approval ?? { ...order, ...order.estimate };
  const facts = {
    type: inWords(order.type),
    size: order.notional ? formatMoney(order.notional, order.currency) : formatQty(terms.qty),
    limit: order.limit_price && formatPrice(order.limit_price),
    protection: !order.limit_price && terms.protection_price && formatPrice(terms.protection_price),
    tif: t(`orderPage.tifs.${order.tif}`),
    price: formatPrice(terms.price),
    rate: order.pay_currency !== order.currency && terms.fx_rate,
    total: formatMoney(terms.pay_total, order.pay_currency),
    most: order.side === 'buy' && formatMoney(terms.max_total, order.pay_currency),
  };
  return <FactPanel name="terms" facts={facts} />;
}

function Outcome({ order }) {
  const { t } = useTranslation('customers');
  const charge = name => Number(order[name]) > 0 && formatMoney(order[name], order.currency);
  const facts = {
    status: t(`orderStatuses.${order.status}`),
    filled: formatQty(order.filled_qty),
    average: order.avg_price && formatAveragePrice(order.avg_price),
    ...Object.fromEntries(['brokerage', 'fees', 'fx_fee', 'spread'].map(name => [name, charge(name)])),
    [order.side === 'buy' ? 'paid' : 'received']: formatMoney(order.pay_total, order.pay_currency),
  };
  return <FactPanel name="outcome" facts={facts} />;
}

const MESSAGE_COLUMNS = [
  { key: 'kind', flex: 1.5, strong: true, render: ({ kind }) => inWords(kind) },
  {
    key: 'fields',
    flex: 6,
    lines: 8,
    render: ({ fields }) =>
      Object.entries(fields)
        .map(pair => pair.join(': '))
        .join(' · '),
  },
];

function Order({ order }) {
  const { t } = useTranslation('customers');
  const fillColumns = [
    exactTime('ts'),
    { key: 'status', render: fill => t(fill.is_busted ? 'orderPage.busted' : 'orderPage.booked') },
    { key: 'qty', align: 'right', render: fill => formatQty(fill.qty) },
    { key: 'price', align: 'right', render: fill => formatPrice(fill.price) },
    { key: 'total', align: 'right', render: fill => formatMoney(fill.total, order.currency) },
    { key: 'settles_on', align: 'right', render: fill => formatDay(fill.settles_on) },
  ];
  const direction = { key: 'direction', render: message => t(`orderPage.directions.${message.direction}`) };
  const steps = order.events.map(({ kind, message, at }) => ({
    title: inWords(kind),
    detail: message,
    time: formatExactMoment(at),
  }));
  return (
    <>
      <Banner tone="neutral" title={t('orderPage.customerSees')} message={order.status_note} />
      <Columns>
        <Approval order={order} />
        <Terms order={order} />
        <Outcome order={order} />
      </Columns>
      <Listing title={t('orderPage.fills')} columns={fillColumns} rows={order.fills} />
      <Confirmations confirmations={order.confirmations} />
      <Listing
        title={t('orderPage.messages')}
        columns={[exactTime('at'), direction, ...MESSAGE_COLUMNS]}
        rows={order.messages}
        keyOf={(_, place) => place}
      />
      <Section title={t('orderPage.timeline')}>
        <Timeline label={t('orderPage.timeline')} steps={steps} />
      </Section>
    </>
  );
}

export function OrderPage({ params }) {
  const { t } = useTranslation('customers');
  const open = useOpen();
  const query = useData(`/console/orders/${params.id}`);
  const order = query.data;
  return (
    <Page
      title={order?.title}
      subtitle={order?.holder}
      onBack={() => open(order ? `/customers/${order.account_id}` : '/customers')}
      actions={
        order && (
          <>
            <OpenButton title={t('ledger.title')} path={`/accounts/${order.account_id}/ledger`} />
            <OpenButton title={t('log')} path={`/log?q=${order.id}`} />
            {wasAtVenue(order) && (
              <SettleOrderButton orderId={order.id} title={order.ended_at && t('orderPage.correct')} />
            )}
            <CancelOrderButton order={order} />
          </>
        )
      }
    >
      <QueryView query={query}>{found => <Order order={found} />}</QueryView>
    </Page>
  );
}
