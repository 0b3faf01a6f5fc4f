import { formatMoney } from '@brolga/core/format';
import { checkCanTransfer, withdrawalApproval, withdrawalSchema } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath } from '../../navigation';
import { Banner, EmptyState, fieldProps, formatMoment, Panel, RadioGroup, Screen, Text, ValueRow } from '../../shared';
import { AccountSwitcher } from '../accounts/AccountSwitcher';
import { amountOrEverything, amountTaken, checkCovered, EverythingField } from './EverythingField';
import { WhenLoaded, WithRealAccount } from './gates';
import { describeBankAccount } from './labels';
import { useBankAccounts, useFunding } from './queries';
import { sendTransfer } from './sendTransfer';
import { SubmitFooter } from './SubmitFooter';
import { useMoneyForm } from './useMoneyForm';

export function WithdrawScreen() {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('withdraw.title')} check={checkCanTransfer}>
      {account => <Withdraw key={account.id} account={account} />}
    </WithRealAccount>
  );
}

function Withdraw({ account }) {
  const { t } = useTranslation('cash');
  const funding = useFunding(account.id);
  const bankAccounts = useBankAccounts(account.id);
  const withStatus = status => bankAccounts.data.items.filter(each => each.status === status);
  return (
    <WhenLoaded title={t('withdraw.title')} query={funding.data ? bankAccounts : funding}>
      {() =>
        withStatus('verified').length > 0 ? (
          <WithdrawForm
            account={account}
            destinations={withStatus('verified')}
            withdrawable={funding.data.withdrawable}
          />
        ) : (
          <NoDestination isPending={withStatus('pending').length > 0} />
        )
      }
    </WhenLoaded>
  );
}

function NoDestination({ isPending }) {
  const { t } = useTranslation('cash');
  const [state, action] = isPending
    ? ['verifying', { title: t('bank.title'), onPress: () => openPath('/cash/bank-accounts') }]
    : ['none', { title: t('bank.add'), onPress: () => openPath('/cash/bank-accounts/new') }];
  return (
    <Screen title={t('withdraw.title')} width="narrow">
      <AccountSwitcher realOnly />
      <EmptyState
        icon="bank-outline"
        title={t(`bank.${state}.title`)}
        message={t(`bank.${state}.message`)}
        action={action}
      />
    </Screen>
  );
}

function WithdrawForm({ account, destinations, withdrawable }) {
  const { t } = useTranslation('cash');
  const pausedUntil = useMe().data?.cooling_off_until;

  function routeOf({ bank_account_id: id }) {
    const destination = destinations.find(each => each.id === id) ?? destinations[0];
    const inCurrency = each => each.currency === destination.currency;
    return { destination, balance: account.cash.find(inCurrency), ...withdrawable.find(inCurrency) };
  }

  function totalOf(request) {
    const { settled, balance, currency } = routeOf(request);
    return formatMoney(amountTaken(request, settled, balance), currency);
  }

  const form = useMoneyForm({
    initialValues: { bank_account_id: destinations[0].id, amount: '', everything: false },
    schema: withdrawalSchema,
    prepare: amountOrEverything,
    check: request => checkCovered(request, routeOf(request).settled, routeOf(request).balance),
    send(request, id) {
      const body = { ...request, id };
      return sendTransfer(account, 'withdrawals', body, {
        subject: withdrawalApproval(account.id, body),
        title: t('withdraw.approve', { amount: totalOf(request) }),
        message: t('withdraw.approveTo', { account: describeBankAccount(routeOf(request).destination) }),
      });
    },
  });

  const { settled, unsettled, settles_at: settlesAt, balance, currency } = routeOf(form.values);
  const options = destinations.map(each => ({
    value: each.id,
    icon: 'bank-outline',
    label: each.holder_name,
    hint: describeBankAccount(each),
  }));
  const blocked = pausedUntil && t('withdraw.paused', { until: formatMoment(pausedUntil) });
  return (
    <Screen
      title={t('withdraw.title')}
      width="narrow"
      footer={<SubmitFooter form={form} title={t('withdraw.title')} icon="fingerprint" blocked={blocked} />}
    >
      <AccountSwitcher realOnly />
      <RadioGroup label={t('withdraw.to')} options={options} {...fieldProps(form, 'bank_account_id')} />
      <EverythingField
        form={form}
        usable={settled}
        balance={balance}
        hint={t('withdraw.upTo', { amount: formatMoney(settled, currency) })}
      />
      {settlesAt && (
        <Banner
          icon="clock-outline"
          message={t('withdraw.settling', { amount: formatMoney(unsettled, currency), when: formatMoment(settlesAt) })}
        />
      )}
      <Panel>
        <ValueRow label={t('withdraw.fee')} value={formatMoney(0, currency)} />
        <ValueRow strong label={t('withdraw.sent')} value={form.request && totalOf(form.request)} />
      </Panel>
      <Text variant="small" tone="muted">
        {t('withdraw.note')} {Boolean(account.entity_name) && t('withdraw.officersTold')}
      </Text>
    </Screen>
  );
}
