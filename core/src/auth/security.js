import { approvalSubject } from '../approvalSubject.js';

export const COOLING_OFF_HOURS = 24;
export const RECOVERY_WAIT_HOURS = 72;

export const emailChangeApproval = email => approvalSubject('email_change', { email });
/** `change` is `add`, `remove` or `recovery_codes`. */
export const authenticatorApproval = change => approvalSubject('authenticator', { change });
