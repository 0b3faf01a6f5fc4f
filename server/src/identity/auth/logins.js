import { COOLING_OFF_HOURS } from '#core/auth/security';
import { HOUR_MS } from '#core/calendar/dates';
import { Refusal } from '#core/refusal';
import { isSigned, sign } from '#platform/runtime';
import { CODE_MAILS, emailChanged, PASSWORD_CHANGED } from './mails.js';
import { hashPassword, isPassword } from './passwords.js';
import { signedOut } from './tokens.js';

/** A login's address and password, and what proves or changes them. */
export function createLogins(ctx, { guess, codes, sessions }) {
  const { db, settings, clock } = ctx;
  const { User, Login, Session } = db.models;
  // Spares a run of approvals the slow hash. It lives as long as the guard's session object: a minute at most.
  const provenPasswords = new WeakMap();

  const findUser = email => User.findOne({ where: { email: email.toLowerCase() }, raw: true });
  const lockLogin = userId => Login.findByPk(userId, { lock: true });

  async function createUser({ email, password, status = 'new' }) {
    const passwordHash = await hashPassword(password);
    return db.transaction(async () => {
      const user = await User.create({ email: email.toLowerCase(), status, created_at: clock.now() });
      await Login.create({ user_id: user.id, password_hash: passwordHash });
      return user.get({ plain: true });
    });
  }

  async function confirmPassword({ user, session }, password) {
    const isRight = await guess({ target: `approval ${user.id}` }, async () => {
      if (isSigned(settings, 'proven passwords', password, provenPasswords.get(session))) return true;
      const login = await Login.findByPk(user.id, { raw: true });
      if (!(await isPassword(login?.password_hash, password))) return false;
      provenPasswords.set(session, sign(settings, 'proven passwords', password));
      return true;
    });
    if (!isRight) throw new Refusal('approval_failed', 'That password is not right');
  }

  /** Runs `work` so that a reset comes wholly before it, and refuses it, or wholly after, and undoes it. */
  const whileSignedIn = ({ user, session }, work) =>
    db.transaction(async () => {
      const login = await lockLogin(user.id);
      if (!(await Session.findByPk(session.id))) throw signedOut();
      return work(login);
    });

  return {
    findUser,
    lockLogin,
    createUser,
    confirmPassword,
    whileSignedIn,

    async coolingOffUntil(userId) {
      const login = await Login.findByPk(userId, { attributes: ['reset_at'], raw: true });
      const until = login?.reset_at && new Date(login.reset_at.getTime() + COOLING_OFF_HOURS * HOUR_MS);
      return until > clock.now() ? until : null;
    },

    /** Starts the hold, and gives the changed user. The caller has locked the login, and seen the address proven. */
    async moveTo(userId, email) {
      const former = await User.findByPk(userId, { raw: true });
      const user = { ...former, email };
      await User.update({ email }, { where: { id: userId } });
      await Login.update({ reset_at: clock.now() }, { where: { user_id: userId } });
      for (const each of [former.email, email]) await codes.revoke(each, Object.keys(CODE_MAILS));
      await ctx.hooks.onEmailChanged(user, former.email);
      await ctx.mail.send({ to: former.email, ...emailChanged(email) });
      return user;
    },

    async changePassword({ user, session }, { current_password: current, password }) {
      await confirmPassword({ user, session }, current);
      const passwordHash = await hashPassword(password);
      await whileSignedIn({ user, session }, async login => {
        await login.update({ password_hash: passwordHash });
        await sessions.revokeOthers(user, session);
        await ctx.mail.send({ to: user.email, ...PASSWORD_CHANGED });
        ctx.bus.publish('user_changed', { user_id: user.id });
      });
    },
  };
}
