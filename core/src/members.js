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

const peopleIn = ({ user_id: owner, members }) => [owner, ...Object.keys(members ?? {}).filter(id => id !== owner)];

/** The owner is always an admin, and `account.members` has the others. */
export const roleOf = (account, userId) =>
  account.members?.[userId] ?? (userId === account.user_id ? 'admin' : undefined);

/** Each person's role by user id. */
export const rolesIn = account => Object.fromEntries(peopleIn(account).map(id => [id, roleOf(account, id)]));

/** The ids of everyone who may do `action` in an account. */
export const membersWho = (account, action) =>
  peopleIn(account).filter(userId => roleAllows(roleOf(account, userId), action));

/** The roles that an account can give. Only a fund, trust or company is run by more than one person. */
export function rolesOffered({ type }) {
  if (type === 'paper') return [];
  return type === 'individual' ? ['view'] : ROLES;
}

export const SECOND_APPROVAL_DAYS = 7;

export const secondApproval = id => approvalSubject('second_approval', { id });
