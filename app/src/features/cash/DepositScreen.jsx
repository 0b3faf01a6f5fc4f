import { formatMoney } from '@brolga/core/format';
import { CARD_CLEARING_DAYS, checkCardLimit } from '@brolga/core/transfers/cards';
import { cardDepositSchema, checkCanDeposit } from '@brolga/core/transfers/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Bleed, fieldProps, Panel, QueryView, Screen, Tabs, Text } from '../../shared';
import { AccountSwitcher } from '../accounts';
import { AmountField, CurrencyChoice } from './AmountField';
import { BankDetails } from './BankDetails';
import { WithRealAccount } from './gates';
import { sendCardDeposit, useFunding } from './queries';
import { SubmitFooter } from './SubmitFooter';
import { useMoneyForm } from './useMoneyForm';

export function DepositScreen({ route }) {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('deposit.title')} action="move" check={checkCanDeposit}>
      {account => <Deposit account={account} suggested={route.params ?? {}} />}
    </WithRealAccount>
  );
}

function ByBank({ account, funding, currency }) {
  const { t } = useTranslation('cash');
  const payTo = funding.pay_to.find(each => each.currency === currency);
  if (!payTo) return <Banner tone="neutral" message={t(`deposit.noBank.${currency}`)} />;
  return (
    <>
      <Panel title={t('deposit.payTo')}>
        <BankDetails payTo={payTo} reference={funding.reference} />
      </Panel>
      <Banner title={t('deposit.useReference')} message={t('deposit.useReferenceWhy', { name: account.name })} />
      <Text variant="small" tone="muted">
        {t(account.entity_name ? 'deposit.fromEntityBank' : 'deposit.fromOwnBank', { name: account.name })}{' '}
        {t('deposit.bankTiming')}
      </Text>
    </>
  );
}

function Deposit({ account, suggested }) {
  const { t } = useTranslation('cash');
  const funding = useFunding(account.id);
  const [method, setMethod] = useState('bank');
  const form = useMoneyForm({
    initialValues: { amount: suggested.amount ?? '', currency: suggested.currency === 'USD' ? 'USD' : 'AUD' },
    schema: cardDepositSchema,
    check: ({ amount }) => checkCardLimit(amount, funding.data?.card_limit_left ?? amount),
    send: (request, id) =>
      sendCardDeposit(
        account,
        { ...request, id },
        { title: t('deposit.named', { amount: formatMoney(request.amount, request.currency) }) },
      ),
  });
  const { currency } = form.values;
  const methods = ['bank', 'card'].map(value => ({ value, label: t(`deposit.by.${value}`) }));

  return (
    <Screen
      title={t('deposit.title')}
      width="narrow"
      footer={method === 'card' && <SubmitFooter form={form} title={t('deposit.continue')} />}
    >
      <AccountSwitcher realOnly />
      <QueryView query={funding}>
        {data => (
          <>
            {data.takes_cards && (
              <Bleed>
                <Tabs label={t('deposit.method')} options={methods} value={method} onChange={setMethod} />
              </Bleed>
            )}
            <CurrencyChoice {...fieldProps(form, 'currency')} />
            {method === 'bank' ? (
              <ByBank account={account} funding={data} currency={currency} />
            ) : (
              <>
                <AmountField form={form} currency={currency} onSubmit={form.submitForm} />
                <Banner tone="neutral" icon="lock-outline" message={t('deposit.cardNote')} />
                <Text variant="small" tone="muted">
                  {t('deposit.cardClearing', { days: CARD_CLEARING_DAYS })}
                </Text>
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
