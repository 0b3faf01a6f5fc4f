import { Op } from 'sequelize';

/** The main login has been keeping up, so only the last fortnight's notifications are unread. */
export function story({ ctx, past }, { main }) {
  const where = { user_id: main.user_id, created_at: { [Op.lt]: past.daysAgo(14) } };
  return [
    {
      at: past.end,
      run: () => ctx.db.models.Notification.update({ read_at: past.end, shown_at: past.end }, { where }),
    },
  ];
}
