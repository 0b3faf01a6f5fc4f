import { useTranslation } from 'react-i18next';
import { useIsOffline, useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import {
  Bleed,
  Button,
  formatDay,
  IconButton,
  ListRow,
  ListSkeleton,
  PersonAvatar,
  QueryView,
  Screen,
  Section,
  showToast,
  Text,
  useConfirmDestructive,
} from '../../shared';
import { AccountSwitcher, can } from '../accounts';
import { WithRealAccount } from '../cash';
import { useMembers, useRemoveMember, useWithdrawInvitation } from './queries';
import { RoleBadge } from './RoleBadge';

function MemberRow({ account, member, isOnlyAdmin }) {
  const { t } = useTranslation('members');
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const isMe = useMe().data?.id === member.user_id;
  const removal = useRemoveMember(account, member, isMe);
  const name = member.name ?? member.email;
  const say = (part, context) => t(`${isMe ? 'leave' : 'remove'}.${part}`, { name, account: account.name, context });

  async function remove() {
    if (!(await confirm(say('title'), say('message', member.role), say('action')))) return;
    // The row is gone by the time this resolves, and a failure has been shown.
    const outcome = await removal.mutateAsync().catch(() => null);
    if (outcome) showToast(outcome.awaits_approval ? t('sentForApproval') : say('done'));
  }

  const isRemovable = !isOnlyAdmin && (isMe || can(account, 'manage'));
  return (
    <ListRow
      leading={<PersonAvatar name={name} />}
      title={name}
      badge={<RoleBadge of={member} />}
      subtitle={[isMe && t('you'), member.name && member.email].filter(Boolean).join(' · ')}
      action={
        isRemovable && (
          <IconButton
            icon={isMe ? 'exit-to-app' : 'account-remove-outline'}
            label={say('label')}
            disabled={isOffline || removal.isPending}
            onPress={remove}
          />
        )
      }
    />
  );
}

function InvitedRow({ account, invitation }) {
  const { t } = useTranslation('members', { keyPrefix: 'invited' });
  const confirm = useConfirmDestructive();
  const withdrawal = useWithdrawInvitation(invitation);
  const { email } = invitation;

  async function withdraw() {
    if (await confirm(t('ask'), email, t('action'))) withdrawal.mutate();
  }

  return (
    <ListRow
      icon="email-outline"
      title={email}
      badge={<RoleBadge of={invitation} />}
      subtitle={t('until', { date: formatDay(invitation.expires_at) })}
      action={can(account, 'manage') && <IconButton icon="close" label={t('withdraw', { email })} onPress={withdraw} />}
    />
  );
}

function People({ account, members, invitations }) {
  const { t } = useTranslation('members');
  const hasTwoAdmins = members.filter(({ role }) => role === 'admin').length > 1;
  return (
    <>
      <Bleed>
        {members.map(member => (
          <MemberRow
            key={member.user_id}
            account={account}
            member={member}
            isOnlyAdmin={member.role === 'admin' && !hasTwoAdmins}
          />
        ))}
      </Bleed>
      {invitations.length > 0 && (
        <Section title={t('invited.title')}>
          <Bleed>
            {invitations.map(invitation => (
              <InvitedRow key={invitation.id} account={account} invitation={invitation} />
            ))}
          </Bleed>
        </Section>
      )}
      {hasTwoAdmins && (
        <Bleed>
          <ListRow
            icon="check-decagram-outline"
            title={t('approvals.title')}
            subtitle={t('approvals.hint')}
            chevron
            onPress={() => openPath(pathTo.approvals())}
          />
        </Bleed>
      )}
    </>
  );
}

function Members({ account }) {
  const { t } = useTranslation('members');
  const query = useMembers(account);
  const canInvite = can(account, 'manage') && account.state === 'active';
  return (
    <Screen
      title={t('title')}
      width="narrow"
      onRefresh={query.refetch}
      footer={
        canInvite && (
          <Button title={t('invite.title')} icon="account-plus-outline" onPress={() => openPath(pathTo.invite())} />
        )
      }
    >
      <AccountSwitcher realOnly />
      <Text tone="muted">
        {can(account, 'manage') ? t(account.entity_name ? 'about.entity' : 'about.individual') : t('about.member')}
      </Text>
      <QueryView
        query={query}
        skeleton={
          <Bleed>
            <ListSkeleton rows={2} />
          </Bleed>
        }
      >
        {({ items, invitations }) => <People account={account} members={items} invitations={invitations} />}
      </QueryView>
    </Screen>
  );
}

export function MembersScreen() {
  const { t } = useTranslation('members');
  return <WithRealAccount title={t('title')}>{account => <Members account={account} />}</WithRealAccount>;
}
