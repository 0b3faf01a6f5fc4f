import { formatAveragePrice } from '@brolga/core/format';
import { describeOrder } from '@brolga/core/orders/progress';
import { isOpen } from '@brolga/core/orders/states';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo, Slot, useFollowAccount, useFollowSymbol, useIsDocked } from '../../navigation';
import {
  AdviceNotice,
  Button,
  Panel,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Stack,
  Stat,
  StatRow,
  Text,
  TextLink,
} from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { can, PaperBadge, useAccountOf } from '../accounts';
import { InstrumentRow, QuoteStat, shown } from '../instrument';
import { CancelButton } from './CancelButton';
import { canCancel, canChange, filledText } from './figures';
import { OrderBadge } from './OrderBadge';
import { OrderDetails } from './OrderDetails';
import { OrderCash, OrderCharges } from './OrderMoney';
import { OrderTimeline } from './OrderTimeline';
import { useOrder } from './queries';

function Progress({ order }) {
  const { t } = useTranslation('orders');
  const linkTo = (id, title) =>
    id && <TextLink title={title} icon="arrow-right" onPress={() => openPath(pathTo.order(id), { replace: true })} />;
  return (
    <Panel gap={space.md}>
      <Stack role="status" aria-label={t('status.title')} gap={6} align="flex-start">
        <OrderBadge order={order} />
        <Text>{order.status_note}</Text>
      </Stack>
      <ProgressBar label={t('status.progress')} value={order.filled_qty} total={order.qty} tone="chartUp" />
      <StatRow>
        <Stat label={t('fields.filled')} value={filledText(order)} />
        <Stat label={t('fields.average')} value={shown(order.avg_price, formatAveragePrice)} />
        {isOpen(order) && <QuoteStat symbol={order.symbol} field={order.side === 'buy' ? 'ask' : 'bid'} />}
      </StatRow>
      {linkTo(order.replaced_by_id, t('status.replacedBy'))}
      {linkTo(order.replaces_id, t('status.replaces'))}
    </Panel>
  );
}

function Actions({ order }) {
  const { t } = useTranslation('orders');
  const isOffline = useIsOffline();
  const mayTrade = can(useAccountOf(order), 'trade');
  if (mayTrade && canCancel(order)) {
    return (
      <Row>
        <CancelButton order={order} size="large" grow />
        {canChange(order) && (
          <Button
            title={t('status.change')}
            disabled={isOffline}
            grow
            onPress={() => openPath(pathTo.changeOrder(order.id))}
          />
        )}
      </Row>
    );
  }
  return (
    <Row>
      {mayTrade && (
        <Button
          title={t('status.again')}
          variant="secondary"
          grow
          onPress={() => openPath(pathTo.trade(order.symbol))}
        />
      )}
      <Button title={t('status.portfolio')} grow onPress={() => openPath(pathTo.portfolio({ tab: 'positions' }))} />
    </Row>
  );
}

function OrderStatus({ order, isWide }) {
  const Columns = isWide ? Row : Stack;
  return (
    <Columns gap={isWide ? space.xxl : space.xl} align={isWide ? 'flex-start' : 'stretch'}>
      <Stack grow={isWide}>
        <InstrumentRow
          instrument={order}
          title={
            <Text variant="title" style={{ flexShrink: 1 }}>
              {describeOrder(order, order)}
            </Text>
          }
          badge={order.is_paper && <PaperBadge />}
          padded={false}
          chevron
        />
        <Progress order={order} />
        {isWide && <Actions order={order} />}
        <OrderCash order={order} />
        <OrderCharges order={order} />
        <Slot name="order.sections" order={order} />
      </Stack>
      <Stack gap={space.xl} grow={isWide}>
        <OrderTimeline order={order} />
        <OrderDetails order={order} />
        {isOpen(order) && <AdviceNotice />}
      </Stack>
    </Columns>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation('orders');
  const isDocked = useIsDocked();
  const isWide = useIsDesktop() && !isDocked;
  const query = useOrder(route.params.id);
  useFollowAccount(query.data?.account_id);
  useFollowSymbol(query.data?.symbol);
  return (
    <Screen
      title={t('status.title')}
      width="broad"
      onRefresh={query.refetch}
      footer={!isWide && query.data && <Actions order={query.data} />}
    >
      <QueryView query={query}>{order => <OrderStatus order={order} isWide={isWide} />}</QueryView>
    </Screen>
  );
}
