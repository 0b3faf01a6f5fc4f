import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { formatDate } from '@brolga/core/calendar/dates';
import { DISMISSALS } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../kit';
import { ActionButton, ActionDialog, api, RowAction, runOperation } from '../../parts';
import { amountOf, reasonField } from './parts';

export const dismissalsFor = (t, line) =>
  line.is_debit ? t('deposits.reversalDismissals', { returnObjects: true }) : DISMISSALS;

export function Decision({ line, onFound }) {
  const { t } = useTranslation('transfers');
  const message = `${amountOf(line)} · ${formatDate(line.date)} · ${line.narrative ?? ''}`;
  const book = { title: t(line.is_debit ? 'deposits.reverse' : 'deposits.credit'), size: 'small' };
  // The reviewer sees whose account it is before any money moves.
  const find = {
    heading: t('deposits.findTitle'),
    message,
    confirmTitle: t('deposits.find'),
    fields: [{ name: 'q', label: t('deposits.account'), value: line.account_id }],
    run: params => api.get('/console/deposit-account', { params }),
    onDone: found => onFound({ ...line, ...found, account: found.account_id }),
  };
  const dismiss = {
    message,
    fields: [reasonField(t, dismissalsFor(t, line))],
    run: values => runOperation('dismiss-deposit', { ...values, id: line.id }),
  };
  return (
    <Row>
      {line.is_debit && line.account_id ? (
        <Button {...book} onPress={() => onFound(line)} />
      ) : (
        <ActionButton {...book} {...find} />
      )}
      <RowAction title={t('deposits.dismiss')} {...dismiss} />
    </Row>
  );
}

export function BookingDialog({ line, onClose }) {
  const { t } = useTranslation('transfers');
  const [words, operation] = line.is_debit ? ['reversing', 'book-reversal'] : ['crediting', 'assign-deposit'];
  const facts = { amount: amountOf(line), name: line.account_holder, type: ACCOUNT_TYPE_NAMES[line.account_type] };
  return (
    <ActionDialog
      title={t(`deposits.${words}.title`, facts)}
      message={t(`deposits.${words}.message`, facts)}
      destructive={line.is_debit}
      run={() => runOperation(operation, { id: line.id, account: line.account })}
      onClose={onClose}
    />
  );
}
