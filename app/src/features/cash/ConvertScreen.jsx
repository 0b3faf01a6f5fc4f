import { formatMoney, formatPercent } from '@brolga/core/format';
import { max } from '@brolga/core/money';
import { otherCurrency } from '@brolga/core/transfers/cash';
import { priceConversion, sweepsDust } from '@brolga/core/transfers/conversion';
import { checkCanDeposit, conversionSchema } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  fieldProps,
  ListSkeleton,
  Panel,
  QueryView,
  Screen,
  Segmented,
  Text,
  useConfirm,
  ValueRow,
} from '../../shared';
import { AccountSwitcher, useMask } from '../accounts';
import { amountOrEverything, asSeen, checkCovered, EverythingField, useEverythingMask } from './EverythingField';
import { WithRealAccount } from './gates';
import { rateText } from './labels';
import { sendConversion, useConversionRate } from './queries';
import { SubmitFooter } from './SubmitFooter';
import { useMoneyForm } from './useMoneyForm';

export function ConvertScreen() {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('convert.title')} action="move" check={checkCanDeposit}>
      {account => <Convert account={account} />}
    </WithRealAccount>
  );
}

function Convert({ account }) {
  const { t } = useTranslation('cash');
  const confirm = useConfirm();
  const mask = useMask();
  const rate = useConversionRate(account.id);

  function purseOf(currency) {
    const balance = account.cash.find(each => each.currency === currency);
    return [max(balance.available, 0), balance];
  }

  function figuresOf(request, offer) {
    const [usable, balance] = purseOf(request.currency);
    const seen = asSeen(request, usable, balance);
    const price = priceConversion({ ...seen, isSweep: sweepsDust(seen, balance) }, offer.rate, offer);
    return {
      paid: formatMoney(seen.amount, request.currency),
      fee: formatMoney(price.fee, request.currency),
      received: formatMoney(price.to_amount, price.to_currency),
    };
  }

  const form = useMoneyForm({
    initialValues: { currency: 'AUD', amount: '', everything: false },
    schema: conversionSchema,
    prepare: amountOrEverything,
    check(request) {
      checkCovered(request, ...purseOf(request.currency), mask);
      if (rate.data) figuresOf(request, rate.data);
    },
    async send(request, id) {
      // The rate on the screen keeps moving, so the one that is agreed is fixed here.
      const offer = rate.data;
      if (!offer) return;
      const figures = figuresOf(request, offer);
      const question = {
        title: t('convert.ask', figures),
        message: t('convert.askDetail', figures),
        confirmTitle: t('convert.confirm'),
      };
      if (!(await confirm(question))) return;
      const body = { ...asSeen(request, ...purseOf(request.currency)), id, rate_token: offer.rate_token };
      await sendConversion(account, body, { title: t('convert.named', figures) }).catch(error => {
        if (error.code === 'rate_expired') rate.refetch();
        throw error;
      });
    },
  });

  const maskEverything = useEverythingMask(form);
  const [usable, balance] = purseOf(form.values.currency);
  const directions = account.cash.map(({ currency }) => ({
    value: currency,
    label: t('convert.direction', { from: currency, to: otherCurrency(currency) }),
  }));
  const figures = form.request && rate.data ? figuresOf(form.request, rate.data) : {};
  return (
    <Screen
      title={t('convert.title')}
      width="narrow"
      footer={
        <SubmitFooter form={form} title={t('convert.title')} blocked={rate.error?.message} disabled={!rate.data} />
      }
    >
      <AccountSwitcher realOnly />
      <Segmented label={t('convert.directionLabel')} hideLabel options={directions} {...fieldProps(form, 'currency')} />
      <EverythingField
        form={form}
        usable={usable}
        balance={balance}
        hint={t('availableAmount', { amount: mask(formatMoney(usable, balance.currency)) })}
      />
      <QueryView query={rate} skeleton={<ListSkeleton rows={2} avatar={false} />}>
        {offer => (
          <Panel>
            <ValueRow label={t('convert.rate')} value={rateText(t, offer.rate)} />
            <ValueRow
              label={t('convert.feeAt', { pct: formatPercent(offer.fx_pct) })}
              value={maskEverything(figures.fee)}
            />
            <Divider />
            <ValueRow strong label={t('convert.receive')} value={maskEverything(figures.received)} />
          </Panel>
        )}
      </QueryView>
      <Text variant="small" tone="muted">
        {t('convert.note')}
      </Text>
    </Screen>
  );
}
