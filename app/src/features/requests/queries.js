import { openPath } from '../../navigation';
import { api, guestApi } from '../../services/api';
import { remember } from '../cash/queries';
import { orderPath } from '../orders/queries';
import { showPlaced } from '../ticket/showPlaced';

const getIfAny = path => api.get(path).catch(error => (error.code === 'not_found' ? null : Promise.reject(error)));
const ifPlaced = order => (order?.events.length > 0 ? order : null);

const ORDER = {
  async lookUp({ id }) {
    const order = await getIfAny(orderPath(id));
    if (order?.status !== 'draft') return { record: ifPlaced(order), isExpired: true };
    // The server's time, since a device's clock may be wrong.
    return { isExpired: (await guestApi.get('/trading-rules')).now >= order.draft_expires_at };
  },
  async callOff({ id }) {
    // Drafts that were never placed are purged after a week.
    return (await getIfAny(orderPath(id))) && ifPlaced(await api.post(`${orderPath(id)}/cancel`));
  },
  show: showPlaced,
};

/** For a request with an id of the caller's own. `find(request)` gives the record that it made, one of `kind`. */
const enquiriesAbout = (kind, find = ({ id }) => getIfAny(`/${kind}/${id}`)) => ({
  lookUp: async request => ({ record: await find(request) }),
  async callOff(request) {
    await api.post(`/accounts/${request.accountId}/cancelled-requests`, {
      makes: request.kind,
      request_id: request.id,
    });
    return find(request);
  },
  show(record) {
    remember(kind, record);
    openPath(`/${kind}/${record.id}`);
  },
});

const PLAN_EDIT = enquiriesAbout('plans', async ({ id, planId }) => {
  const plan = await getIfAny(`/plans/${planId}`);
  return plan?.edit_id === id ? plan : null;
});

/**
 * How to ask the server about a request.
 *
 *   lookUp    gives the `record` that it made, or else whether it `isExpired`
 *   callOff   makes sure that it is never booked, even if it is still on its way; gives its record if it already was
 *   show      opens its record
 */
export const enquiriesFor = ({ kind }) => ({ orders: ORDER, plan_edits: PLAN_EDIT })[kind] ?? enquiriesAbout(kind);

export const sendRequest = ({ method = 'post', path, body }, approval) => api[method](path, { ...body, approval });
