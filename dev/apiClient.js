const BODY_METHODS = ['post', 'put', 'patch'];

async function bodyOf(response) {
  const type = response.headers.get('Content-Type') ?? '';
  if (type.includes('json')) return response.json();
  return type.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
}

/** Gives a reply's body, and throws if the request was refused. */
export function accepted({ status, body }) {
  if (status < 300) return body;
  throw Object.assign(new Error(`${status} ${body.code}: ${body.message}`), { status, code: body.code });
}

/**
 * `get`, `post`, `put`, `patch` and `delete`, each `(path, body, headers)` giving `{ status, headers, body }`.
 * Paths are under /v1 unless they start with /v1, /sandbox or /healthz. `send(path, init)` is a `fetch`.
 */
export function createApiClient(send, accessToken) {
  const call = method => async (path, body, headers) => {
    const isJson = !(body instanceof FormData) && (body !== undefined || BODY_METHODS.includes(method));
    const response = await send(/^\/(v1|sandbox|healthz)\b/.test(path) ? path : `/v1${path}`, {
      method: method.toUpperCase(),
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body ?? {}) : body,
    });
    return { status: response.status, headers: response.headers, body: await bodyOf(response) };
  };
  return Object.fromEntries(['get', 'delete', ...BODY_METHODS].map(method => [method, call(method)]));
}

/** A signed-in investor: what `POST /sandbox/investors` gave, an API client, and the steps of placing an order. */
export function createInvestorClient(send, investor) {
  const api = createApiClient(send, investor.access_token);
  const approval = { method: 'password', password: investor.password };
  const draft = ({ account_id = investor.account_id, ...fields }) =>
    api.post(`/accounts/${account_id}/orders`, {
      side: 'buy',
      type: fields.limit_price ? 'limit' : 'market',
      ...fields,
    });
  const submit = ({ id, warnings = [] }) =>
    api.post(`/orders/${id}/submit`, { approval, acknowledged: warnings.map(({ code }) => code) });
  const order = async fields => accepted(await submit(accepted(await draft(fields))));
  return { ...investor, ...api, approval, draft, submit, order };
}
