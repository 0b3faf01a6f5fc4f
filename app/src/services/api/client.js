import axios from 'axios';
import { serverUrl } from '../device/build';
import { toApiError } from './ApiError';
import { heardFromServer, offline, timesHeard } from './reachability';

const SLOW_CALL_MS = 10_000;
const PROBE_MS = 4000;
const HEALTH_PATH = '/healthz';

const http = axios.create({
  baseURL: `${serverUrl}/v1`,
  timeout: SLOW_CALL_MS,
  // The server sets no XSRF cookie, and looking for one holds every request until the browser answers.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

/** Gives the answer's body, or throws an ApiError. */
export async function send(request) {
  try {
    const { data } = await http.request(request);
    heardFromServer();
    return data;
  } catch (cause) {
    if (axios.isCancel(cause) || !axios.isAxiosError(cause)) throw cause;
    const error = toApiError(cause);
    if (error.code === 'offline') offline.set(true);
    else if (error.code !== 'timeout') heardFromServer();
    else if (request.url !== HEALTH_PATH) checkReachable();
    throw error;
  }
}

export const withVerbs = call => ({
  get: (url, options) => call({ method: 'get', url, ...options }),
  delete: (url, options) => call({ method: 'delete', url, ...options }),
  post: (url, data, options) => call({ method: 'post', url, data, ...options }),
  put: (url, data, options) => call({ method: 'put', url, data, ...options }),
  patch: (url, data, options) => call({ method: 'patch', url, data, ...options }),
});

/** The routes that need no sign-in. */
export const guestApi = withVerbs(send);

/** Tells `offline` whether anything gets through, since a network that swallows traffic gives no error. */
export async function checkReachable() {
  const heardBefore = timesHeard();
  await guestApi.get(HEALTH_PATH, { baseURL: serverUrl, timeout: PROBE_MS }).catch(() => {});
  if (timesHeard() === heardBefore) offline.set(true);
}
