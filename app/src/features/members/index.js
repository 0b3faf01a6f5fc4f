import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

export const InvitationPrompts = lazyNamed(() => import('./prompts'), 'InvitationPrompts');

const whoDidIt = { key: 'members', order: 5, component: lazyNamed(() => import('./WhoDidIt'), 'WhoDidIt') };

const inSettings = { section: 'settings' };

export default {
  strings,
  screens: [
    screen('members', 'members:title', () => import('./MembersScreen'), inSettings),
    screen('invite', 'members:invite.title', () => import('./InviteScreen'), inSettings),
    screen('approvals', 'members:approvals.title', () => import('./ApprovalsScreen'), inSettings),
    screen('invitations', 'members:invitations.title', () => import('./InvitationsScreen'), inSettings),
  ],
  slots: {
    'home.prompts': [
      { key: 'invitations', order: 4, component: InvitationPrompts },
      { key: 'approvals', order: 5, component: lazyNamed(() => import('./prompts'), 'ApprovalPrompts') },
    ],
    'order.sections': [whoDidIt],
    'plan.sections': [{ ...whoDidIt, order: 60 }],
    'debit.sections': [whoDidIt],
    'stop.sections': [whoDidIt],
    'transfer.sections': [whoDidIt],
    'move.sections': [whoDidIt],
    'settings.rows': [
      {
        key: 'members',
        group: 'account',
        order: 16,
        icon: 'account-multiple-outline',
        title: 'members:title',
        path: pathTo.members(),
      },
    ],
  },
};
