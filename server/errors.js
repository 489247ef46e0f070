import { FORBIDDEN } from '../rules/taskAccess.js';
import { countOf } from '../rules/text.js';

export const STATUS_BY_CODE = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  disabled: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  setup_required: 422,
  email_taken: 422,
  last_admin: 422,
  has_reports: 422,
  bad_supervisor: 422,
  bad_assignee: 422,
  bad_transition: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** A problem that whoever runs the server can fix. Commands print it with no stack. */
export class OperatorError extends Error {}

/** A refused request. `body` is the answer: `{ code, message }` and whatever the code adds. */
export class ApiError extends Error {
  constructor(body, headers = {}) {
    super(body.message);
    this.statusCode = STATUS_BY_CODE[body.code];
    this.body = body;
    this.headers = headers;
  }
}

/** Throws the refusal that a rule gave, if it gave one. */
export function enforce(refusal) {
  if (refusal) throw new ApiError(refusal);
}

export const forbidden = () => new ApiError(FORBIDDEN);

export const notFound = (message) => new ApiError({ code: 'not_found', message });

export const unauthorized = (message) =>
  new ApiError({ code: 'unauthorized', message }, { 'www-authenticate': 'Bearer' });

/** A refusal that a form shows beside one input. */
export const refusedField = (code, field, message) =>
  new ApiError({ code, message, fields: { [field]: message } });

export function rateLimited(waitMs) {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `Too many requests. Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}.`;
  return new ApiError({ code: 'rate_limited', message }, { 'retry-after': seconds });
}
