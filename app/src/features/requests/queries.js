import { useQuery } from '@tanstack/react-query';
import { apiQuery, askNow } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { api } from '../../services/api';
import { queryClient, refreshAccount } from '../../services/cache/queryClient';
import { fetchTradingRules } from '../instrument';
import { orderEndpoint, showPlaced } from '../orders';

const PAGES = {
  transfers: pathTo.transfer,
  plans: pathTo.plan,
  baskets: pathTo.basket,
  runs: pathTo.run,
  rebalances: pathTo.rebalance,
  moves: pathTo.move,
  stops: pathTo.stop,
};

/** One transfer, plan, basket, run or stop. `kind` is the first part of its route. */
export const useRecord = (kind, id, options) =>
  useQuery(askNow(apiQuery([kind, id], `/${kind}/${encodeURIComponent(id)}`, options)));

export const openRecord = (kind, id, opening) => openPath(PAGES[kind](id), opening);

/** Takes in a record that the server has just saved. */
export function remember(kind, record) {
  queryClient.setQueryData([kind, record.id], record);
  refreshAccount(record.account_id);
}

/** Opens the page of a record just saved, by default in place of the form that made it. */
export function showSaved(kind, record, opening = { replace: true }) {
  remember(kind, record);
  openRecord(kind, record.id, opening);
}

const getIfAny = path => api.get(path).catch(error => (error.code === 'not_found' ? null : Promise.reject(error)));
const ifPlaced = order => (order?.events.length > 0 ? order : null);

const ORDER = {
  async lookUp({ id }) {
    const order = await getIfAny(orderEndpoint(id));
    if (order?.status !== 'draft') return { record: ifPlaced(order), isExpired: true };
    // The server's time, since a device's clock may be wrong.
    return { isExpired: (await fetchTradingRules()).now >= order.draft_expires_at };
  },
  async callOff({ id }) {
    // Drafts that were never placed are purged after a week.
    return (await getIfAny(orderEndpoint(id))) && ifPlaced(await api.post(`${orderEndpoint(id)}/cancel`));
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
  show: record => showSaved(kind, record, { replace: false }),
});

/** For a change to the record that the request's `field` names, which takes the request's id as its `edit_id`. */
const enquiriesAboutEdit = (kind, field) =>
  enquiriesAbout(kind, async request => {
    const record = await getIfAny(`/${kind}/${request[field]}`);
    return record?.edit_id === request.id ? record : null;
  });

const PARTICULAR = {
  orders: ORDER,
  plan_edits: enquiriesAboutEdit('plans', 'planId'),
  stop_edits: enquiriesAboutEdit('stops', 'stopId'),
};

/**
 * How to ask the server about a request.
 *
 *   lookUp    gives the `record` that it made, or else whether it `isExpired`
 *   callOff   makes sure that it is never booked, even if it is still on its way; gives its record if it already was
 *   show      opens its record
 */
export const enquiriesFor = ({ kind }) => PARTICULAR[kind] ?? enquiriesAbout(kind);

export const sendRequest = ({ method = 'post', path, body }, approval) => api[method](path, { ...body, approval });
