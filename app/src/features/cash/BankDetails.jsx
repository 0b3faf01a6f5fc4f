import { formatBankCode } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../shared';
import { space } from '../../theme';
import { CopyRow } from './CopyRow';

/** The operator's bank details and the account's reference, each with a button that copies it. */
export function BankDetails({ payTo, reference }) {
  const { t } = useTranslation('cash');
  const rows = [
    [t('bank.accountName'), payTo.holder_name],
    [t(`bank.code.${payTo.currency}`), formatBankCode(payTo)],
    [t('bank.number'), payTo.number],
    [t('deposit.reference'), reference],
  ];

  return (
    <Stack gap={space.sm}>
      {rows.map(([label, value]) => (
        <CopyRow key={label} label={label} value={value} />
      ))}
    </Stack>
  );
}
