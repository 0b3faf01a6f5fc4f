import { closureApproval } from '@brolga/core/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { goBack, openPath, pathTo } from '../../../navigation';
import { Banner, Button, QueryView, Screen, Section, showToast, Text } from '../../../shared';
import { space } from '../../../theme';
import { Blockers, can, useAccountOf } from '../../accounts';
import { useApproval } from '../../approval';
import { closeAccount, useClosure } from '../queries';

export function CloseAccountScreen({ route }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'closing' });
  const approve = useApproval();
  const account = useAccountOf({ account_id: route.params.id });
  const query = useClosure(account.id);

  const closing = useMutation({
    async mutationFn() {
      const send = approval => closeAccount(account, approval);
      const outcome = await approve({
        title: t('ask', { name: account.name }),
        subject: closureApproval(account.id),
        send,
      });
      if (!outcome) return;
      showToast(t(outcome.awaits_approval ? 'waits' : 'done'));
      goBack();
    },
    onError: () => query.refetch(),
  });

  const footer = query.data && can(account, 'manage') && account.state !== 'closed' && (
    <>
      {closing.isError && <Banner tone="error" message={closing.error.message} />}
      <Button
        title={t('title')}
        variant="danger"
        disabled={query.data.awaits_approval || query.data.blockers.length > 0}
        loading={closing.isPending}
        onPress={() => closing.mutate()}
      />
    </>
  );
  const seeRequest = { title: t('seeRequest'), onPress: () => openPath(pathTo.approvals({ account: account.id })) };
  return (
    <Screen title={t('title')} subtitle={account.name} width="narrow" footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ blockers, awaits_approval: waits }) => (
          <>
            {account.state === 'closed' && <Banner tone="neutral" title={t('done')} />}
            {waits && <Banner icon="clock-outline" title={t('waits')} action={seeRequest} />}
            {blockers.length > 0 && <Blockers blockers={blockers} accountId={account.id} />}
            {['ends', 'stays', 'later'].map(part => (
              <Section key={part} title={t(`${part}.title`)} gap={space.xs}>
                <Text tone="muted">{t(`${part}.about`)}</Text>
              </Section>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
