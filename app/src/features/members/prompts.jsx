import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Banner } from '../../shared';
import { can, useCurrentAccount } from '../accounts';
import { useInvitations, usePendingApprovals } from './queries';

function ApprovalPrompt({ account }) {
  const { t } = useTranslation('members', { keyPrefix: 'approvals' });
  const myId = useMe().data?.id;
  const count = usePendingApprovals(account).data?.items.filter(request => request.asked_by !== myId).length;
  if (!count) return null;
  return (
    <Banner
      icon="check-decagram-outline"
      title={t('prompt', { count })}
      message={account.name}
      action={{ title: t('review'), onPress: () => openPath(pathTo.approvals({ account: account.id })) }}
    />
  );
}

export function InvitationPrompts() {
  const { t } = useTranslation('members', { keyPrefix: 'invitations' });
  return useInvitations().data?.items.map(invitation => (
    <Banner
      key={invitation.id}
      icon="email-outline"
      title={t('prompt', { name: invitation.invited_by_name })}
      message={invitation.account_name}
      action={{ title: t('see'), onPress: () => openPath(pathTo.invitations()) }}
    />
  ));
}

/** What waits for the user in any of their accounts, whichever is on show. */
export function ApprovalPrompts() {
  return useCurrentAccount()
    .accounts.filter(account => account.is_shared && account.entity_name && can(account, 'move'))
    .map(account => <ApprovalPrompt key={account.id} account={account} />);
}
