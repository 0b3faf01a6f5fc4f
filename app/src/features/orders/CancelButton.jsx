import { describeOrder } from '@brolga/core/orders/progress';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Button, showFailure, showToast, useConfirmDestructive } from '../../shared';
import { can, useAccountOf } from '../accounts';
import { canCancel } from './figures';
import { useCancelAll, useCancelOrder } from './queries';

export function CancelButton({ order, size = 'small', grow }) {
  const { t } = useTranslation('orders', { keyPrefix: 'cancel' });
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const cancel = useCancelOrder(order);
  const account = useAccountOf(order);
  if (!canCancel(order) || !can(account, 'trade')) return null;
  const named = { order: describeOrder(order, order) };

  async function askAndCancel() {
    if (!(await confirm(t('title'), t('message', named), t('action'), t('keep')))) return;
    await cancel.mutateAsync().then(({ status }) => status === 'filled' && showToast(t('tooLate', named)), showFailure);
  }

  const wording = size === 'small' ? { title: t('short'), label: t('named', named) } : { title: t('action') };
  return (
    <Button
      {...wording}
      variant="danger"
      size={size}
      grow={grow}
      disabled={isOffline}
      loading={cancel.isPending}
      onPress={askAndCancel}
    />
  );
}

/** Shows once there is more than one order to cancel. `open` is the account's list of open orders. */
export function CancelAllButton({ account, open }) {
  const { t } = useTranslation('orders', { keyPrefix: 'cancelAll' });
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const cancel = useCancelAll(account);
  const orders = open.items.filter(canCancel);
  if (orders.length < 2 || !can(account, 'trade')) return null;

  async function askAndCancel() {
    const total = `${orders.length}${open.next_cursor ? '+' : ''}`;
    if (await confirm(t('title', { total }), t('message', { account: account.name }), t('action'), t('keep')))
      cancel.mutate(orders[0]);
  }

  return (
    <Button
      title={t('action')}
      variant="outline"
      size="small"
      disabled={isOffline}
      loading={cancel.isPending}
      onPress={askAndCancel}
    />
  );
}
