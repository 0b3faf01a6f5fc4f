import { INVITATION_DAYS } from '@brolga/core/invitations';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import {
  Banner,
  Button,
  EmptyState,
  formatDay,
  Panel,
  QueryView,
  Row,
  Screen,
  showToast,
  Text,
  useConfirmDestructive,
} from '../../shared';
import { space } from '../../theme';
import { useCurrentAccount } from '../accounts';
import { useAnswerInvitation, useInvitations } from './queries';
import { RoleBadge } from './RoleBadge';

function Invitation({ invitation }) {
  const { t } = useTranslation('members');
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const { select } = useCurrentAccount();
  const { account_name: name, obstacle } = invitation;
  const answering = useAnswerInvitation(invitation, answer => {
    if (answer !== 'accept') return;
    select(invitation.account_id);
    showToast(t('invitations.joined', { name }));
    openPath(pathTo.home());
  });
  const stateOf = answer => ({ disabled: isOffline, loading: answering.isPending && answering.variables === answer });

  async function decline() {
    if (await confirm(t('invitations.askDecline'), name, t('invitations.decline'))) answering.mutate('decline');
  }

  const verify = { title: t('invitations.verify'), onPress: () => openPath(pathTo.onboarding()) };
  return (
    <Panel title={name} trailing={<RoleBadge of={invitation} />} gap={space.md}>
      <Text variant="small" tone="muted">
        {t('invitations.from', {
          type: t(`accounts:types.${invitation.account_type}`),
          name: invitation.invited_by_name,
        })}
        {'\n'}
        {t('invited.until', { date: formatDay(invitation.expires_at) })}
      </Text>
      <Text>{t(`invitations.can.${invitation.role}`)}</Text>
      {obstacle && (
        <Banner message={obstacle.message} action={obstacle.code === 'identity_required' ? verify : undefined} />
      )}
      <Row wrap>
        <Button
          title={t('invitations.decline')}
          size="medium"
          variant="secondary"
          grow
          {...stateOf('decline')}
          onPress={decline}
        />
        {!obstacle && (
          <Button
            title={t('invitations.accept')}
            size="medium"
            grow
            {...stateOf('accept')}
            onPress={() => answering.mutate('accept')}
          />
        )}
      </Row>
    </Panel>
  );
}

export function InvitationsScreen() {
  const { t } = useTranslation('members', { keyPrefix: 'invitations' });
  const query = useInvitations({ staleTime: 0 });
  const message = t('none.message', { email: useMe().data?.email, days: INVITATION_DAYS });
  return (
    <Screen title={t('title')} width="narrow" onRefresh={query.refetch}>
      <QueryView
        query={query}
        empty={<EmptyState icon="email-open-outline" title={t('none.title')} message={message} />}
      >
        {({ items }) => items.map(invitation => <Invitation key={invitation.id} invitation={invitation} />)}
      </QueryView>
    </Screen>
  );
}
