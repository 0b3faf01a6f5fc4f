import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared';

export function PickedFunds({ symbols, onChange }) {
  const { t } = useTranslation('etfs');
  return symbols.map(symbol => (
    <Chip
      key={symbol}
      selected
      title={symbol}
      trailingIcon="close"
      label={t('browse.remove', { title: symbol })}
      onPress={() => onChange(symbols.filter(other => other !== symbol))}
    />
  ));
}
