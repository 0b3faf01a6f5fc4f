import { formatDecimal, formatQty } from '@brolga/core/format';
import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AdviceNotice,
  Banner,
  Columns,
  EmptyState,
  fieldProps,
  QueryView,
  Screen,
  Section,
  Switch,
  Text,
  ValueRow,
} from '../../../shared';
import { SubmitFooter, useMoneyForm } from '../../cash';
import { showSaved } from '../../requests';
import { useAcknowledgement } from '../../ticket';
import { ClosedMarkets } from '../InvestNow';
import { formatShare, planName } from '../labels';
import { describePurchase } from '../LegOutcome';
import { Warnings } from '../RunPreview';
import { WithSource } from '../WithSource';
import { CostOfSelling, WithoutSelling } from './Choices';
import { noteText } from './labels';
import { startRebalance, useRebalancePreview } from '../queries';
import { RebalanceSums, Trades } from './Trades';

export const RebalancePlanScreen = ({ route }) => <RebalanceOf kind="plans" id={route.params.id} />;
export const RebalanceBasketScreen = ({ route }) => <RebalanceOf kind="baskets" id={route.params.id} />;

function RebalanceOf({ kind, id }) {
  const { t } = useTranslation('plans');
  return (
    <WithSource action="trade" kind={kind} id={id} title={t('rebalance.title')}>
      {(source, { account }) => <RebalanceForm kind={kind} source={source} account={account} />}
    </WithSource>
  );
}

function Weights({ legs, isChanging }) {
  const { t } = useTranslation('plans');
  const percent = pct => `${formatDecimal(pct, 1)}%`;
  const targetOf = ({ target_pct: pct }) =>
    t(Number(pct) > 0 ? 'rebalance.weights.target' : 'rebalance.weights.removed', { pct: formatShare(pct) });
  return (
    <Section title={t('rebalance.weights.title')} trailing={isChanging ? t('rebalance.weights.trailing') : undefined}>
      {legs.map(leg => (
        <ValueRow
          key={leg.symbol}
          label={leg.symbol}
          hint={[targetOf(leg), leg.note && noteText(t, leg.note)].filter(Boolean).join(' · ')}
          value={isChanging ? `${percent(leg.actual_pct)} → ${percent(leg.after_pct)}` : percent(leg.actual_pct)}
        />
      ))}
    </Section>
  );
}

function Preview({ kind, account, preview, form }) {
  const { t } = useTranslation('plans');
  const isChanging = preview.sales.length > 0;
  const isEmpty = preview.legs.every(leg => leg.actual_pct === null);
  return (
    <Columns>
      <>
        {!isChanging && (
          <Banner
            tone="neutral"
            icon="scale-balance"
            title={t('rebalance.nothing.title')}
            message={t(isEmpty ? 'rebalance.nothing.empty' : 'rebalance.nothing.near')}
          />
        )}
        {!isEmpty && <Weights legs={preview.legs} isChanging={isChanging} />}
        {preview.removed.length > 0 && (
          <Switch
            label={t('rebalance.sellRemoved', { symbols: preview.removed.join(', ') })}
            hint={t('rebalance.sellRemovedHint')}
            {...fieldProps(form, 'sells_removed')}
          />
        )}
        {isChanging && <CostOfSelling preview={preview} account={account} />}
        {preview.sales
          .filter(sale => sale.held_a_year_on)
          .map(({ symbol, held_a_year_on: date }) => (
            <Banner
              key={symbol}
              icon="calendar-clock-outline"
              message={t('rebalance.selling.nearlyAYear', { symbol, date: formatDate(date) })}
            />
          ))}
        {!isEmpty && preview.without_selling && <WithoutSelling kind={kind} outlook={preview.without_selling} />}
      </>
      <>
        <Trades
          rebalance={preview}
          trailing={t('preview.atTodaysPrices')}
          describe={({ symbol, qty, price }) => describePurchase(symbol, formatQty(qty), price)}
        />
        <Warnings preview={preview} />
        <ClosedMarkets legs={[...preview.sales, ...preview.buys]} words="rebalance.queued" />
        {isChanging && (
          <Text variant="small" tone="muted">
            {t('rebalance.how')}
          </Text>
        )}
        <RebalanceSums rebalance={preview} />
        <AdviceNotice />
      </>
    </Columns>
  );
}

/** A preview, and one approval for its sales and the buys that follow them. */
function RebalanceForm({ kind, source, account }) {
  const { t } = useTranslation('plans');
  const acknowledge = useAcknowledgement(t('goBack'));

  const form = useMoneyForm({
    initialValues: { sells_removed: false },
    schema: z.object({ sells_removed: z.boolean() }),
    numbers: () => ({}),
    async send(unused, id) {
      const sales = preview.data.sales.map(({ symbol, qty }) => ({ symbol, qty }));
      const words = {
        title: t('rebalance.approve', { name: planName(t, source) }),
        message: t('rebalance.approveDetail', {
          sales: sales.map(({ symbol, qty }) => `${formatQty(qty)} ${symbol}`).join(', '),
        }),
      };
      const rebalance = await acknowledge(preview.data.warnings, acknowledged =>
        startRebalance(kind, source, { id, sales, acknowledged }, words),
      ).catch(error => preview.refetch().then(() => Promise.reject(error)));
      if (rebalance) showSaved('rebalances', rebalance);
    },
  });
  const preview = useRebalancePreview(kind, source, form.request);
  const isBusy = preview.error?.code === 'wrong_state';
  const isReady = preview.data?.sales.length > 0 && !preview.isPlaceholderData && !preview.isError;

  return (
    <Screen
      title={t('rebalance.title')}
      subtitle={[source.name, account.name].filter(Boolean).join(' · ')}
      width="wide"
      footer={<SubmitFooter form={form} title={t('rebalance.confirm')} icon="fingerprint" disabled={!isReady} />}
    >
      {isBusy ? (
        <EmptyState role="status" icon="clock-outline" title={t('rebalance.notYet')} message={preview.error.message} />
      ) : (
        <QueryView query={preview}>
          {data => <Preview kind={kind} account={account} preview={data} form={form} />}
        </QueryView>
      )}
    </Screen>
  );
}
