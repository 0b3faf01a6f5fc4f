import { codeSchema, credentialsSchema, passwordChangeSchema } from '#core/auth/schemas';
import { id, z } from '#platform/http';
import { bearerToken, privateCookie } from '#identity/auth';
import { SHIFT_SECONDS } from './reviewers.js';

const reviewerSchema = z.object({ id, email: z.string() }).openapi('Reviewer');

export function addReviewerSignIn({ http, settings, operations }, reviewers) {
  const cookie = privateCookie(settings, { name: 'brolga_console', path: '/v1/console', maxAge: SHIFT_SECONDS });
  http.guard('reviewer', c => reviewers.identify(bearerToken(c) ?? cookie.read(c)));

  http.route(
    {
      method: 'post',
      path: '/console/auth/codes',
      access: 'public',
      summary: "Check a reviewer's password and mail a code",
      body: credentialsSchema,
    },
    ({ body, c }) => reviewers.requestCode({ ...body, address: http.edge.clientAddress(c.env.incoming) }),
  );

  http.route(
    {
      method: 'post',
      path: '/console/auth/sign-in',
      access: 'public',
      summary: 'Sign a reviewer in with their password and mailed code',
      body: credentialsSchema.extend({ code: codeSchema, use_cookie: z.boolean().default(false) }),
      response: z.object({ reviewer: reviewerSchema, access_token: z.string().nullable() }),
    },
    async ({ body, c }) => {
      const { reviewer, token } = await reviewers.signIn({ ...body, address: http.edge.clientAddress(c.env.incoming) });
      await operations.record({ actor: reviewer.email, action: 'sign-in' });
      if (body.use_cookie) cookie.set(c, token);
      return { reviewer, access_token: body.use_cookie ? null : token };
    },
  );

  http.route(
    { method: 'post', path: '/console/auth/sign-out', summary: 'Sign the reviewer out' },
    async ({ session, c }) => {
      await session.destroy();
      cookie.clear(c);
    },
  );

  http.route(
    { path: '/console/me', summary: 'The signed-in reviewer', response: reviewerSchema },
    ({ reviewer }) => reviewer,
  );

  http.route(
    {
      method: 'post',
      path: '/console/me/password',
      summary: "Change the reviewer's password",
      body: passwordChangeSchema,
    },
    request => reviewers.changePassword(request, request.body),
  );
}
