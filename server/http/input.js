import { fieldErrors } from '../../rules/schemas/fieldErrors.js';
import { ApiError, refusedField } from '../errors.js';

export const BODY_LIMIT_KB = 100;

const notAnObject = () => refusedField('invalid', 'body', 'Send a JSON object.');

function invalidInput(error) {
  const [{ code, path }] = error.issues;
  if (code === 'invalid_type' && path.length === 0) return notAnObject();
  const fields = fieldErrors(error);
  const [[field, problem]] = Object.entries(fields);
  return new ApiError({ code: 'invalid', message: `${field}: ${problem}`, fields });
}

/** Reads every body as JSON, and replaces each input with what its route's schema makes of it. */
export function readInputAsJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  // HTTP clients put a content type of their own choosing on a request that has no body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else parseJson(request, text, (error, body) => done(error && notAnObject(), body));
  });

  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalidInput(error) } : { value: data };
  });
}
