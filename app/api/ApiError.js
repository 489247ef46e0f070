/** A call that did not succeed: the server's `{ code, message }`, or one of the two below. */
export class ApiError extends Error {
  constructor({ code, message, fields = {}, task }, status = 0) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, status, fields, task });
  }

  /** The server never weighed the request, so the same one may succeed later. */
  get isTemporary() {
    return [0, 401, 429, 503].includes(this.status) || this.code === 'disabled';
  }

  get isWorthRetrying() {
    return ['offline', 'conflict', 'rate_limited'].includes(this.code) || this.status >= 500;
  }

  /** What was asked for no longer exists, or is not this person's to see. */
  get isDenied() {
    return this.code === 'forbidden' || this.code === 'not_found';
  }
}

export const offlineError = () =>
  new ApiError({ code: 'offline', message: "Can't reach the server. This needs a connection." });

export const signedOutError = () => new ApiError({ code: 'signed_out', message: 'Sign in again.' });
