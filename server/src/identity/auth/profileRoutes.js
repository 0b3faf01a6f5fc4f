import { passwordChangeSchema } from '#core/auth/schemas';
import { found } from '#core/refusal';
import { listOf, timestamp, z } from '#platform/http';
import { sessionSchema, userSchema } from './schemas.js';

export function addProfileRoutes(ctx, { logins, sessions }) {
  const { http, db } = ctx;
  http.route(
    {
      path: '/me',
      summary: 'The signed-in user',
      response: z.object({
        ...userSchema.shape,
        legal_name: z.string().nullable(),
        cooling_off_until: timestamp.nullable(),
      }),
    },
    async ({ user }) => ({
      ...(await db.models.User.findByPk(user.id, { raw: true })),
      legal_name: (await ctx.hooks.legalNameOf(user.id))[0],
      cooling_off_until: await logins.coolingOffUntil(user.id),
    }),
  );

  http.route(
    {
      method: 'post',
      path: '/me/password',
      summary: 'Change the password and sign other devices out',
      body: passwordChangeSchema,
    },
    request => logins.changePassword(request, request.body),
  );

  http.route(
    { path: '/me/sessions', summary: 'Signed-in devices', response: listOf(sessionSchema) },
    async ({ user, session }) => ({
      items: (await sessions.list(user.id)).map(row => ({ ...row, is_current: row.id === session.id })),
    }),
  );

  http.route({ method: 'delete', path: '/me/sessions', summary: 'Sign every other device out' }, ({ user, session }) =>
    sessions.revokeOthers(user, session),
  );

  http.route({ method: 'delete', path: '/me/sessions/:id', summary: 'Sign a device out' }, async ({ user, params }) =>
    found(await sessions.revoke({ id: params.id, user_id: user.id }), 'Device'),
  );
}
