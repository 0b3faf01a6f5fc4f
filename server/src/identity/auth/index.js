import { id, z } from '#platform/http';
import { createIdentify } from './callers.js';
import { createCodes } from './codes.js';
import { createGuessLimits } from './guessLimits.js';
import { createLogins } from './logins.js';
import { models } from './models.js';
import { addProfileRoutes } from './profileRoutes.js';
import { createSessions } from './sessions.js';
import { addSignInRoutes } from './signInRoutes.js';
import { bearerToken } from './tokens.js';

export { privateCookie } from './cookies.js';
export { wrongCredentials } from './logins.js';
export { codeMail, IF_NOT_YOU } from './mails.js';
export { hashPassword, isPassword } from './passwords.js';
export { deviceName, userSchema } from './schemas.js';
export { bearerToken, signedOut } from './tokens.js';

export const authArea = {
  name: 'auth',
  needs: ['db', 'bus', 'jobs', 'rateLimits', 'http', 'mail'],
  models,
  setup(ctx) {
    const { User, Login, Session, OneTimeCode } = ctx.db.models;
    const { guess, forgive } = createGuessLimits(ctx);
    const codes = createCodes(ctx, guess);
    const sessions = createSessions(ctx);
    const logins = createLogins(ctx, { guess, forgive, codes, sessions });
    const identify = createIdentify(ctx);

    ctx.http.guard('investor', c => identify(bearerToken(c)));
    ctx.http.socketEvent('user_update', {
      from: 'server',
      summary: "The user's status or one of their applications changed",
      schema: z.object({ user_id: id }),
    });
    addSignInRoutes(ctx, { logins, sessions, identify });
    addProfileRoutes(ctx, { logins, sessions });
    ctx.jobs.sweepExpired(Session);
    ctx.jobs.sweepExpired(OneTimeCode);

    function announce(userId) {
      ctx.bus.publish('user_changed', { user_id: userId });
      ctx.bus.publish('user_event', { user_id: userId, event: 'user_update', payload: { user_id: userId } });
    }
    const endSessionsOf = userId => sessions.end({ user_id: userId });

    ctx.hooks.on({
      async onSecretRotated() {
        for (const model of [Session, OneTimeCode]) await model.destroy({ where: {} });
      },

      exportUser: async user => ({
        user: await User.findByPk(user.id, { raw: true }),
        devices: await sessions.list(user.id),
      }),

      async eraseUser(user) {
        await Login.destroy({ where: { user_id: user.id } });
        await endSessionsOf(user.id);
        await User.update({ email: null }, { where: { id: user.id } });
      },
    });

    return {
      guess,
      codes,
      identify,
      announce,
      endSessionsOf,
      findUser: logins.findUser,
      createUser: logins.createUser,
      confirmPassword: logins.confirmPassword,
      whileSignedIn: logins.whileSignedIn,
      startSession: sessions.start,
      isCoolingOff: async userId => Boolean(await logins.coolingOffUntil(userId)),

      async setStatus(userId, status) {
        await User.update({ status }, { where: { id: userId } });
        announce(userId);
      },
    };
  },
};
