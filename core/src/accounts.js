import { approvalSubject } from './approvalSubject.js';
import { Refusal } from './refusal.js';

export const ACCOUNT_TYPES = ['individual', 'smsf', 'trust', 'company', 'paper'];
export const ACCOUNT_STATES = ['pending_review', 'active', 'restricted', 'closed'];
export const ACCOUNT_TYPE_NAMES = {
  individual: 'Individual',
  smsf: 'SMSF',
  trust: 'Trust',
  company: 'Company',
  paper: 'Paper',
};

const STATE_REFUSALS = {
  pending_review: ['pending_review', 'Pending review'],
  restricted: ['account_restricted', 'This account is restricted. Contact us to have it reviewed.'],
  closed: ['account_closed', 'This account is closed'],
};

export const accountName = account => account.entity_name ?? ACCOUNT_TYPE_NAMES[account.type];

export const closureApproval = id => approvalSubject('close_account', { id });

export function checkAccountActive(account) {
  if (account.state !== 'active') throw new Refusal(...STATE_REFUSALS[account.state]);
}
