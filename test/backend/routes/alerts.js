import { randomUUID } from 'node:crypto';
import { isMetBy } from '@brolga/core/alerts/alert';
import { instrumentOf, listOf, NOW, USER } from '../fixtures.js';

export function fireAlerts({ state, emit, notify }, { symbol, last }) {
  for (const alert of state.alerts) {
    if (alert.symbol !== symbol || alert.state !== 'armed' || !isMetBy(alert, last)) continue;
    emit('alert_fired', Object.assign(alert, { state: 'fired', fired_at: NOW, fired_price: last }));
    notify({
      kind: 'alert_fired',
      title: `${symbol} is ${alert.direction} ${alert.level}`,
      body: `It traded at ${last}.`,
      link: `/instruments/${symbol}`,
    });
  }
}

export function alertRoutes({ state }) {
  const unread = () => ({ unread_count: state.notifications.filter(({ read_at }) => !read_at).length });
  const stamp = (ids, changes) =>
    state.notifications.filter(({ id }) => !ids || ids.includes(id)).forEach(one => Object.assign(one, changes));
  return {
    'POST /alerts'({ body }) {
      const armed = { state: 'armed', created_at: NOW, fired_at: null, fired_price: null };
      state.alerts.unshift({
        id: randomUUID(),
        user_id: USER.id,
        instrument: instrumentOf(body.symbol),
        ...body,
        ...armed,
      });
      return state.alerts[0];
    },
    'GET /alerts': () => listOf(state.alerts),
    'GET /notifications': ({ query }) =>
      listOf(
        state.notifications.filter(({ shown_at }) => !(query.unshown && shown_at)),
        unread(),
      ),
    'POST /notifications/shown': ({ body }) => stamp(body.ids, { shown_at: NOW }),
    'POST /notifications/read'({ body }) {
      stamp(body.ids, { shown_at: NOW, read_at: NOW });
      return unread();
    },
  };
}
