import { authenticatorCodeSchema, codeSchema } from '#core/auth/schemas';
import { authenticatorApproval } from '#core/auth/security';
import { Refusal } from '#core/refusal';
import { timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { AUTHENTICATOR_ADDED, AUTHENTICATOR_REMOVED, RECOVERY_CODES_REPLACED } from './mails.js';

const provenRequest = z.object({
  code: authenticatorCodeSchema.describe("The app's code, or a recovery code"),
  approval: approvalSchema,
});
const recoveryCodesSchema = z.object({ recovery_codes: z.array(z.string()).describe('Shown once. Each works once.') });

const alreadyAdded = () => new Refusal('wrong_state', 'You already have an authenticator app. Remove it first.');
const notBegun = () => new Refusal('wrong_state', 'This set-up has ended. Please start again.');

export function addAuthenticatorRoutes({ db, http, mail, clock, auth, approvals }) {
  const { Authenticator } = db.models;
  const { authenticators } = auth;
  const post = (path, route, handle) =>
    http.route({ method: 'post', path: `/me/authenticator${path}`, ...route }, handle);
  const checkApproved = ({ user, session, body: { approval } }, change) =>
    approvals.verify({ user, session, approval, subject: authenticatorApproval(change) });

  async function checkProven(request, change) {
    const { user, body } = request;
    const authenticator = await authenticators.find(user.id);
    if (!authenticator) throw new Refusal('wrong_state', 'You have no authenticator app');
    await checkApproved(request, change);
    await authenticators.redeem(authenticator, { user, code: body.code });
  }

  const changeAndTell = (request, notice, change) =>
    auth.whileSignedIn(request, async () => {
      const result = await change(request.user.id);
      await mail.send({ to: request.user.email, ...notice });
      auth.announce(request.user.id);
      return result;
    });
  const newRecoveryCodes = async userId => ({ recovery_codes: await authenticators.issueRecoveryCodes(userId) });

  http.route(
    {
      path: '/me/authenticator',
      summary: "The user's authenticator app",
      response: z.object({ added_at: timestamp.nullable().describe('Null without one'), recovery_codes_left: z.int() }),
    },
    async ({ user }) => ({
      added_at: (await authenticators.find(user.id))?.added_at ?? null,
      recovery_codes_left: await authenticators.codesLeft(user.id),
    }),
  );

  post(
    '/key',
    {
      summary: 'Begin adding an authenticator app',
      body: z.object({ approval: approvalSchema }),
      response: z.object({ key: z.string().describe('In base 32'), uri: z.string().describe('For a QR code') }),
    },
    async request => {
      await checkApproved(request, 'add');
      return auth.whileSignedIn(request, async () => {
        if (await authenticators.find(request.user.id)) throw alreadyAdded();
        return authenticators.issueKey(request);
      });
    },
  );

  post(
    '',
    {
      summary: 'Finish adding an authenticator app, with its first code',
      body: z.object({ code: codeSchema }),
      response: recoveryCodesSchema,
    },
    async request => {
      const { user, session, body } = request;
      const begun = await Authenticator.findByPk(user.id, { raw: true });
      if (begun?.added_at) throw alreadyAdded();
      if (begun?.begun_in !== session.id) throw notBegun();
      await authenticators.redeem(begun, { user, code: body.code });
      return changeAndTell(request, AUTHENTICATOR_ADDED, async () => {
        const current = await Authenticator.findByPk(user.id);
        if (!current?.sealed_key.equals(begun.sealed_key) || current.added_at) throw notBegun();
        await current.update({ added_at: clock.now() });
        // The user cannot see these, so cannot know whose they are.
        await auth.forgetSignedOutDevices(user.id);
        return newRecoveryCodes(user.id);
      });
    },
  );

  post(
    '/recovery-codes',
    { summary: 'Replace the recovery codes', body: provenRequest, response: recoveryCodesSchema },
    async request => {
      await checkProven(request, 'recovery_codes');
      return changeAndTell(request, RECOVERY_CODES_REPLACED, newRecoveryCodes);
    },
  );

  post('/removal', { summary: 'Remove the authenticator app', body: provenRequest }, async request => {
    await checkProven(request, 'remove');
    await changeAndTell(request, AUTHENTICATOR_REMOVED, authenticators.remove);
  });
}
