import { approvalSubject } from './approvalSubject.js';

export const RETENTION_YEARS = 7;

export const deletionSubject = () => approvalSubject('deletion');
export const surrenderSubject = ({ account_id, symbol, qty }) =>
  approvalSubject('surrender', { account_id, symbol, qty });
