import { describeOrder } from '@brolga/core/orders/progress';
import { isOpen } from '@brolga/core/orders/states';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Button, showFailure, showToast, useConfirmDestructive } from '../../shared';
import { useCancelOrder } from './queries';

export const canCancel = order => isOpen(order) && !order.cancel_requested_at;
export const canChange = order => canCancel(order) && order.type === 'limit' && !order.awaits_original;

export function CancelButton({ order, size = 'small', grow }) {
  const { t } = useTranslation('orders', { keyPrefix: 'cancel' });
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const cancel = useCancelOrder(order);
  if (!canCancel(order)) return null;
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
