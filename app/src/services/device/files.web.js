import { toApiError } from '../api/ApiError';

const REVOKE_AFTER_MS = 60_000;

const unreachable = () => Promise.reject(toApiError({}));

export async function fetchToFile({ url, headers, filename }) {
  const response = await fetch(url, { headers }).catch(unreachable);
  if (!response.ok) {
    throw toApiError({ response: { status: response.status, data: await response.json().catch(() => null) } });
  }
  const href = URL.createObjectURL(await response.blob().catch(unreachable));
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_AFTER_MS);
  return true;
}
