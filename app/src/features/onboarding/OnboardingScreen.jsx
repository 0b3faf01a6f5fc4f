import { stageOf } from '@brolga/core/onboarding/stage';
import { useTranslation } from 'react-i18next';
import { LazyBoundary, openPath, pathTo } from '../../navigation';
import { Button, IconCircle, Panel, QueryView, Screen, Section, Text, Timeline } from '../../shared';
import { space } from '../../theme';
import { isPaper, useAccounts } from '../accounts';
import { InvitationPrompts } from '../members';
import { AccountCard } from './account/AccountCard';
import { ApplicationCard } from './ApplicationCard';
import { useApplications, useStartApplication } from './queries';

const STAGES = {
  identify: { reached: 0, icon: 'card-account-details-outline' },
  choose: { reached: 1, icon: 'wallet-outline', path: pathTo.accountType() },
  finish: { reached: 1, icon: 'pencil-outline' },
  fix: { reached: 2, icon: 'alert-outline' },
  wait: { reached: 2, icon: 'clock-outline', path: pathTo.markets() },
  done: { reached: 3, icon: 'chart-line', path: pathTo.accountType() },
};

function Journey({ stage }) {
  const { t } = useTranslation('onboarding');
  const { reached } = STAGES[stage];
  const steps = ['identify', 'choose', 'wait', 'done'].map((name, index) => ({
    ...t(`journey.${name}`, { returnObjects: true }),
    ...(index >= reached && { icon: STAGES[name].icon, tone: 'gold', isAhead: index > reached }),
  }));
  return (
    <Section title={t('journey.title')} gap={space.md}>
      <Timeline label={t('journey.title')} steps={steps} />
    </Section>
  );
}

const hasOpened = account =>
  !isPaper(account) && (account.closed_at || ['active', 'restricted'].includes(account.state));

function Standing({ applications }) {
  const { t } = useTranslation('onboarding');
  const { stage } = stageOf(applications);
  const accounts = useAccounts().data?.items.filter(hasOpened) ?? [];
  // The two lists are read apart, so an account can be open while its application still seems to wait.
  const isUnopened = ({ status, account_id: id }) => status !== 'approved' && !accounts.some(each => each.id === id);
  const listed = applications.filter(application => application.kind === 'identity' || isUnopened(application));
  return (
    <>
      {stage !== 'done' && (
        <Panel gradient role="status" style={{ padding: space.lg }}>
          <IconCircle icon={STAGES[stage].icon} tone="gold" fill="page" size={48} />
          <Text variant="price" heading>
            {t(`stages.${stage}.title`)}
          </Text>
          <Text tone="muted">{t(`stages.${stage}.message`)}</Text>
        </Panel>
      )}
      {accounts.length > 0 && (
        <Section title={t('account.list')}>
          {accounts.map(account => (
            <AccountCard key={account.id} account={account} />
          ))}
        </Section>
      )}
      {stage !== 'identify' && (
        <Section title={t('applications', { context: stage })}>
          {listed.map(application => (
            <ApplicationCard key={application.id} application={application} />
          ))}
          {STAGES[stage].path !== pathTo.accountType() && (
            <Button
              title={t('another')}
              icon="plus"
              size="medium"
              variant="secondary"
              onPress={() => openPath(pathTo.accountType())}
            />
          )}
        </Section>
      )}
      {stage !== 'done' && <Journey stage={stage} />}
    </>
  );
}

function NextStepButton({ applications }) {
  const { t } = useTranslation('onboarding');
  const start = useStartApplication();
  const { stage, application } = stageOf(applications);
  const path = STAGES[stage].path ?? (application && pathTo.application(application.id));
  return (
    <Button
      title={t(`stages.${stage}.action`, { context: application && 'begun' })}
      loading={start.isPending}
      onPress={() => (path ? openPath(path) : start.mutate('identity'))}
    />
  );
}

/** Where the user's identity check and each account application stand, and what comes next. */
export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const query = useApplications();
  const hasOpenAccount = query.data?.some(({ kind, status }) => kind !== 'identity' && status === 'approved');
  return (
    <Screen
      title={t(hasOpenAccount ? 'overview' : 'title')}
      width="narrow"
      onRefresh={query.refetch}
      footer={query.data && <NextStepButton applications={query.data} />}
    >
      <LazyBoundary>
        <InvitationPrompts />
      </LazyBoundary>
      <QueryView query={query}>{applications => <Standing applications={applications} />}</QueryView>
    </Screen>
  );
}
