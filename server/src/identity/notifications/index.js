import { MINUTE_MS } from '#core/calendar/dates';
import { inAccount } from './inAccount.js';
import { mailUnshown } from './mailUnshown.js';
import { models } from './models.js';
import { addNotificationRoutes } from './routes.js';
import { notificationSchema } from './schemas.js';
import { notificationPages } from './sql.js';

/** `emailed` says that the subject has a mail of its own, so no copy follows. */
const toRow = ({ emailed = false, ...notification }, now) => ({
  ...notification,
  created_at: now,
  mail_due_at: emailed ? null : new Date(now.getTime() + MINUTE_MS),
});

const eventOf = row => ({ user_id: row.user_id, event: 'notification', payload: notificationSchema.parse(row) });

function setup(ctx) {
  const { Notification } = ctx.db.models;
  addNotificationRoutes(ctx);
  ctx.jobs.add({
    name: 'mail_notifications',
    everyMs: 5000,
    waitsAfterRestore: true,
    run: now => mailUnshown(ctx, now),
  });

  /** Joins an open transaction. A notification whose `key` its user already has is dropped. */
  async function sendAll(notifications) {
    const now = ctx.clock.now();
    const ids = notifications.map(notification => notification.account_id).filter(Boolean);
    const accounts = ids.length > 0 ? await ctx.db.models.Account.findAll({ where: { id: ids }, raw: true }) : [];
    const byId = new Map(accounts.map(account => [account.id, account]));
    const rows = notifications
      .flatMap(each => (each.account_id ? inAccount(byId.get(each.account_id), each) : each))
      .map(each => toRow(each, now));
    for (const row of await ctx.db.insertRows('notifications', rows, 'ON CONFLICT DO NOTHING RETURNING *')) {
      ctx.bus.publish('user_event', eventOf(row));
    }
  }

  ctx.hooks.on({
    exportUser: user => ({ notifications: notificationPages(ctx.db, user) }),
    eraseUser: user => Notification.destroy({ where: { user_id: user.id } }),
  });

  return {
    sendAll,
    send: notification => sendAll([notification]),

    /** Inside the books, where the command's own key guards against repeats. */
    write(book, notification) {
      for (const copy of inAccount(book.account, notification))
        book.announce('user_event', eventOf(book.insert('notifications', toRow(copy, book.now))));
    },
  };
}

export const notificationsArea = {
  name: 'notifications',
  needs: ['db', 'bus', 'jobs', 'http', 'mail', 'access'],
  models,
  setup,
};
