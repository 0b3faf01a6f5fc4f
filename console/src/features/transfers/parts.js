import { formatMoney } from '@brolga/core/format';
import { formatBankCode } from '@brolga/core/transfers/requests';
import { filterBy } from '../../parts';

export const amountOf = row => formatMoney(row.amount, row.currency);
export const numberOf = bankAccount => bankAccount && `${formatBankCode(bankAccount)}  ${bankAccount.number}`;

export const AMOUNT_COLUMN = { key: 'amount', width: 150, align: 'right', strong: true, render: amountOf };

export const statusFilter = (t, statuses) =>
  filterBy('status', t('columns.status'), statuses, status => t(`status.${status}`));

/** A dialog's choice among core's fixed `reasons`. */
export const reasonField = (t, reasons) => ({
  name: 'reason',
  type: 'radio',
  label: t('columns.reason'),
  options: Object.entries(reasons).map(([value, label]) => ({ value, label })),
});
