import { approvalSubject } from './approvalSubject.js';

export const ACTIONS = [
  'view',
  'trade', // Orders, plans and baskets
  'move', // Money and holdings, and where they can be sent
  'manage', // Settings, declarations, applications, and who else can see it
];

const ACTIONS_OF = { view: ['view'], trade: ['view', 'trade'], admin: ACTIONS };
export const ROLES = Object.keys(ACTIONS_OF);

export const roleAllows = (role, action) => Boolean(ACTIONS_OF[role]?.includes(action));

/** Each person's role by user id. The owner is always an admin, and `account.members` has the others. */
export const rolesIn = account => ({ [account.user_id]: 'admin', ...account.members });

export const roleOf = (account, userId) => rolesIn(account)[userId];

/** The ids of everyone who may do `action` in an account. */
export const membersWho = (account, action) =>
  Object.entries(rolesIn(account)).flatMap(([userId, role]) => (roleAllows(role, action) ? [userId] : []));

/** The roles that an account can give. Only a fund, trust or company is run by more than one person. */
export function rolesOffered({ type }) {
  if (type === 'paper') return [];
  return type === 'individual' ? ['view'] : ROLES;
}

export const SECOND_APPROVAL_DAYS = 7;

export const secondApproval = id => approvalSubject('second_approval', { id });
