import { id, z } from '#platform/http';
import { createArrivals } from './arrivals.js';
import { createAuthenticators, placeOfKey } from './authenticators.js';
import { createIdentify } from './callers.js';
import { createCodes } from './codes.js';
import { createGuessLimits } from './guessLimits.js';
import { createKnownDevices } from './knownDevices.js';
import { createLogins } from './logins.js';
import { models } from './models.js';
import { addProfileRoutes } from './profileRoutes.js';
import { createSessions } from './sessions.js';
import { addSignInRoutes } from './signInRoutes.js';
import { bearerToken } from './tokens.js';

export { wrongCredentials } from './arrivals.js';
export { inEvenTime, wrongCode } from './codes.js';
export { privateCookie } from './cookies.js';
export { codeMail, IF_NOT_YOU } from './mails.js';
export { hashPassword, isPassword } from './passwords.js';
export { deviceName, userSchema } from './schemas.js';
export { bearerToken, signedOut } from './tokens.js';

export const authArea = {
  name: 'auth',
  needs: ['db', 'bus', 'jobs', 'rateLimits', 'http', 'mail'],
  models,
  setup(ctx) {
    const { User, Login, Session, OneTimeCode, KnownDevice, Authenticator } = ctx.db.models;
    const { guess, forgive } = createGuessLimits(ctx);
    const codes = createCodes(ctx, guess);
    const devices = createKnownDevices(ctx);
    const sessions = createSessions(ctx, devices);
    const authenticators = createAuthenticators(ctx, guess);
    const logins = createLogins(ctx, { guess, codes, sessions });
    const arrivals = createArrivals(ctx, { guess, forgive, codes, devices, sessions, authenticators, logins });
    const identify = createIdentify(ctx);

    ctx.http.guard('investor', c => identify(bearerToken(c)));
    ctx.http.socketEvent('user_update', {
      from: 'server',
      summary: "The user's status or one of their applications changed",
      schema: z.object({ user_id: id }),
    });
    addSignInRoutes(ctx, { arrivals, sessions, identify });
    addProfileRoutes(ctx, { logins, sessions });
    for (const model of [Session, OneTimeCode, KnownDevice]) ctx.jobs.sweepExpired(model);

    function announce(userId) {
      ctx.bus.publish('user_changed', { user_id: userId });
      ctx.bus.publish('user_event', { user_id: userId, event: 'user_update', payload: { user_id: userId } });
    }
    const endSessionsOf = userId => sessions.revokeAll(userId);

    ctx.hooks.on({
      onEmailChanged: user => announce(user.id),
      sealedColumns: () => [{ model: Authenticator, column: 'sealed_key', placeOf: placeOfKey }],

      async onSecretRotated() {
        for (const model of [Session, OneTimeCode]) await model.destroy({ where: {} });
      },

      exportUser: async user => ({
        user: await User.findByPk(user.id, { raw: true }),
        devices: await sessions.list(user.id),
        authenticator: { added_at: (await authenticators.find(user.id))?.added_at ?? null },
      }),

      async eraseUser(user) {
        await Login.destroy({ where: { user_id: user.id } });
        await endSessionsOf(user.id);
        await authenticators.remove(user.id);
        await User.update({ email: null }, { where: { id: user.id } });
      },
    });

    return {
      guess,
      codes,
      authenticators,
      identify,
      announce,
      endSessionsOf,
      findUser: logins.findUser,
      createUser: logins.createUser,
      confirmPassword: logins.confirmPassword,
      whileSignedIn: logins.whileSignedIn,
      lockLogin: logins.lockLogin,
      moveTo: logins.moveTo,
      coolingOffUntil: logins.coolingOffUntil,
      forgetSignedOutDevices: sessions.forgetSignedOutDevices,
      startSession: sessions.start,

      async setStatus(userId, status) {
        await User.update({ status }, { where: { id: userId } });
        announce(userId);
      },
    };
  },
};
