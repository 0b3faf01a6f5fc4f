import { send, withVerbs } from './client';
import { tokens } from './tokens';

export { ApiError } from './ApiError';
export { guestApi } from './client';

const UPLOAD_MS = 120_000;

/** The signed-in routes. The verbs take axios's arguments and give the answer's body. */
export const api = withVerbs(request =>
  tokens.authorise(headers => send({ ...request, headers: { ...request.headers, ...headers } })),
);

/** Posts a multipart form. A value is text, or one or more files from services/device/filePicker. */
export function upload(path, fields, options) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    for (const part of [value ?? []].flat()) form.append(name, part.formPart ?? part);
  }
  return api.post(path, form, { timeout: UPLOAD_MS, headers: { 'Content-Type': 'multipart/form-data' }, ...options });
}
