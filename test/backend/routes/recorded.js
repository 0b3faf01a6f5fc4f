import recorded from '../recorded.json' with { type: 'json' };

/** `ids` names each of the recorded investor's things by the path segment before it. */
export const { ids, replies } = recorded;

export const recordedRoutes = Object.fromEntries(Object.entries(replies).map(([name, body]) => [name, () => body]));

const filledOrder = replies['GET /orders/{id}'];
const otherOrders = replies['GET /accounts/{id}/orders'].items.filter(({ id }) => id !== filledOrder.id);

export const belongings = {
  account: replies['GET /accounts/{id}'],
  positions: replies['GET /accounts/{id}/positions'].items,
  orders: [...otherOrders.map(order => ({ ...order, fills: [], events: [] })), filledOrder],
  alerts: replies['GET /alerts'].items,
  notifications: replies['GET /notifications'].items,
};
