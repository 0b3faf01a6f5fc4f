import { found } from '#core/refusal';
import { listOf } from '#platform/http';
import {
  challengeRequest,
  challengeSchema,
  deviceKeyRequest,
  keySchema,
  passkeyOptionsSchema,
  passkeyRequest,
  passwordProof,
} from './schemas.js';

const seenFrom = (session, key) => ({ ...key, is_current: key.session_id === session.id });

export function addApprovalRoutes({ http, db, bus }, { challenges, deviceKeys, passkeys, keysOf }) {
  const post = (path, summary, body, response, handle) =>
    http.route({ method: 'post', path, summary, body, response }, handle);

  post(
    '/approvals/challenges',
    'A challenge for a key to sign',
    challengeRequest,
    challengeSchema,
    async ({ user, session, body }) => {
      const challenge = challenges.issue(session, body.subject);
      const hasDeviceKey = await deviceKeys.isEnrolled(session);
      return {
        challenge,
        has_device_key: hasDeviceKey,
        passkey_options: hasDeviceKey ? null : await passkeys.approvalOptions(user, challenge),
      };
    },
  );

  post('/me/device-keys', "Enrol this phone's biometric key", deviceKeyRequest, keySchema, async request =>
    seenFrom(request.session, await deviceKeys.enrol(request, request.body)),
  );

  post('/me/passkeys/options', 'Begin enrolling a passkey', passwordProof, passkeyOptionsSchema, async request => ({
    options: await passkeys.enrolmentOptions(request, request.body.password),
  }));

  post('/me/passkeys', 'Finish enrolling a passkey', passkeyRequest, keySchema, async request =>
    seenFrom(request.session, await passkeys.enrol(request, request.body)),
  );

  http.route(
    { path: '/me/keys', summary: 'Biometric keys and passkeys', response: listOf(keySchema) },
    async ({ user, session }) => ({ items: (await keysOf(user)).map(key => seenFrom(session, key)) }),
  );

  http.route(
    { method: 'delete', path: '/me/keys/:id', summary: 'Remove a biometric key or passkey' },
    async ({ user, params }) => {
      found(await db.models.ApprovalKey.destroy({ where: { id: params.id, user_id: user.id } }), 'Key');
      bus.publish('user_changed', { user_id: user.id });
    },
  );
}
