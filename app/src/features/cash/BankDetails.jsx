import { formatBankCode } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/device/clipboard';
import { IconButton, Row, showToast, Stack, Stat } from '../../shared';
import { space } from '../../theme';

/** The operator's bank details and the account's reference, each with a button that copies it. */
export function BankDetails({ payTo, reference }) {
  const { t } = useTranslation('cash');
  const rows = [
    [t('bank.accountName'), payTo.holder_name],
    [t(`bank.code.${payTo.currency}`), formatBankCode(payTo)],
    [t('bank.number'), payTo.number],
    [t('deposit.reference'), reference],
  ];

  async function copy(label, value) {
    try {
      await copyText(value);
      showToast(t('deposit.copied', { label }));
    } catch {
      showToast(t('deposit.notCopied'));
    }
  }

  return (
    <Stack gap={space.sm}>
      {rows.map(([label, value]) => (
        <Row key={label}>
          <Stat grow variant="lead" label={label} value={value} />
          <IconButton
            icon="content-copy"
            size={18}
            label={t('deposit.copy', { label })}
            onPress={() => copy(label, value)}
          />
        </Row>
      ))}
    </Stack>
  );
}
