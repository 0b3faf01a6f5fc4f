import { z } from 'zod';
import { approvalSubject } from '../approvalSubject.js';
import { eachComponent } from '../tax/components.js';

export const SCOPES = ['all', 'crypto'];
export const LINK_DAYS = [7, 30, 90];

const IN_DOLLARS = 'Enter an amount in dollars and cents, such as 1,250.50';
export const dollarsSchema = z.string().regex(/^\d{1,12}(\.\d{1,2})?$/, IN_DOLLARS);
const signedDollars = z.string().regex(/^-?\d{1,12}(\.\d{1,2})?$/, IN_DOLLARS);

export const fundStatementSchema = z.object(
  eachComponent(name => (name === 'cost_base_change' ? signedDollars : dollarsSchema).default('0')),
);

export const reportLinkSchema = z.object({
  label: z.string().trim().min(1, 'Say who the link is for').max(80, 'Use at most 80 characters'),
  days: z
    .number()
    .int()
    .min(1)
    .max(Math.max(...LINK_DAYS)),
});

export const reportLinkSubject = (accountId, { label, days }) =>
  approvalSubject('report_link', { account_id: accountId, label, days });
