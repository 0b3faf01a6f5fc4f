import { id, z } from '../http/schemas.js';
import { createIdentify } from './callers.js';
import { createCodes } from './codes.js';
import { createGuessLimits } from './guessLimits.js';
import { createLogins } from './logins.js';
import { defineAuthModels } from './models.js';
import { addProfileRoutes } from './profileRoutes.js';
import { createSessions } from './sessions.js';
import { addSignInRoutes } from './signInRoutes.js';
import { sweepExpired } from './sweepExpired.js';
import { bearerToken } from './tokens.js';

export const authArea = {
  name: 'auth',
  setup(ctx) {
    defineAuthModels(ctx.db);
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
    sweepExpired(ctx, Session);
    sweepExpired(ctx, OneTimeCode);

    function announce(userId) {
      ctx.bus.publish('user_changed', { user_id: userId });
      ctx.bus.publish('user_event', { user_id: userId, event: 'user_update', payload: { user_id: userId } });
    }
    const endSessionsOf = userId => sessions.end({ user_id: userId });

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
    };
  },
};
