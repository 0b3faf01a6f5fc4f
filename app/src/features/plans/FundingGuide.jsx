import { useTranslation } from 'react-i18next';
import { Panel, Text } from '../../shared';
import { useMoney } from '../accounts';
import { BankDetails, useFunding } from '../cash';

/** How to keep a plan in cash without thinking about it. */
export function FundingGuide({ accountId, plan }) {
  const { t } = useTranslation('plans');
  const money = useMoney();
  const funding = useFunding(accountId).data;
  const payTo = funding?.pay_to.find(each => each.currency === plan.currency);
  const transfer = { amount: money(plan.amount, plan.currency), every: t(`every.${plan.frequency}`) };
  return (
    <Panel title={t('funding.title')}>
      <Text variant="label" tone="muted">
        {t('funding.how', { ...transfer, currency: plan.currency })}
      </Text>
      {payTo && <BankDetails payTo={payTo} reference={funding.reference} />}
    </Panel>
  );
}
