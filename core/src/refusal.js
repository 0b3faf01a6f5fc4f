const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  approval_failed: 403,
  not_permitted: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
};

/** A request that Brolga declines on purpose. Its message is written for the person who asked. */
export class Refusal extends Error {
  constructor(code, message, { status = STATUS_BY_CODE[code] ?? 422, ...details } = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** The refusal that `check` throws, or null. */
export function refusalOf(check) {
  try {
    check();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Passes a row through, or refuses in the same way whether it is missing or somebody else's. */
export function found(row, what) {
  if (!row) throw new Refusal('not_found', `${what} not found`);
  return row;
}

/** Turns a failed zod check into a refusal that names the first field at fault. */
export function invalidRequest(zodError) {
  const [{ path, message }] = zodError.issues;
  const field = path.join('.');
  return new Refusal('invalid_request', field ? `${field}: ${message}` : message, field ? { field } : {});
}
