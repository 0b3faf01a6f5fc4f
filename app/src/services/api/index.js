import { send, withVerbs } from './client';
import { tokens } from './tokens';

export { ApiError } from './ApiError';
export { guestApi } from './client';

const UPLOAD_MS = 120_000;

/** Runs `call(headers)` with the access token, and after a 401 once more with a fresh one. */
export async function authorised(call) {
  const callWith = token => call({ Authorization: `Bearer ${token}` });
  const token = await tokens.access();
  try {
    return await callWith(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return callWith(await tokens.access(token));
  }
}

/** The signed-in routes. The verbs take axios's arguments and give the answer's body. */
export const api = withVerbs(request =>
  authorised(headers => send({ ...request, headers: { ...request.headers, ...headers } })),
);

/** Posts a multipart form. A value is text, or a file from services/device/filePicker. */
export function upload(path, fields, options) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) form.append(name, value.formPart ?? value);
  }
  return api.post(path, form, { timeout: UPLOAD_MS, headers: { 'Content-Type': 'multipart/form-data' }, ...options });
}
