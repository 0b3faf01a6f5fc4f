import { IF_NOT_YOU } from '#identity/auth';

const WORDS = { device_key: 'Biometric approval', passkey: 'A passkey' };

/** Stores a key in place of the user's keys that match `replacing`, and tells them. */
export const saveKey = (ctx, { user, session }, key, replacing) =>
  ctx.auth.whileSignedIn({ user, session }, async () => {
    const { ApprovalKey } = ctx.db.models;
    await ApprovalKey.destroy({ where: { user_id: user.id, ...replacing } });
    const saved = await ApprovalKey.create({ ...key, ...replacing, user_id: user.id, created_at: new Date() });
    await ctx.mail.send({
      to: user.email,
      subject: `${WORDS[key.method]} was added to your Brolga login`,
      text: `${WORDS[key.method]} was set up on "${key.name}". It can approve orders and withdrawals.\n\n${IF_NOT_YOU}`,
    });
    ctx.bus.publish('user_changed', { user_id: user.id });
    return saved.get({ plain: true });
  });
