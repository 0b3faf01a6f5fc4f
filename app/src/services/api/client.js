import axios from 'axios';
import { serverUrl } from '../device/build';
import { toApiError } from './ApiError';
import { offline } from './reachability';

const SLOW_CALL_MS = 10_000;

const http = axios.create({
  baseURL: `${serverUrl}/v1`,
  timeout: SLOW_CALL_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Gives the answer's body, or throws an ApiError. */
export async function send(request) {
  try {
    const { data } = await http.request(request);
    offline.set(false);
    return data;
  } catch (cause) {
    if (axios.isCancel(cause) || !axios.isAxiosError(cause)) throw cause;
    const error = toApiError(cause);
    if (error.code !== 'timeout') offline.set(error.code === 'offline');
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

/** Asks only so that `offline` learns the answer. */
export const checkReachable = () => guestApi.get('/healthz', { baseURL: serverUrl }).catch(() => {});
