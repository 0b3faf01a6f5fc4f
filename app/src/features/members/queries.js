import { useMutation } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks';
import { api } from '../../services/api';
import { refresh, refreshAccount } from '../../services/cache/queryClient';
import { showFailure } from '../../shared';
import { changeAccount, useAccountAction, useAccountList, useAccountPart } from '../accounts';

export const useMembers = (account, options) => useAccountPart(account.id, 'members', options);
export const invite = (account, fields) => changeAccount(account, 'post', '/members', fields);
export const useWithdrawInvitation = ({ id, account_id }) =>
  useAccountAction(account_id, () => api.delete(`/invitations/${id}`));
export const useRemoveMember = (account, member, isMe) =>
  useAccountAction(account.id, () =>
    api.delete(isMe ? `/accounts/${account.id}/membership` : `/accounts/${account.id}/members/${member.user_id}`),
  );

export const useInvitations = options => useApiQuery(['me', 'invitations'], '/me/invitations', options);

/** Takes `accept` or `decline`. */
export const useAnswerInvitation = ({ id }, onAnswered) =>
  useMutation({
    mutationFn: answer => api.post(`/invitations/${id}/${answer}`),
    async onSuccess(account, answer) {
      await refresh({ queryKey: ['accounts'] });
      onAnswered(answer);
    },
    onError: showFailure,
    onSettled: () => refresh({ queryKey: ['me'] }),
  });

export const useSecondApprovals = (account, params) => useAccountList(account.id, 'second-approvals', { params });
export const usePendingApprovals = account => useSecondApprovals(account, { status: 'pending' });
export const answerRequest = ({ id, account_id }, answer, body) =>
  api.post(`/second-approvals/${id}/${answer}`, body).finally(() => refreshAccount(account_id));
