import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, Row, TextLink } from '../../shared';
import { space } from '../../theme';
import { can, useMoney } from '../accounts';
import { formatRunDay, planName } from './labels';
import { usePlanChange, useSources } from './queries';
import { ShortfallBanner } from './ShortfallBanner';

function CatchUpBanner({ plan }) {
  const { t } = useTranslation('plans');
  const money = useMoney();
  const change = usePlanChange(plan);
  return (
    <Banner
      icon="cash-check"
      title={t('catchUp.title', { name: planName(t, plan) })}
      message={t('catchUp.message', { amount: money(plan.amount, plan.currency) })}
    >
      <Row gap={space.xl} style={{ marginTop: -space.sm, marginBottom: -space.md }}>
        <TextLink
          title={t('actions.investNow')}
          icon="arrow-right"
          onPress={() => openPath(pathTo.investInPlan(plan.id))}
        />
        <TextLink title={t('catchUp.dismiss')} tone="muted" onPress={() => change.mutate({ can_catch_up: false })} />
      </Row>
    </Banner>
  );
}

/** On Home: cash has arrived since a run was skipped. */
export function CatchUpPrompts({ account }) {
  const plans = useSources('plans', account.id).data?.items ?? [];
  return plans.filter(plan => plan.can_catch_up).map(plan => <CatchUpBanner key={plan.id} plan={plan} />);
}

/** Whatever its owner should know before a plan's next run. */
export function PlanBanners({ plan, account }) {
  const { t } = useTranslation('plans');
  const money = useMoney();
  const delisted = plan.positions.filter(position => position.state === 'delisted');
  const edit = { title: t('actions.edit'), onPress: () => openPath(pathTo.editPlan(plan.id)) };
  if (account.state === 'restricted')
    return <Banner tone="error" title={t('restricted.title')} message={t('restricted.message')} />;
  return (
    <>
      {plan.waiting_for && (
        <Banner
          icon="clock-outline"
          title={t(`waiting.${plan.waiting_for}`)}
          message={t(plan.waiting_for === 'debit' ? 'waiting.untilPaid' : 'waiting.retries')}
        />
      )}
      {delisted.map(({ symbol }) => (
        <Banner
          key={symbol}
          tone="warning"
          title={t('delisted.title', { symbol })}
          message={t('delisted.message')}
          action={edit}
        />
      ))}
      {plan.income_waiting?.length > 0 && (
        <Banner
          tone="neutral"
          icon="cash-multiple"
          message={t('incomeWaiting', {
            amount: plan.income_waiting.map(({ amount, currency }) => money(amount, currency)).join(' + '),
          })}
        />
      )}
      {plan.can_catch_up && can(account, 'trade') && <CatchUpBanner plan={plan} />}
      {plan.skip_next && (
        <Banner
          tone="neutral"
          icon="debug-step-over"
          message={t('skipping', { date: formatRunDay(plan.upcoming[0].date) })}
        />
      )}
      <ShortfallBanner accountId={plan.account_id} plan={plan} />
    </>
  );
}
