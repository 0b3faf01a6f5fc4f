import { useTranslation } from 'react-i18next';
import { ActionButton, runOperation } from '../../parts';
import { labelled, optionsIn } from './fields';

const forKinds =
  (...kinds) =>
  ({ kind }) =>
    kinds.includes(kind);

export function SettleOrderButton({ orderId }) {
  const { t } = useTranslation('trading');
  const fields = labelled(t, [
    { name: 'kind', type: 'select', options: optionsIn(t, 'settle.kinds') },
    { name: 'exec_id', when: forKinds('fill', 'bust', 'correction') },
    { name: 'ref_exec_id', when: forKinds('bust', 'correction') },
    { name: 'qty', type: 'number', when: forKinds('fill', 'correction') },
    { name: 'price', type: 'number', hint: t('hints.venuePrice'), when: forKinds('fill', 'correction') },
    { name: 'at', hint: t('hints.at'), when: forKinds('fill') },
  ]);
  return (
    <ActionButton
      title={t('settle.title')}
      size="small"
      variant="outline"
      action={{
        title: t('settle.heading'),
        confirmTitle: t('settle.title'),
        message: t('settle.message'),
        fields,
        run: line => runOperation('settle-order', { order_id: orderId, ...line }),
      }}
    />
  );
}
