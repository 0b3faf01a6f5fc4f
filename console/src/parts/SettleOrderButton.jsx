import { useTranslation } from 'react-i18next';
import { runOperation } from '../services/api';
import { RowAction } from './ActionDialog';
import { labelled, optionsIn } from './fields';

const forKinds =
  (...kinds) =>
  ({ kind }) =>
    kinds.includes(kind);

/** `reported` is a report that was not booked. Its ids are filled in, but terms only where a statement has `stated` them. */
export function SettleOrderButton({ orderId, reported, stated, title }) {
  const { t } = useTranslation('trading');
  const fields = labelled(t, [
    { name: 'kind', value: reported?.kind, type: 'select', options: optionsIn(t, 'settle.kinds') },
    { name: 'exec_id', value: reported?.exec_id, when: forKinds('fill', 'bust', 'correction') },
    { name: 'ref_exec_id', value: reported?.ref_exec_id, when: forKinds('bust', 'correction') },
    { name: 'qty', type: 'number', when: forKinds('fill', 'correction') },
    {
      name: 'price',
      type: 'number',
      unit: () => '$',
      hint: t('hints.venuePrice'),
      when: forKinds('fill', 'correction'),
    },
    { name: 'at', hint: t('hints.at'), when: forKinds('fill') },
    { name: 'confirm', type: 'checkbox', label: t('settle.confirmPrice'), when: forKinds('fill', 'correction') },
  ]);
  return (
    <RowAction
      title={title ?? t('settle.title')}
      heading={t('settle.heading')}
      confirmTitle={t('settle.title')}
      message={t('settle.message')}
      fields={fields.map(field => ({ ...field, value: stated?.[field.name] ?? field.value }))}
      run={line => runOperation('settle-order', { order_id: orderId, ...line })}
    />
  );
}
