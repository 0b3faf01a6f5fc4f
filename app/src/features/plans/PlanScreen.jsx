import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatMoney } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo, Slot } from '../../navigation';
import { AdviceNotice, Bleed, Button, Columns, EmptyState, Panel, Row, Stack, Stat, StatRow, Tabs } from '../../shared';
import { space } from '../../theme';
import { IfCan, useMask } from '../accounts';
import { FOOTER_WIDTH } from '../cash';
import { Allocation, SourceHeading } from './Allocation';
import { FundingGuide } from './FundingGuide';
import { Growth } from './Growth';
import { formatRunDay, planName, planStatus } from './labels';
import { PlanBanners } from './PlanBanners';
import { usePlanChange } from './queries';
import { RebalanceLinks } from './rebalance/RebalanceLinks';
import { RunList } from './RunList';
import { SourceScreen } from './SourceScreen';
import { UpcomingDates } from './UpcomingDates';

export const PlanScreen = ({ route }) => (
  <SourceScreen kind="plans" id={route.params.id} footer={plan => <MainActions plan={plan} />}>
    {(plan, account) => (
      <Columns>
        <Overview plan={plan} account={account} />
        <History plan={plan} />
      </Columns>
    )}
  </SourceScreen>
);

function MainActions({ plan }) {
  const { t } = useTranslation('plans');
  const change = usePlanChange(plan);
  const isOffline = useIsOffline();
  const [title, icon, state] = plan.state === 'active' ? ['pause', 'pause', 'paused'] : ['resume', 'play', 'active'];
  return (
    <Row style={FOOTER_WIDTH}>
      {!plan.has_ended && (
        <Button
          grow
          variant="secondary"
          title={t(`actions.${title}`)}
          icon={icon}
          disabled={isOffline}
          loading={change.isPending}
          onPress={() => change.mutate({ state })}
        />
      )}
      <Button grow title={t('actions.edit')} onPress={() => openPath(pathTo.editPlan(plan.id))} />
    </Row>
  );
}

function Overview({ plan, account }) {
  const { t } = useTranslation('plans');
  const mask = useMask();
  const isOffline = useIsOffline();
  const change = usePlanChange(plan);
  const caption = [t(`frequency.${plan.frequency}`), account.name, plan.keep_to_targets && t('keepsToTargets')];
  const [dateLabel, date] = plan.end_date ? ['stats.end', plan.end_date] : ['stats.start', plan.start_date];
  return (
    <>
      <SourceHeading
        source={plan}
        title={planName(t, plan)}
        badge={planStatus(t, plan)}
        figure={mask(formatAmount(plan.amount))}
        unit={plan.currency}
        caption={caption.filter(Boolean).join(' · ')}
      />
      <Panel>
        <StatRow>
          <Stat label={t('stats.nextRun')} value={plan.next_run && formatRunDay(plan.next_run)} />
          <Stat label={t('stats.invested')} value={mask(formatMoney(plan.invested, plan.currency))} />
          <Stat label={t(dateLabel)} value={formatDate(date)} />
        </StatRow>
      </Panel>
      <PlanBanners plan={plan} account={account} />
      <IfCan account={account} action="trade">
        <Row>
          <Button
            grow
            size="medium"
            variant="outline"
            title={t('actions.investNow')}
            onPress={() => openPath(pathTo.investInPlan(plan.id))}
          />
          {plan.upcoming.length > 0 && (
            <Button
              grow
              size="medium"
              variant="outline"
              title={t(plan.skip_next ? 'actions.unskip' : 'actions.skip')}
              disabled={isOffline}
              loading={change.isPending}
              onPress={() => change.mutate({ skip_next: !plan.skip_next })}
            />
          )}
        </Row>
      </IfCan>
      <Slot name="plan.sections" plan={plan} account={account} />
      <Allocation source={plan} currency={plan.currency} />
      <RebalanceLinks kind="plans" source={plan} account={account} />
      <Slot name="legs.notices" legs={plan.legs} />
    </>
  );
}

function Upcoming({ plan }) {
  const { t } = useTranslation('plans');
  if (plan.upcoming.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('upcoming.none')}
        message={t(plan.has_ended ? 'upcoming.ended' : 'upcoming.paused')}
      />
    );
  }
  return (
    <>
      <UpcomingDates upcoming={plan.upcoming} />
      <FundingGuide accountId={plan.account_id} plan={plan} />
    </>
  );
}

function History({ plan }) {
  const { t } = useTranslation('plans');
  const [tab, setTab] = useState('past');
  const tabs = ['past', 'upcoming'].map(value => ({ value, label: t(`runTabs.${value}`) }));
  return (
    <>
      <Growth plan={plan} />
      <Stack gap={space.sm}>
        <Bleed>
          <Tabs label={t('runTabs.label')} options={tabs} value={tab} onChange={setTab} />
        </Bleed>
        {tab === 'past' ? (
          <RunList kind="plans" source={plan} empty={t('run.none', { returnObjects: true })} />
        ) : (
          <Upcoming plan={plan} />
        )}
      </Stack>
      <AdviceNotice />
    </>
  );
}
