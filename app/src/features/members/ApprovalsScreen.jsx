import { secondApproval } from '@brolga/core/members';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useMe } from '../../hooks';
import {
  Badge,
  Button,
  EmptyState,
  EndlessList,
  formatFullMoment,
  Panel,
  Row,
  showFailure,
  Stack,
  Text,
  useConfirmDestructive,
} from '../../shared';
import { space } from '../../theme';
import { AccountScreen, can, useMaskWithin } from '../accounts';
import { useApproval } from '../approval';
import { answerRequest, useSecondApprovals } from './queries';

const TONES = { pending: 'gold', approved: 'gain', declined: 'loss' };

function Answers({ request }) {
  const { t } = useTranslation('members', { keyPrefix: 'approvals' });
  const approve = useApproval();
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const isOwn = useMe().data?.id === request.asked_by;
  const approving = useMutation({
    mutationFn: () =>
      approve({
        subject: secondApproval(request.id),
        title: t('approve'),
        message: request.summary,
        send: approval => answerRequest(request, 'approve', { approval }),
      }),
    onError: showFailure,
  });
  const declining = useMutation({ mutationFn: () => answerRequest(request, 'decline'), onError: showFailure });
  const [question, refusal] = isOwn ? [t('askCancel'), t('cancel')] : [t('askDecline'), t('decline')];

  async function decline() {
    if (await confirm(question, request.summary, refusal, t('keep'))) declining.mutate();
  }

  const button = { size: 'medium', grow: true, disabled: isOffline };
  return (
    <Row wrap>
      <Button {...button} title={refusal} variant="secondary" loading={declining.isPending} onPress={decline} />
      {!isOwn && (
        <Button
          {...button}
          title={t('approve')}
          icon="fingerprint"
          loading={approving.isPending}
          onPress={() => approving.mutate()}
        />
      )}
    </Row>
  );
}

function Request({ account, request }) {
  const { t } = useTranslation('members', { keyPrefix: 'approvals' });
  const maskWithin = useMaskWithin();
  const status = t(`statuses.${request.status}`);
  const isPending = request.status === 'pending';
  const by = (name, at) => ({ status, name: name ?? t('former'), time: formatFullMoment(at) });
  const lines = [
    t('asked', by(request.asked_by_name, request.created_at)),
    isPending && t('lapses', { time: formatFullMoment(request.expires_at) }),
    request.decided_by && t('decided', by(request.decided_by_name, request.ended_at)),
  ];
  return (
    <Stack padded style={{ paddingVertical: space.xs }}>
      <Panel
        title={maskWithin(request.summary)}
        trailing={<Badge title={status} tone={TONES[request.status] ?? 'neutral'} />}
      >
        <Text variant="small" tone="muted">
          {lines.filter(Boolean).join('\n')}
        </Text>
        {isPending && can(account, 'move') && <Answers request={request} />}
      </Panel>
    </Stack>
  );
}

function Requests({ account }) {
  const { t } = useTranslation('members', { keyPrefix: 'approvals.none' });
  return (
    <EndlessList
      query={useSecondApprovals(account)}
      renderItem={request => <Request account={account} request={request} />}
      empty={<EmptyState icon="check-decagram-outline" title={t('title')} message={t('message')} />}
    />
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation('members');
  return (
    <AccountScreen title={t('approvals.title')} width="narrow">
      {account => <Requests account={account} />}
    </AccountScreen>
  );
}
