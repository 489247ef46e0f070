import { buildApp } from '../../../server/app.js';
import { parseSettings } from '../../../server/settings.js';

const fieldsOf = (schema) => schema?.options?.flatMap(fieldsOf) ?? Object.keys(schema?.shape ?? {});

/** Every route of the server, with the `fields` that it takes in each part of a request. */
export async function listRoutes() {
  const routes = [];
  const app = buildApp({ settings: parseSettings({}) });

  app.addHook('onRoute', ({ method, url, schema }) => {
    const fields = {
      params: url.match(/:\w+|\*/g) ?? [],
      query: fieldsOf(schema?.querystring),
      body: [...new Set(fieldsOf(schema?.body))],
    };
    // Fastify gives each GET route a twin for HEAD.
    if (method !== 'HEAD') routes.push({ name: `${method} ${url}`, method, url, fields });
  });
  await app.ready();
  await app.close();
  return routes;
}
