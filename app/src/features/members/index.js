import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

export const InvitationPrompts = lazyNamed(() => import('./prompts'), 'InvitationPrompts');

const whoDidIt = { key: 'members', order: 5, component: lazyNamed(() => import('./WhoDidIt'), 'WhoDidIt') };

export default {
  strings,
  screens: [
    screen('members', 'members:title', () => import('./MembersScreen')),
    screen('invite', 'members:invite.title', () => import('./InviteScreen')),
    screen('approvals', 'members:approvals.title', () => import('./ApprovalsScreen')),
    screen('invitations', 'members:invitations.title', () => import('./InvitationsScreen')),
  ],
  slots: {
    'home.prompts': [
      { key: 'invitations', order: 4, component: InvitationPrompts },
      { key: 'approvals', order: 5, component: lazyNamed(() => import('./prompts'), 'ApprovalPrompts') },
    ],
    'order.sections': [whoDidIt],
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
