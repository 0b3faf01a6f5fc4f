import { formatQty } from '@brolga/core/format';
import { describeOrder } from '@brolga/core/orders/progress';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo, useFollowAccount, useFollowSymbol, useIsDocked } from '../../navigation';
import { Banner, EmptyState, QueryView, Screen } from '../../shared';
import { useAccounts } from '../accounts';
import { useInstrument } from '../instrument';
import { canChange, hasTraded, useOrder } from '../orders';
import { Ticket, ticketSkeleton } from './Ticket';

function Change({ order, proposedLimit }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'change' });
  const account = useAccounts().data?.items.find(({ id }) => id === order.account_id);
  const isDocked = useIsDocked();
  const query = useInstrument(order.symbol);
  if (!canChange(order)) {
    const back = () => openPath(pathTo.order(order.replaced_by_id ?? order.id), { replace: true });
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t(order.replaced_by_id ? 'done' : 'ended')}
        message={order.status_note}
        action={{ title: t('back'), onPress: back }}
      />
    );
  }
  return (
    <>
      <Banner
        tone="neutral"
        title={hasTraded(order) && t('partlyFilled', { qty: formatQty(order.filled_qty) })}
        message={t('explanation')}
      />
      <QueryView query={query} skeleton={ticketSkeleton} quiet>
        {instrument =>
          account && (
            <Ticket
              key={order.filled_qty}
              account={account}
              instrument={instrument}
              original={order}
              proposedLimit={proposedLimit}
              withQuote={!isDocked}
              replacesScreen
            />
          )
        }
      </QueryView>
    </>
  );
}

export function ChangeOrderScreen({ route }) {
  const { t } = useTranslation('ticket');
  const query = useOrder(route.params.id);
  useFollowAccount(query.data?.account_id);
  useFollowSymbol(query.data?.symbol);
  return (
    <Screen title={t('change.title')} subtitle={query.data && describeOrder(query.data, query.data)} width="narrow">
      <QueryView query={query} skeleton={ticketSkeleton} quiet>
        {order => <Change order={order} proposedLimit={route.params.limit_price} />}
      </QueryView>
    </Screen>
  );
}
