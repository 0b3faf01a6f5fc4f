import { CURRENCIES } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { fieldProps, NumberField, Segmented } from '../../shared';

const CURRENCY_OPTIONS = CURRENCIES.map(currency => ({ value: currency, label: currency }));

export function CurrencyChoice(props) {
  const { t } = useTranslation('cash');
  return <Segmented label={t('currency')} options={CURRENCY_OPTIONS} {...props} />;
}

export function AmountField({ form, currency, ...field }) {
  const { t } = useTranslation('cash');
  return (
    <NumberField label={t('amount')} placeholder="0.00" prefix={currency} {...fieldProps(form, 'amount')} {...field} />
  );
}
