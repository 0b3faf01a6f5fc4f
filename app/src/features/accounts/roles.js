import { roleAllows } from '@brolga/core/members';

/** Whether the user may `trade`, `move` or `manage` there. With no account yet, the way to open one stays on offer. */
export const can = (account, action) => roleAllows(account?.role ?? 'admin', action);

/** Leaves out controls that the user's role would only have refused. */
export const IfCan = ({ account, action, children }) => (can(account, action) ? children : null);
