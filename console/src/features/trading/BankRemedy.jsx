import { LINE_PURPOSES } from '@brolga/core/reconciling/bankLines';
import { VENUES } from '@brolga/core/reconciling/checks';
import { useTranslation } from 'react-i18next';
import { OpenButton, RowAction, runOperation } from '../../parts';
import { labelled, optionsOf } from '../../parts/fields';

/** The action that mends a difference with the bank, where Brolga has one. */
export function BankRemedy({ message, detail }) {
  const { t } = useTranslation('reconcile');
  const offer = (name, operation, id, more) => (
    <RowAction
      title={t(`remedies.${name}`)}
      message={message}
      run={values => runOperation(operation, { id, ...values })}
      {...more}
    />
  );
  if (detail.is_deposit) return <OpenButton title={t('remedies.import')} path="/cash" />;
  if (detail.deposit_id) return offer('reverse', 'reverse-deposit', detail.deposit_id, { destructive: true });
  if (detail.batch_id) return offer('complete', 'complete-batch', detail.batch_id);
  if (!detail.line_id) return null;
  const options = optionsOf(Object.keys(LINE_PURPOSES), purpose => LINE_PURPOSES[purpose]);
  const fields = labelled(t, [
    { name: 'purpose', type: 'select', value: detail.purpose, options },
    { name: 'always', type: 'checkbox', when: ({ purpose }) => !VENUES[purpose] },
  ]);
  return offer('file', 'file-bank-line', detail.line_id, { fields });
}
