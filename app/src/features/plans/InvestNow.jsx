import { formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { needsAcknowledging } from '@brolga/core/plans/advice';
import { checkAmount, investmentSchema } from '@brolga/core/plans/terms';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  AdviceNotice,
  Banner,
  fieldProps,
  formatMoment,
  ListSkeleton,
  QueryView,
  Screen,
  Text,
  useSettled,
} from '../../shared';
import { useMoney } from '../accounts';
import { AmountField, CurrencyChoice, SubmitFooter, useMoneyForm } from '../cash';
import { showSaved } from '../requests';
import { useAcknowledgement } from '../ticket';
import { startRun, useRunPreview } from './queries';
import { RunPreview, Warnings } from './RunPreview';
import { WithSource } from './WithSource';

const TYPING_PAUSE_MS = 300;

export function InvestIn({ kind, id }) {
  const { t } = useTranslation('plans');
  return (
    <WithSource action="trade" kind={kind} id={id} title={t(`investNow.titles.${kind}`)}>
      {(source, { account }) => <InvestForm kind={kind} source={source} account={account} />}
    </WithSource>
  );
}

export const InvestInPlanScreen = ({ route }) => <InvestIn kind="plans" id={route.params.id} />;

export function ClosedMarkets({ legs, words = 'investNow.queued' }) {
  const { t } = useTranslation('plans');
  const waiting = legs.filter(leg => leg.opens_at && !leg.note);
  return [...new Set(waiting.map(leg => leg.opens_at))].map(opensAt => {
    const symbols = waiting.filter(leg => leg.opens_at === opensAt).map(leg => leg.symbol);
    return (
      <Banner
        key={opensAt}
        tone="neutral"
        icon="clock-outline"
        message={t(words, {
          count: symbols.length,
          symbols: symbols.join(', '),
          when: formatMoment(opensAt),
        })}
      />
    );
  });
}

/** One run outside any schedule: an amount, its preview, and one approval for all its orders. */
function InvestForm({ kind, source, account }) {
  const { t } = useTranslation('plans');
  const acknowledge = useAcknowledgement(t('goBack'));
  const money = useMoney();
  const carries = kind === 'plans';

  const form = useMoneyForm({
    initialValues: { amount: source.amount ?? '', currency: source.currency ?? 'AUD' },
    schema: investmentSchema,
    check: checkAmount,
    async send(request, id) {
      const words = {
        title: t('investNow.approve', { amount: formatMoney(request.amount, request.currency) }),
        message: t('investNow.approveDetail', { symbols: source.legs.map(leg => leg.symbol).join(', ') }),
      };
      const run = await acknowledge(preview.data?.warnings.filter(needsAcknowledging) ?? [], acknowledged =>
        startRun(kind, source, { ...request, id, acknowledged }, words),
      );
      if (run) showSaved('runs', run);
    },
  });

  const { currency } = form.values;
  const amount = useSettled(form.request?.amount, TYPING_PAUSE_MS);
  const preview = useRunPreview(kind, source, amount && { amount, currency });
  const isShown = preview.data && !preview.isPlaceholderData && amount === form.request?.amount;
  const available = account.cash?.find(balance => balance.currency === currency).available;
  const isShort = Boolean(form.request && available) && dec(form.request.amount).gt(available);
  const buysNothing = isShown && preview.data.legs.every(leg => leg.note);
  const blocked = (isShort && t('investNow.short')) || (buysNothing && t('investNow.buysNothing'));
  const deposit = {
    title: t('shortfall.deposit'),
    onPress: () => openPath(pathTo.deposit({ account: account.id, currency })),
  };

  return (
    <Screen
      title={t(`investNow.titles.${kind}`)}
      subtitle={[source.name, account.name].filter(Boolean).join(' · ')}
      footer={
        <SubmitFooter
          form={form}
          title={t('investNow.confirm')}
          icon="fingerprint"
          blocked={blocked}
          disabled={form.request && !isShown}
        />
      }
    >
      <AmountField
        form={form}
        currency={currency}
        hint={available && t('cash:availableAmount', { amount: money(available, currency) })}
      />
      {!carries && <CurrencyChoice label={t('form.payIn')} {...fieldProps(form, 'currency')} />}
      {isShort && (
        <Banner
          tone="warning"
          message={t('investNow.needs', { amount: money(dec(form.request.amount).minus(available), currency) })}
          action={deposit}
        />
      )}
      {Boolean(amount) && (
        <QueryView query={preview} skeleton={<ListSkeleton rows={source.legs.length} />}>
          {data => (
            <>
              <RunPreview title={t('run.legs')} preview={data} carries={carries} />
              <Warnings preview={data} />
              <ClosedMarkets legs={data.legs} />
            </>
          )}
        </QueryView>
      )}
      <Text variant="small" tone="muted">
        {t(`investNow.notes.${kind}`)}
      </Text>
      <AdviceNotice />
    </Screen>
  );
}
