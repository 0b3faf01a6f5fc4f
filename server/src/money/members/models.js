import { Op } from 'sequelize';
import { idOf, INSTANT, table, TEXT, UUID, uuidKey } from '#platform/db';

export const models = {
  Invitation: table(
    'invitations',
    {
      id: uuidKey(),
      account_id: idOf('Account'),
      email: TEXT,
      role: TEXT,
      invited_by: UUID,
      created_at: INSTANT,
      expires_at: INSTANT,
      accepted_at: INSTANT,
    },
    {
      scopes: {
        openAt: now => ({ where: { accepted_at: null, expires_at: { [Op.gt]: now } }, order: ['created_at', 'email'] }),
        withAccount: { include: ['account'], raw: true, nest: true },
      },
    },
  ),
};
