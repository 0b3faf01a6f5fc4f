import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared';

/** Says when two choices do not go together, or one has undone another. */
export function ChoiceNotice({ ticket: { values, request, facts } }) {
  const { t } = useTranslation('ticket');
  const { currency } = facts.instrument;
  if (request.tif !== 'day' && request.pay_currency !== currency)
    return <Banner tone="warning" message={t('gtcConverted', { chosen: request.pay_currency, currency })} />;
  return values.undone ? <Banner tone="neutral" message={t(`undone.${values.undone}`)} /> : null;
}
