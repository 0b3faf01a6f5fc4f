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
  show: (request, order) => showPlaced(order),
};

const RECORD = {
  lookUp: async ({ kind, id }) => ({ record: await getIfAny(`/${kind}/${id}`) }),
  async callOff({ kind, id, accountId }) {
    await api.post(`/accounts/${accountId}/cancelled-requests`, { makes: kind, request_id: id });
    return getIfAny(`/${kind}/${id}`);
  },
  show({ kind }, record) {
    remember(kind, record);
    openPath(`/${kind}/${record.id}`);
  },
};

/**
 * How to ask the server about a request.
 *
 *   lookUp    gives the `record` that it made, or else whether it `isExpired`
 *   callOff   makes sure that it is never booked, even if it is still on its way; gives its record if it already was
 *   show      opens its record
 */
export const enquiriesFor = request => (request.kind === 'orders' ? ORDER : RECORD);

export const postRequest = ({ path, body }, approval) => api.post(path, { ...body, approval });
