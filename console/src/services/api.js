import axios from 'axios';
import i18next from 'i18next';

const SLOW_CALL_MS = 30_000;
const UPLOAD_MS = 10 * 60_000;

/** The routes under /v1. Each verb gives the answer's body, or throws an error whose `message` is fit to show. */
export const api = axios.create({ baseURL: '/v1', timeout: SLOW_CALL_MS, withXSRFToken: false });

api.interceptors.response.use(
  response => response.data,
  async ({ response }) => {
    const body = response?.data;
    const refusal = body instanceof Blob ? await new Response(body).json().catch(() => null) : body;
    const { code = 'unreachable', message = i18next.t('unreachable'), ...details } = refusal?.code ? refusal : {};
    throw Object.assign(new Error(message), { code, details, status: response?.status });
  },
);

/** Posts a multipart form. A value is text, a File, or an array of either. */
export const upload = (path, fields) =>
  api.postForm(path, fields, { timeout: UPLOAD_MS, formSerializer: { indexes: null } });

export async function download(path, filename) {
  const href = URL.createObjectURL(await api.get(path, { responseType: 'blob', timeout: UPLOAD_MS }));
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  setTimeout(() => URL.revokeObjectURL(href), SLOW_CALL_MS);
}

/** Runs one of the operations that the `brolga` command also offers. */
export const runOperation = (name, input = {}) =>
  api.post(`/console/operations/${name}`, input, { timeout: UPLOAD_MS });
