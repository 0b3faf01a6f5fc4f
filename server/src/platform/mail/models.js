import { Op } from 'sequelize';
import { BOOLEAN, INSTANT, INTEGER, JSONB, serialKey, table, TEXT } from '#platform/db';

export const models = {
  OutboxMail: table(
    'mail_outbox',
    {
      id: serialKey(),
      message: JSONB,
      attempts: INTEGER,
      due_at: INSTANT,
      expires_at: INSTANT,
      is_perishable: BOOLEAN,
      claimed_until: INSTANT,
      failing_since: INSTANT,
      failure: TEXT,
    },
    { scopes: { stuck: { where: { failing_since: { [Op.ne]: null } } } } },
  ),
};
