import { request as httpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/**
 * A small API client. Each call gives `{ status, headers, body }` and throws for no status.
 * It uses node:http, because jest-expo replaces `fetch` with a stub.
 */
export function createClient(baseUrl, token, defaultHeaders = {}) {
  async function send(method, path, { json, raw = JSON.stringify(json), headers } = {}) {
    const options = {
      method,
      path,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(raw !== undefined && { 'content-type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
    };
    const response = await new Promise((resolve, reject) => {
      httpRequest(baseUrl, options, resolve).on('error', reject).end(raw);
    });
    const text = await readText(response);
    const isJson = text && response.headers['content-type']?.includes('json');
    const body = isJson ? JSON.parse(text) : text;
    return { status: response.statusCode, headers: response.headers, body };
  }

  const withQuery = (path, query) => (query ? `${path}?${new URLSearchParams(query)}` : path);
  const get = (path, query) => send('GET', withQuery(path, query));

  /** Every item of a list, through all its pages. */
  async function list(path, query) {
    const { items, nextCursor: cursor } = await ok(get(path, query));
    return cursor ? [...items, ...(await list(path, { ...query, cursor }))] : items;
  }

  return {
    send,
    get,
    list,
    post: (path, json) => send('POST', path, { json }),
    put: (path, json) => send('PUT', path, { json }),
    patch: (path, json) => send('PATCH', path, { json }),
    delete: (path, query) => send('DELETE', withQuery(path, query)),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
