import { answers, noContent } from './schemas.js';

export async function healthRoutes(app) {
  app.get('/health', {
    config: { public: true, unmetered: true },
    schema: {
      summary: 'Check that the server and its database answer',
      response: answers({ 204: noContent }),
    },
    async handler(request, reply) {
      await app.database.ping();
      return reply.code(204).send();
    },
  });
}
