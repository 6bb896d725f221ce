const TRANSIENT_CODES = ['NETWORK_ERROR', 'TIMEOUT', 'SERVICE_UNAVAILABLE'];
const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ code, message, status = null, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return (
      TRANSIENT_CODES.includes(this.code) ||
      this.status >= 500 ||
      TRANSIENT_CLIENT_STATUSES.includes(this.status)
    );
  }

  /** Whether the server judged the request and refused it. A 401 or a suspension rejects only the token. */
  get isRefusal() {
    return !this.isTransient && this.status !== 401 && this.code !== 'ACCOUNT_SUSPENDED';
  }
}

/** Tells whether a read failed because its record was deleted or is no longer visible to the account. */
export function isAccessLost(error) {
  return ['NOT_FOUND', 'FORBIDDEN'].includes(error?.code);
}

/** The rejection handler of a deletion, for which a missing record is a success. */
export function ignoreNotFoundError(error) {
  if (error.code !== 'NOT_FOUND') throw error;
}
