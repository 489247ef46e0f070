/**
 * Only problems are logged, and only these parts of them. An address can hold a search, and a
 * database error's other properties can hold the whole row.
 */
export const loggerOptions = (stream) => ({
  stream,
  level: 'warn',
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
