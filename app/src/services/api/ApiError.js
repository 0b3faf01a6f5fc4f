import i18next from 'i18next';

const GATEWAY_STATUSES = [502, 503, 504];
const TOO_MANY_REQUESTS = 429;

/** Every failed call. `message` is fit to show; `code` is the server's, or `timeout` or `offline`. */
export class ApiError extends Error {
  constructor({ code, message = i18next.t(`app:failures.${code}`), ...details }, status = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    /** False when the server may have acted although no answer came. */
    this.isRefusal = status >= 400 && status < 500;
    /** Asking again would get the same answer. */
    this.isFinal = this.isRefusal && status !== TOO_MANY_REQUESTS;
  }
}

export function toApiError({ code, response }) {
  if (!response) return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'offline' });
  const { data, status } = response;
  if (data?.code && data.message) return new ApiError(data, status);
  return new ApiError({ code: GATEWAY_STATUSES.includes(status) ? 'offline' : 'server_error' }, status);
}
