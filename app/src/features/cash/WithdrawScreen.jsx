import { formatMoney } from '@brolga/core/format';
import { checkCanTransfer, withdrawalApproval, withdrawalSchema } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Banner, EmptyState, fieldProps, formatMoment, Panel, RadioGroup, Screen, Text, ValueRow } from '../../shared';
import { AccountSwitcher, useMask } from '../accounts';
import { amountOrEverything, asSeen, checkCovered, EverythingField, useEverythingMask } from './EverythingField';
import { WhenLoaded, WithRealAccount } from './gates';
import { describeBankAccount } from './labels';
import { sendWithdrawal, useBankAccounts, useFunding } from './queries';
import { SubmitFooter } from './SubmitFooter';
import { useMoneyForm } from './useMoneyForm';

export function WithdrawScreen() {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('withdraw.title')} action="move" check={checkCanTransfer}>
      {account => <Withdraw account={account} />}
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
    ? ['verifying', { title: t('bank.title'), onPress: () => openPath(pathTo.bankAccounts()) }]
    : ['none', { title: t('bank.add'), onPress: () => openPath(pathTo.addBankAccount()) }];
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
  const mask = useMask();
  const pausedUntil = useMe().data?.cooling_off_until;

  function routeOf({ bank_account_id: id }) {
    const destination = destinations.find(each => each.id === id) ?? destinations[0];
    const inCurrency = each => each.currency === destination.currency;
    return { destination, balance: account.cash.find(inCurrency), ...withdrawable.find(inCurrency) };
  }

  const seen = request => asSeen(request, routeOf(request).settled, routeOf(request).balance);
  const totalOf = request => formatMoney(seen(request).amount, routeOf(request).currency);

  const form = useMoneyForm({
    initialValues: { bank_account_id: destinations[0].id, amount: '', everything: false },
    schema: withdrawalSchema,
    numbers: values => ({ amount: routeOf(values).currency }),
    prepare: amountOrEverything,
    check: request => checkCovered(request, routeOf(request).settled, routeOf(request).balance, mask),
    send(request, id) {
      const body = { ...seen(request), id };
      return sendWithdrawal(account, body, {
        subject: withdrawalApproval(account.id, body),
        title: t('withdraw.approve', { amount: totalOf(request) }),
        message: t('withdraw.approveTo', { account: describeBankAccount(routeOf(request).destination) }),
      });
    },
  });

  const maskEverything = useEverythingMask(form);
  const { settled, balance, currency, ...later } = routeOf(form.values);
  const money = amount => mask(formatMoney(amount, currency));
  const waits = [
    { key: 'settling', amount: later.unsettled, until: later.settles_at },
    { key: 'clearing', amount: later.uncleared, until: later.clears_at },
  ].filter(({ until }) => until);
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
        hint={t('withdraw.upTo', { amount: money(settled) })}
      />
      {waits.map(({ key, amount, until }) => (
        <Banner
          key={key}
          icon="clock-outline"
          message={t(`withdraw.${key}`, { amount: money(amount), when: formatMoment(until) })}
        />
      ))}
      <Panel>
        <ValueRow label={t('withdraw.fee')} value={formatMoney(0, currency)} />
        <ValueRow strong label={t('withdraw.sent')} value={form.request && maskEverything(totalOf(form.request))} />
      </Panel>
      <Text variant="small" tone="muted">
        {t('withdraw.note')} {Boolean(account.entity_name) && t('withdraw.officersTold')}
      </Text>
    </Screen>
  );
}
