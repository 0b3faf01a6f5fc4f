import { addDays, formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatMoney } from '@brolga/core/format';
import { needsAcknowledging } from '@brolga/core/plans/advice';
import { startPlan } from '@brolga/core/plans/revise';
import { leadMarket } from '@brolga/core/plans/schedule';
import { checkAmount, checkDates, marketsOf, planTermsSchema } from '@brolga/core/plans/terms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack } from '../../navigation';
import {
  AdviceNotice,
  Banner,
  BigFigure,
  Columns,
  QueryView,
  Screen,
  Section,
  showToast,
  Stack,
  Text,
} from '../../shared';
import { SubmitFooter, useMoneyForm } from '../cash';
import { remember, showSaved } from '../requests';
import { useAcknowledgement } from '../ticket';
import { PastGrowth } from './choosing/PastGrowth';
import { FundingGuide } from './FundingGuide';
import { planName } from './labels';
import { legNumbers, legsProblem } from './LegsEditor';
import { PlanFields } from './PlanFields';
import { createPlan, editPlan, usePlanPreview } from './queries';
import { MixFacts, RunPreview, Warnings } from './RunPreview';
import { ShortfallBanner } from './ShortfallBanner';
import { UpcomingDates } from './UpcomingDates';

function initialValuesOf(saved, legs, { now, calendar }) {
  const start = calendar.tradingDayFrom(['ASX', 'US'], addDays(sydneyDate(now), 1));
  const blank = {
    name: '',
    legs,
    amount: '',
    currency: 'AUD',
    frequency: 'fortnightly',
    start_date: start,
    end_date: '',
    keep_to_targets: false,
  };
  return Object.fromEntries(Object.entries(blank).map(([field, value]) => [field, saved?.[field] ?? value]));
}

function Review({ account, terms, preview, isPaused, now }) {
  const { t } = useTranslation('plans');
  const [first] = preview.upcoming;
  const startsAtOnce = first && !first.skipped && new Date(first.starts_at) <= now;
  const summary = [
    t(`frequency.${terms.frequency}`),
    terms.end_date && t('until', { date: formatDate(terms.end_date) }),
    terms.keep_to_targets && t('keepsToTargets'),
  ];
  return (
    <Columns>
      <>
        <Stack gap={2}>
          <Text variant="heading">{planName(t, terms)}</Text>
          <BigFigure value={formatAmount(terms.amount)} unit={terms.currency} />
          <Text tone="muted">{summary.filter(Boolean).join(' · ')}</Text>
        </Stack>
        {startsAtOnce && <Banner icon="clock-fast" message={t('review.atOnce')} />}
        <ShortfallBanner accountId={account.id} plan={preview} />
        {preview.next_run ? (
          <RunPreview title={t('review.nextRun')} preview={preview} carries />
        ) : (
          <Banner
            tone="neutral"
            icon="calendar-blank-outline"
            title={t('upcoming.none')}
            message={t(isPaused ? 'review.staysPaused' : 'review.endsFirst')}
          />
        )}
        <Warnings preview={preview} />
        <MixFacts preview={preview} />
      </>
      <>
        <PastGrowth account={account} terms={terms} />
        {first && (
          <Section
            title={t('review.dates')}
            trailing={t(`review.runTime.${leadMarket(marketsOf(terms.legs))}`)}
            gap={0}
          >
            <UpcomingDates upcoming={preview.upcoming} />
          </Section>
        )}
        <FundingGuide accountId={account.id} plan={terms} />
        <AdviceNotice />
      </>
    </Columns>
  );
}

/** Sets up a new plan, starting from `legs`, or edits `saved`: first its terms, then a preview to approve. */
export function PlanForm({ account, rules, saved, legs = [] }) {
  const { t } = useTranslation('plans');
  const acknowledge = useAcknowledgement(t('goBack'));
  const [isReviewing, setIsReviewing] = useState(false);

  function save(terms, id) {
    const title = t('review.approve', {
      amount: formatMoney(terms.amount, terms.currency),
      every: t(`every.${terms.frequency}`),
    });
    const words = { title, message: t('review.approveDetail') };
    return acknowledge(preview.data.warnings.filter(needsAcknowledging), acknowledged =>
      saved
        ? editPlan(saved, terms, { ...words, id, acknowledged })
        : createPlan(account.id, terms, { ...words, id, acknowledged }),
    );
  }

  const form = useMoneyForm({
    initialValues: initialValuesOf(saved, legs, rules),
    schema: planTermsSchema,
    numbers: values => ({ amount: values.currency, ...legNumbers(values.legs, 'pct') }),
    prepare: values => ({ ...values, end_date: values.end_date || null }),
    check(terms) {
      if (!saved) return startPlan(terms, rules.now, rules.calendar);
      checkAmount(terms);
      checkDates(terms, rules.now, saved);
    },
    async send(terms, id) {
      if (!isReviewing) return setIsReviewing(true);
      const plan = await save(terms, id);
      if (!plan) return;
      allowLeaving();
      showToast(t('review.saved'));
      if (!saved) return showSaved('plans', plan);
      remember('plans', plan);
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const terms = isReviewing && form.request;
  const preview = usePlanPreview(account, terms && { ...terms, plan_id: saved?.id });

  if (terms) {
    const current = preview.isPlaceholderData ? { ...preview, data: undefined } : preview;
    const footer = <SubmitFooter form={form} title={t('review.save')} icon="fingerprint" disabled={!current.data} />;
    return (
      <Screen
        key="review"
        title={t('review.title')}
        subtitle={account.name}
        width="wide"
        onBack={() => setIsReviewing(false)}
        footer={footer}
      >
        <QueryView query={current}>
          {data => (
            <Review
              account={account}
              terms={terms}
              preview={data}
              isPaused={saved?.state === 'paused'}
              now={rules.now}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const blocked =
    legsProblem(t, form.values.legs, 'pct') ?? (form.submitCount > 0 && !form.request && t('form.fixAbove'));
  return (
    <Screen
      key="terms"
      title={t(saved ? 'form.edit' : 'form.new')}
      subtitle={account.name}
      width="wide"
      footer={<SubmitFooter form={form} title={t('form.review')} blocked={blocked} />}
    >
      <PlanFields
        account={account}
        form={form}
        isNew={!saved}
        today={sydneyDate(rules.now)}
        calendar={rules.calendar}
      />
    </Screen>
  );
}
