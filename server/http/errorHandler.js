import { ApiError, notFound } from '../errors.js';
import { BODY_LIMIT_KB } from './input.js';

const TOO_LARGE = { code: 'too_large', message: `Send at most ${BODY_LIMIT_KB} KB at a time.` };
const MALFORMED = {
  code: 'invalid',
  message: 'This request cannot be read. Check its address, headers and encoding.',
  fields: {},
};
const UNAVAILABLE = {
  code: 'unavailable',
  message: 'The database is away or its disk is full. Try again shortly, or tell your admin.',
};
const INTERNAL = { code: 'internal', message: 'Something went wrong on the server. Try again.' };

function explain(error, database) {
  if (error.statusCode === 413) return TOO_LARGE;
  if (error.statusCode < 500) return MALFORMED;
  return database.isUnavailable(error) ? UNAVAILABLE : INTERNAL;
}

export function answerError(error, request, reply) {
  const { statusCode, headers, body } =
    error instanceof ApiError ? error : new ApiError(explain(error, request.server.database));
  if (statusCode >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  reply.code(statusCode).headers(headers).send(body);
}

export async function answerNotFound() {
  throw notFound('There is nothing at this address.');
}
