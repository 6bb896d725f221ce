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
}
