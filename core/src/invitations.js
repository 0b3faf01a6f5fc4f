import { z } from 'zod';
import { approvalSubject } from './approvalSubject.js';
import { emailSchema } from './auth/schemas.js';
import { ROLES } from './members.js';

export const INVITATION_DAYS = 14;

export const invitationTerms = z.object({ email: emailSchema, role: z.enum(ROLES) });

export const invitationApproval = (accountId, { email, role }) =>
  approvalSubject('invitation', { account_id: accountId, email, role });
