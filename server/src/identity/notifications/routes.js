import { col, fn } from 'sequelize';
import { id, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { notificationSchema } from './schemas.js';

const ids = z.array(id).max(200);
const unreadCount = { unread_count: z.number().int() };

export function addNotificationRoutes({ db, http, clock }) {
  const { Notification } = db.models;
  const countUnread = user => Notification.count({ where: { user_id: user.id, read_at: null } });
  const markShown = where =>
    Notification.update({ shown_at: clock.now(), mail_due_at: null }, { where: { ...where, shown_at: null } });

  http.socketEvent('notification', { from: 'server', summary: 'A new notification', schema: notificationSchema });

  http.route(
    {
      path: '/notifications',
      summary: 'List notifications, or only those that no device has shown',
      query: pageQuery.extend({ unshown: z.stringbool().default(false) }),
      response: listOf(notificationSchema, unreadCount),
    },
    async ({ user, query }) => {
      const where = { user_id: user.id, ...(query.unshown && { shown_at: null }) };
      return { ...(await readSeqPage(Notification, where, query)), unread_count: await countUnread(user) };
    },
  );

  http.route(
    {
      method: 'post',
      path: '/notifications/read',
      summary: 'Mark these notifications, or all of them, as read',
      body: z.object({ ids: ids.optional() }),
      response: z.object(unreadCount),
    },
    async ({ user, body }) => {
      const where = { user_id: user.id, ...(body.ids && { id: body.ids }) };
      const now = clock.now();
      await Notification.update(
        { read_at: now, shown_at: fn('coalesce', col('shown_at'), now), mail_due_at: null },
        { where: { ...where, read_at: null } },
      );
      return { unread_count: await countUnread(user) };
    },
  );

  http.route(
    {
      method: 'post',
      path: '/notifications/shown',
      summary: 'Record that a device has shown these, so that they are not e-mailed',
      body: z.object({ ids }),
    },
    ({ user, body }) => markShown({ user_id: user.id, id: body.ids }),
  );
}
