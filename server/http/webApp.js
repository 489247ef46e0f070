import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import * as z from 'zod';
import { answers } from './schemas.js';

const HASHED_FOLDERS = ['_expo/static/', 'assets/'];
const UNLISTED = { schema: { hide: true } };

export async function webAppRoutes(app, { root }) {
  // Validators made from a file's size and date can stay the same from one release to the next.
  await app.register(staticFiles, { root, serve: false, etag: false, lastModified: false });

  for (const path of ['/', '/app']) {
    app.get(path, UNLISTED, (request, reply) => reply.redirect('/app/'));
  }

  app.get('/app/config.json', {
    config: { public: true },
    schema: {
      summary: 'Read the settings of the prebuilt web app',
      response: answers({ 200: z.object({ sentryDsn: z.string().nullable() }) }),
    },
    handler: (request, reply) =>
      reply.header('cache-control', 'no-store').send({ sentryDsn: app.settings.sentryDsn ?? null }),
  });

  app.get('/app/*', UNLISTED, (request, reply) => {
    // A path with no extension is one of the app's own screens.
    const file = extname(request.params['*']) ? request.params['*'] : 'index.html';
    const isHashed = HASHED_FOLDERS.some((folder) => file.startsWith(folder));
    return reply.sendFile(file, isHashed ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
  });
}
