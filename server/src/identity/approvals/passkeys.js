import { Refusal } from '#core/refusal';
import { createChallenges } from './challenges.js';
import { saveKey } from './saveKey.js';

// It takes longer to load than any other package, and no command needs it.
const webAuthn = () => import('@simplewebauthn/server');

// EdDSA, ES256 and RS256.
const ALGORITHMS = [-8, -7, -257];
const UNVERIFIED = { verified: false };

// A device is kept from making a second passkey only by the list that it was shown, so that list must still be whole.
const enrolmentBeside = credentials => `enrolment ${credentials.map(({ id }) => id).sort()}`;

export function createPasskeys(ctx) {
  const { ApprovalKey } = ctx.db.models;
  // These have a purpose of their own because they stand for the password, which an approval's challenge does not.
  const enrolments = createChallenges(ctx, 'passkey enrolments');
  const siteName = () => new URL(ctx.settings.BROLGA_PUBLIC_URL).hostname;
  const expectations = ({ challenge, credential }) => ({
    response: credential,
    expectedChallenge: challenge,
    expectedOrigin: ctx.settings.BROLGA_PUBLIC_URL,
    expectedRPID: siteName(),
    requireUserVerification: true,
  });

  async function credentialsOf(user) {
    const keys = await ApprovalKey.findAll({ where: { user_id: user.id, method: 'passkey' }, raw: true });
    return keys.map(key => ({ id: key.credential_id, transports: key.transports ?? undefined }));
  }

  return {
    async enrolmentOptions({ user, session }, password) {
      await ctx.auth.confirmPassword({ user, session }, password);
      const excludeCredentials = await credentialsOf(user);
      const { generateRegistrationOptions } = await webAuthn();
      return generateRegistrationOptions({
        rpName: 'Brolga',
        rpID: siteName(),
        userID: Buffer.from(user.id),
        userName: user.email,
        challenge: Buffer.from(enrolments.issue(session, enrolmentBeside(excludeCredentials)), 'base64url'),
        excludeCredentials,
        authenticatorSelection: { residentKey: 'preferred', userVerification: 'required' },
        supportedAlgorithmIDs: ALGORITHMS,
      });
    },

    async enrol(caller, request) {
      const checkChallenge = async () =>
        enrolments.check(caller.session, enrolmentBeside(await credentialsOf(caller.user)), request.challenge);
      await checkChallenge();
      const { verifyRegistrationResponse } = await webAuthn();
      const { verified, registrationInfo } = await verifyRegistrationResponse({
        ...expectations(request),
        supportedAlgorithmIDs: ALGORITHMS,
      }).catch(() => UNVERIFIED);
      const { id, publicKey, counter, transports } = registrationInfo?.credential ?? {};
      if (!verified || (await ApprovalKey.count({ where: { credential_id: id } })) > 0) {
        throw new Refusal('approval_failed', 'That passkey could not be added. Please try again.');
      }
      await enrolments.spend(request.challenge);
      const name = request.name ?? caller.session.name;
      const key = { method: 'passkey', name, public_key: Buffer.from(publicKey), counter, transports };
      return ctx.auth.whileSignedIn(caller, async () => {
        await checkChallenge();
        return saveKey(ctx, caller, key, { credential_id: id });
      });
    },

    async approvalOptions(user, challenge) {
      const allowCredentials = await credentialsOf(user);
      if (allowCredentials.length === 0) return null;
      const { generateAuthenticationOptions } = await webAuthn();
      return generateAuthenticationOptions({
        rpID: siteName(),
        allowCredentials,
        challenge: Buffer.from(challenge, 'base64url'),
        userVerification: 'required',
      });
    },

    async hasSigned({ user }, approval) {
      const key = await ApprovalKey.findOne({ where: { user_id: user.id, credential_id: approval.credential.id } });
      if (!key) return false;
      const { verifyAuthenticationResponse } = await webAuthn();
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...expectations(approval),
        credential: { id: key.credential_id, publicKey: new Uint8Array(key.public_key), counter: Number(key.counter) },
      }).catch(() => UNVERIFIED);
      if (verified) await key.update({ counter: authenticationInfo.newCounter });
      return verified;
    },
  };
}
