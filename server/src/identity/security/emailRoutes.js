import { UniqueConstraintError } from 'sequelize';
import { CODE_MINUTES, codeSchema, emailSchema } from '#core/auth/schemas';
import { emailChangeApproval } from '#core/auth/security';
import { Refusal } from '#core/refusal';
import { z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { inEvenTime, userSchema, wrongCode } from '#identity/auth';
import { addressTaken, newAddressCode } from './mails.js';

// A 401 would tell the device that its sign-in has ended.
const WRONG_CODE_STATUS = 422;

// Only the sign-in that approved the change can finish it, so whatever ends that sign-in also calls the change off.
const purposeFor = session => `email change ${session.id}`;

export function addEmailRoutes({ http, rateLimits, auth, approvals }) {
  const perUser = rateLimits.define({ name: 'email_changes', points: 10, seconds: 24 * 3600 });
  const addressOf = c => http.edge.clientAddress(c.env.incoming);

  http.route(
    {
      method: 'post',
      path: '/me/email/codes',
      summary: 'Mail a code to a new address. The answer is the same if that address has a login.',
      body: z.object({ email: emailSchema, approval: approvalSchema }),
      response: z.object({ expires_in: z.int() }),
    },
    async ({ user, session, body: { email, approval }, c }) => {
      if (email === user.email)
        throw new Refusal('invalid_request', 'That is already your e-mail address', { field: 'email' });
      await approvals.verify({ user, session, approval, subject: emailChangeApproval(email) });
      await perUser.spend(user.id);
      const request = { purpose: purposeFor(session), email, address: addressOf(c) };
      await inEvenTime(async () =>
        auth.codes.issue(request, (await auth.findUser(email)) ? addressTaken : newAddressCode),
      );
      return { expires_in: CODE_MINUTES * 60 };
    },
  );

  http.route(
    {
      method: 'post',
      path: '/me/email',
      summary: 'Move the login to the address that got the code. Nothing can leave for the next 24 hours.',
      body: z.object({ email: emailSchema, code: codeSchema }),
      response: userSchema,
    },
    async ({ user, session, body: { email, code }, c }) => {
      // A repeat whose first reply was lost.
      if (email === user.email) return user;
      const status = WRONG_CODE_STATUS;
      await auth.codes.redeem({ purpose: purposeFor(session), email, code, address: addressOf(c), status });
      return auth
        .whileSignedIn({ user, session }, () => auth.moveTo(user.id, email))
        .catch(error => Promise.reject(error instanceof UniqueConstraintError ? wrongCode(status) : error));
    },
  );
}
