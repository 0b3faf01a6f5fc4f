import { formatDecimal } from '@brolga/core/format';
import { formatBankCode } from '@brolga/core/transfers/requests';

export const STATUS_TONES = { pending: 'gold', done: 'gain', verified: 'gain', failed: 'loss', rejected: 'loss' };

export const describeBankAccount = account => `${account.currency} · ${formatBankCode(account)} · ${account.number}`;

export const transferTitle = (t, { kind, method, currency, to_currency: to }) =>
  t(`transfer.kinds.${kind === 'deposit' ? method : kind}`, { from: currency, to });

export const rateText = (t, rate) => t('convert.rateValue', { rate: formatDecimal(rate, 4, 6) });
